import { BANDS, measureBands } from '../signal/bands';
import { emptySpectrum, type Spectrum } from '../signal/fft';
import { analyzeFrame, BINS, FRAME, RATE } from '../signal/frames';
import type { OwnSound } from '../types';
import { EchoClock } from './echoClock';
import { EchoPath } from './echoPath';
import { Leftovers } from './leftovers';
import { Reference } from './reference';

/** This long after a stroke, what the microphone hears is no longer the player. */
const QUIET_AFTER_SECONDS = 0.15;
/** An echo that is this far out cancels badly, so what seems to be a stroke may well be the app. */
const SLIP_SAMPLES = 0.2;
/** How far the echo is blamed for more being left than usual. Even a quiet spell may hide a tap. */
const BLAME = { playing: 0, quiet: 0.15, slipped: 0.7 };

/** Takes the app's own sound out of what the microphone hears. */
export class EchoCanceller {
  readonly clock: EchoClock;
  private readonly reference: Reference;
  private readonly path = new EchoPath();
  private readonly leftovers = new Leftovers(() => this.clock.noteSeenAt(this.clock.origin));
  private readonly played = emptySpectrum(BINS);
  private readonly leftPowers = new Float64Array(BANDS);

  constructor(ownSound: OwnSound, origin: number, zeroAt: number) {
    this.reference = new Reference(ownSound);
    this.clock = new EchoClock(origin, zeroAt);
  }

  /** Cleans a frame in place. Returns the band powers up to which it may still be the app's sound. */
  cancel(heard: Spectrum, frameAt: number, restSeconds: number): Float64Array {
    const { clock, reference, path, leftovers, played, leftPowers } = this;
    clock.nextFrame();
    const sounds = reference.takeSoundsDue((frameAt + FRAME - clock.origin) / RATE);
    if (sounds.length > 0) {
      clock.followLateness(path.lateness);
      path.forgetLateness();
      for (const sound of sounds) reference.mix(sound, clock.origin);
    }
    analyzeFrame(reference.frameAt(frameAt), played);
    path.cancel(heard, played);
    measureBands(heard, leftPowers);
    const usualBlame = restSeconds > QUIET_AFTER_SECONDS ? BLAME.quiet : BLAME.playing;
    const hasSlipped = Math.abs(path.lateness) > SLIP_SAMPLES;
    leftovers.follow(path, leftPowers, hasSlipped ? BLAME.slipped : usualBlame);
    return leftovers.mask;
  }
}
