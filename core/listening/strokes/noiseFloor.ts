import { BANDS, powerRatio } from '../signal/bands';
import { FRAMES_PER_SECOND } from '../signal/frames';

/** Falling twice as fast as it climbs, the floor settles on the quieter third of the noise. */
const CLIMB = powerRatio(20 / FRAMES_PER_SECOND);
const FALL = powerRatio(-40 / FRAMES_PER_SECOND);
/** A floor further than this above the sound was set by a take that opened on a loud note. */
const MOST_ABOVE = powerRatio(10);

/** The power of the background noise in each band. */
export class NoiseFloor {
  readonly powers = new Float64Array(BANDS);

  /** While the drum rings the floor can't climb, however long the roll. */
  follow(recent: Float64Array, isRinging: boolean): void {
    const { powers } = this;
    const climb = isRinging ? 1 : CLIMB;
    for (let band = 0, bands = BANDS; band < bands; band++) {
      const heard = recent[band];
      const floor = powers[band];
      if (floor > MOST_ABOVE * heard) powers[band] = MOST_ABOVE * heard;
      else powers[band] = floor * (heard < floor ? FALL : climb);
    }
  }
}
