import type { Timed, WrittenNote } from '../written/types';

/** A stretch of the merged voice, in which nothing new begins. */
export interface Span extends Timed {
  /** The notes that begin with it. */
  notes: WrittenNote[];
  /** Earlier notes that go on through it. */
  held: WrittenNote[];
  /** Whether the file has a note or rest of just this length here. */
  isAsWritten: boolean;
}

/** A drum's note ends when the next one begins, unless it is rolled or tied on. */
function isSustained({ marks }: WrittenNote): boolean {
  return marks.rollBeams > 0 || marks.isBuzz || marks.startsTie;
}

function byStart<Item extends Timed>(items: Item[]): Map<number, Item[]> {
  const groups = new Map<number, Item[]>();
  for (const item of items) {
    const group = groups.get(item.start);
    if (group) group.push(item);
    else groups.set(item.start, [item]);
  }
  return groups;
}

/** Merges any number of voices into one row of spans that fills the measure. */
export function mergeVoices(notes: WrittenNote[], rests: Timed[], length: number): Span[] {
  const notesAt = byStart(notes);
  const restsAt = byStart(rests);
  const edges = new Set([0]);
  for (const { start, end } of [...notes, ...rests]) edges.add(start).add(end);
  const starts = [...edges].filter((edge) => edge < length).sort((a, b) => a - b);

  const spans: Span[] = [];
  let sounding: WrittenNote[] = [];
  let resting: Timed[] = [];
  starts.forEach((start, i) => {
    const end = starts[i + 1] ?? length;
    const struck = notesAt.get(start) ?? [];
    const earlier = sounding.filter((note) => note.end > start);
    sounding = struck.concat(earlier);
    resting = resting.concat(restsAt.get(start) ?? []).filter((rest) => rest.end > start);
    const present = [...sounding, ...resting];
    const brackets = present.find((each) => each.brackets.length > 0)?.brackets ?? [];

    const last: Span | undefined = spans[spans.length - 1];
    const isSameTuplet = last?.brackets[last.brackets.length - 1] === brackets[brackets.length - 1];
    const lastsOn = (span: Span): boolean =>
      span.notes.some((note) => note.end > start) &&
      [...span.notes, ...span.held].every((note) => note.end > start || !isSustained(note));
    if (struck.length === 0 && last && isSameTuplet && lastsOn(last)) {
      last.end = end;
      last.isAsWritten = last.notes.some((note) => note.end === end);
    } else {
      const isAsWritten = present.some((each) => each.start === start && each.end === end);
      spans.push({
        start,
        end,
        brackets,
        notes: struck,
        held: earlier.filter(isSustained),
        isAsWritten,
      });
    }
  });
  return spans;
}
