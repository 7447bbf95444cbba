import { Fft, type Spectrum } from './fft';

/** Every device's audio is brought to this rate. A higher one hears no more strokes. */
export const RATE = 16_000;
/** A frame is 8 ms of sound, and one starts every 4 ms. */
export const HOP = 64;
export const FRAME = 2 * HOP;
export const BINS = FRAME / 2;
export const FRAMES_PER_SECOND = RATE / HOP;

const fft = new Fft(FRAME);
/** Applied on the way in and on the way out, it makes overlapping frames add up to the signal. */
const WINDOW = new Float64Array(FRAME).map((_, i) => Math.sin((Math.PI * (i + 0.5)) / FRAME));
const restored = new Float64Array(FRAME);

export function analyzeFrame(frame: Float64Array, out: Spectrum): void {
  fft.forward(frame, WINDOW, out);
}

/** Adds a frame's sound into `signal` from `at`, and overwrites its spectrum. */
export function restoreFrame(spectrum: Spectrum, signal: Float64Array, at: number): void {
  fft.inverse(spectrum, restored);
  for (let i = 0; i < FRAME; i++) signal[at + i] += restored[i] * WINDOW[i];
}
