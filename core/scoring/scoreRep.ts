import { isClean } from '../progress/clean';
import type { PlayedRep } from '../progress/rep';
import { repXp } from '../progress/xp';
import { mean, standardDeviation } from '../statistics';
import { isWholePiece } from '../timeline/loop';
import { passStart } from '../timeline/timeline';
import type { Timeline } from '../timeline/types';
import { WINDOW_SECONDS } from './credit';
import { extraOnsets } from './extras';
import { Matcher, type Pair } from './matcher';
import { scoredPasses } from './passes';
import { tally } from './tally';
import type { RepResult, StrokeResult, Uncounted } from './types';
import { WrittenStrokes } from './writtenStrokes';

function strokeResults(written: WrittenStrokes, pairs: Pair[]): StrokeResult[] {
  const strokes: StrokeResult[] = [];
  for (let place = 0, next = 0; place < written.count; place++) {
    const errorMs = pairs[next]?.place === place ? pairs[next++].errorMs : null;
    strokes.push(written.resultAt(place, errorMs));
  }
  return strokes;
}

function whyUncounted(
  { strokes, startSeconds }: Timeline,
  passes: number,
  heard: readonly number[],
  stoppedSeconds: number,
): Uncounted | null {
  if (strokes.length === 0) return 'noNotes';
  // A player who isn't heard never gets through a long piece, and needs to know why.
  const wasDue = stoppedSeconds > startSeconds + strokes[0].seconds;
  if (wasDue && !heard.some((onset) => onset >= startSeconds - WINDOW_SECONDS)) return 'silent';
  return passes === 0 ? 'unfinished' : null;
}

/** `onsets` are in order and in rep time, with the latency taken off. */
export function scoreRep(
  timeline: Timeline,
  onsets: readonly number[],
  stoppedSeconds: number,
): RepResult {
  const passes = scoredPasses(timeline, onsets, stoppedSeconds);
  const lastMeasure = timeline.measures[timeline.measures.length - 1];
  const end = passStart(timeline, passes - 1) + lastMeasure.endSeconds;
  const heard = onsets.filter(
    (onset) => onset >= timeline.startSeconds - WINDOW_SECONDS && onset <= end + WINDOW_SECONDS,
  );

  const written = new WrittenStrokes(timeline, passes);
  const matcher = new Matcher(written);
  for (const onset of heard) matcher.hear(onset);
  const pairs = matcher.pairs();
  const isRelease = (onset: number): boolean => onset >= end - WINDOW_SECONDS;
  const extras = extraOnsets(written, heard, pairs).filter((onset) => !isRelease(onset));

  const strokes = strokeResults(written, pairs);
  const errors = pairs.map(({ errorMs }) => errorMs);
  const { measures, ...counts } = tally(timeline, strokes, extras);
  const uncounted = whyUncounted(timeline, passes, passes > 0 ? heard : onsets, stoppedSeconds);
  return {
    ...counts,
    passes,
    uncounted,
    xp: uncounted ? 0 : repXp({ scorePct: counts.scorePct, tempo: timeline.setup.tempo }),
    clean: isClean({ ...counts, measureScores: measures.map(({ scorePct }) => scorePct) }),
    leanMs: errors.length > 0 ? mean(errors) : null,
    spreadMs: errors.length > 1 ? standardDeviation(errors) : null,
    strokes,
    measures,
  };
}

/** What is kept of a rep that counts. */
export function playedRep(pieceId: string, timeline: Timeline, result: RepResult): PlayedRep {
  const { partId, bassDrum, tempo, loop } = timeline.setup;
  const { notes, hits, early, late, missed, extra, scorePct, passes, xp } = result;
  return {
    pieceId,
    partId,
    drum: timeline.part.drum,
    bassDrum,
    tempo,
    loopStart: loop.start,
    loopEnd: loop.end,
    wholePiece: isWholePiece(loop, timeline.part.measures.length),
    passes,
    lengthSeconds: passes * timeline.passSeconds,
    notes,
    hits,
    early,
    late,
    missed,
    extra,
    scorePct,
    measureScores: result.measures.map((measure) => measure.scorePct),
    xp,
  };
}
