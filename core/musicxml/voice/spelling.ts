import { noteValue, valueLength, writtenLength } from '../../music/events';
import { exact, toFraction } from '../../music/quarters';
import type { Ratio, Stretch, Timed } from '../written/types';
import type { Span } from './spans';

/** In quarter notes: a 128th and a whole note. */
const SHORTEST_VALUE = 1 / 32;
const LONGEST_VALUE = 4;
const LARGEST_MADE_UP_TUPLET = 63;

function printedLength({ start, end, brackets }: Timed): number {
  const tuplets: Ratio[] = brackets;
  return writtenLength({ duration: exact(end - start), tuplets });
}

function isPlain(quarters: number): boolean {
  return Number.isInteger(quarters / SHORTEST_VALUE);
}

function isWritable(span: Span): boolean {
  const length = printedLength(span);
  return length > 0 && isPlain(length);
}

/** Puts spans under one new tuplet that fits them all, as three against five needs fifteen. */
function underOneTuplet(run: Span[]): Span[] {
  let actual = 1;
  for (const { end } of run) actual *= toFraction((end * actual) / SHORTEST_VALUE)[1];
  if (actual > LARGEST_MADE_UP_TUPLET) return run;
  const bracket = {
    actual,
    normal: noteValue(actual).base,
    start: run[0].start,
    end: run[run.length - 1].end,
  };
  return run.map((span) => ({ ...span, brackets: actual > 1 ? [bracket] : [] }));
}

/** Gives tuplets to the spans that can't be written under their own. Null when none would do. */
export function withWritableTuplets(spans: Span[]): Span[] | null {
  if (spans.every(isWritable)) return spans;
  const runs: Span[][] = [];
  for (const span of spans) {
    const isInsideTuplet = span.brackets.some(({ start }) => start < span.start);
    if (isPlain(span.start) && !isInsideTuplet) runs.push([]);
    runs[runs.length - 1].push(span);
  }
  const respelled = runs.flatMap((run) => (run.every(isWritable) ? run : underOneTuplet(run)));
  return respelled.every(isWritable) ? respelled : null;
}

/** Splits a span into plain or dotted values. */
export function splitIntoValues({
  start: first,
  end,
  brackets,
  notes,
  isAsWritten,
}: Span): Stretch[] {
  const values: Stretch[] = [];
  for (let start = first; start < end; start = values[values.length - 1].end) {
    const left = printedLength({ start, end, brackets });
    const fitsOneValue = valueLength(noteValue(left)) === left && (isAsWritten || notes.length > 0);
    // A length that has to be split first fills up its beat.
    const toNextBeat = brackets.length > 0 || fitsOneValue ? 0 : Math.ceil(start) - start;
    const value = noteValue(
      toNextBeat > 0 && isPlain(toNextBeat) ? Math.min(left, toNextBeat) : left,
    );
    const length = value.base > LONGEST_VALUE ? LONGEST_VALUE : valueLength(value);
    values.push({
      start,
      end: length === left ? end : exact(start + ((end - start) * length) / left),
    });
  }
  return values;
}
