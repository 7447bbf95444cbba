import type { Sample } from './samples';
import type { Suspect } from './suspects';

/** How well a suspect explains a rep's errors. */
export interface Fit {
  suspect: Suspect;
  /** The others are further from the click than the strokes that the suspect means. */
  blamesOthers: boolean;
  /** How much later the blamed strokes are than the rest; negative is earlier. */
  ms: number;
  /** Its evidence, less its bar. */
  margin: number;
}

/** With fewer on either side, one slip would pass for a habit. */
export const MIN_STROKES = 6;
/** The microphone's own scatter, which keeps the evidence finite for a machine-like player. */
const LEAST_VARIANCE = 1;

/**
 * Fits a straight line of error against share. The evidence is the likelihood-ratio statistic, which
 * is chi-squared when there is no fault. `variance` is that of all the samples' errors.
 */
export function fitOf(suspect: Suspect, samples: Sample[], variance: number): Fit | null {
  let count = 0;
  let shares = 0;
  let squares = 0;
  let errors = 0;
  let products = 0;
  for (const sample of samples) {
    const share = suspect.share(sample);
    if (share === null) continue;
    count++;
    shares += share;
    squares += share * share;
    errors += sample.errorMs;
    products += share * sample.errorMs;
  }
  if (Math.min(shares, count - shares) < MIN_STROKES) return null;

  const shareScatter = squares - (shares * shares) / count;
  const gapMs = (products - (shares * errors) / count) / shareScatter;
  const errorScatter = (samples.length - 1) * (variance + LEAST_VARIANCE);
  const explained = (gapMs * gapMs * shareScatter) / errorScatter;
  const evidence = -(samples.length - 2) * Math.log1p(-explained);
  const othersMs = (errors - gapMs * shares) / count;
  const blamesOthers = Math.abs(othersMs) > Math.abs(othersMs + gapMs);
  return {
    suspect,
    blamesOthers,
    ms: blamesOthers ? -gapMs : gapMs,
    margin: evidence - suspect.bar,
  };
}
