import { note, noteValue } from '../music/events';
import type { Beat } from '../music/meter';
import { exact } from '../music/quarters';
import type { MusicEvent, Tuplet } from '../music/types';

/** A grace note, a hand and its marks, or a rest; then a dash for each further slot that it lasts. */
const SLOT = /([fd]?[rlbRLB][/zx^_k]*|\.)(-*)/g;

const SIGNS: Record<string, Partial<MusicEvent>> = {
  '.': { rest: true },
  r: { sticking: 'R' },
  l: { sticking: 'L' },
  b: { stickingText: 'B' },
  R: { sticking: 'R', accent: true },
  L: { sticking: 'L', accent: true },
  B: { stickingText: 'B', accent: true },
  f: { graces: [{}] },
  d: { graces: [{}, {}] },
  '/': { slashes: 1 },
  z: { buzz: true },
  x: { rim: true },
  k: { click: 'rim' },
  '^': { accent: true, marcato: true },
  _: { tenuto: true },
};

function tupletFor(beatLength: number, slotCount: number): Tuplet | null {
  const slotLength = beatLength / slotCount;
  const halvesEvenly = Number.isInteger(slotLength * 64);
  if (halvesEvenly) return null;
  return { actual: slotCount, normal: beatLength / (2 * noteValue(slotLength).base) };
}

/** Reads one word, such as `Rlrr` or `r--l`, whose slots share the beat evenly. */
export function readBeat(word: string, { start, length }: Beat): MusicEvent[] {
  if (word.replace(SLOT, '') !== '') throw new Error(`"${word}" is not a beat.`);
  const written = [...word.matchAll(SLOT)].map(([, signs, dashes]) => ({
    signs,
    slots: 1 + dashes.length,
  }));
  const slotCount = written.reduce((total, { slots }) => total + slots, 0);
  const tuplet = tupletFor(length, slotCount);
  let beat = start;
  return written.map(({ signs, slots }, index) => {
    const event = note(beat, exact((length * slots) / slotCount));
    for (const sign of signs) Object.assign(event, SIGNS[sign]);
    if (tuplet) event.tuplets = [index === 0 ? { ...tuplet, start: true } : tuplet];
    beat = exact(beat + event.duration);
    return event;
  });
}
