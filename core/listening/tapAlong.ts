import { mean, median } from '../statistics';

/** Slow enough that the longest latency can't be taken for a tap just ahead of the next click. */
export const TAP_ALONG_TEMPO = 80;
/** With a count-in of four, these take 15 seconds. */
export const TAP_ALONG_BEATS = 16;
const MAX_LATENCY_MS = 400;

/** How far a player's own rushing or dragging may carry the taps past either end of the range. */
const LEAN_MS = 50;
/** A tap further than this from the others is a stray one. */
const STRAY_MS = 45;
const LEAST_SHARE_TAPPED = 0.7;
const MOST_TAPS_PER_CLICK = 1.6;
/** Half of a steady player's taps fall at least this near to their middle one. */
const MOST_SPREAD_MS = 18;

export type TapAlongFault = 'tooFewTaps' | 'tooManyTaps' | 'uneven' | 'offTheBeat';

export const TAP_ALONG_FAULTS: Record<TapAlongFault, string> = {
  tooFewTaps: 'Too few taps were heard. Move closer to the microphone and tap on every click.',
  tooManyTaps: 'There were many more taps than clicks. Find a quiet spot and tap once a click.',
  uneven: 'The taps were too uneven to measure. Settle into the click and try again.',
  offTheBeat: 'The taps fell between the clicks. Tap right on each click.',
};

type TapAlongResult = { latencyMs: number } | { fault: TapAlongFault };

/** Of each click's delays to every tap, the one nearest to `centerMs`, unless it is a stray. */
function delaysNear(delaysByClick: number[][], centerMs: number): number[] {
  const distance = (delayMs: number): number => Math.abs(delayMs - centerMs);
  return delaysByClick
    .map((delays) => delays.reduce((a, b) => (distance(b) < distance(a) ? b : a)))
    .filter((delayMs) => distance(delayMs) <= STRAY_MS);
}

/**
 * The latency that a tap-along shows. `clickSeconds` are the clicks after the count-in, and
 * `tapSeconds` the strokes heard with no latency taken off. Taps during the count-in do no harm.
 */
export function latencyFromTaps(
  clickSeconds: readonly number[],
  tapSeconds: readonly number[],
): TapAlongResult {
  const beatMs = 1000 * (clickSeconds[1] - clickSeconds[0]);
  const earliestMs = (MAX_LATENCY_MS - beatMs) / 2;
  const delaysByClick = clickSeconds.map((click) => tapSeconds.map((tap) => 1000 * (tap - click)));
  const candidates = delaysByClick
    .flat()
    .filter((ms) => ms >= earliestMs && ms < earliestMs + beatMs);

  const leastTaps = LEAST_SHARE_TAPPED * clickSeconds.length;
  if (candidates.length < leastTaps) return { fault: 'tooFewTaps' };
  if (candidates.length > MOST_TAPS_PER_CLICK * clickSeconds.length)
    return { fault: 'tooManyTaps' };

  const largestGroup = candidates
    .map((centerMs) => delaysNear(delaysByClick, centerMs))
    .reduce((a, b) => (b.length > a.length ? b : a));
  const steady = delaysNear(delaysByClick, median(largestGroup));
  const middleMs = median(steady);
  const spreadMs = median(steady.map((ms) => Math.abs(ms - middleMs)));
  if (steady.length < leastTaps || spreadMs > MOST_SPREAD_MS) return { fault: 'uneven' };
  if (middleMs < -LEAN_MS || middleMs > MAX_LATENCY_MS + LEAN_MS) return { fault: 'offTheBeat' };

  // The mean is steadier than the median once no loose tap can pull it.
  const core = steady.filter((ms) => Math.abs(ms - middleMs) <= 3 * spreadMs);
  return { latencyMs: Math.max(0, Math.round(mean(core))) };
}
