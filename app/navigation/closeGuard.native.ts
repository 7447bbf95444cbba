import type { GuardClose } from './closeGuardType';

/** A phone gives an app no say in being closed. */
export const guardClose: GuardClose = () => () => {};
