import { clamp } from '../../statistics';
import { BANDS, measureBands } from '../signal/bands';
import { emptySpectrum, type Spectrum } from '../signal/fft';
import { analyzeFrame, BINS, FRAME, FRAMES_PER_SECOND, RATE } from '../signal/frames';
import type { OwnSound } from '../types';
import { EchoPath } from './echoPath';
import { Leftovers } from './leftovers';
import { Reference } from './reference';

/** Sounds that still ring show the old lateness again, so following it in full would overshoot. */
const LATENESS_STEP = 0.85;
/** The drift is a mean over the take so far, within these bounds. */
const LEAST_DRIFT_FRAMES = FRAMES_PER_SECOND;
const MOST_DRIFT_FRAMES = 8 * FRAMES_PER_SECOND;
/** Unless the echo keeps showing it, the drift is forgotten in about a minute. */
const DRIFT_KEPT = 1 - 1 / (60 * FRAMES_PER_SECOND);
/** This long after a stroke, what the microphone hears is no longer the player. */
const QUIET_AFTER_SECONDS = 0.15;
/** An echo that is this far out cancels badly, so what seems to be a stroke may well be the app. */
const SLIP_SAMPLES = 0.2;
/** How far the echo is blamed for more being left than usual. Even a quiet spell may hide a tap. */
const BLAME = { playing: 0, quiet: 0.15, slipped: 0.7 };

/** Takes the app's own sound out of what the microphone hears. */
export class EchoCanceller {
  private readonly reference: Reference;
  private readonly path = new EchoPath();
  private readonly leftovers = new Leftovers();
  private readonly played = emptySpectrum(BINS);
  private readonly leftPowers = new Float64Array(BANDS);
  private frames = 0;
  private driftPerFrame = 0;

  /** `origin` is the sample at which rep time zero is heard. It follows the clocks as they drift. */
  constructor(
    ownSound: OwnSound,
    public origin: number,
  ) {
    this.reference = new Reference(ownSound);
  }

  /** Cleans a frame in place. Returns the band powers up to which it may still be the app's sound. */
  cancel(heard: Spectrum, frameAt: number, restSeconds: number): Float64Array {
    const { reference, path, leftovers, played, leftPowers } = this;
    this.frames++;
    this.origin += this.driftPerFrame;
    this.driftPerFrame *= DRIFT_KEPT;
    const sounds = reference.takeSoundsDue((frameAt + FRAME - this.origin) / RATE);
    if (sounds.length > 0) {
      this.followLateness();
      for (const sound of sounds) reference.mix(sound, this.origin);
    }
    analyzeFrame(reference.frameAt(frameAt), played);
    path.cancel(heard, played);
    measureBands(heard, leftPowers);
    const usualBlame = restSeconds > QUIET_AFTER_SECONDS ? BLAME.quiet : BLAME.playing;
    const hasSlipped = Math.abs(path.lateness) > SLIP_SAMPLES;
    leftovers.follow(path, leftPowers, hasSlipped ? BLAME.slipped : usualBlame);
    return leftovers.mask;
  }

  /** Lateness that keeps coming is the clocks' drift, which carries the origin on between sounds. */
  private followLateness(): void {
    const step = LATENESS_STEP * this.path.lateness;
    this.path.forgetLateness();
    this.origin += step;
    this.driftPerFrame += step / clamp(this.frames, LEAST_DRIFT_FRAMES, MOST_DRIFT_FRAMES);
  }
}
