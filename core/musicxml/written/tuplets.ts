import { noteValue } from '../../music/events';
import { exact, toFraction } from '../../music/quarters';
import { child, textOf, type XmlElement } from '../file/xml';
import type { Bracket, Ratio, Stretch } from './types';

const MAX_NESTING = 4;
const MAX_COUNT = 10_000;

interface OpenBracket {
  bracket: Bracket;
  /** Whether the file marks its start, and so will mark its end. */
  isMarked: boolean;
  shortestNote: number;
}

function ratioOf(actualText: string, normalText: string): Ratio | null {
  const counts = [Number(actualText), Number(normalText)];
  const [actual, normal] = counts;
  const isValid = counts.every(
    (count) => Number.isInteger(count) && count > 0 && count < MAX_COUNT,
  );
  return isValid && actual !== normal ? { actual, normal } : null;
}

/** The ratio of all the tuplets that a note is in, multiplied together. */
export function readRatio(note: XmlElement): Ratio | null {
  const change = child(note, 'time-modification');
  return change ? ratioOf(textOf(change, 'actual-notes'), textOf(change, 'normal-notes')) : null;
}

function printedRatio(tuplet: XmlElement): Ratio | null {
  const count = (name: string): string => textOf(child(tuplet, name), 'tuplet-number');
  return ratioOf(count('tuplet-actual'), count('tuplet-normal'));
}

/** What is left of `total` inside the open brackets; null when they account for all of it. */
function remainder(total: Ratio, open: OpenBracket[]): Ratio | null {
  if (open.length === 0) return total;
  const actual = open.reduce((left, { bracket }) => left / bracket.actual, total.actual);
  const normal = open.reduce((left, { bracket }) => left / bracket.normal, total.normal);
  const isWhole = Number.isInteger(actual) && Number.isInteger(normal);
  const [top, bottom] = isWhole ? [actual, normal] : toFraction(actual / normal);
  return top === bottom ? null : { actual: top, normal: bottom };
}

/** Whether it holds `actual` plain values, none shorter than its shortest note. */
function isFull({ bracket: { start, end, actual, normal }, shortestNote }: OpenBracket): boolean {
  const unit = exact((end - start) / normal);
  return noteValue(unit).base === unit && exact((end - start) / actual) >= shortestNote;
}

/** Follows the tuplets of one voice through a measure, whether or not the file brackets them. */
export class TupletTracker {
  private open: OpenBracket[] = [];

  /** The brackets over the voice's next note, given its `<tuplet>` signs. */
  bracketsOver(note: Stretch, total: Ratio | null, signs: XmlElement[]): Bracket[] {
    if (!total) {
      this.open = [];
      return [];
    }
    const starts = signs.filter(({ attributes }) => attributes.type === 'start');
    this.begin(note, total, starts);
    for (const each of this.open) {
      each.bracket.end = note.end;
      each.shortestNote = Math.min(each.shortestNote, exact(note.end - note.start));
    }
    const brackets = this.open.map(({ bracket }) => bracket);
    this.open = this.open.filter((each) => each.isMarked || !isFull(each));
    this.open.splice(Math.max(0, this.open.length - (signs.length - starts.length)));
    return brackets;
  }

  private begin({ start, end }: Stretch, total: Ratio, starts: XmlElement[]): void {
    const isMarked = starts.length > 0;
    const push = (ratio: Ratio | null): void => {
      if (!ratio) return;
      this.open.push({ bracket: { ...ratio, start, end }, isMarked, shortestNote: Infinity });
    };
    const isNewRatio = remainder(total, this.open) !== null;
    if (!isMarked && !isNewRatio) return;
    this.open = this.open.filter((each) => isNewRatio && each.isMarked);
    // The innermost ratio is whatever the outer ones leave, so that the product is always right.
    starts.slice(0, -1).map(printedRatio).forEach(push);
    if (this.open.length >= MAX_NESTING) this.open = [];
    push(remainder(total, this.open));
  }
}
