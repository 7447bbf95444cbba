/** What each SDK calls a request that got no answer. Firestore's lite build says `unknown`. */
const NO_ANSWER = [
  'unknown',
  'unavailable',
  'deadline-exceeded',
  'auth/network-request-failed',
  'functions/internal',
  'functions/unavailable',
  'functions/deadline-exceeded',
];

export function codeOf(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

export function isOffline(error: unknown): boolean {
  const isSdkDownload = error instanceof Error && error.name === 'AsyncRequireError';
  return isSdkDownload || NO_ANSWER.includes(codeOf(error));
}
