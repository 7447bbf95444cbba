import { getReactNativePersistence, type Dependencies, type Persistence } from 'firebase/auth';
import { secureStorage } from './secureStorage';

// The package exports this on phones, but its types describe only the browser build.
declare module 'firebase/auth' {
  function getReactNativePersistence(storage: typeof secureStorage): Persistence;
}

export const authDependencies: Dependencies = {
  persistence: getReactNativePersistence(secureStorage),
};
