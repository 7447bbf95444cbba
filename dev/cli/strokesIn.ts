import { createListener } from '@/core/listening/listener';
import type { ListenerOptions } from '@/core/listening/types';
import type { Recording } from './wav';

/** The strokes in a recording that starts at rep time zero. A silent take has none. */
export function strokesIn(
  { sampleRate, samples }: Recording,
  options: Omit<ListenerOptions, 'sampleRate' | 'onStroke'>,
): number[] {
  const strokes: number[] = [];
  const listener = createListener({
    ...options,
    sampleRate,
    onStroke: (seconds) => strokes.push(seconds),
  });
  listener.hear(samples, 0);
  return listener.finish().silent ? [] : strokes;
}
