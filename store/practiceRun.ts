import { create } from 'zustand';
import type { Piece } from '@/core/music/types';
import { afterRep, type Ladder } from '@/core/practice/ladder';
import type { Uncounted } from '@/core/scoring/types';
import { buildTimeline } from '@/core/timeline/timeline';
import type { RepSetup } from '@/core/timeline/types';
import { openAudio } from './audio';
import { showError } from './messages';
import { pause } from './pause';
import { choose } from './practiceChoices';
import {
  type RunningSet,
  type ScoredRep,
  type SetEnding,
  type SetRequest,
  startSet,
} from './practiceSet';

/** One press of Start. Scored sets of `passes` follow each other until something ends the run. */
interface RunPlan extends Pick<SetRequest, 'mix' | 'passes' | 'scored'> {
  piece: Piece;
  setup: RepSetup;
  ladder: Ladder | null;
}

interface Run {
  isRunning: boolean;
  /** The run plays the part with no scoring. */
  isListening: boolean;
  /** Null before the first set and between sets. */
  set: RunningSet | null;
  isResting: boolean;
  /** The last rep that counted. */
  rep: ScoredRep | null;
  ladder: Ladder | null;
  /** How the last set ended, and why it earned nothing if it didn't. */
  ending: SetEnding | null;
  uncounted: Uncounted | null;
}

/** Long enough to read a score and a finding from the stand. */
const REST_SECONDS = 3;

const IDLE: Run = {
  isRunning: false,
  isListening: false,
  set: null,
  isResting: false,
  rep: null,
  ladder: null,
  ending: null,
  uncounted: null,
};

export const useRun = create<Run>(() => IDLE);

let current = new AbortController();

async function playSets(
  plan: RunPlan,
  signal: AbortSignal,
  show: (changes: Partial<Run>) => void,
): Promise<void> {
  const { piece, setup } = plan;
  let { ladder } = plan;
  let rep: ScoredRep | null = null;
  while (!signal.aborted) {
    // First, because a browser allows it only while the tap is fresh.
    const session = await openAudio(plan.scored);
    if (!session || signal.aborted) return;
    const timeline = buildTimeline(piece, { ...setup, tempo: ladder?.tempo ?? setup.tempo });
    const set = startSet(session, { ...plan, pieceId: piece.id, timeline }, signal);
    if (!set) return;
    show({ set, isResting: false, rep, ladder, ending: null, uncounted: null });

    const { ending, rep: played } = await set.outcome;
    if (!played || played.result.uncounted) {
      return show({ ending, uncounted: played?.result.uncounted ?? null });
    }
    rep = played;
    if (ladder && ending === 'finished') {
      ladder = afterRep(ladder, rep.result.clean);
      choose(piece.id, { tempo: { tempo: ladder.tempo, measureIndex: setup.loop.start - 1 } });
    }
    show({ rep, ladder, ending });
    if (ending !== 'finished' || ladder?.move === 'top') return;
    show({ set: null, isResting: true });
    await pause(REST_SECONDS, signal);
  }
}

/** Starts a run in place of any other, whose finished passes still count. */
export function startRun(plan: RunPlan): void {
  stopRun();
  const run = (current = new AbortController());
  const show = (changes: Partial<Run>): void => {
    if (run === current) useRun.setState(changes);
  };
  show({ isRunning: true, isListening: !plan.scored });
  playSets(plan, run.signal, show)
    .catch(showError)
    .finally(() => show({ isRunning: false, set: null, isResting: false }));
}

export function stopRun(): void {
  current.abort();
}

/** Stops, and puts the result away. */
export function closeRun(): void {
  stopRun();
  current = new AbortController();
  useRun.setState(IDLE);
}
