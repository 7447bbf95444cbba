import { LEAD_IN_SECONDS, RESULT_SECONDS } from '@/core/reel/length';
import { overlayOf, withEnding } from '@/core/reel/overlay';
import { Tape } from '@/core/reel/tape';
import type { Overlay, ReelLook } from '@/core/reel/types';
import type { AudioSession } from '@/services/audio/session';
import type { Take } from '@/services/audio/take';
import type { Camera, ReelParts } from '@/services/media/types';
import { openAudio } from './audio';
import { pause } from './pause';
import { type SetOutcome, type SetRequest, startSet } from './practiceSet';

export interface ReelPlan extends Pick<SetRequest, 'pieceId' | 'timeline' | 'mix'> {
  passes: number;
  look: ReelLook;
  camera: Camera;
}

/** What the preview shows while the camera runs. */
export type Scene =
  | { kind: 'sticksUp' }
  | { kind: 'playing'; overlay: Overlay; take: Take }
  | { kind: 'result'; overlay: Overlay; repSeconds: number };

interface Direction {
  /** Ends the rep early, and keeps what was filmed. */
  stop: AbortSignal;
  /** Ends everything at once. */
  drop: AbortSignal;
  show: (scene: Scene) => void;
}

interface Shot {
  /** Null when no rep started. */
  outcome: SetOutcome | null;
  /** Null when the rep never got past its count-in. */
  parts: ReelParts | null;
}

/** Time to pick up the sticks, and for the camera to get going. */
const STICKS_UP_SECONDS = 2;
const NO_SHOT: Shot = { outcome: null, parts: null };

function abortedBy(...signals: AbortSignal[]): AbortController {
  const controller = new AbortController();
  for (const signal of signals) signal.addEventListener('abort', () => controller.abort());
  return controller;
}

/** What the audio clock reads at the cut. It goes by the wall, as an interruption stops that clock. */
function clockAtCut(session: AudioSession, cut: AbortSignal): Promise<number> {
  const aheadSeconds = session.sampler.clockSeconds() - performance.now() / 1000;
  return new Promise((resolve) =>
    cut.addEventListener('abort', () => resolve(aheadSeconds + performance.now() / 1000)),
  );
}

async function playOnCamera(
  plan: ReelPlan,
  { stop, show }: Direction,
  cut: AbortController,
  footage: Promise<string>,
): Promise<Shot> {
  const sticksUp = pause(STICKS_UP_SECONDS, cut.signal);
  const rolling = overlayOf(plan.timeline, plan.passes, plan.look);
  await sticksUp;
  // Afresh, since a call may have closed it meanwhile.
  const session = !cut.signal.aborted && (await openAudio(true));
  if (!session) return NO_SHOT;
  const set = startSet(session, { ...plan, scored: true }, abortedBy(stop, cut.signal).signal);
  if (!set) return NO_SHOT;

  const { take } = set;
  const tape = new Tape(session.sampler.bank.sampleRate);
  const stopTaping = session.subscribe({
    onBlock: (samples, seconds) => tape.add(samples, seconds),
    onInterrupted: () => cut.abort(),
  });
  const cutAt = clockAtCut(session, cut.signal).finally(stopTaping);
  show({ kind: 'playing', overlay: rolling, take });

  const outcome = await set.outcome;
  const repSeconds = take.playedSeconds();
  const hasPlayed = repSeconds > plan.timeline.startSeconds && outcome.ending !== 'uncalibrated';
  if (!outcome.rep || !hasPlayed) return { outcome, parts: null };

  const overlay = withEnding(rolling, repSeconds, outcome.rep.result, plan.look);
  show({ kind: 'result', overlay, repSeconds });
  await pause(RESULT_SECONDS, cut.signal);
  cut.abort();
  const [endSeconds, footageUri] = await Promise.all([cutAt, footage]);
  const lengthSeconds = LEAD_IN_SECONDS + take.asHeard(endSeconds);
  const sound = tape.cut(endSeconds - lengthSeconds, endSeconds);
  return { outcome, parts: { footageUri, sound, overlay } };
}

/** Films one scored rep. It throws when the camera fails; finished passes still count. */
export async function shoot(plan: ReelPlan, direction: Direction): Promise<Shot> {
  // Opened now, because a browser allows that only while the tap is fresh.
  const session = await openAudio(true);
  if (session?.microphone !== 'on') return NO_SHOT;

  const cut = abortedBy(direction.drop);
  const footage = plan.camera(cut.signal).finally(() => cut.abort());
  const played = playOnCamera(plan, direction, cut, footage).finally(() => cut.abort());
  const [shot] = await Promise.all([played, footage]);
  return shot;
}
