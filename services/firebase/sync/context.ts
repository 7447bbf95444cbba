import { FirebaseError } from 'firebase/app';
import type { Firestore } from 'firebase/firestore/lite';
import type { Folder } from '../../storage/folder';
import { codeOf } from '../errors';

/** Long enough to send a megabyte on a poor connection. */
const DEADLINE_MS = 90_000;

/** One account on one device, and its server. */
export interface SyncContext {
  userId: string;
  folder: Folder;
  firestore: Firestore;
  isSignedIn: () => boolean;
  notify: (message: string) => void;
}

/** A stalled connection must not hold up every later sync. */
export function inTime<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const late = new FirebaseError('deadline-exceeded', 'The server did not answer.');
    const timer = setTimeout(() => reject(late), DEADLINE_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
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
