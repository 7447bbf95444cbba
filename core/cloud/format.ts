/** Every document carries this as `format`. */
export const CLOUD_FORMAT = 1;

export interface CloudDoc {
  format: typeof CLOUD_FORMAT;
}

/** A Firestore timestamp, from either SDK. */
export interface ServerTime {
  seconds: number;
  nanoseconds: number;
}

export type WithId<Doc> = Doc & { id: string };
