import { MAX_BASS_DRUMS } from '../../music/limits';
import { median } from '../../statistics';
import type { Sound } from '../types';

/** Drum numbers by staff height. Null is a bass unison. */
type Layout = Map<number, number | null>;

/** The usual heights of drums 1, 2, 3 and so on. */
const USUAL_TENORS = [3, 1, -1, -3, 5, 6];
const USUAL_BASSES = [5, 3, 1, -1, -3];
export const MAIN_TENORS = 4;
const MIDDLE_LINE = 0;
/** General MIDI's drum set has a "Bass Drum 1" and a "Bass Drum 2", and is no bass line. */
const SMALLEST_NAMED_LINE = 3;

/** The drum's number in an instrument's name; 0 when it has none. */
export function numberInName(name: string): number {
  const number = Number(/(?:drum|bass|tenor|bd) ?#?(\d+)/i.exec(name)?.[1] ?? 0);
  return number <= MAX_BASS_DRUMS ? number : 0;
}

/** How many bass drums a kit's instruments name; 0 when they don't. */
export function namedBassCount(kitNames: string[]): number {
  const numbers = new Set(kitNames.map(numberInName).filter(Boolean));
  return numbers.size >= SMALLEST_NAMED_LINE ? Math.max(...numbers) : 0;
}

function numbered(heights: number[]): Layout {
  return new Map(heights.map((height, i) => [height, i + 1]));
}

/** The drum that is written at a height, or nearest to it. */
export function drumAt(layout: Layout, height: number): number | null {
  const [nearest] = [...layout.keys()].sort((a, b) => Math.abs(a - height) - Math.abs(b - height));
  return layout.get(nearest) ?? null;
}

function tenorLayout(heights: number[]): Layout {
  const usual = numbered(USUAL_TENORS);
  const usualDrums = new Set(heights.map((height) => drumAt(usual, height)));
  const fitsUsual =
    heights.every((height) => usual.has(height)) ||
    (heights.length < MAIN_TENORS && usualDrums.size === heights.length);
  if (fitsUsual || heights.length > USUAL_TENORS.length) return usual;
  const spocks = heights.slice(0, -MAIN_TENORS).reverse();
  return numbered([...heights.slice(-MAIN_TENORS), ...spocks]);
}

/** Names place each drum in its kit, and heights tell from which end the kit counts. */
function namedBassLayout(sounds: Sound[], count: number): Layout {
  const numbers = sounds.map(({ name }) => numberInName(name));
  const [highest, lowest] = [numbers[0], numbers[numbers.length - 1]];
  const countsUpward =
    highest === lowest
      ? (highest - (count + 1) / 2) * (sounds[0].height - median(USUAL_BASSES)) > 0
      : highest > lowest;
  return new Map(
    sounds.map(({ height }, i) => [height, countsUpward ? count + 1 - numbers[i] : numbers[i]]),
  );
}

function bassLayout(heights: number[]): Layout {
  if (heights.length === 1) return new Map();
  const usual = numbered(USUAL_BASSES).set(MIDDLE_LINE, null);
  return heights.every((height) => usual.has(height))
    ? usual
    : numbered(heights.slice(0, MAX_BASS_DRUMS));
}

/** Where a part writes its drums, from the sounds that strike one, highest first. */
export function guessLayout(drum: 'tenors' | 'bass', sounds: Sound[], kitNames: string[]): Layout {
  const heights = [...new Set(sounds.map(({ height }) => height))];
  if (drum === 'tenors') return tenorLayout(heights);
  const count = namedBassCount(kitNames);
  const named = sounds.filter(({ name }) => numberInName(name) > 0);
  return count > 0 && named.length > 0 ? namedBassLayout(named, count) : bassLayout(heights);
}
