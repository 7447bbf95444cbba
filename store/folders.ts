import { disk } from '@/services/storage/disk';
import { type Folder, openFolder } from '@/services/storage/folder';
import type { Slot } from '@/services/storage/record';
import { showError, showMessage } from './messages';

/** The device's own records, or those of whoever is playing: an account or the guest. */
export type Scope = 'device' | 'account';

export const GUEST_ID = 'guest';

interface Watcher {
  scope: Scope;
  slot: Slot<unknown>;
  onValue: (value: unknown) => void;
}

const DEVICE_PATH = 'device';

const watchers: Watcher[] = [];
let playerId: string | null = null;

function playerPath(userId: string | null): string {
  return `players/${userId ?? GUEST_ID}`;
}

function pathOf(scope: Scope): string {
  return scope === 'device' ? DEVICE_PATH : playerPath(playerId);
}

const folders = new Map<string, Folder>();

function folderAt(path: string): Folder {
  const onWrite = (key: string, value: unknown): void => {
    for (const { scope, slot, onValue } of watchers)
      if (slot.key === key && pathOf(scope) === path) onValue(value);
  };
  const folder = folders.get(path) ?? openFolder(disk, path, { onDamage: showMessage, onWrite });
  folders.set(path, folder);
  return folder;
}

export function currentFolder(scope: Scope = 'account'): Folder {
  return folderAt(pathOf(scope));
}

export function folderOf(userId: string): Folder {
  return folderAt(playerPath(userId));
}

async function load({ scope, slot, onValue }: Watcher): Promise<void> {
  const path = pathOf(scope);
  const value = await folderAt(path).read(slot);
  if (path === pathOf(scope)) onValue(value);
}

/** Gives a record's value when a player's data opens, and after each write by any part of the app. */
export function watch<Value>(
  scope: Scope,
  slot: Slot<Value>,
  onValue: (value: Value) => void,
): void {
  const watcher = { scope, slot, onValue } as Watcher;
  watchers.push(watcher);
  if (playerId !== null) load(watcher).catch(showError);
}

/** Fills every store with one player's data. */
export async function openPlayer(userId: string): Promise<void> {
  playerId = userId;
  await Promise.all(watchers.map(load));
}

disk.onOutsideWrite((keys) => {
  const changed = watchers.filter(({ scope, slot }) =>
    keys.includes(`${pathOf(scope)}/${slot.key}`),
  );
  Promise.all(changed.map(load)).catch(showError);
});
