import type { SampleBank, SampleName } from '../../sound/samples';
import { powerRatio } from '../signal/bands';
import { RATE } from '../signal/frames';
import { Resampler } from '../signal/resampler';

/** The last of a ring is fainter than what cancelling leaves, and not worth mixing. */
const DROPPED_TAIL = powerRatio(-21);
/** Subtracting a ring that stops dead would put a click into what is heard. */
const FADE_SAMPLES = 0.02 * RATE;
/** A shorter sound ends while its attack still masks that. */
const SHORTEST_RING = 0.04 * RATE;

/** One of the app's samples after the microphone's resampler, `delay` of a sample late. */
export function asHeard(bank: SampleBank, name: SampleName, delay = 0): Float64Array {
  const resampler = new Resampler(bank.sampleRate, delay);
  const sound = new Float64Array(resampler.roomFor(bank.samples[name].length));
  let end = resampler.run(bank.samples[name], sound);
  let energy = 0;
  for (let i = 0; i < end; i++) energy += sound[i] * sound[i];
  for (let tail = 0; tail < DROPPED_TAIL * energy; end--) tail += sound[end - 1] * sound[end - 1];
  if (end < SHORTEST_RING) return sound.slice(0, end);
  const fadeAt = (i: number): number => Math.cos((Math.PI / 2) * ((i - end) / FADE_SAMPLES)) ** 2;
  return sound
    .slice(0, end + FADE_SAMPLES)
    .map((value, i) => (i < end ? value : value * fadeAt(i)));
}
