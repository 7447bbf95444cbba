import type { MusicEvent } from '../../music/types';
import { THICKNESS } from '../metrics';
import type { NoteLine } from '../notes';
import type { Pen } from '../pen';
import { runsOf, wholeRun } from '../runs';
import { dynamicHalfWidth } from './dynamics';

const OPENING = 1.1;
const MIN_LENGTH = 1.8;
const MARGIN = 0.35;
/** Level with the middle of a dynamic's small letters. */
const LIFT = 0.55;
/** How much of the opening is left to the other line, when a hairpin crosses a line break. */
const BROKEN_SHARE = 0.35;

/** A dynamic in the middle of a hairpin cuts it in two: p < mf < f. */
function carriesOn(before: MusicEvent | undefined, event: MusicEvent | undefined): boolean {
  return (
    !!event?.hairpin && event.hairpin === before?.hairpin && !event.hairpinStart && !event.dynamic
  );
}

function startOffset(event: MusicEvent): number {
  return event.dynamic ? dynamicHalfWidth(event) + MARGIN : 0;
}

/** The least that a hairpin on this event reaches to the right of its head's centre. */
export function hairpinRight(before: MusicEvent | undefined, event: MusicEvent): number {
  if (!event.hairpin) return 0;
  return carriesOn(before, event) ? MARGIN : startOffset(event) + MIN_LENGTH;
}

export function drawHairpins(pen: Pen, { notes, eventAt }: NoteLine, baseline: number): void {
  const continuesAt = (i: number): boolean => carriesOn(eventAt(i - 1), eventAt(i));
  const runs = runsOf(
    wholeRun(notes),
    (i) => !!notes[i].event.hairpin,
    (i) => !continuesAt(i),
  );
  for (const { first, last } of runs) {
    const { event, x } = notes[first];
    const next = notes.find((note, i) => i > last && note.event.dynamic);
    const dynamicLeft = next ? next.x - dynamicHalfWidth(next.event) : Infinity;
    const left = x + startOffset(event);
    const right = Math.max(left + MIN_LENGTH, Math.min(notes[last].endX, dynamicLeft) - MARGIN);
    const [from, to] = [
      continuesAt(first) ? BROKEN_SHARE : 0,
      continuesAt(last + 1) ? 1 - BROKEN_SHARE : 1,
    ].map((share) => ((event.hairpin === 'crescendo' ? share : 1 - share) * OPENING) / 2);
    const y = baseline - LIFT;
    pen.band('hairpin', [left, y - from], [right, y - to], THICKNESS.thinLine);
    pen.band('hairpin', [left, y + from], [right, y + to], THICKNESS.thinLine);
    pen.joinLast(2);
  }
}
