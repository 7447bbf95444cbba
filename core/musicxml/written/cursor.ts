import { exact, toFraction } from '../../music/quarters';

/** Exporters round tuplets to whole divisions, and the errors add up to about this many quarters. */
const ROUNDING = 0.01;
const FINEST_PLAIN_FRACTION = 64;
const USUAL_FRACTIONS = [1, 2, 4, 3, 8, 6, 5, 7, 9, 12, 16, 10, 14];

/** The simple fraction that a rounded position or length stands for. */
function unrounded(quarters: number): number {
  if (toFraction(quarters)[1] <= FINEST_PLAIN_FRACTION) return quarters;
  const nearest = USUAL_FRACTIONS.map((parts) => Math.round(quarters * parts) / parts);
  return nearest.find((simple) => Math.abs(simple - quarters) < ROUNDING) ?? quarters;
}

/** The place in a measure, kept both as the file counts it and as it is meant. */
export class Cursor {
  /** Of a quarter note. Where the file hasn't said yet, its first note tells. */
  divisions?: number;
  /** The exact position, in quarter notes. */
  beat = 0;
  private counted = 0;
  private readonly beatsByCount = new Map<number, number>();

  startMeasure(): void {
    this.beat = 0;
    this.counted = 0;
    this.beatsByCount.clear();
  }

  /** Passes a note. Its printed length wins where the file's duration is that length rounded. */
  pass(duration: number, printedQuarters: number): void {
    this.divisions ??= (printedQuarters && duration / printedQuarters) || 1;
    const quarters = exact(this.inQuarters(duration)) || printedQuarters;
    const error = exact(Math.abs(printedQuarters - quarters));
    const isAsPrinted = printedQuarters > 0 && error < Math.max(1 / this.divisions, ROUNDING);
    this.beat = exact(
      this.beat + (isAsPrinted ? printedQuarters : unrounded(quarters) || quarters),
    );
    this.counted = exact(this.counted + quarters);
    if (this.counted > 0) this.beatsByCount.set(this.counted, this.beat);
  }

  /** Moves forward or, by a negative duration, back for another voice. */
  move(duration: number): void {
    this.counted = Math.max(0, exact(this.counted + this.inQuarters(duration)));
    this.beat = this.beatsByCount.get(this.counted) ?? unrounded(this.counted);
  }

  beatAt(offset: number): number {
    return offset ? unrounded(Math.max(0, exact(this.beat + this.inQuarters(offset)))) : this.beat;
  }

  private inQuarters(duration: number): number {
    return duration / (this.divisions ?? 1);
  }
}
