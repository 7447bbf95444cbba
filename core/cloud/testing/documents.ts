import { measureOf, musicOf } from '../../music/testing/build';
import { repOf } from '../../progress/testing/reps';
import { musicFieldsOf, newPieceFields } from '../pieces';
import { sentRepDocOf } from '../reps';

export const MUSIC = musicOf({ snare: [measureOf([1, 1, 1, 1])] });

/** All of a piece's document but `changedAt`. */
export function pieceDoc(ownerId, fields = {}) {
  const music = { ...MUSIC, title: fields.title ?? MUSIC.title, updatedAt: 1 };
  return {
    ...newPieceFields(ownerId, null),
    ...musicFieldsOf(music, { revision: 'first', chunkCount: 1 }),
    ...fields,
  };
}

/** A perfect rep of 16 notes at 120 BPM, worth 23 XP. */
export function sentRepDoc(fields = {}) {
  const rep = repOf({
    pieceId: 'book-eights',
    tempo: 120,
    passes: 1,
    lengthSeconds: 4,
    notes: 16,
    hits: 16,
    playedAt: Date.now(),
  });
  return { ...sentRepDocOf(rep), ...fields };
}
