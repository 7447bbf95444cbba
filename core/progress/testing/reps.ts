/** A perfect rep of a two-measure snare piece, but for the given fields. */
export function repOf(fields = {}) {
  return {
    id: 'rep',
    userId: 'user',
    pieceId: 'piece',
    partId: 'snare',
    drum: 'snare',
    bassDrum: null,
    tempo: 100,
    loopStart: 1,
    loopEnd: 2,
    wholePiece: true,
    passes: 2,
    lengthSeconds: 9.6,
    notes: 50,
    hits: 50,
    early: 0,
    late: 0,
    missed: 0,
    extra: 0,
    scorePct: 100,
    measureScores: [100, 100],
    xp: 22,
    playedAt: Date.UTC(2027, 0, 6, 12),
    synced: false,
    ...fields,
  };
}
