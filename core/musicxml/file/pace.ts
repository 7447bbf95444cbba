export interface ReadOptions {
  /** Called now and then with the share that is done, from 0 to 1. */
  onProgress?: (share: number) => void;
  /** Aborting it makes the read reject. */
  signal?: AbortSignal;
}

/** Await it between slices of work, with the share of that work that is done. */
export type Pace = (share: number) => Promise<void>;

const WORK_BETWEEN_PAUSES_MS = 40;

/** Pauses long work often enough for the screen to draw and to take a tap on Cancel. */
export function createPace({ onProgress, signal }: ReadOptions): Pace {
  let resumedAtMs = Date.now();
  return async (share) => {
    if (Date.now() - resumedAtMs >= WORK_BETWEEN_PAUSES_MS) {
      onProgress?.(share);
      await new Promise((resolve) => setTimeout(resolve));
      resumedAtMs = Date.now();
    }
    if (signal?.aborted) throw new Error('The import was canceled.');
  };
}

/** The pace of one stage, which takes the whole from the share `from` to the share `to`. */
export function stage(pace: Pace, from: number, to: number): Pace {
  return (share) => pace(from + share * (to - from));
}
