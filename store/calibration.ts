import { create } from 'zustand';
import { latencyFromTaps, type TapAlongFault } from '@/core/listening/tapAlong';
import { CALIBRATION_MIX, calibrationTimeline } from '@/core/sound/calibrationTrack';
import { passStart } from '@/core/timeline/timeline';
import type { RouteKind } from '@/services/audio/outputs';
import { runTake } from '@/services/audio/runTake';
import type { AudioSession } from '@/services/audio/session';
import { openAudio, releaseAudio, useAudio } from './audio';
import { audibleRouteOf, type Route, saveHeadphones, saveLatency } from './latencies';
import { useSession } from './session';

/** The player taps along, or the microphone hears the clicks themselves. */
export type CalibrationMethod = 'taps' | 'clicks';

export type CalibrationFault = TapAlongFault | 'unheard' | 'cutShort';

export type CalibrationOutcome = { route: Route; latencyMs: number } | { fault: CalibrationFault };

interface CalibrationRun {
  isCountingIn: boolean;
  taps: number;
  /** From 0 to 1. */
  progress: number;
}

interface Calibration {
  /** The microphone's recent peak, from 0 to 1. */
  peak: number;
  run: CalibrationRun | null;
  outcome: CalibrationOutcome | null;
}

const IDLE: Calibration = { peak: 0, run: null, outcome: null };
const REFRESH_SECONDS = 0.06;
/** The share of a peak that is left at the next refresh, so that a tap stays long enough to see. */
const PEAK_HOLD = 0.4;

export const useCalibration = create<Calibration>(() => IDLE);

/** Shows the input level for as long as the session lasts. */
function showLevel(session: AudioSession, onRefresh?: () => void): void {
  let peak = 0;
  let shownSeconds = -Infinity;
  session.subscribe({
    onBlock(samples, seconds) {
      for (let i = 0; i < samples.length; i++) peak = Math.max(peak, Math.abs(samples[i]));
      if (seconds < shownSeconds + REFRESH_SECONDS) return;
      useCalibration.setState({ peak });
      onRefresh?.();
      shownSeconds = seconds;
      peak *= PEAK_HOLD;
    },
    onInterrupted: () => useCalibration.setState({ peak: 0 }),
  });
}

/** Turns the microphone on to show its level, and ends any test. */
export async function monitorMicrophone(): Promise<void> {
  useCalibration.setState({ run: null });
  const session = await openAudio(true);
  if (session) showLevel(session);
}

/** `kind` is what the player says is playing, where the platform can't tell. */
export async function startCalibration(method: CalibrationMethod, kind: RouteKind): Promise<void> {
  const session = await openAudio(true);
  if (session?.microphone !== 'on') return;
  const { output } = session;
  const chosen: Route = { ...output, kind: output.kind ?? kind };
  const timeline = calibrationTimeline(useSession.getState().profile.primaryDrum);
  const lengthSeconds = passStart(timeline, method === 'taps' ? 1 : 0);
  const taps: number[] = [];

  function finish(outcome: CalibrationOutcome): void {
    take.stop();
    useCalibration.setState({ run: null, outcome });
    if ('fault' in outcome) return;
    const { route, latencyMs } = outcome;
    saveLatency(route, latencyMs);
    if (!output.kind && route.kind !== 'speaker') saveHeadphones(output, route.kind);
    useAudio.setState({ need: null, isAudible: route.kind === 'speaker' });
  }

  function finishTaps(): void {
    const { silent } = take.stop();
    const clicks = timeline.beats.map(({ seconds }) => timeline.startSeconds + seconds);
    const result = latencyFromTaps(clicks, silent ? [] : taps);
    finish('fault' in result ? result : { ...result, route: chosen });
  }

  /** Clicks that reach the microphone unasked come from a loudspeaker, and need no taps. */
  function onCountIn(latencyMs: number | null): void {
    const route = method === 'clicks' ? chosen : audibleRouteOf(output);
    if (latencyMs !== null) finish({ route, latencyMs });
    else if (method === 'clicks') finish({ fault: 'unheard' });
  }

  const take = runTake(
    session,
    {
      timeline,
      mix: method === 'taps' ? CALIBRATION_MIX : { ...CALIBRATION_MIX, clickLevel: 0 },
      passes: 1,
      scored: true,
      onStroke: (seconds) => taps.push(seconds),
      onInterrupted: () => finish({ fault: 'cutShort' }),
    },
    { storedMs: 0, expectedMs: 0, onCountIn },
  );

  function showRun(): void {
    const seconds = take.playedSeconds();
    const isCountingIn = seconds < timeline.startSeconds;
    const run = { isCountingIn, taps: taps.length, progress: seconds / lengthSeconds };
    useCalibration.setState({ run, outcome: null });
  }

  showRun();
  showLevel(session, () => {
    if (!useCalibration.getState().run) return;
    if (method === 'taps' && take.heardSeconds() >= lengthSeconds) finishTaps();
    else showRun();
  });
}

export function leaveCalibration(): void {
  releaseAudio();
  useCalibration.setState(IDLE);
}
