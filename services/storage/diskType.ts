import type { InTurn } from '../turns';

/** Text by key, kept on the device. */
export interface Disk {
  get: (key: string) => Promise<string | null>;
  /** Writes all of the entries, or none. */
  setAll: (entries: [string, string][]) => Promise<void>;
  removeAll: (keys: string[]) => Promise<void>;
  keys: () => Promise<string[]>;
  /** The turns hold across every open copy of the app. */
  inTurn: InTurn;
  /** Calls back when another open copy of the app has written. */
  onOutsideWrite: (listener: (keys: string[]) => void) => void;
}
