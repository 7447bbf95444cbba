import { codeOf, isOffline } from '../errors';

const SPENT_LINK = 'That link has expired or was already used. Ask for a new one.';

const REASONS: Record<string, string> = {
  'auth/invalid-action-code': SPENT_LINK,
  'auth/expired-action-code': SPENT_LINK,
  'auth/invalid-email': 'Check the email address. A link works only for the one it was sent to.',
  'auth/user-mismatch': 'That Apple Account is not the one that you signed in with.',
  'auth/user-disabled': 'This account has been turned off.',
  'auth/too-many-requests': 'Too many tries. Wait a few minutes, then try again.',
  'auth/quota-exceeded':
    "Tapoff can't send more email today. Sign in another way, or try tomorrow.",
  'auth/operation-not-allowed': "That way to sign in isn't available. Choose another.",
  'auth/popup-blocked': 'Your browser blocked the sign-in window. Allow pop-ups, then try again.',
  'auth/account-exists-with-different-credential':
    'This email already has an account. Sign in with an email link.',
};

/** The player closed the provider's window, and needs no telling. */
const BACKED_OUT = [
  'auth/popup-closed-by-user',
  'auth/cancelled-popup-request',
  'auth/user-cancelled',
  'ERR_REQUEST_CANCELED',
];

/** Why an account request failed, in words for the player. */
export function reasonFor(error: unknown): string | null {
  if (BACKED_OUT.includes(codeOf(error))) return null;
  if (isOffline(error)) return "Can't reach the server. Check your connection, then try again.";
  const detail = error instanceof Error ? error.message : String(error);
  return REASONS[codeOf(error)] ?? `That didn't work. ${detail}`;
}
