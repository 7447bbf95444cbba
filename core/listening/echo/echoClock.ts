import { clamp } from '../../statistics';
import { FRAMES_PER_SECOND, HOP, RATE } from '../signal/frames';
import type { Sighting } from './echoFinder';

/** Sounds that still ring show the old lateness again, so following it in full would overshoot. */
const LATENESS_STEP = 0.85;
/** The drift is a mean over the take so far, within these bounds. */
const LEAST_DRIFT_FRAMES = FRAMES_PER_SECOND;
const MOST_DRIFT_FRAMES = 8 * FRAMES_PER_SECOND;
/** The echo or the stamps vouch for the drift this long. Then it fades in about a minute. */
const VOUCHED_FRAMES = 30 * FRAMES_PER_SECOND;
const DRIFT_KEPT = 1 - 1 / (60 * FRAMES_PER_SECOND);
/** A move that is further or faster than this is a jump in the delay, and not drift. */
const MOST_MISSED_DRIFT = 0.003 * RATE;
const MOST_DRIFT = 300e-6;
/** A device's clock stamps waver by less than this, so more is drift. */
const STAMP_WAVER = 0.0015 * RATE;

/** Keeps the echo's place as the output's and the microphone's clocks drift apart. */
export class EchoClock {
  private frames = 0;
  private movedAtFrame = 0;
  private vouchedAtFrame = 0;
  private driftPerFrame = 0;
  /** Where the echo last showed, and how the clock stamps stood then. */
  private seen = { origin: 0, zeroAt: 0 };
  /** How far the stamps have gone since, at no more than the speed of drift. */
  private stampDrift = 0;

  /** Rep time zero is heard at sample `origin`, and is the stamp of sample `zeroAt`. */
  constructor(
    public origin: number,
    private zeroAt: number,
  ) {
    this.noteSeenAt(origin);
  }

  /** What strokes are timed from: the stamps, once they have drifted since the echo last showed. */
  get strokeOrigin(): number {
    return this.hasHiddenDrift ? this.seen.origin + this.stampDrift : this.origin;
  }

  private get hasHiddenDrift(): boolean {
    return Math.abs(this.stampDrift) > STAMP_WAVER;
  }

  nextFrame(): void {
    this.frames++;
    this.origin += this.driftPerFrame;
    if (this.frames > this.vouchedAtFrame + VOUCHED_FRAMES) this.driftPerFrame *= DRIFT_KEPT;
  }

  followClick({ origin, hasMoved }: Sighting): void {
    this.noteSeenAt(origin);
    if (hasMoved) this.moveTo(origin);
  }

  /** A player who covers every sound hides the drift from the echo, but not from a block's stamp. */
  followStamp(zeroAt: number, blockSeconds: number): void {
    const most = MOST_DRIFT * blockSeconds * RATE;
    this.zeroAt = zeroAt;
    this.stampDrift += clamp(zeroAt - this.seen.zeroAt - this.stampDrift, -most, most);
    if (!this.hasHiddenDrift) return;
    this.vouchedAtFrame = this.frames;
    if (Math.abs(this.strokeOrigin - this.origin) > STAMP_WAVER) this.moveTo(this.strokeOrigin);
  }

  noteSeenAt(origin: number): void {
    this.seen = { origin, zeroAt: this.zeroAt };
    this.stampDrift = 0;
    this.vouchedAtFrame = this.frames;
  }

  /** Lateness that keeps coming is the clocks' drift, which carries the origin on between sounds. */
  followLateness(lateness: number): void {
    const step = LATENESS_STEP * lateness;
    this.origin += step;
    this.driftPerFrame += step / clamp(this.frames, LEAST_DRIFT_FRAMES, MOST_DRIFT_FRAMES);
  }

  /** Goes to where the echo has moved, and learns the drift that it had missed. */
  private moveTo(origin: number): void {
    const step = origin - this.origin;
    const frames = this.frames - this.movedAtFrame;
    if (Math.abs(step) < Math.min(MOST_MISSED_DRIFT, MOST_DRIFT * HOP * frames))
      this.driftPerFrame += step / frames;
    this.origin = origin;
    this.movedAtFrame = this.frames;
  }
}
