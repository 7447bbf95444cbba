// Everything that imports the Firebase SDK is exported here, and reached through `loadFirebase`.
export { auth } from './client';
