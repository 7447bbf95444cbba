import { mean, standardDeviation } from '../../statistics';
import type { Timeline } from '../../timeline/types';
import type { Finding, RepResult } from '../types';
import { type Fit, fitOf, MIN_STROKES } from './fit';
import { measureSuspects } from './measureRuns';
import { type Sample, samplesOf } from './samples';
import { offBy, rushOrDrag, SUSPECTS } from './suspects';

interface Fault extends Finding {
  ms: number;
}

const MAX_FINDINGS = 2;
/** A smaller fault is not worth a player's attention, however sure it is. */
const LEAST_FAULT_MS = 8;
const LEAN_STANDARD_ERRORS = 3.5;

function bestFit(timeline: Timeline, samples: Sample[]): Fit | undefined {
  const variance = standardDeviation(samples.map(({ errorMs }) => errorMs)) ** 2;
  return [...SUSPECTS, ...measureSuspects(timeline, samples)]
    .flatMap((suspect) => fitOf(suspect, samples, variance) ?? [])
    .filter(({ gapMs, margin }) => margin > 0 && Math.abs(gapMs) >= LEAST_FAULT_MS)
    .sort((a, b) => b.margin - a.margin)[0];
}

/**
 * Blames the side that is further from the click, and takes its error out of the samples, so that
 * a suspect which only shares strokes with this one is not named as well.
 */
function takeOut({ suspect, gapMs, othersMs }: Fit, samples: Sample[]): Fault[] {
  const blamesOthers = Math.abs(othersMs) > Math.abs(othersMs + gapMs);
  for (const sample of samples) {
    const share = suspect.share(sample);
    if (share !== null) sample.errorMs -= gapMs * (blamesOthers ? share - 1 : share);
  }
  const ms = blamesOthers ? -gapMs : gapMs;
  const text = blamesOthers ? suspect.othersText?.(ms) : suspect.text(ms);
  return text ? [{ kind: suspect.kind, text, ms }] : [];
}

/** The rep's lean is a fault of its own only if it is still there without the other faults. */
function leanFaults(leanMs: number, samples: Sample[]): Fault[] {
  const errors = samples.map(({ errorMs }) => errorMs);
  const remainingMs = Math.min(Math.abs(leanMs), Math.sign(leanMs) * mean(errors));
  const chanceMs = (LEAN_STANDARD_ERRORS * standardDeviation(errors)) / Math.sqrt(errors.length);
  if (remainingMs < Math.max(LEAST_FAULT_MS, chanceMs)) return [];
  const text = `You ${rushOrDrag(leanMs)} the whole rep: ${offBy(leanMs)} on average.`;
  return [{ kind: 'lean', text, ms: leanMs }];
}

/** At most two things to fix, the larger first. */
export function findings(timeline: Timeline, result: RepResult): Finding[] {
  const samples = samplesOf(timeline, result);
  const isLost = result.missed > result.notes / 2;
  if (result.leanMs === null || isLost || samples.length < MIN_STROKES) return [];

  const faults: Fault[] = [];
  for (let round = 0; round < MAX_FINDINGS; round++) {
    const fit = bestFit(timeline, samples);
    if (!fit) break;
    faults.push(...takeOut(fit, samples));
  }
  return [...faults, ...leanFaults(result.leanMs, samples)]
    .sort((a, b) => Math.abs(b.ms) - Math.abs(a.ms))
    .slice(0, MAX_FINDINGS)
    .map(({ kind, text }) => ({ kind, text }));
}
