import { strokeCount } from '../music/events';
import { isPlayedOn } from '../music/kit';
import { exact } from '../music/quarters';
import type { Hand, MusicEvent, Part } from '../music/types';
import { FLOAT_NOISE } from '../statistics';
import type { Loop, PlayerStroke, RepSetup, TimedStroke, Timeline } from './types';

/** The microphone's 40 ms lockout can't be trusted to part strokes closer than this. */
export const FREE_WITHIN_SECONDS = 0.05;

/** A diddle's letter names both of its strokes; a longer roll's names only the first. */
function handOf(event: MusicEvent, strokeIndex: number, count: number): Hand | null {
  const letters = event.stickingText?.toUpperCase() ?? '';
  if (count > 1 && letters.length === count && /^[RL]+$/.test(letters)) {
    return letters[strokeIndex] === 'R' ? 'R' : 'L';
  }
  return strokeIndex === 0 || count === 2 ? event.sticking : null;
}

function isStruck({ rest, tied }: MusicEvent): boolean {
  return !rest && !tied;
}

/** Every stroke of a part in one pass, cues included, in pass time. */
export function partStrokes(
  part: Part,
  loop: Loop,
  secondsAt: Timeline['secondsAt'],
): TimedStroke[] {
  const strokes: TimedStroke[] = [];
  for (let measureIndex = loop.start - 1; measureIndex < loop.end; measureIndex++) {
    part.measures[measureIndex].events.forEach((event, eventIndex) => {
      if (!isStruck(event)) return;
      const count = strokeCount(event);
      let seconds = secondsAt(measureIndex, event.beat);
      for (let strokeIndex = 0; strokeIndex < count; strokeIndex++) {
        const endBeat = exact(event.beat + (event.duration * (strokeIndex + 1)) / count);
        const endSeconds = secondsAt(measureIndex, endBeat);
        strokes.push({
          seconds,
          lengthSeconds: endSeconds - seconds,
          measureIndex,
          eventIndex,
          event,
          strokeIndex,
          strokeCount: count,
          hand: handOf(event, strokeIndex, count),
        });
        seconds = endSeconds;
      }
    });
  }
  return strokes;
}

function isPlayersNote(event: MusicEvent, bassDrum: number | null): boolean {
  return isStruck(event) && !event.cue && isPlayedOn(event, bassDrum);
}

export function hasNotes({ measures }: Part, { loop, bassDrum }: RepSetup): boolean {
  return measures
    .slice(loop.start - 1, loop.end)
    .some(({ events }) => events.some((event) => isPlayersNote(event, bassDrum)));
}

export function playerStrokes(strokes: TimedStroke[], bassDrum: number | null): PlayerStroke[] {
  let lastScoredSeconds = -Infinity;
  return strokes
    .filter(({ event }) => isPlayersNote(event, bassDrum))
    .map((stroke) => {
      const free = stroke.seconds - lastScoredSeconds < FREE_WITHIN_SECONDS - FLOAT_NOISE;
      if (!free) lastScoredSeconds = stroke.seconds;
      return { ...stroke, free };
    });
}
