import { measureLength, tempoUnit } from '../music/meter';
import { exact } from '../music/quarters';
import { clampTempo } from '../music/tempo';
import type { Music } from '../music/types';
import { lastIndexAtOrBefore } from '../sorted';

/** A stretch in which the tempo is steady or changes evenly. Positions are quarter notes from the top. */
interface Stretch {
  from: number;
  startSeconds: number;
  quarterBpm: number;
  bpmPerQuarter: number;
}

/** The piece at its written tempo. */
interface WrittenTempo {
  secondsAt: (measureIndex: number, beat: number) => number;
  quarterBpmAt: (measureIndex: number, beat: number) => number;
}

function secondsInto({ quarterBpm, bpmPerQuarter }: Stretch, quarters: number): number {
  if (bpmPerQuarter === 0) return (60 * quarters) / quarterBpm;
  return (60 / bpmPerQuarter) * Math.log1p((bpmPerQuarter * quarters) / quarterBpm);
}

function stretchesOf(music: Music, measureStarts: number[]): Stretch[] {
  const { measures } = music.parts[0];
  const quarterBpm = music.defaultTempo * tempoUnit(measures[0].timeSig);
  const stretches: Stretch[] = [{ from: 0, startSeconds: 0, quarterBpm, bpmPerQuarter: 0 }];
  let isRamping = false;
  measures.forEach(({ tempos = [] }, index) => {
    for (const change of tempos) {
      const isRamp = 'ramp' in change;
      if (isRamp && isRamping) continue;
      const last = stretches[stretches.length - 1];
      const from = exact(measureStarts[index] + change.beat);
      const target = isRamp ? last.quarterBpm : change.quarterBpm;
      if (isRamping && from > last.from) {
        last.bpmPerQuarter = (target - last.quarterBpm) / (from - last.from);
      }
      const startSeconds = last.startSeconds + secondsInto(last, from - last.from);
      stretches.push({ from, startSeconds, quarterBpm: target, bpmPerQuarter: 0 });
      isRamping = isRamp;
    }
  });
  return stretches;
}

export function writtenTempo(music: Music): WrittenTempo {
  const measureStarts = [0];
  music.parts[0].measures.forEach((measure, index) => {
    measureStarts.push(exact(measureStarts[index] + measureLength(measure)));
  });
  const stretches = stretchesOf(music, measureStarts);
  const locate = (measureIndex: number, beat: number): [Stretch, number] => {
    const position = exact(measureStarts[measureIndex] + beat);
    const stretch = stretches[lastIndexAtOrBefore(stretches, position, ({ from }) => from)];
    return [stretch, position - stretch.from];
  };
  return {
    secondsAt(measureIndex, beat) {
      const [stretch, quarters] = locate(measureIndex, beat);
      return stretch.startSeconds + secondsInto(stretch, quarters);
    },
    quarterBpmAt(measureIndex, beat) {
      const [stretch, quarters] = locate(measureIndex, beat);
      return stretch.quarterBpm + stretch.bpmPerQuarter * quarters;
    },
  };
}

/** The written tempo at the start of any measure, in the beat that a drummer counts there. */
export function countedTempos(music: Music): (measureIndex: number) => number {
  const { quarterBpmAt } = writtenTempo(music);
  return (index) => quarterBpmAt(index, 0) / tempoUnit(music.parts[0].measures[index].timeSig);
}

/** The tempo that keeps the same share of the written one when the loop's start moves. */
export function carryTempo(
  music: Music,
  tempo: number,
  fromIndex: number,
  toIndex: number,
): number {
  if (fromIndex === toIndex) return clampTempo(tempo);
  const writtenAt = countedTempos(music);
  return clampTempo((tempo * writtenAt(toIndex)) / writtenAt(fromIndex));
}
