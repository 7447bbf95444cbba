import type { Soundtrack } from '@/core/sound/soundtrack';
import type { Sampler } from './sampler';

/** Long enough for the first click to reach the output, and for the room to be heard before it. */
const LEAD_SECONDS = 0.2;
/** How long the app may be busy before a sound is missed. */
const LOOKAHEAD_SECONDS = 1.5;
const TOP_UP_MS = 100;

interface Playback {
  /** Rep time zero, on the sampler's clock. */
  originSeconds: number;
  /** Calls off whatever has not begun. */
  cancel: () => void;
  /** Lets a soundtrack that is about to end do so. */
  playOut: () => void;
}

/** A timer keeps the queue filled. When each sound plays is up to the audio clock alone. */
export function startPlayback(sampler: Sampler, soundtrack: Soundtrack): Playback {
  const { sampleRate } = sampler.bank;
  const originSeconds =
    Math.ceil((sampler.clockSeconds() + LEAD_SECONDS) * sampleRate) / sampleRate;
  const repSeconds = (): number => sampler.clockSeconds() - originSeconds;
  let waiting: { seconds: number; cancel: () => void }[] = [];
  let queuedSeconds = 0;

  function queueUntil(toSeconds: number): void {
    const now = repSeconds();
    waiting = waiting.filter(({ seconds }) => seconds >= now);
    // A sound whose time has passed is left out: played late, it would mislead the player.
    for (const sound of soundtrack.between(Math.max(queuedSeconds, now), toSeconds)) {
      const cancel = sampler.play({ ...sound, seconds: originSeconds + sound.seconds });
      waiting.push({ seconds: sound.seconds, cancel });
    }
    queuedSeconds = toSeconds;
  }

  const topUp = (): void => queueUntil(repSeconds() + LOOKAHEAD_SECONDS);
  topUp();
  const timer = setInterval(topUp, TOP_UP_MS);

  return {
    originSeconds,
    cancel() {
      clearInterval(timer);
      const now = repSeconds();
      for (const { seconds, cancel } of waiting) if (seconds >= now) cancel();
    },
    playOut() {
      clearInterval(timer);
      queueUntil(Infinity);
    },
  };
}
