/** Text by key, kept on the device. */
export interface Disk {
  get: (key: string) => Promise<string | null>;
  /** Writes all of the entries, or none. */
  setAll: (entries: [string, string][]) => Promise<void>;
  removeAll: (keys: string[]) => Promise<void>;
  keys: () => Promise<string[]>;
  /** Runs the jobs that share a name one at a time, across every open copy of the app. */
  inTurn: <Result>(name: string, job: () => Promise<Result>) => Promise<Result>;
  /** Calls back when another open copy of the app has written. */
  onOutsideWrite: (listener: (keys: string[]) => void) => void;
}
