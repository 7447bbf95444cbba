import { LONGEST_SAMPLE_SECONDS } from '../../sound/render';
import type { Sound } from '../../sound/samples';
import { FRAME, RATE } from '../signal/frames';
import { Tape } from '../signal/tape';
import type { OwnSound } from '../types';
import { asHeard } from './asHeard';

/** Sounds are placed to this fraction of a sample, or their treble would not cancel. */
const PHASES = 8;
/** Asking the soundtrack at every frame would cost more than the mixing does. */
const AHEAD_SECONDS = 0.03;

/** What the app plays, laid out on the microphone's clock. */
export class Reference {
  private readonly tape = new Tape(2 * LONGEST_SAMPLE_SECONDS * RATE);
  private readonly sounds = new Map<string, Float64Array>();
  private mixedSeconds: number | null = null;

  constructor(private readonly ownSound: OwnSound) {}

  /** The sounds that must now be mixed in, for the reference to be whole up to a rep time. */
  takeSoundsDue(repSeconds: number): Sound[] {
    const fromSeconds = this.mixedSeconds ?? repSeconds;
    if (repSeconds < fromSeconds) return [];
    this.mixedSeconds = repSeconds + AHEAD_SECONDS;
    return this.ownSound.soundtrack.between(fromSeconds, this.mixedSeconds);
  }

  frameAt(at: number): Float64Array {
    return this.tape.stretch(at, at + FRAME);
  }

  mix({ seconds, sample, gain }: Sound, origin: number): void {
    const { bank } = this.ownSound;
    const playedSeconds = Math.round(seconds * bank.sampleRate) / bank.sampleRate;
    const exactly = Math.round((origin + playedSeconds * RATE) * PHASES) / PHASES;
    const start = Math.floor(exactly);
    const key = `${sample} ${exactly - start}`;
    const source = this.sounds.get(key) ?? asHeard(bank, sample, exactly - start);
    this.sounds.set(key, source);
    const out = this.tape.stretch(start, start + source.length);
    for (let i = 0, length = source.length; i < length; i++) out[i] += gain * source[i];
  }
}
