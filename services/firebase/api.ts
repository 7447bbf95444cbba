// Everything that imports the Firebase SDK is exported here, and reached through `loadFirebase`.
export { auth, firestore } from './client';
export { deleteUser, sendSignInLink, signInWith, signInWithCode } from './auth/account';
export { fetchChanges, sendChanges } from './sync/sync';
export {
  blockAuthor,
  listBlocks,
  readSharedPiece,
  reportPiece,
  searchPublicPieces,
  unblockAuthor,
} from './browse';
export { listStandings } from './leaderboard';
export { callFunction, listLinePieces, listLines } from './lines';
