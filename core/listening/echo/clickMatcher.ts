import { CLICK_SAMPLES, type SampleBank, type SampleName } from '../../sound/samples';
import { evenEdges, measureBands, scaleBands } from '../signal/bands';
import { emptySpectrum, Fft, type Spectrum } from '../signal/fft';
import { asHeard } from './asHeard';

/** The samples that one match reads. */
export const STRETCH = 2048;
const CLICK_LENGTH = 512;
/** The places in a stretch at which a whole click can start. */
export const PLACES = STRETCH - CLICK_LENGTH;

/** Bands of about 60 Hz, up to the resampler's cutoff. */
const FLAT_BANDS = 108;
const FLAT_BINS = 8;
const FLAT_EDGES = evenEdges(FLAT_BANDS, FLAT_BINS);
/** The spread of the correlation between two flattened stretches of noise. */
const NOISE_SPREAD = Math.sqrt((2 * FLAT_BANDS) / FLAT_BINS) / STRETCH;
/** Beside a loud stroke the rest of a stretch is nearly empty, and its ripples prove nothing. */
const LEAST_SPREAD = 0.3 * NOISE_SPREAD;
/** Each millisecond's correlation is set against the 4 ms before and after it. */
const CELL = 16;
const NEARBY = 4 * CELL;
/** A normal spread over its mean size. */
const SPREAD_PER_SIZE = 1.25;

/**
 * Squares a correlation in units of its own spread nearby. A click makes one sharp peak, while a
 * loud stroke makes a broad swell, which then counts for no more than noise does.
 */
function likenessOf(correlation: Float64Array): Float64Array {
  // The correlation is circular, so what comes before its start is at its end.
  const sizes = new Float64Array(PLACES + 2 * NEARBY + 1);
  for (let i = 1, total = 0, end = sizes.length; i < end; i++) {
    const value = correlation[(i - 1 - NEARBY) & (STRETCH - 1)];
    total += value < 0 ? -value : value;
    sizes[i] = total;
  }
  const likeness = new Float64Array(PLACES);
  for (let from = 0; from < PLACES; from += CELL) {
    const before = sizes[from + CELL + NEARBY] - sizes[from + CELL];
    const after = sizes[from + 2 * NEARBY] - sizes[from + NEARBY];
    const spread = Math.max(LEAST_SPREAD, (SPREAD_PER_SIZE * Math.max(before, after)) / NEARBY);
    for (let i = from; i < from + CELL; i++) {
      const score = correlation[i] / spread;
      likeness[i] = score * score;
    }
  }
  return likeness;
}

/** Looks for the app's clicks by their shape, whatever their loudness. */
export class ClickMatcher {
  private readonly fft = new Fft(STRETCH);
  private readonly window = new Float64Array(STRETCH).fill(1);
  private readonly product = emptySpectrum(STRETCH / 2);
  private readonly correlation = new Float64Array(STRETCH);
  private readonly clicks = new Map<SampleName, Spectrum>();

  constructor(bank: SampleBank) {
    for (const name of CLICK_SAMPLES) {
      const padded = new Float64Array(STRETCH);
      padded.set(asHeard(bank, name).subarray(0, CLICK_LENGTH));
      this.clicks.set(name, this.shapeOf(padded));
    }
  }

  /** Undefined for a sample that is not a click. */
  clickShape(name: SampleName): Spectrum | undefined {
    return this.clicks.get(name);
  }

  /** A stretch's spectrum with every band as loud as the next, so that no tone outvotes the rest. */
  shapeOf(stretch: Float64Array): Spectrum {
    const shape = emptySpectrum(STRETCH / 2);
    const powers = new Float64Array(FLAT_BANDS);
    this.fft.forward(stretch, this.window, shape);
    measureBands(shape, powers, FLAT_EDGES);
    const gains = powers.map((power) => 1 / Math.sqrt(power));
    scaleBands(shape, gains, shape, FLAT_EDGES);
    return shape;
  }

  /** How like the click each place in the stretch is. Chance gives about 1. */
  match({ re, im }: Spectrum, { re: clickRe, im: clickIm }: Spectrum): Float64Array {
    const { product, correlation } = this;
    const { re: productRe, im: productIm } = product;
    for (let bin = 0; bin < STRETCH / 2; bin++) {
      productRe[bin] = re[bin] * clickRe[bin] + im[bin] * clickIm[bin];
      productIm[bin] = im[bin] * clickRe[bin] - re[bin] * clickIm[bin];
    }
    this.fft.inverse(product, correlation);
    return likenessOf(correlation);
  }
}
