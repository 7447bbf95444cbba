import { measureOf, musicOf } from '../../music/testing/build';
import { musicFieldsOf, newPieceFields } from '../pieces';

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
  return {
    format: 1,
    pieceId: 'book-eights',
    partId: 'snare',
    drum: 'snare',
    bassDrum: null,
    tempo: 120,
    loopStart: 1,
    loopEnd: 2,
    wholePiece: true,
    passes: 1,
    lengthSeconds: 4,
    notes: 16,
    hits: 16,
    early: 0,
    late: 0,
    missed: 0,
    extra: 0,
    scorePct: 100,
    measureScores: [100, 100],
    playedAt: Date.now(),
    ...fields,
  };
}
