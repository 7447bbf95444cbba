import { randomUUID } from 'node:crypto';
import { getAuth } from 'firebase-admin/auth';
import { Timestamp } from 'firebase-admin/firestore';
import { bookPiece, EXERCISE_CHAPTERS } from '@/core/book/book';
import { chunkIds, packMusic } from '@/core/cloud/chunks';
import { CLOUD_FORMAT as format } from '@/core/cloud/format';
import { musicFieldsOf, newPieceFields } from '@/core/cloud/pieces';
import type { Piece } from '@/core/music/types';
import { wholePiece } from '@/core/timeline/loop';
import { buildTimeline } from '@/core/timeline/timeline';
import { chunks, db, lines, pieces, sentReps, users } from '@/functions/src/database';
import { memberFields } from '@/functions/src/lines/membership';
import { TEST_LINE, TEST_LOGINS, type TestLogin } from './logins';

export async function share(
  { userId, profile }: TestLogin,
  piece: Piece,
  lineId: string | null,
): Promise<void> {
  const id = randomUUID();
  const packed = packMusic(piece);
  const revision = { revision: randomUUID(), chunkCount: packed.length };
  for (const [index, chunkId] of chunkIds(revision).entries()) {
    await chunks(userId, id)
      .doc(chunkId)
      .set({ format, bytes: Buffer.from(packed[index]) });
  }
  await pieces.doc(id).set({
    ...newPieceFields(userId, null),
    ...musicFieldsOf({ ...piece, updatedAt: Date.now() }, revision),
    visibility: lineId ? 'line' : 'public',
    lineId,
    authorName: profile.displayName,
    changedAt: Timestamp.now(),
  });
}

/** The functions count it like any other, which fills the leaderboard. */
async function sendPerfectRep({ userId }: TestLogin, piece: Piece): Promise<void> {
  const [{ id: partId, drum, measures }] = piece.parts;
  const played = { partId, bassDrum: null, tempo: piece.defaultTempo };
  const loop = wholePiece(measures.length);
  const { strokes, passSeconds } = buildTimeline(piece, { ...played, loop, countInMeasures: 1 });
  await sentReps(userId).add({
    ...played,
    format,
    pieceId: piece.id,
    drum,
    loopStart: loop.start,
    loopEnd: loop.end,
    wholePiece: true,
    passes: 1,
    lengthSeconds: passSeconds,
    notes: strokes.length,
    hits: strokes.length,
    early: 0,
    late: 0,
    missed: 0,
    extra: 0,
    scorePct: 100,
    measureScores: measures.map(() => 100),
    playedAt: Date.now(),
  });
}

async function addLine(): Promise<void> {
  const { id, ...line } = TEST_LINE;
  const [owner] = TEST_LOGINS;
  const members = TEST_LOGINS.map(({ userId, profile: { displayName, primaryDrum } }) => ({
    userId,
    displayName,
    drum: primaryDrum,
    joinedAt: Date.now(),
  }));
  await lines
    .doc(id)
    .set({ ...line, ...memberFields(members), format, ownerId: owner.userId, piecesVersion: 0 });
  const { entries } = EXERCISE_CHAPTERS[EXERCISE_CHAPTERS.length - 1];
  await share(owner, bookPiece(entries[0].id), id);
}

/** Fills empty emulators: the test logins, their line, and a chapter of the book from each. */
export async function seed(): Promise<void> {
  if ((await getAuth().listUsers(1)).users.length > 0) return;
  for (const [index, login] of TEST_LOGINS.entries()) {
    await getAuth().createUser({ uid: login.userId, email: login.email, emailVerified: true });
    await users.doc(login.userId).set({ format, ...login.profile });
    for (const { id } of EXERCISE_CHAPTERS[index].entries) {
      await share(login, bookPiece(id), null);
      await sendPerfectRep(login, bookPiece(id));
    }
  }
  await addLine();
  await db.terminate();
}
