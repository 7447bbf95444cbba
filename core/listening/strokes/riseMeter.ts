import type { Drum } from '../../music/types';
import { sum } from '../../statistics';
import { BAND_EDGES, BAND_WIDTHS, BANDS, decibels, powerRatio } from '../signal/bands';
import { NoiseFloor } from './noiseFloor';

/** How the last two frames stand out from the sound just before them. */
export interface Rise {
  /** The bands' mean gain past what chance gives, going by those in which a tap could show. */
  riseDb: number;
  /** The new sound's loudness. */
  levelDb: number;
  /** That loudness over the noise floor's. */
  overFloorDb: number;
  /** How far above its own floor the clearest rising band stands. */
  clearestBandDb: number;
}

/** Noise flickers by this much, and more in a narrow band. */
const CHANCE = BAND_WIDTHS.map((width) => powerRatio(0.5 + 1.5 / Math.sqrt(width)));
/** Noise peaks this far above its floor. */
const FLOOR_MARGIN = powerRatio(5);
/** Each band's part in loudness, which takes back some of the resampler's treble tilt. */
const LOUDNESS = BAND_WIDTHS.map((width, band) => 1 / (BAND_EDGES[band] + (width - 1) / 2));
/** Sticks show in the wide, high bands and mallets in the low ones: the power of a band's width. */
const WIDTH_POWER: Record<Drum, number> = { snare: 0.3, tenors: 0.3, bass: -0.2 };
/** The ring is the mean of about three frames: short, so that it keeps up with an accent's decay. */
const RING_STEP = 1 / 3;
/** The attack's spectrum is held over the frames that it takes to call it a stroke. */
const ATTACK_HOLD = 0.8;
/** The drum's voice is the mean of about five strokes. */
const VOICE_STEP = 1 / 5;
/** A tap, against the drum's voice. */
const TAP = powerRatio(-8);
/** At 1 the rise would be a plain mean. Below it, a few open bands prove less than many. */
const OPEN_BANDS_POWER = 0.75;

/** Compares each band with its own recent past, so that a tap shows wherever the ring has a gap. */
export class RiseMeter {
  private readonly floor = new NoiseFloor();
  private readonly previous = new Float64Array(BANDS);
  private readonly ring = new Float64Array(BANDS);
  private readonly attack = new Float64Array(BANDS);
  private voice: Float64Array | null = null;
  private readonly shares: number[];
  private isFirstFrame = true;

  constructor(drum: Drum) {
    const weights = BAND_WIDTHS.map((width) => width ** WIDTH_POWER[drum]);
    this.shares = weights.map((weight) => weight / sum(weights));
  }

  /** Takes the next frame's band powers. Nothing under `mask` counts as new. */
  measure(powers: Float64Array, mask: Float64Array, isRinging: boolean): Rise {
    const { previous, ring, attack, voice, shares } = this;
    const floors = this.floor.powers;
    if (this.isFirstFrame) for (const past of [previous, ring, floors]) past.set(powers);
    this.isFirstFrame = false;

    let rise = 0;
    let open = 0;
    let level = 0;
    let noise = 0;
    let clearest = 0;
    for (let band = 0, bands = BANDS; band < bands; band++) {
      const power = (powers[band] + previous[band]) / 2;
      const floor = floors[band];
      const cover = ring[band] > mask[band] ? ring[band] : mask[band];
      const weight = voice ? shares[band] / (1 + cover / (TAP * voice[band])) : shares[band];
      const gain =
        power / CHANCE[band] / (cover > FLOOR_MARGIN * floor ? cover : FLOOR_MARGIN * floor);
      open += weight;
      noise += LOUDNESS[band] * floor;
      if (power > cover) level += LOUDNESS[band] * (power - cover);
      if (gain > 1) {
        rise += weight * decibels(gain);
        clearest = Math.max(clearest, power / floor);
      }
      const held = ATTACK_HOLD * attack[band];
      attack[band] = held > power ? held : power;
      ring[band] += RING_STEP * (previous[band] - ring[band]);
    }
    previous.set(powers);
    this.floor.follow(ring, isRinging);
    return {
      riseDb: rise / open ** OPEN_BANDS_POWER,
      levelDb: decibels(level),
      overFloorDb: decibels(level / noise),
      clearestBandDb: decibels(clearest),
    };
  }

  /** The last frames held a stroke: this is how the drum sounds. */
  learnVoice(): void {
    const { attack } = this;
    this.voice = (this.voice ?? attack).map(
      (power, band) => power + VOICE_STEP * (attack[band] - power),
    );
  }
}
