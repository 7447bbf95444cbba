import type { GuardClose } from './closeGuardType';

export const guardClose: GuardClose = () => {
  const askFirst = (event: BeforeUnloadEvent): void => event.preventDefault();
  window.addEventListener('beforeunload', askFirst);
  return () => window.removeEventListener('beforeunload', askFirst);
};
