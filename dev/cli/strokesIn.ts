import { createListener } from '@/core/listening/listener';
import type { ListenerOptions } from '@/core/listening/types';
import type { WavReader } from './wav';

const BLOCK_SAMPLES = 4096;

/** The strokes in a recording that starts at rep time zero. A silent take has none. */
export function strokesIn(
  { sampleRate, length, read }: WavReader,
  options: Omit<ListenerOptions, 'sampleRate' | 'onStroke'>,
): number[] {
  const strokes: number[] = [];
  const listener = createListener({
    ...options,
    sampleRate,
    onStroke: (seconds) => strokes.push(seconds),
  });
  const block = new Float32Array(BLOCK_SAMPLES);
  for (let from = 0; from < length; from += BLOCK_SAMPLES) {
    listener.hear(read(from, block.subarray(0, length - from)), from / sampleRate);
  }
  return listener.finish().silent ? [] : strokes;
}
