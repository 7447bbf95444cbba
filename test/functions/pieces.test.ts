import { serverTimestamp } from 'firebase/firestore/lite';
import { reportId } from '@/core/cloud/reports';
import { db } from '@/functions/src/database';
import { eventually, idsIn, newPiece, newPlayer, read } from './players';

test('a save removes the music that it replaced, and leaves a save under way', async () => {
  const piece = await newPiece(await newPlayer());
  await piece.upload('second');
  await piece.upload('third');
  await piece.change({ revision: 'second' });
  await eventually(async () =>
    expect(await idsIn(piece.chunksPath)).toEqual(['second_0', 'third_0']),
  );
});

test('a reported piece stays public until a moderator upholds the report', async () => {
  const { id: pieceId, path } = await newPiece(await newPlayer(), { visibility: 'public' });
  const { id: reporterId, write } = await newPlayer();
  const reportPath = `reports/${reportId(pieceId, reporterId)}`;
  await write(reportPath, { pieceId, reporterId, reason: 'spam', reportedAt: serverTimestamp() });
  expect((await read(path)).visibility).toBe('public');

  await db.doc(reportPath).update({ upheld: true });
  await eventually(async () =>
    expect(await read(path)).toMatchObject({ visibility: 'private', takenDown: true }),
  );
});
