import { exact } from '../quarters';
import type { MusicEvent } from '../types';
import type { Change, Draft, PenValue } from './draft';
import { rewrite, type Rewritten } from './rewrite';
import { eventsIn, type Item, lengthOf } from './rhythmTree';
import { bracketRow, excerpt, type Row, silence } from './rows';
import { type Place, spanOf, valueAt } from './slots';
import { without } from './without';

type Target = (item: Item, chosen: MusicEvent) => boolean;
type RowChange = (row: Row, index: number) => Item[];

export const TUPLETS = {
  'Quarter triplet': { base: 1, dots: 0, tuplet: { actual: 3, normal: 2 } },
  'Eighth triplet': { base: 1 / 2, dots: 0, tuplet: { actual: 3, normal: 2 } },
  '16th triplet': { base: 1 / 4, dots: 0, tuplet: { actual: 3, normal: 2 } },
  'Eighth fivelet': { base: 1 / 2, dots: 0, tuplet: { actual: 5, normal: 4 } },
  Fivelet: { base: 1 / 4, dots: 0, tuplet: { actual: 5, normal: 4 } },
  Sextuplet: { base: 1 / 4, dots: 0, tuplet: { actual: 6, normal: 4 } },
  Sevenlet: { base: 1 / 4, dots: 0, tuplet: { actual: 7, normal: 4 } },
  Ninelet: { base: 1 / 4, dots: 0, tuplet: { actual: 9, normal: 8 } },
} satisfies Record<string, PenValue>;

const theNote: Target = (item, chosen) => 'event' in item && item.event === chosen;

const itsBracketOrTheNote: Target = (item, chosen) =>
  ('items' in item ? item.items : [item]).some((each) => theNote(each, chosen));

/** Changes the row that holds the target, however deep in tuplets that is. */
function changeRow(place: Place, isTarget: Target, change: RowChange): Rewritten {
  const search = (row: Row, chosen: MusicEvent): Item[] => {
    const index = row.items.findIndex((item) => isTarget(item, chosen));
    if (index >= 0) return change(row, index);
    return row.items.map((item) =>
      'items' in item ? { ...item, items: search(bracketRow(item), chosen) } : item,
    );
  };
  return rewrite(place, search);
}

/** What follows keeps its place in time: a longer item covers it, and a shorter one leaves rests. */
function overwrite(row: Row, index: number, item: Item): Item[] {
  const upToItem = [...row.items.slice(0, index), item];
  const [end, rowEnd] = [lengthOf(upToItem), lengthOf(row.items)];
  if (end > rowEnd) throw new Error('That is too long for what is left of the measure or tuplet.');
  return [...upToItem, ...excerpt(row, end, rowEnd)];
}

function startingWithin(items: Item[], span: number): Item[] {
  let count = 0;
  for (let start = 0; count < items.length && start < span; count++) {
    start = exact(start + items[count].length);
  }
  return items.slice(0, count);
}

/** A tuplet takes in the notes that it covers, and replaces any tuplet that the slot is in. */
export function setValue(place: Place, value: PenValue): Rewritten {
  const { base, tuplet } = value;
  const length = spanOf(value);
  return changeRow(place, tuplet ? itsBracketOrTheNote : theNote, (row, index) => {
    const events = eventsIn(startingWithin(row.items.slice(index), length));
    if (!tuplet) return overwrite(row, index, { length, event: events[0] });
    const items = Array.from({ length: tuplet.actual }, (_, at) =>
      at < events.length ? { length: base, event: events[at] } : silence(base, events.at(-1)),
    );
    return overwrite(row, index, { length, tuplet, items });
  });
}

export function chooseValue(draft: Draft, value: PenValue): Change {
  return { ...setValue(draft, value), pen: value };
}

/** As many of the tuplet's notes as fit stay, as plain ones. */
export function removeTuplet(draft: Draft): Change {
  const plain = changeRow(draft, itsBracketOrTheNote, ({ items }, index) =>
    items.flatMap((item, at) =>
      at === index && 'items' in item ? excerpt(bracketRow(item), 0, item.length) : [item],
    ),
  );
  return { ...plain, pen: without(valueAt(draft), 'tuplet') };
}

/** Dynamics and staff text are printed once, so a repeat leaves them out. */
function repeatOf(item: Item): Item {
  if ('items' in item) return { ...item, items: item.items.map(repeatOf) };
  const event = without(item.event, 'text', 'hairpin', 'hairpinStart');
  return { ...item, event: { ...event, dynamic: null } };
}

/** Fills the measure by repeating its start, up to and with the chosen slot. */
export function repeatToEnd(draft: Draft): Change {
  return rewrite(draft, (row, chosen) => {
    const last = row.items.findIndex((item) => eventsIn([item]).includes(chosen));
    const pattern = row.items.slice(0, last + 1);
    const length = lengthOf(row.items);
    const repeats = Math.ceil(length / lengthOf(pattern)) - 1;
    if (repeats === 0) throw new Error('Write the start of a measure, and Fill repeats it.');
    const copies = Array.from({ length: repeats }, () => pattern.map(repeatOf)).flat();
    return excerpt({ ...row, items: [...pattern, ...copies] }, 0, length);
  });
}
