import { note, noteValue } from '../music/events';
import type { Beat } from '../music/meter';
import { exact } from '../music/quarters';
import type { MusicEvent, Tuplet } from '../music/types';

/** A grace note, a hand and its marks, or a rest; then a dash for each further slot that it lasts. */
const SLOT = /([fd]?[rlbRLB][/zx^k]*|\.)(-*)/g;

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
};

function tupletFor(length: number, slotCount: number): Tuplet | null {
  const slotLength = length / slotCount;
  const halvesEvenly = Number.isInteger(slotLength * 64);
  if (halvesEvenly) return null;
  return { actual: slotCount, normal: length / (2 * noteValue(slotLength).base) };
}

function readSlots(text: string, start: number, length: number): MusicEvent[] {
  if (!text || text.replace(SLOT, '')) throw new Error(`"${text}" is not a rhythm.`);
  const written = [...text.matchAll(SLOT)].map(([, signs, dashes]) => ({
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

/** Reads one word, such as `Rlrr` or `r--l`. Commas part it evenly first, as in `rlr,L`. */
export function readBeat(word: string, { start, length }: Beat): MusicEvent[] {
  const groups = word.split(',');
  const share = length / groups.length;
  return groups.flatMap((text, index) => readSlots(text, start + index * share, share));
}
