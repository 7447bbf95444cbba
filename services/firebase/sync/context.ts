import type { Firestore } from 'firebase/firestore/lite';
import type { Folder } from '../../storage/folder';
import { codeOf } from '../errors';

/** One account on one device, and its server. */
export interface SyncContext {
  userId: string;
  folder: Folder;
  firestore: Firestore;
  isSignedIn: () => boolean;
  notify: (message: string) => void;
}

/** Waits for a write. Any failure but a refusal by the rules ends this sync. */
export async function isAccepted(context: SyncContext, write: Promise<unknown>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    if (codeOf(error) === 'permission-denied' && context.isSignedIn()) return false;
    throw error;
  }
}

export function notifyRefused({ notify }: SyncContext, what: string): void {
  notify(`The server refused ${what}. Nothing is lost on this device.`);
}
