import { clamp, sum } from '../../statistics';
import { BAND_WIDTHS, BANDS, LEAST_POWER, powerRatio } from '../signal/bands';
import type { EchoPath } from './echoPath';

/** The share of an echo that cancelling leaves: at first, and the least and most to be believed. */
const FIRST_SHARE = powerRatio(-9);
const LEAST_SHARE = powerRatio(-24);
const MOST_SHARE = 1;
/** How far a share moves toward what one sound left, when that was less. */
const STEP_DOWN = 0.4;
/** One sound leaves more than the next, by up to this much. */
const MARGIN = powerRatio(4);
/** For each frame. The mask lingers for the first reflections; later ones are just a fading ring. */
const EARLY_DECAY = 0.94;
const LATE_DECAY = 0.88;
/** Distortion spreads a tenth of what is left evenly over the spectrum. */
const SPREADS = BAND_WIDTHS.map((width) => width / sum(BAND_WIDTHS) / 10);
/** A new sound doubles the echo's power, held with this decay. */
const ATTACK_RISE = 2;
const ATTACK_HOLD = 0.7;
/** What a sound left is judged this long after its attack, when the first reflections are in. */
const JUDGED_AFTER_FRAMES = 8;
/** A sound that leaves less than this was cancelled, so it came when it was expected. */
const CANCELLED_SHARE = powerRatio(-6);

/** Learns how much of the app's sound outlives cancelling, as reverberation and distortion. */
export class Leftovers {
  /** In each band, the power up to which the last frame may still be the app's own sound. */
  readonly mask = new Float64Array(BANDS);
  private readonly shares = new Float64Array(BANDS).fill(FIRST_SHARE);
  private readonly echoPeaks = new Float64Array(BANDS);
  private readonly leftPeaks = new Float64Array(BANDS);
  private heldPower = 0;
  private framesSinceAttack = Infinity;

  constructor(private readonly onCancelled: () => void) {}

  /** A stroke also adds to what is `left`, so `stepUp`, from 0 to 1, says how far to believe more. */
  follow({ echoPowers, doubtPowers }: EchoPath, left: Float64Array, stepUp: number): void {
    const { mask, shares, echoPeaks, leftPeaks } = this;
    const bands = mask.length;
    let power = LEAST_POWER;
    for (let band = 0; band < bands; band++) power += echoPowers[band];
    if (power > ATTACK_RISE * this.heldPower && this.framesSinceAttack > JUDGED_AFTER_FRAMES) {
      this.framesSinceAttack = 0;
      leftPeaks.fill(0);
    }
    this.heldPower = Math.max(power, ATTACK_HOLD * this.heldPower);

    const decay = this.framesSinceAttack > JUDGED_AFTER_FRAMES ? LATE_DECAY : EARLY_DECAY;
    for (let band = 0; band < bands; band++) {
      const echo = echoPowers[band] + SPREADS[band] * power;
      const oldEcho = decay * echoPeaks[band];
      const oldLeft = decay * leftPeaks[band];
      echoPeaks[band] = echo > oldEcho ? echo : oldEcho;
      leftPeaks[band] = left[band] > oldLeft ? left[band] : oldLeft;
      mask[band] = MARGIN * shares[band] * echoPeaks[band] + doubtPowers[band];
    }
    if (this.framesSinceAttack++ === JUDGED_AFTER_FRAMES) this.learnShares(stepUp);
  }

  private learnShares(stepUp: number): void {
    const { shares, echoPeaks, leftPeaks } = this;
    let excess = 0;
    for (let band = 0; band < BANDS; band++) {
      const change =
        clamp(leftPeaks[band] / echoPeaks[band], LEAST_SHARE, MOST_SHARE) / shares[band];
      shares[band] *= change ** (change < 1 ? STEP_DOWN : stepUp);
      excess += leftPeaks[band] - CANCELLED_SHARE * echoPeaks[band];
    }
    if (excess < 0) this.onCancelled();
  }
}
