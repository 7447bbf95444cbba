import type { RouteKind } from '@/services/audio/outputs';
import { runTake } from '@/services/audio/runTake';
import { type AudioSession } from '@/services/audio/session';
import type { Take, TakeRequest } from '@/services/audio/take';
import { type AudioNeed, useAudio } from './audio';
import { audibleRouteOf, latencyOf, routeOf, saveLatency } from './latencies';

function needWithNoLatency(kind: RouteKind | undefined, wasTapped: boolean): AudioNeed {
  if (wasTapped) return 'untappedCountIn';
  if (!kind) return 'headphonesNamed';
  return kind === 'speaker' ? 'volume' : 'calibration';
}

/**
 * Starts a take, which leaves the device open for the next.
 * Null when none starts; `<AudioNotices/>` then tells the player what to do.
 */
export function startTake(session: AudioSession, request: TakeRequest): Take | null {
  const { output, microphone } = session;
  const route = routeOf(output);
  const storedMs = latencyOf(route);
  const isOnHeadphones = output.kind !== null && output.kind !== 'speaker';
  if (request.scored && microphone === 'on' && isOnHeadphones && storedMs === null) {
    useAudio.setState({ need: 'calibration' });
    return null;
  }

  const audibleMs = latencyOf(audibleRouteOf(output));
  const lastHeardMs = useAudio.getState().isAudible ? audibleMs : null;
  const take = runTake(session, request, {
    storedMs: storedMs ?? lastHeardMs,
    expectedMs: lastHeardMs ?? storedMs ?? audibleMs ?? 0,
    onLateEcho: () => useAudio.setState({ isAudible: true }),
    onCountIn(measuredMs, wasTapped) {
      // Taps can cover a count-in, which then is no sign that the route has changed.
      const isTimed = (measuredMs ?? storedMs) !== null || (wasTapped && lastHeardMs !== null);
      useAudio.setState({
        isAudible: measuredMs !== null,
        need: isTimed ? null : needWithNoLatency(route?.kind, wasTapped),
      });
      if (measuredMs !== null) saveLatency(audibleRouteOf(output), measuredMs);
      if (isTimed) return;
      take.stop();
      request.onInterrupted('uncalibrated');
    },
  });
  return take;
}
