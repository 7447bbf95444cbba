import { FirebaseError } from 'firebase/app';

/** Long enough to send a megabyte on a poor connection. */
const DEADLINE_MS = 90_000;

/** A stalled connection must not hold up every later sync. */
export function inTime<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const late = new FirebaseError('deadline-exceeded', 'The server did not answer.');
    const timer = setTimeout(() => reject(late), DEADLINE_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
