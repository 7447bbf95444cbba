import Storage from 'expo-sqlite/kv-store';
import type { Disk } from './diskType';
import { takeTurns } from './turns';

export const disk: Disk = {
  get: (key) => Storage.getItem(key),
  setAll: (entries) => Storage.multiSet(entries),
  removeAll: (keys) => Storage.multiRemove(keys),
  keys: () => Storage.getAllKeys(),
  inTurn: takeTurns(),
  onOutsideWrite: () => undefined,
};
