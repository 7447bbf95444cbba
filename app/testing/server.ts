// Canned replies in place of Firebase, whose real calls are tested against its emulators.
import { bookPiece } from '@/core/book/book';
import { pieceDoc } from '@/core/cloud/testing/documents';
import { PROFILE } from '@/services/storage/profile';
import { firebaseStandIn } from '@/store/testing/startApp';

const SHARED = {
  ...pieceDoc('leader', {
    title: 'Street Beat',
    authorName: 'Section Leader',
    visibility: 'public',
  }),
  id: 'street-beat',
};

const lineOf = (userId) => ({
  id: 'varsity',
  name: 'Varsity',
  joinCode: 'BCD234',
  ownerId: userId,
  memberIds: [userId, 'leader'],
  members: [
    { userId, displayName: 'Freshman', drum: 'snare' },
    { userId: 'leader', displayName: 'Section Leader', drum: 'tenors' },
  ],
});

const mockServer = {
  ...firebaseStandIn(),
  fetchChanges: ({ folder }) =>
    folder.change(async (change) => {
      change.write(PROFILE, { ...(await change.read(PROFILE)), isFetched: true });
      return true;
    }),
  sendSignInLink: async () => undefined,
  searchPublicPieces: async () => ({ pieces: [SHARED], next: null }),
  readSharedPiece: async () => ({ ...SHARED, music: bookPiece('book-eights') }),
  listBlocks: async () => [],
  listLines: async (userId) => [lineOf(userId)],
  listLinePieces: async () => [SHARED],
  listStandings: async () => [
    { state: 'IN', xp: 12_500, rank: 1 },
    { state: 'TX', xp: 900, rank: 2 },
  ],
};

jest.mock('@/services/firebase/load', () => ({ loadFirebase: async () => mockServer }));
jest.mock('@/config/firebase', () => ({
  ...jest.requireActual('@/config/firebase'),
  HAS_ACCOUNTS: true,
}));
