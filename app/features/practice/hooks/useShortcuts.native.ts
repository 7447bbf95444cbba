import type { UseShortcuts } from './shortcuts';

/** Phones have no keys to press. */
export const useShortcuts: UseShortcuts = () => undefined;
