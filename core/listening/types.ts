import type { Drum } from '../music/types';
import type { SampleBank } from '../sound/samples';
import type { Soundtrack } from '../sound/soundtrack';

/** What the app plays during a take. The bank's rate need not be the microphone's. */
export interface OwnSound {
  soundtrack: Soundtrack;
  bank: SampleBank;
  /** The rep time at which the count-in ends. */
  countInSeconds: number;
}

export interface ListenerOptions {
  drum: Drum;
  /** The microphone's. */
  sampleRate: number;
  /**
   * The route's stored latency. A count-in that the microphone hears replaces it. With neither,
   * no stroke is reported. Give 0 to get the raw times of a tap-along.
   */
  latencyMs: number | null;
  /** Null when the app plays nothing. Give it on headphones too, since they can leak. */
  ownSound: OwnSound | null;
  /** Each stroke, in order, in rep time with the latency taken off. */
  onStroke: (repSeconds: number) => void;
  /**
   * With `ownSound`, called once by the count-in's end: the latency that it showed, or null if the
   * microphone didn't hear it. This also measures an earbud that is held to the microphone.
   * A count-in that `wasTapped` may have been there, under the taps.
   */
  onCountIn?: (latencyMs: number | null, wasTapped: boolean) => void;
  /** Called if the microphone hears a click after it has missed the count-in. */
  onLateEcho?: () => void;
}

export interface TakeVerdict {
  /** The take held only background noise, so the strokes that were reported are void. */
  silent: boolean;
}

/** Listens to one take: microphone blocks in, strokes out. */
export interface Listener {
  /**
   * The next block, of any size. `repSeconds` is what the output's clock read, in rep time, as its
   * first sample came in, with no latency taken off. Start at rep time zero or before.
   */
  hear: (samples: Float32Array, repSeconds: number) => void;
  /** Every stroke before this rep time has been reported. It never goes back. */
  heardSeconds: () => number;
  /** Reports the last strokes. Call it once, and pass the verdict on to whatever scores the rep. */
  finish: () => TakeVerdict;
}
