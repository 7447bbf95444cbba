import { MUSIC } from '@/core/cloud/testing/documents';
import { repOf } from '@/core/progress/testing/reps';
import { startApp } from './testing/startApp';

const SHORT_REP = repOf({ notes: 16, hits: 16 });

async function guestWithWork({ isUnder13 }) {
  const app = await startApp();
  await app.practiceAsGuest(isUnder13);
  app.useAccountSize.setState({ size: 2 });
  app.useDeviceSize.setState({ size: 3 });
  await app.addPiece(MUSIC);
  await app.saveRep(SHORT_REP);
  return app;
}

const seenIn = (app) => [app.titles(), app.xp(), app.useAccountSize.getState().size];

beforeEach(() => jest.useFakeTimers());

test("a guest's pieces, reps and settings move once, even if the move runs twice", async () => {
  const app = await guestWithWork({ isUnder13: false });
  await app.signInWithCode('player', 'code');
  expect(app.useSession.getState().isMoveOffered).toBe(true);
  jest.spyOn(app.disk, 'removeAll').mockRejectedValueOnce(new Error('cut short'));
  await expect(app.answerMoveOffer(true)).rejects.toThrow('cut short');
  await app.answerMoveOffer(true);

  expect(seenIn(app)).toEqual([['Test'], 22, 2]);
  expect(app.useLibrary.getState().pieces[0].ownerId).toBe('player');
  expect(app.useSync.getState()).toMatchObject({ unsentReps: 1, unsentPieces: 1 });
  await app.signOut();
  expect(seenIn(app)).toEqual([[], 0, 1]);
});

test('the work of a guest under 13 is never offered to an account', async () => {
  const app = await guestWithWork({ isUnder13: true });
  await app.practiceAsGuest(false);
  await app.signInWithCode('player', 'code');
  expect(app.useSession.getState().isMoveOffered).toBe(false);
  expect(seenIn(app)).toEqual([[], 0, 1]);
  expect(app.useDeviceSize.getState().size).toBe(3);
  await app.signOut();
  expect(seenIn(await startApp(app.disk.texts))).toEqual([['Test'], 22, 2]);
});

test('a sign-in that is answered after Cancel signs nobody in', async () => {
  const app = await startApp();
  const { signInWithCode } = app.firebase;
  app.firebase.signInWithCode = (email) => {
    app.cancelSignIn();
    return signInWithCode(email);
  };
  await app.signInWithCode('player', 'code');
  expect([app.useSession.getState().isGuest, app.firebase.auth.currentUser]).toEqual([true, null]);
});

test("closing Apple's sheet keeps the account, and a deletion that Apple missed still erases it", async () => {
  const app = await startApp();
  await app.signInWithCode('player', 'code');
  await app.addPiece(MUSIC);
  app.firebase.deleteUser = jest
    .fn(async () => ({ isLeftAtApple: true }))
    .mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));
  expect([await app.deleteAccount(), app.titles()]).toEqual(['cancelled', ['Test']]);

  expect(await app.deleteAccount()).toBe('leftAtApple');
  await app.signInWithCode('player', 'code');
  expect(app.titles()).toEqual([]);
});

test('a rep is sent without a fetch, and again by itself after a failure', async () => {
  const app = await startApp();
  await app.signInWithCode('player', 'code');
  const { sendChanges, fetchChanges } = app.firebase;
  sendChanges.mockRejectedValueOnce(Object.assign(new Error(), { code: 'unavailable' }));
  await app.saveRep(SHORT_REP);
  await jest.advanceTimersByTimeAsync(0);
  expect(app.useSync.getState().problem).toEqual({ kind: 'offline' });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(app.useSync.getState()).toMatchObject({ problem: null, isSyncing: false });
  expect([sendChanges.mock.calls.length, fetchChanges.mock.calls.length]).toEqual([2, 0]);
});

test("when Firebase has lost the sign-in, the account's data still opens and nothing is sent", async () => {
  const before = await startApp();
  await before.signInWithCode('player', 'code');
  await before.addPiece(MUSIC);
  const app = await startApp(before.disk.texts);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(app.titles()).toEqual(['Test']);
  expect(app.messages()).toEqual([expect.stringContaining('Sign in again')]);
  expect(app.firebase.sendChanges).not.toHaveBeenCalled();
});
