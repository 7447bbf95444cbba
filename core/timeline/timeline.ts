import {
  type Beat,
  beatsOfMeasure,
  beatsOver,
  measureLength,
  meterLength,
  pickupOffset,
  tempoUnit,
} from '../music/meter';
import { exact } from '../music/quarters';
import { clampTempo } from '../music/tempo';
import type { Measure, Music } from '../music/types';
import { lastIndexAtOrBefore } from '../sorted';
import { FLOAT_NOISE } from '../statistics';
import { loopFault } from './loop';
import { partStrokes, playerStrokes } from './strokes';
import type { Loop, RepSetup, TimedBeat, Timeline } from './types';
import { writtenTempo } from './writtenTempo';

/** Beats at a steady tempo. One that began before the span has already clicked. */
function steadyBeats(beats: Beat[], fromSeconds: number, quarterSeconds: number): TimedBeat[] {
  return beats
    .filter(({ start }) => start >= 0)
    .map(({ start, length, count }) => ({
      seconds: fromSeconds + start * quarterSeconds,
      lengthSeconds: length * quarterSeconds,
      lengthQuarters: length,
      count,
    }));
}

/** The silence that brings the loop's end round to its start without breaking the meter. */
function turnaround(measures: Measure[], loop: Loop): { beats: Beat[]; quarters: number } {
  const first = measures[loop.start - 1];
  const last = measures[loop.end - 1];
  const entersAt = pickupOffset(measures, loop.start - 1);
  const full = meterLength(last.timeSig);
  const stopsAt = exact(pickupOffset(measures, loop.end - 1) + measureLength(last));
  if (stopsAt >= full) return { beats: beatsOver(first, 0, entersAt), quarters: entersAt };
  const quarters = exact((stopsAt <= entersAt ? 0 : full) + entersAt - stopsAt);
  return { beats: beatsOver(last, stopsAt, quarters), quarters };
}

/** Throws a RangeError, worded for the player, for a part or loop that the piece doesn't have. */
export function buildTimeline(music: Music, chosen: RepSetup): Timeline {
  const part = music.parts.find(({ id }) => id === chosen.partId);
  if (!part) throw new RangeError('This piece has no such part.');
  const fault = loopFault(chosen.loop, part.measures.length);
  if (fault) throw new RangeError(fault);

  const bassDrum = part.drum === 'bass' ? chosen.bassDrum : null;
  const setup = { ...chosen, bassDrum, tempo: clampTempo(chosen.tempo) };
  const { loop } = setup;
  const firstIndex = loop.start - 1;
  const first = part.measures[firstIndex];

  const written = writtenTempo(music);
  const quarterBpm = setup.tempo * tempoUnit(first.timeSig);
  const stretch = written.quarterBpmAt(firstIndex, 0) / quarterBpm;
  const origin = written.secondsAt(firstIndex, 0);
  const secondsAt = (measureIndex: number, beat: number): number =>
    (written.secondsAt(measureIndex, beat) - origin) * stretch;

  const measures = part.measures.slice(firstIndex, loop.end).map((measure, offset) => ({
    index: firstIndex + offset,
    startSeconds: secondsAt(firstIndex + offset, 0),
    endSeconds: secondsAt(firstIndex + offset, measureLength(measure)),
  }));
  const beats = measures.flatMap(({ index }) =>
    beatsOfMeasure(part.measures, index).flatMap((beat) => {
      const seconds = secondsAt(index, Math.max(0, beat.start));
      const lengthSeconds = secondsAt(index, beat.start + beat.length) - seconds;
      const timed = { seconds, lengthSeconds, lengthQuarters: beat.length, count: beat.count };
      return beat.start >= 0 ? [timed] : [];
    }),
  );

  const last = measures[measures.length - 1];
  const lastQuarterSeconds =
    (last.endSeconds - last.startSeconds) / measureLength(part.measures[last.index]);
  const gap = turnaround(part.measures, loop);

  const fullMeasure = meterLength(first.timeSig);
  const countInQuarters =
    (setup.countInMeasures - 1) * fullMeasure +
    (pickupOffset(part.measures, firstIndex) || fullMeasure);

  return {
    music,
    setup,
    part,
    countIn: steadyBeats(beatsOver(first, 0, countInQuarters), 0, 60 / quarterBpm),
    startSeconds: (countInQuarters * 60) / quarterBpm,
    passSeconds: last.endSeconds + gap.quarters * lastQuarterSeconds,
    beats: [...beats, ...steadyBeats(gap.beats, last.endSeconds, lastQuarterSeconds)],
    measures,
    strokes: playerStrokes(partStrokes(part, loop, secondsAt), bassDrum),
    secondsAt,
  };
}

/** The rep time at which a pass (from 0) begins. Multiplying keeps a long rep from drifting. */
export function passStart({ startSeconds, passSeconds }: Timeline, pass: number): number {
  return startSeconds + pass * passSeconds;
}

/** How many whole passes are over by a rep time. */
export function passesDone({ startSeconds, passSeconds }: Timeline, repSeconds: number): number {
  return Math.max(0, Math.floor((repSeconds - startSeconds) / passSeconds + FLOAT_NOISE));
}

/** The index of the measure that is played at a pass time. Before the pass, it is the first. */
export function measureIndexAt({ measures }: Timeline, passTime: number): number {
  const place = lastIndexAtOrBefore(measures, passTime, ({ startSeconds }) => startSeconds);
  return measures[Math.max(0, place)].index;
}
