import { EchoCanceller } from './echo/canceller';
import { EchoFinder } from './echo/echoFinder';
import { BANDS } from './signal/bands';
import { emptySpectrum } from './signal/fft';
import { analyzeFrame, BINS, FRAME, HOP, RATE } from './signal/frames';
import { Resampler } from './signal/resampler';
import { Tape } from './signal/tape';
import { type Stroke, StrokeDetector } from './strokes/detector';
import { Presence } from './strokes/presence';
import type { Listener, ListenerOptions, TakeVerdict } from './types';

const SAMPLES_PER_MS = RATE / 1000;
/** This much of the count-in waits until it is found, so that the echo can be learned from it. */
const WAITING_SAMPLES = 600 * HOP;
/** A long block is taken in pieces, so that memory doesn't depend on its size. */
const PIECE_SAMPLES = 4096;
/** Tapping off the count-in isn't playing, but a first stroke may be this early. */
const EARLY_SECONDS = 0.1;
/** An echo that is found late may have passed for the player for this long. */
const UNNOTICED_SECONDS = 2.5;
const NO_MASK = new Float64Array(BANDS);

/** Positions are samples on the tape, which holds the microphone's sound at the listening rate. */
class TakeListener implements Listener {
  private readonly resampler: Resampler;
  private readonly tape = new Tape(WAITING_SAMPLES + RATE);
  private readonly spectrum = emptySpectrum(BINS);
  private readonly detector: StrokeDetector;
  private readonly presence = new Presence();
  private readonly countInPresence = new Presence();
  private readonly finder: EchoFinder | null;
  private canceller: EchoCanceller | null = null;
  private isCountingIn: boolean;
  private samplesGiven = 0;
  private tapeEnd = 0;
  /** The end of the last whole frame. Work goes frame by frame, so block sizes can't matter. */
  private now = FRAME - HOP;
  private nextFrameAt = 0;
  /** The sample that came in as the output's clock read zero. */
  private zeroAt = 0;
  private settledSeconds = -Infinity;

  constructor(private readonly options: ListenerOptions) {
    this.resampler = new Resampler(options.sampleRate);
    this.detector = new StrokeDetector(options.drum, (stroke) => this.report(stroke));
    this.finder = options.ownSound && new EchoFinder(options.ownSound, this.tape);
    this.isCountingIn = this.finder !== null;
  }

  hear(samples: Float32Array, repSeconds: number): void {
    const { resampler, tape } = this;
    this.zeroAt = (this.samplesGiven / this.options.sampleRate - repSeconds) * RATE;
    this.samplesGiven += samples.length;
    this.canceller?.clock.followStamp(this.zeroAt, samples.length / this.options.sampleRate);
    for (let from = 0; from < samples.length; from += PIECE_SAMPLES) {
      const piece = samples.subarray(from, from + PIECE_SAMPLES);
      const room = tape.stretch(this.tapeEnd, this.tapeEnd + resampler.roomFor(piece.length));
      this.tapeEnd += resampler.run(piece, room);
      while (this.now + HOP <= this.tapeEnd) this.step();
    }
  }

  heardSeconds(): number {
    return this.settledSeconds;
  }

  finish(): TakeVerdict {
    this.detector.flush();
    this.settleTo(this.tapeEnd);
    return { silent: !this.presence.hasDrummer };
  }

  /** The sample at which rep time zero is heard, if that is known. */
  private get origin(): number | null {
    if (this.canceller) return this.canceller.clock.strokeOrigin;
    const { latencyMs } = this.options;
    return latencyMs === null ? null : this.zeroAt + latencyMs * SAMPLES_PER_MS;
  }

  private step(): void {
    const { finder } = this;
    this.now += HOP;
    if (finder && this.isCountingIn) this.searchCountIn(finder);
    else if (finder) this.recheckEcho(finder);
    if (!this.isCountingIn) this.detectStrokes();
  }

  private detectStrokes(): void {
    const { detector, spectrum } = this;
    let at = Math.max(this.nextFrameAt, this.now - WAITING_SAMPLES);
    for (; at + FRAME <= this.now; at += HOP) {
      analyzeFrame(this.tape.stretch(at, at + FRAME), spectrum);
      const mask = this.canceller?.cancel(spectrum, at, detector.restSeconds) ?? NO_MASK;
      detector.hear(spectrum, mask, at);
    }
    this.nextFrameAt = at;
    this.settleTo(detector.settledAt);
  }

  private searchCountIn(finder: EchoFinder): void {
    const found = finder.searchCountIn(this.now, this.zeroAt, this.origin);
    if (found === 'searching') return;
    let latencyMs: number | null = null;
    if (found !== 'unheard') {
      this.canceller = new EchoCanceller(finder.ownSound, found, this.zeroAt);
      latencyMs = Math.max(0, Math.round((found - this.zeroAt) / SAMPLES_PER_MS));
    }
    this.detectStrokes();
    this.isCountingIn = false;
    this.options.onCountIn?.(latencyMs, this.countInPresence.hasDrummer);
  }

  private recheckEcho(finder: EchoFinder): void {
    const origin = this.canceller?.clock.origin ?? this.origin;
    const found = origin === null ? null : finder.recheck(this.now, origin);
    if (!found) return;
    if (this.canceller) return this.canceller.clock.followClick(found);
    this.canceller = new EchoCanceller(finder.ownSound, found.origin, this.zeroAt);
    this.presence.doubtSince(this.settledSeconds - UNNOTICED_SECONDS);
    this.options.onLateEcho?.();
  }

  /** The origin can move, but what has been heard never goes back. */
  private settleTo(at: number): void {
    const seconds = (at - (this.origin ?? this.zeroAt)) / RATE;
    this.settledSeconds = Math.max(this.settledSeconds, seconds);
  }

  private report(stroke: Stroke): void {
    // The finger on Start is no tap.
    if (this.isCountingIn && stroke.at > this.zeroAt)
      this.countInPresence.count(stroke, stroke.at / RATE);
    if (this.origin === null) return;
    this.settleTo(stroke.at);
    const { ownSound, onStroke } = this.options;
    const seconds = this.settledSeconds;
    if (seconds >= (ownSound?.countInSeconds ?? 0) - EARLY_SECONDS)
      this.presence.count(stroke, seconds);
    onStroke(seconds);
  }
}

export function createListener(options: ListenerOptions): Listener {
  return new TakeListener(options);
}
