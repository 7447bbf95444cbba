import type { TakeVerdict } from '@/core/listening/types';
import type { Mix } from '@/core/sound/mix';
import type { Timeline } from '@/core/timeline/types';

/** Why the device ended a take. `uncalibrated` comes at the count-in, and explains itself. */
export type Interruption =
  'interrupted' | 'routeChanged' | 'backgrounded' | 'microphoneLost' | 'uncalibrated';

export interface TakeRequest {
  timeline: Timeline;
  mix: Mix;
  /** After this many passes the line ends on a downbeat. Null loops until stopped. */
  passes: number | null;
  /** False plays without the microphone, as Listen and previews do. */
  scored: boolean;
  /** Each stroke that the player made, in order, in rep time with the latency taken off. */
  onStroke?: (repSeconds: number) => void;
  /** The take has already stopped when this is called. */
  onInterrupted: (reason: Interruption) => void;
}

/** One run of sound, from the count-in until it is stopped. */
export interface Take {
  /** False when the microphone is off, so that nothing can be scored. */
  scored: boolean;
  /** The rep time that the player hears now, on the audio clock; negative just before the count-in. */
  playedSeconds: () => number;
  /** The rep time of a reading of the session's clock, with the latency taken off. */
  asHeard: (clockSeconds: number) => number;
  /**
   * Every stroke before this rep time has been reported. It stands still once stopped. When lost
   * audio ends the take, it goes back to the last time that can be trusted.
   */
  heardSeconds: () => number;
  /**
   * Silences the sound, but for a set's closing downbeat, and reports the last strokes before it
   * returns. Called again, or after an interruption, it gives the same verdict.
   */
  stop: () => TakeVerdict;
}
