import {
  MAX_EVENTS_IN_MEASURE,
  MAX_FILE_BYTES,
  MAX_MEASURES,
  MAX_NOTES_IN_FILE,
} from '../music/limits';

export const EXPORT_ADVICE =
  'Open the score in its notation program, export it as MusicXML (.musicxml or .mxl), and pick that file.';
export const EXPORT_AGAIN_ADVICE = 'Export or download the file again, and pick the new copy.';
export const BATTERY_ONLY_ADVICE = 'Export only the battery parts, or one movement at a time.';
const MEASURE_ADVICE = 'Fix that measure in your notation program, and export the score again.';

/** A file that can't be imported. The message is the reason. */
export class ImportError extends Error {
  /** What the user can do about it. */
  readonly advice: string;

  constructor(reason: string, advice: string) {
    super(reason);
    this.advice = advice;
  }
}

export function checkFileSize(byteCount: number): void {
  if (byteCount <= MAX_FILE_BYTES) return;
  const reason = `The score is larger than the limit of ${MAX_FILE_BYTES / 2 ** 20} MB.`;
  throw new ImportError(reason, BATTERY_ONLY_ADVICE);
}

/** Repeats can make a small file into more notes than a phone can hold. */
export function checkNoteCount(count: number): void {
  if (count <= MAX_NOTES_IN_FILE) return;
  const reason = `With its repeats played out, the score has more than the limit of ${MAX_NOTES_IN_FILE} notes.`;
  throw new ImportError(reason, BATTERY_ONLY_ADVICE);
}

export function damaged(detail: string): ImportError {
  return new ImportError(`The file is damaged: ${detail}`, EXPORT_AGAIN_ADVICE);
}

export function tooManyMeasures(): ImportError {
  return new ImportError(
    `With its repeats played out, the piece is longer than the limit of ${MAX_MEASURES} measures.`,
    'Check the repeat counts, or export one movement at a time.',
  );
}

export function badMeasure(number: string, fault: string): ImportError {
  return new ImportError(`Measure ${number} ${fault}.`, MEASURE_ADVICE);
}

export function crowdedMeasure(number: string): ImportError {
  return badMeasure(number, `has more than the limit of ${MAX_EVENTS_IN_MEASURE} notes and rests`);
}
