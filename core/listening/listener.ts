import type { Listener, ListenerOptions } from './types';

const LOCKOUT_SECONDS = 0.04;
const PEAK_DECAY_SECONDS = 0.03;
const RISE = 2;
const QUIETEST_STEP = 0.004;

/** A stroke is a step in the signal well above the steps just before it. */
export function createListener(options: ListenerOptions): Listener {
  const { sampleRate, latencyMs, ownSound, onStroke, onCountIn } = options;
  const decay = Math.exp(-1 / (PEAK_DECAY_SECONDS * sampleRate));
  let previous = 0;
  let peak = 0;
  let lastStrokeSeconds = -Infinity;
  let heardSeconds = -Infinity;
  let countInSeconds = ownSound?.countInSeconds ?? Infinity;

  return {
    hear(samples, repSeconds) {
      samples.forEach((sample, i) => {
        const step = Math.abs(sample - previous);
        heardSeconds = repSeconds + i / sampleRate - (latencyMs ?? 0) / 1000;
        const isAttack = step > Math.max(QUIETEST_STEP, RISE * peak);
        if (isAttack && heardSeconds - lastStrokeSeconds >= LOCKOUT_SECONDS) {
          lastStrokeSeconds = heardSeconds;
          if (latencyMs !== null) onStroke(heardSeconds);
        }
        peak = Math.max(step, peak * decay);
        previous = sample;
      });
      if (repSeconds < countInSeconds) return;
      countInSeconds = Infinity;
      onCountIn?.(null);
    },
    heardSeconds: () => heardSeconds,
    finish: () => ({ silent: lastStrokeSeconds === -Infinity }),
  };
}
