import { clamp } from '../../statistics';
import { BANDS, measureBands } from '../signal/bands';
import { emptySpectrum, type Spectrum } from '../signal/fft';
import { analyzeFrame, BINS, FRAME, FRAMES_PER_SECOND, HOP, RATE } from '../signal/frames';
import type { OwnSound } from '../types';
import type { Sighting } from './echoFinder';
import { EchoPath } from './echoPath';
import { Leftovers } from './leftovers';
import { Reference } from './reference';

/** Sounds that still ring show the old lateness again, so following it in full would overshoot. */
const LATENESS_STEP = 0.85;
/** The drift is a mean over the take so far, within these bounds. */
const LEAST_DRIFT_FRAMES = FRAMES_PER_SECOND;
const MOST_DRIFT_FRAMES = 8 * FRAMES_PER_SECOND;
/** A sighting vouches for the drift this long. After that it is forgotten in about a minute. */
const VOUCHED_FRAMES = 30 * FRAMES_PER_SECOND;
const DRIFT_KEPT = 1 - 1 / (60 * FRAMES_PER_SECOND);
/** A move that is further or faster than this is a jump in the delay, and not drift. */
const MOST_MISSED_DRIFT = 0.003 * RATE;
const MOST_DRIFT_PER_FRAME = 250e-6 * HOP;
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
  private movedAtFrame = 0;
  private vouchedToFrame = 0;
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
    if (this.frames > this.vouchedToFrame) this.driftPerFrame *= DRIFT_KEPT;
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

  /** Goes to where the echo has moved, and learns the drift that it had missed. */
  follow({ origin, hasMoved }: Sighting): void {
    this.vouchedToFrame = this.frames + VOUCHED_FRAMES;
    if (!hasMoved) return;
    const step = origin - this.origin;
    const frames = this.frames - this.movedAtFrame;
    if (Math.abs(step) < Math.min(MOST_MISSED_DRIFT, MOST_DRIFT_PER_FRAME * frames))
      this.driftPerFrame += step / frames;
    this.origin = origin;
    this.movedAtFrame = this.frames;
  }

  /** Lateness that keeps coming is the clocks' drift, which carries the origin on between sounds. */
  private followLateness(): void {
    const step = LATENESS_STEP * this.path.lateness;
    this.path.forgetLateness();
    this.origin += step;
    this.driftPerFrame += step / clamp(this.frames, LEAST_DRIFT_FRAMES, MOST_DRIFT_FRAMES);
  }
}
