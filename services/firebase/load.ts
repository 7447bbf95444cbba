import type * as api from './api';

export type Firebase = typeof api;

/** Loads the SDK on first need, so that start-up never waits for it, and waits for the saved sign-in. */
export async function loadFirebase(): Promise<Firebase> {
  const firebase = await import('./api');
  await firebase.auth.authStateReady();
  return firebase;
}
