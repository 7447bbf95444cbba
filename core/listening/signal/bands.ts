import type { Spectrum } from './fft';

/** In bins of 125 Hz: narrow where drums have their tones, and wide where they only hiss. */
export const BAND_EDGES = [1, 2, 3, 4, 5, 6, 7, 8, 10, 12, 14, 17, 20, 23, 27, 31, 36, 42, 48, 56];
export const BAND_WIDTHS = BAND_EDGES.slice(1).map((end, band) => end - BAND_EDGES[band]);
export const BANDS = BAND_WIDTHS.length;

/** Under the hiss of any microphone. Digital silence counts as this. */
export const LEAST_POWER = 1e-8;

export function powerRatio(db: number): number {
  return 10 ** (db / 10);
}

export function decibels(ratio: number): number {
  return 10 * Math.log10(ratio);
}

/** The power between each two edges. */
export function measureBands({ re, im }: Spectrum, powers: Float64Array, edges = BAND_EDGES): void {
  for (let band = 0, bin = edges[0], bands = powers.length; band < bands; band++) {
    let power = LEAST_POWER;
    for (const end = edges[band + 1]; bin < end; bin++) {
      const x = re[bin];
      const y = im[bin];
      power += x * x + y * y;
    }
    powers[band] = power;
  }
}

/** Writes each band of a spectrum at its own gain, and silence above the last edge. */
export function scaleBands(
  { re, im }: Spectrum,
  gains: Float64Array,
  { re: outRe, im: outIm }: Spectrum,
  edges: number[],
): void {
  for (let band = 0, bin = edges[0], bands = gains.length; band < bands; band++) {
    const gain = gains[band];
    for (const end = edges[band + 1]; bin < end; bin++) {
      outRe[bin] = gain * re[bin];
      outIm[bin] = gain * im[bin];
    }
  }
  outRe.fill(0, edges[gains.length]);
  outIm.fill(0, edges[gains.length]);
}

export function evenEdges(bands: number, width: number): number[] {
  return Array.from({ length: bands + 1 }, (_, band) => band * width);
}
