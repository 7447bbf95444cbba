import { takeTurns } from '../../turns';

/** A disk in memory, which fails once `writesLeft` has run out. */
export function memoryDisk(texts = new Map()) {
  const disk = {
    texts,
    writesLeft: Infinity,
    get: async (key) => texts.get(key) ?? null,
    async setAll(entries) {
      if (disk.writesLeft-- <= 0) throw new Error('database or disk is full');
      for (const [key, text] of entries) texts.set(key, text);
    },
    removeAll: async (keys) => keys.forEach((key) => texts.delete(key)),
    keys: async () => [...texts.keys()],
    inTurn: takeTurns(),
    onOutsideWrite: () => undefined,
  };
  return disk;
}
