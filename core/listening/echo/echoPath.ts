import { BAND_EDGES, BANDS, LEAST_POWER } from '../signal/bands';
import { emptySpectrum, type Spectrum } from '../signal/fft';
import { BINS, FRAME } from '../signal/frames';

/** One sample of delay turns bin `n` by `n` times this angle. */
const TURN_PER_SAMPLE = (2 * Math.PI) / FRAME;
/** The share of a response's power that is in doubt again after each frame, as the phone may move. */
const DOUBT_GROWTH = 4e-4;
/** The share of the other sound's power that carries over to the next frame. */
const OTHER_HOLD = 0.5;
/** The weight of evidence that a correction must outdo: for one frame, and for good. */
const FRAME_CAUTION = 2;
const LASTING_CAUTION = 10;
/** An echo that fits worse than this is too far out for its turn to be scaled up safely. */
const LEAST_FIT = 0.5;

/** How one frame's echo differs as a whole from the expected one. */
interface Correction {
  gain: number;
  /** For each bin. */
  turn: number;
}

/**
 * The way from the app's output to the microphone: a complex response for each bin, learned by a
 * Kalman filter. That learns least from frames with other sound in them, so a player who taps along
 * doesn't mislead it.
 */
export class EchoPath {
  /** The last frame's echo in each band. */
  readonly echoPowers = new Float64Array(BANDS);
  /** How much more there may have been, for all that is known so far. */
  readonly doubtPowers = new Float64Array(BANDS);
  private readonly response = emptySpectrum(BINS);
  private readonly doubts = new Float64Array(BINS).fill(1);
  private readonly expected = emptySpectrum(BINS);
  /** The power of all that the echo doesn't explain: the player, the room and the noise. */
  private readonly others = new Float64Array(BINS);
  private lateSum = 0;
  private lateWeight = 0;

  /** Takes the echo of `played` out of `heard`. */
  cancel(heard: Spectrum, played: Spectrum): void {
    this.subtractAndLearn(heard, played, this.predict(heard, played));
  }

  /** How many samples later than expected the echo has been coming. */
  get lateness(): number {
    return this.lateSum / (this.lateWeight + LASTING_CAUTION);
  }

  forgetLateness(): void {
    this.lateSum = this.lateWeight = 0;
  }

  /** Fitting a gain and a delay to each frame follows a limiter, the volume keys and drift. */
  private predict({ re: heardRe, im: heardIm }: Spectrum, played: Spectrum): Correction {
    const { re: playedRe, im: playedIm } = played;
    const { re: responseRe, im: responseIm } = this.response;
    const { re: expectedRe, im: expectedIm } = this.expected;
    const { others } = this;
    const least = LEAST_POWER;
    let louder = 0;
    let louderWeight = 0;
    let turned = 0;
    let turnedWeight = 0;
    for (let bin = BAND_EDGES[0], end = BAND_EDGES[BANDS]; bin < end; bin++) {
      const xRe = playedRe[bin];
      const xIm = playedIm[bin];
      const hRe = responseRe[bin];
      const hIm = responseIm[bin];
      const echoRe = (expectedRe[bin] = hRe * xRe - hIm * xIm);
      const echoIm = (expectedIm[bin] = hRe * xIm + hIm * xRe);
      const restRe = heardRe[bin] - echoRe;
      const restIm = heardIm[bin] - echoIm;
      const other = OTHER_HOLD * others[bin] + restRe * restRe + restIm * restIm + least;
      const weight = (echoRe * echoRe + echoIm * echoIm) / other;
      others[bin] = other;
      louder += (restRe * echoRe + restIm * echoIm) / other;
      louderWeight += weight;
      turned += (bin * (restIm * echoRe - restRe * echoIm)) / other;
      turnedWeight += bin * bin * weight;
    }
    const late = -turned * TURN_PER_SAMPLE;
    const lateWeight = turnedWeight * TURN_PER_SAMPLE * TURN_PER_SAMPLE;
    const gain = 1 + louder / (louderWeight + FRAME_CAUTION);
    this.lateSum += late;
    // The turn shows in proportion to the part of the echo that still fits.
    this.lateWeight += lateWeight * Math.max(LEAST_FIT, gain);
    return { gain, turn: (-TURN_PER_SAMPLE * late) / (lateWeight + FRAME_CAUTION) };
  }

  private subtractAndLearn(heard: Spectrum, played: Spectrum, { gain, turn }: Correction): void {
    const { re: heardRe, im: heardIm } = heard;
    const { re: playedRe, im: playedIm } = played;
    const { re: responseRe, im: responseIm } = this.response;
    const { re: expectedRe, im: expectedIm } = this.expected;
    const { doubts, others, echoPowers, doubtPowers } = this;
    const swell = Math.max(1, gain * gain);
    const edges = BAND_EDGES;
    for (let band = 0, bands = BANDS, bin = edges[0]; band < bands; band++) {
      let echoPower = 0;
      let doubtPower = 0;
      for (const end = edges[band + 1]; bin < end; bin++) {
        const echoRe = expectedRe[bin];
        const echoIm = expectedIm[bin];
        const restRe = (heardRe[bin] -= gain * echoRe - turn * bin * echoIm);
        const restIm = (heardIm[bin] -= gain * echoIm + turn * bin * echoRe);

        const xRe = playedRe[bin];
        const xIm = playedIm[bin];
        const playedPower = xRe * xRe + xIm * xIm;
        const doubt = doubts[bin];
        const other = others[bin];
        const step = doubt / (doubt * playedPower + other);
        const hRe = (responseRe[bin] += step * (restRe * xRe + restIm * xIm));
        const hIm = (responseIm[bin] += step * (restIm * xRe - restRe * xIm));
        const responsePower = hRe * hRe + hIm * hIm;
        doubts[bin] = step * other + DOUBT_GROWTH * responsePower;
        echoPower += responsePower * playedPower;
        doubtPower += step * other * playedPower;
      }
      echoPowers[band] = swell * echoPower;
      doubtPowers[band] = doubtPower;
    }
  }
}
