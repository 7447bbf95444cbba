import { createStore, type StoreApi } from 'zustand';
import { WINDOW_SECONDS } from '@/core/scoring/credit';
import { findings } from '@/core/scoring/findings';
import { LiveScorer } from '@/core/scoring/liveScorer';
import { playedRep, scoreRep } from '@/core/scoring/scoreRep';
import type { Finding, RepResult, StrokeResult } from '@/core/scoring/types';
import { passStart } from '@/core/timeline/timeline';
import type { Timeline } from '@/core/timeline/types';
import type { AudioSession } from '@/services/audio/session';
import type { Interruption, Take, TakeRequest } from '@/services/audio/take';
import { suspectLatency } from './audio';
import { keepReps } from './practiceSaving';
import { startTake } from './take';

export interface SetRequest extends Pick<TakeRequest, 'timeline' | 'mix' | 'passes' | 'scored'> {
  pieceId: string;
}

/** `sticksDown` is a player who stopped playing; `stopped` is one who asked to stop. */
export type SetEnding = 'finished' | 'stopped' | 'sticksDown' | Interruption;

export interface ScoredRep {
  timeline: Timeline;
  result: RepResult;
  /** Bluetooth's delay may have wandered, so the lean is not held against the player. */
  isLeanSuspect: boolean;
}

export interface SetOutcome {
  ending: SetEnding;
  /** Null when the microphone was off. One that counts is already being saved. */
  rep: ScoredRep | null;
}

/** The newest mark of each stroke, by measure index and then by stroke index. */
export type LiveMarks = Partial<Record<number, Record<number, StrokeResult>>>;

export interface RunningSet {
  timeline: Timeline;
  passes: number | null;
  take: Take;
  marks: StoreApi<LiveMarks>;
  outcome: Promise<SetOutcome>;
}

const WATCH_EVERY_MS = 50;

function scoreAndKeep(request: SetRequest, onsets: number[], heardSeconds: number): ScoredRep {
  const { pieceId, timeline } = request;
  const result = scoreRep(timeline, onsets, heardSeconds);
  if (result.uncounted) return { timeline, result, isLeanSuspect: false };
  void keepReps(playedRep(pieceId, timeline, result));
  return { timeline, result, isLeanSuspect: suspectLatency(result) };
}

export function fairFindings({ timeline, result, isLeanSuspect }: ScoredRep): Finding[] {
  return findings(timeline, result).filter(({ kind }) => !(isLeanSuspect && kind === 'lean'));
}

/** Plays, marks and scores one rep, until it ends or `signal` stops it. Null when it can't start. */
export function startSet(
  session: AudioSession,
  request: SetRequest,
  signal: AbortSignal,
): RunningSet | null {
  const { timeline, passes } = request;
  const onsets: number[] = [];
  const scorer = new LiveScorer(timeline, passes);
  const marks = createStore<LiveMarks>(() => ({}));
  const show = (mark: StrokeResult): void => {
    const { measureIndex } = timeline.strokes[mark.strokeIndex];
    marks.setState((all) => ({
      [measureIndex]: { ...all[measureIndex], [mark.strokeIndex]: mark },
    }));
  };

  let end!: (ending: SetEnding) => void;
  const ended = new Promise<SetEnding>((resolve) => (end = resolve));
  const take = startTake(session, {
    ...request,
    onInterrupted: end,
    onStroke(repSeconds) {
      onsets.push(repSeconds);
      scorer.hear(repSeconds).forEach(show);
    },
  });
  if (!take) return null;

  const endSeconds = passStart(timeline, passes ?? Infinity) + WINDOW_SECONDS;
  const watch = setInterval(() => {
    const seconds = take.scored ? take.heardSeconds() : take.playedSeconds();
    if (take.scored) scorer.advance(seconds).forEach(show);
    if (seconds >= endSeconds) end('finished');
    else if (scorer.hasStopped()) end('sticksDown');
  }, WATCH_EVERY_MS);
  const stop = (): void => end('stopped');
  signal.addEventListener('abort', stop);
  if (signal.aborted) stop();

  const outcome = ended.then((ending): SetOutcome => {
    clearInterval(watch);
    signal.removeEventListener('abort', stop);
    const { silent } = take.stop();
    if (!take.scored) return { ending, rep: null };
    const heardSeconds = Math.min(take.heardSeconds(), endSeconds);
    return { ending, rep: scoreAndKeep(request, silent ? [] : onsets, heardSeconds) };
  });
  return { timeline, passes, take, marks, outcome };
}
