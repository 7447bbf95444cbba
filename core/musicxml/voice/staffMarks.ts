import type { MusicEvent } from '../../music/types';
import { tidy } from '../text';
import type { ReadEvent } from '../types';
import type { StaffMark, WrittenMeasure } from '../written/types';

/** A mark that was nudged on the page may sit this many quarter notes after its note. */
const NUDGE = 0.25;

function endsHairpin(mark: StaffMark): boolean {
  return 'hairpin' in mark && mark.hairpin === null;
}

/** Whether a mark takes effect at this event at the latest. */
function isDue(mark: StaffMark, { beat, duration }: MusicEvent): boolean {
  if (endsHairpin(mark)) return mark.beat <= beat;
  const nudge = Math.min(NUDGE, duration / 2);
  // A dynamic partway through a long note is where that note arrives, not how it starts.
  return mark.beat < beat + ('dynamic' in mark ? nudge : duration - nudge);
}

/** Puts a part's dynamics, text and hairpins on its events. */
export function placeStaffMarks(written: WrittenMeasure[], measures: ReadEvent[][]): void {
  let waiting: StaffMark[] = [];
  let hairpin: MusicEvent['hairpin'] | null = null;

  function place(mark: StaffMark, event: MusicEvent): void {
    if ('dynamic' in mark) event.dynamic = mark.dynamic || event.dynamic;
    else if ('hairpin' in mark) {
      hairpin = mark.hairpin;
      if (hairpin) Object.assign(event, { hairpin, hairpinStart: true });
    } else if (mark.text) event.text = tidy(`${event.text ?? ''} ${mark.text}`);
  }

  written.forEach(({ staffMarks }, index) => {
    staffMarks.sort((a, b) => a.beat - b.beat || Number(endsHairpin(b)) - Number(endsHairpin(a)));
    const marks = waiting.concat(staffMarks);
    let next = 0;
    for (const { event } of measures[index]) {
      while (next < marks.length && isDue(marks[next], event)) place(marks[next++], event);
      if (hairpin) event.hairpin = hairpin;
    }
    waiting = marks.slice(next).map((mark) => ({ ...mark, beat: 0 }));
  });
  if (!waiting.every(endsHairpin)) {
    written[written.length - 1].notices.push('A mark after the last note was left out.');
  }
}
