import type { Music, Piece, PieceSummary } from './types';

export function measureCount(music: Pick<Music, 'parts'>): number {
  return music.parts[0].measures.length;
}

export function summarize(piece: Piece): PieceSummary {
  return {
    ...piece,
    parts: piece.parts.map(({ id, drum, name }) => ({ id, drum, name })),
    measureCount: measureCount(piece),
  };
}
