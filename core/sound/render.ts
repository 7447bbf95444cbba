import type { SampleBank } from './samples';
import type { Soundtrack } from './soundtrack';

/** No sample rings for longer. */
export const LONGEST_SAMPLE_SECONDS = 0.4;

/** Fills `block` with what the app plays from `startFrame` on. Frame 0 is rep time zero. */
export function renderBlock(
  soundtrack: Soundtrack,
  { sampleRate, samples }: SampleBank,
  startFrame: number,
  block: Float32Array,
): Float32Array {
  block.fill(0);
  const fromSeconds = (startFrame - 1) / sampleRate - LONGEST_SAMPLE_SECONDS;
  const toSeconds = (startFrame + block.length) / sampleRate;
  for (const { seconds, sample, gain } of soundtrack.between(fromSeconds, toSeconds)) {
    const source = samples[sample];
    const offset = Math.round(seconds * sampleRate) - startFrame;
    const end = Math.min(block.length, offset + source.length);
    for (let i = Math.max(0, offset); i < end; i++) block[i] += gain * source[i - offset];
  }
  return block;
}

/** The whole of a soundtrack that ends, with its last ring. */
export function renderWhole(soundtrack: Soundtrack, bank: SampleBank): Float32Array {
  const frames = Math.ceil(
    (soundtrack.lastSoundSeconds + LONGEST_SAMPLE_SECONDS) * bank.sampleRate,
  );
  return renderBlock(soundtrack, bank, 0, new Float32Array(frames));
}
