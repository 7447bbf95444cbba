import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { StackRoutes } from './routes';

/**
 * Makes a browser's Back go back a screen instead of leaving the app. Every screen keeps the one
 * address, so a plain file server can host the app, and a reload opens Home.
 */
export const BROWSER_HISTORY: LinkingOptions<StackRoutes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => location.pathname,
  getStateFromPath: () => ({ routes: [{ name: 'Tabs' }] }),
};
