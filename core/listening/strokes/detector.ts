import type { Drum } from '../../music/types';
import { BANDS, measureBands } from '../signal/bands';
import type { Spectrum } from '../signal/fft';
import { HOP, RATE } from '../signal/frames';
import { AttackTimer, REACH } from './attackTimer';
import { isStroke } from './isStroke';
import { type Rise, RiseMeter } from './riseMeter';

export interface Stroke extends Rise {
  /** The sample of its attack. */
  at: number;
}

const LOCKOUT = 0.04 * RATE;
/** Inside the lockout, an attack this much louder is the stroke, and the first was its grace note. */
const MAIN_STROKE_DB = 4;
/** An attack shows by the frame that starts this long after it. */
const SHOWS_WITHIN = 2 * HOP;
/** For this long after a stroke, what is heard is the drum and not the background. */
const RING_SECONDS = 0.3;
const ACCENT_FADE_DB_PER_SECOND = 2;

const NO_RISE: Rise = { riseDb: 0, levelDb: -Infinity, overFloorDb: 0, clearestBandDb: 0 };

/** Picks the strokes out of a stream of frames. */
export class StrokeDetector {
  private readonly meter: RiseMeter;
  private readonly timer: AttackTimer;
  private readonly powers = new Float64Array(BANDS);
  private frameAt = 0;
  private previous = NO_RISE;
  private isClimbing = false;
  /** The last stroke, for as long as a louder attack could still replace it. */
  private pending: Stroke | null = null;
  private lastStrokeAt = -Infinity;
  private accentDb = -Infinity;

  constructor(
    private readonly drum: Drum,
    private readonly onStroke: (stroke: Stroke) => void,
  ) {
    this.meter = new RiseMeter(drum);
    this.timer = new AttackTimer(drum);
  }

  /** Every stroke before this sample has been reported. */
  get settledAt(): number {
    return Math.min(this.pending?.at ?? Infinity, this.frameAt + HOP - REACH);
  }

  get restSeconds(): number {
    return (this.frameAt - this.lastStrokeAt) / RATE;
  }

  /** Takes the frame that starts at sample `frameAt`. Nothing under `mask` can be a stroke. */
  hear(spectrum: Spectrum, mask: Float64Array, frameAt: number): void {
    const { powers, previous } = this;
    this.frameAt = frameAt;
    this.timer.keep(spectrum);
    measureBands(spectrum, powers);
    const rise = this.meter.measure(powers, mask, this.restSeconds < RING_SECONDS);
    const isClimbing = rise.riseDb > previous.riseDb;
    if (this.isClimbing && !isClimbing) {
      // The rise has peaked, though the sound may be louder in this frame.
      const { levelDb, overFloorDb } = rise.levelDb > previous.levelDb ? rise : previous;
      this.consider({ ...previous, levelDb, overFloorDb });
    }
    this.isClimbing = isClimbing;
    this.previous = rise;
    if (frameAt >= this.lastStrokeAt + LOCKOUT + SHOWS_WITHIN) this.flush();
  }

  flush(): void {
    const { pending } = this;
    this.pending = null;
    if (pending) this.onStroke(pending);
  }

  private consider(rise: Rise): void {
    const { pending, restSeconds } = this;
    const accentDb = this.accentDb - ACCENT_FADE_DB_PER_SECOND * restSeconds;
    if (!isStroke(this.drum, rise, accentDb - rise.levelDb, restSeconds)) return;

    const at = this.frameAt + this.timer.attackOffset();
    if (at >= this.lastStrokeAt + LOCKOUT) this.flush();
    else if (!pending || rise.levelDb < pending.levelDb + MAIN_STROKE_DB) return;
    this.pending = { ...rise, at };
    this.lastStrokeAt = at;
    this.accentDb = Math.max(accentDb, rise.levelDb);
    this.meter.learnVoice();
  }
}
