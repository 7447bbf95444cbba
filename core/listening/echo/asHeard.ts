import type { SampleBank, SampleName } from '../../sound/samples';
import { powerRatio } from '../signal/bands';
import { Resampler } from '../signal/resampler';

/** The last of a ring is fainter than what cancelling leaves, and not worth mixing. */
const DROPPED_TAIL = powerRatio(-21);

/** One of the app's samples after the microphone's resampler, `delay` of a sample late. */
export function asHeard(bank: SampleBank, name: SampleName, delay = 0): Float64Array {
  const resampler = new Resampler(bank.sampleRate, delay);
  const sound = new Float64Array(resampler.roomFor(bank.samples[name].length));
  let end = resampler.run(bank.samples[name], sound);
  let energy = 0;
  for (let i = 0; i < end; i++) energy += sound[i] * sound[i];
  for (let tail = 0; tail < DROPPED_TAIL * energy; end--) tail += sound[end - 1] * sound[end - 1];
  return sound.slice(0, end);
}
