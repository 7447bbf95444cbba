import { hasMark, MARKS } from '@/core/music/edits/marks';
import { noteValue, writtenLength } from '@/core/music/events';
import { drumsStruck, isUnison } from '@/core/music/kit';
import type { Beat } from '@/core/music/meter';
import { exact } from '@/core/music/quarters';
import type { MusicEvent, Part } from '@/core/music/types';

/** By how far through its beat a slot starts. */
const SYLLABLES = new Map([
  [1 / 4, 'e'],
  [1 / 2, '&'],
  [3 / 4, 'a'],
  [1 / 3, 'la'],
  [2 / 3, 'li'],
]);
const VALUE_NAMES = new Map([
  [8, 'Double whole'],
  [4, 'Whole'],
  [2, 'Half'],
  [1, 'Quarter'],
  [1 / 2, 'Eighth'],
  [1 / 4, 'Sixteenth'],
  [1 / 8, '32nd'],
]);
const HANDS = { R: 'right', L: 'left' };

export function valueName(base: number): string {
  return VALUE_NAMES.get(base) ?? `${4 / base}th`;
}

/** "2", "e", "&" or "a"; empty for a place that drummers have no word for. */
export function countOf(slot: MusicEvent, { start, length, count }: Beat): string {
  if (slot.beat === start) return String(count);
  return SYLLABLES.get(exact((slot.beat - start) / length)) ?? '';
}

/** "3", "1+2" or "all"; empty on a snare and for a rest. */
export function drumsText(slot: MusicEvent, part: Part): string {
  if (slot.rest || part.drum === 'snare') return '';
  return isUnison(slot, part) ? 'all' : drumsStruck(slot, part).join('+');
}

/** What a screen reader says of a slot: "dotted eighth, right, accent, drum 3, ff". */
export function describeSlot(slot: MusicEvent, part: Part): string {
  const { base, dots } = noteValue(writtenLength(slot));
  const value = [dots > 0 && 'dotted', slot.tuplets && 'tuplet', valueName(base)];
  const drums = drumsText(slot, part);
  const words = [
    slot.rest ? 'rest' : value.filter(Boolean).join(' '),
    slot.tied && 'tied',
    slot.sticking && HANDS[slot.sticking],
    ...MARKS.filter((mark) => hasMark(slot, mark)),
    drums && (isUnison(slot, part) ? 'unison' : `drum ${drums}`),
    slot.dynamic,
  ];
  return words.filter(Boolean).join(', ').toLowerCase();
}
