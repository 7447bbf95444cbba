import type { Drum } from '../../music/types';
import { evenEdges, measureBands, powerRatio, scaleBands } from '../signal/bands';
import { emptySpectrum, type Spectrum } from '../signal/fft';
import { BINS, HOP, restoreFrame } from '../signal/frames';

/** Two frames before an attack, one that may hold its start, two that hold it, and the latest. */
const FRAMES = 6;
/** How far before the latest frame an attack can be placed. */
export const REACH = (FRAMES - 2) * HOP;

const FILTER_BANDS = 14;
const FILTER_EDGES = evenEdges(FILTER_BANDS, 4);
/** A band is let through once the attack is this far above its ring. */
const STANDS_OUT = powerRatio(5);
/** Counting no ring as fainter than this keeps the filter gentle, so that it smears no attack. */
const FAINTEST_RING = powerRatio(-20);
/** The search for the start ends with the loudest 6 ms. */
const PEAK_SAMPLES = 96;
const EARLIEST_PEAK_END = 2 * HOP;
/**
 * Sound this far under that peak is not yet the attack: it may be what is left of the app's click.
 * A mallet's attack swells, so it has to be caught lower.
 */
const NOT_YET_DB: Record<Drum, number> = { snare: -13, tenors: -13, bass: -20 };
/** The fewest samples that give a stretch a loudness. */
const LEAST_SAMPLES = 12;
/** An eighth of a millisecond. */
const STRIDE = 2;

/**
 * The sample that most likely splits a signal into a quiet stretch and a loud one.
 * `energy` is room for its running total, from zero.
 */
function changePoint(signal: Float64Array, energy: Float64Array, notYetDb: number): number {
  let end = 0;
  let peak = 0;
  for (let i = 1, total = 0; i < energy.length; i++) {
    total += signal[i - 1] * signal[i - 1];
    energy[i] = total;
    if (i >= EARLIEST_PEAK_END && total - energy[i - PEAK_SAMPLES] > peak) {
      peak = total - energy[i - PEAK_SAMPLES];
      end = i;
    }
  }

  const floor = (powerRatio(notYetDb) * peak) / PEAK_SAMPLES;
  let best = signal.length / 2;
  let leastCost = Infinity;
  for (let at = LEAST_SAMPLES; at < end - LEAST_SAMPLES; at += STRIDE) {
    const quiet = floor + energy[at] / at;
    const loud = floor + (energy[end] - energy[at]) / (end - at);
    const cost = at * Math.log(quiet) + (end - at) * Math.log(loud);
    if (loud > quiet && cost < leastCost) {
      leastCost = cost;
      best = at;
    }
  }
  return best;
}

/** Turns the last frames back into sound, with the ring filtered out, to find an attack's sample. */
export class AttackTimer {
  private readonly spectra = Array.from({ length: FRAMES }, () => emptySpectrum(BINS));
  private readonly powers = this.spectra.map(() => new Float64Array(FILTER_BANDS));
  private readonly gains = new Float64Array(FILTER_BANDS);
  private readonly filtered = emptySpectrum(BINS);
  private readonly signal = new Float64Array((FRAMES + 1) * HOP);
  private readonly energy = new Float64Array((FRAMES - 1) * HOP + 1);

  constructor(private readonly drum: Drum) {}

  keep({ re, im }: Spectrum): void {
    const oldest = this.spectra[0];
    oldest.re.set(re);
    oldest.im.set(im);
    this.spectra.shift();
    this.spectra.push(oldest);
  }

  /** In samples from the start of the latest frame. */
  attackOffset(): number {
    const { spectra, gains, filtered, signal } = this;
    this.designFilter();
    signal.fill(0);
    for (let frame = 0; frame < FRAMES; frame++) {
      scaleBands(spectra[frame], gains, filtered, FILTER_EDGES);
      restoreFrame(filtered, signal, frame * HOP);
    }
    // The first and last hops have only one of their two frames.
    return changePoint(signal.subarray(HOP, -HOP), this.energy, NOT_YET_DB[this.drum]) - REACH;
  }

  private designFilter(): void {
    const { spectra, powers, gains } = this;
    spectra.forEach((spectrum, frame) => measureBands(spectrum, powers[frame], FILTER_EDGES));
    const [ringA, ringB, , attackA, attackB] = powers;
    for (let band = 0; band < FILTER_BANDS; band++) {
      const attack = attackA[band] + attackB[band];
      const ring = ringA[band] + ringB[band] + FAINTEST_RING * attack;
      gains[band] = attack / (attack + STANDS_OUT * ring) / Math.sqrt(ring);
    }
  }
}
