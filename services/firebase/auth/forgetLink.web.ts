/** Takes a sign-in link's code out of the address bar, so that no reload or bookmark holds it. */
export function forgetLink(): void {
  history.replaceState(null, '', location.pathname);
}
