import { clamp } from '../statistics';

export const MIN_TEMPO = 30;
export const MAX_TEMPO = 240;
export const DEFAULT_TEMPO = 100;
export const DEFAULT_TEMPO_STEP = 2;

export function clampTempo(tempo: number): number {
  return clamp(Math.round(tempo), MIN_TEMPO, MAX_TEMPO);
}

/** Reads a tempo as people type it ("120", " 96,5 bpm") and caps it; null when it is no number. */
export function parseTempo(text: string): number | null {
  const match = /^([+-]?\d+(?:[.,]\d{0,2})?)\s*(?:bpm)?$/i.exec(text.normalize('NFKC').trim());
  return match ? clampTempo(Number(match[1].replace(',', '.'))) : null;
}
