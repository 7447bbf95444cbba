import { isClean } from '../progress/clean';
import type { PlayedRep } from '../progress/rep';
import { repXp } from '../progress/xp';
import { lastIndexAtOrBefore } from '../sorted';
import { mean, standardDeviation, sum } from '../statistics';
import { isWholePiece } from '../timeline/loop';
import { passStart } from '../timeline/timeline';
import type { Timeline } from '../timeline/types';
import { creditFor, scorePercent, WINDOW_SECONDS } from './credit';
import { extraOnsets } from './extras';
import { Matcher } from './matcher';
import { scoredPasses } from './passes';
import type { MeasureResult, RepCounts, RepResult, StrokeResult, Uncounted } from './types';
import { WrittenStrokes } from './writtenStrokes';

function countsOf(strokes: StrokeResult[], extra: number): RepCounts {
  const tally = { hit: 0, early: 0, late: 0, missed: 0, free: 0 };
  for (const { verdict } of strokes) tally[verdict]++;
  const { hit: hits, early, late, missed, free } = tally;
  const notes = strokes.length - free;
  const credit = sum(strokes.map(({ errorMs }) => (errorMs === null ? 0 : creditFor(errorMs))));
  const scorePct = notes > 0 ? scorePercent(credit, extra, notes) : 0;
  return { notes, hits, early, late, missed, extra, scorePct };
}

function measureResults(
  timeline: Timeline,
  strokes: StrokeResult[],
  extras: number[],
): MeasureResult[] {
  const { measures } = timeline;
  const strokesIn = measures.map((): StrokeResult[] => []);
  for (const stroke of strokes) {
    strokesIn[timeline.strokes[stroke.strokeIndex].measureIndex - measures[0].index].push(stroke);
  }
  const extrasIn = measures.map(() => 0);
  for (const onset of extras) {
    const passTime = Math.max(0, onset - timeline.startSeconds) % timeline.passSeconds;
    extrasIn[lastIndexAtOrBefore(measures, passTime, ({ startSeconds }) => startSeconds)]++;
  }
  return measures.map(({ index }, i) => {
    const { notes, scorePct } = countsOf(strokesIn[i], extrasIn[i]);
    return { index, notes, scorePct: notes > 0 ? scorePct : null };
  });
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

  const errorsByPlace = Array<number | null>(written.count).fill(null);
  for (const { place, errorMs } of pairs) errorsByPlace[place] = errorMs;
  const strokes = errorsByPlace.map((errorMs, place) => written.resultAt(place, errorMs));
  const errors = pairs.map(({ errorMs }) => errorMs);
  const counts = countsOf(strokes, extras.length);
  const measures = measureResults(timeline, strokes, extras);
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
