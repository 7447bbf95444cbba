import type { Disk } from './diskType';
import { decode, encode, type Slot } from './record';

const SPARE = '.spare';

export interface Reader {
  read: <Value>(slot: Slot<Value>) => Promise<Value>;
}

/** Reads see the writes made so far. */
export interface Change extends Reader {
  write: <Value>(slot: Slot<Value>, value: Value) => void;
  remove: (slot: Slot<unknown>) => void;
}

/** The records of the device, or of one player on it. */
export interface Folder extends Reader {
  /** Runs alone, and keeps all of the job's writes or none. */
  change: <Result>(job: (change: Change) => Result | Promise<Result>) => Promise<Result>;
  erase: () => Promise<void>;
}

interface FolderListener {
  onDamage: (message: string) => void;
  onWrite: (key: string, value: unknown) => void;
}

interface Draft {
  slot: Slot<unknown>;
  /** Undefined removes the record. */
  value: unknown;
}

export function openFolder(disk: Disk, path: string, listener: FolderListener): Folder {
  const warnedKeys = new Set<string>();

  function keysOf({ key, hasSpare }: Slot<unknown>): string[] {
    return hasSpare ? [`${path}/${key}`, `${path}/${key}${SPARE}`] : [`${path}/${key}`];
  }

  async function read<Value>(slot: Slot<Value>): Promise<Value> {
    const [key, spareKey] = keysOf(slot);
    const text = await disk.get(key);
    if (text === null) return slot.empty;
    const value = decode(text, slot);
    if (value !== undefined) return value;

    const spare = spareKey ? decode(await disk.get(spareKey), slot) : undefined;
    const outcome = spare === undefined ? 'Everything else is safe.' : 'Tapoff used its spare.';
    if (!warnedKeys.has(key))
      listener.onDamage(`This device's copy of ${slot.label} is damaged. ${outcome}`);
    warnedKeys.add(key);
    return spare ?? slot.empty;
  }

  async function commit(drafts: Draft[]): Promise<void> {
    const written: [string, string][] = [];
    const removed: string[] = [];
    for (const { slot, value } of drafts) {
      const text = value === undefined ? null : encode(value, slot);
      for (const key of keysOf(slot)) {
        if (text === null) removed.push(key);
        else written.push([key, text]);
      }
    }
    try {
      if (written.length > 0) await disk.setAll(written);
    } catch (cause) {
      throw new Error("Couldn't save. This device may be full: free some space and try again.", {
        cause,
      });
    }
    for (const { slot, value } of drafts) listener.onWrite(slot.key, value ?? slot.empty);
    // Last, so that a crash in between leaves only records that nothing points to.
    if (removed.length > 0) await disk.removeAll(removed);
  }

  const change: Folder['change'] = (job) =>
    disk.inTurn('write', async () => {
      const drafts = new Map<string, Draft>();
      const result = await job({
        async read<Value>(slot: Slot<Value>) {
          const draft = drafts.get(slot.key);
          return draft ? ((draft.value ?? slot.empty) as Value) : read(slot);
        },
        write: (slot, value) => drafts.set(slot.key, { slot, value }),
        remove: (slot) => drafts.set(slot.key, { slot, value: undefined }),
      });
      await commit([...drafts.values()]);
      return result;
    });

  const erase = (): Promise<void> =>
    disk.inTurn('write', async () => {
      const keys = await disk.keys();
      await disk.removeAll(keys.filter((key) => key.startsWith(`${path}/`)));
    });

  return { read, change, erase };
}
