/** A lasting home for finished reels, beside the gallery. */
export interface MediaStore {
  /** Keeps a copy of a file, and gives its id. */
  save: (uri: string) => Promise<string>;
  /** The copy's URI, or null when there is none. */
  get: (id: string) => Promise<string | null>;
  remove: (id: string) => Promise<void>;
}
