import { createListener } from '@/core/listening/listener';
import type { ListenerOptions, TakeVerdict } from '@/core/listening/types';
import { soundtrackOf } from '@/core/sound/soundtrack';
import { passesDone } from '@/core/timeline/timeline';
import { smoothClock, watchForStall } from './clocks';
import { startPlayback } from './scheduler';
import { type AudioSession, interruptAudioSession } from './session';
import type { Take, TakeRequest } from './take';

interface TakeLatency extends Pick<ListenerOptions, 'onCountIn' | 'onLateEcho'> {
  /** What strokes are timed with unless the count-in is heard. With neither, none is reported. */
  storedMs: number | null;
  /** What the playhead goes by until the count-in is over. */
  expectedMs: number;
}

/** Plays a take on an open session and, if it is scored and the microphone is on, listens to it. */
export function runTake(session: AudioSession, request: TakeRequest, latency: TakeLatency): Take {
  const { sampler } = session;
  const { timeline, passes } = request;
  const soundtrack = soundtrackOf(timeline, request.mix, passes);
  const scored = request.scored && session.microphone === 'on';
  const clockSeconds = smoothClock(sampler.clockSeconds);
  let latencyMs = latency.expectedMs;
  let played = -Infinity;
  let trustedSeconds = Infinity;
  let blockCount = 0;
  let verdict: TakeVerdict | null = null;

  const listener = !scored
    ? null
    : createListener({
        drum: timeline.part.drum,
        sampleRate: sampler.bank.sampleRate,
        latencyMs: latency.storedMs,
        // Also on headphones: they leak, and a cable or Bluetooth may lead to a loudspeaker.
        ownSound: { soundtrack, bank: sampler.bank, countInSeconds: timeline.startSeconds },
        onStroke: (repSeconds) => request.onStroke?.(repSeconds),
        onLateEcho: latency.onLateEcho,
        onCountIn(measuredMs, wasTapped) {
          latencyMs = measuredMs ?? latency.storedMs ?? latencyMs;
          // The answer may be to stop the take, which must wait until this block is through.
          void Promise.resolve().then(() => verdict ?? latency.onCountIn?.(measuredMs, wasTapped));
        },
      });

  const playback = startPlayback(sampler, soundtrack);
  const toRepSeconds = (seconds: number): number => seconds - playback.originSeconds;
  const asHeard = (seconds: number): number => toRepSeconds(seconds) - latencyMs / 1000;

  const cleanUps = [
    session.subscribe({
      onBlock(samples, seconds) {
        blockCount++;
        listener?.hear(samples, toRepSeconds(seconds));
      },
      onInterrupted(reason, trustedClockSeconds = Infinity) {
        trustedSeconds = asHeard(trustedClockSeconds);
        stop();
        request.onInterrupted(reason);
      },
      onEnded: stop,
    }),
    watchForStall(sampler.clockSeconds, () =>
      interruptAudioSession('interrupted', sampler.clockSeconds()),
    ),
  ];
  if (scored)
    cleanUps.push(
      watchForStall(
        () => blockCount,
        () => interruptAudioSession('microphoneLost'),
      ),
    );

  function playedSeconds(): number {
    // When the latency turns out longer than expected, the playhead waits and never jumps back.
    if (!verdict) played = Math.max(played, asHeard(clockSeconds()));
    return played;
  }

  function stop(): TakeVerdict {
    if (verdict) return verdict;
    if (passesDone(timeline, playedSeconds()) >= (passes ?? Infinity)) playback.playOut();
    else playback.cancel();
    for (const cleanUp of cleanUps) cleanUp();
    verdict = listener?.finish() ?? { silent: true };
    return verdict;
  }

  return {
    scored,
    playedSeconds,
    asHeard,
    heardSeconds: () => Math.min(trustedSeconds, listener?.heardSeconds() ?? playedSeconds()),
    stop,
  };
}
