import Storage from 'expo-sqlite/kv-store';
import { takeTurns } from '../turns';
import type { Disk } from './diskType';

const inTurn = takeTurns();

// A batch runs on a connection of its own, and a call beside it could find the database locked.
export const disk: Disk = {
  get: (key) => inTurn('sqlite', () => Storage.getItem(key)),
  setAll: (entries) => inTurn('sqlite', () => Storage.multiSet(entries)),
  removeAll: (keys) => inTurn('sqlite', () => Storage.multiRemove(keys)),
  keys: () => inTurn('sqlite', () => Storage.getAllKeys()),
  inTurn,
  onOutsideWrite: () => undefined,
};
