import type { Recording } from '../cli/wav';

const REACH = 8;

const sinc = (x: number): number => (x === 0 ? 1 : Math.sin(Math.PI * x) / (Math.PI * x));

/** Lanczos interpolation, which moves no attack. */
export function resampled(recording: Recording, sampleRate: number): Recording {
  if (recording.sampleRate === sampleRate) return recording;
  const step = recording.sampleRate / sampleRate;
  const samples = new Float32Array(Math.floor(recording.samples.length / step)).map((_, i) => {
    const at = i * step;
    let value = 0;
    for (let j = Math.ceil(at - REACH); j < at + REACH; j++) {
      value += (recording.samples[j] ?? 0) * sinc(j - at) * sinc((j - at) / REACH);
    }
    return value;
  });
  return { sampleRate, samples };
}
