import { mean, standardDeviation } from '../../statistics';
import type { Timeline } from '../../timeline/types';
import type { Finding, FindingKind, RepResult } from '../types';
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

/** Slowing down and dragging the last measures look alike. When the call is close, both are said. */
const LOOKALIKES: Partial<Record<FindingKind, FindingKind>> = {
  drift: 'measures',
  measures: 'drift',
};
const CLOSE_CALL = 5;

/** The suspects that the strokes support, the best first. */
function supportedFits(timeline: Timeline, samples: Sample[]): Fit[] {
  const variance = standardDeviation(samples.map(({ errorMs }) => errorMs)) ** 2;
  return [...SUSPECTS, ...measureSuspects(timeline, samples)]
    .flatMap((suspect) => fitOf(suspect, samples, variance) ?? [])
    .filter(({ ms, margin }) => margin > 0 && Math.abs(ms) >= LEAST_FAULT_MS)
    .sort((a, b) => b.margin - a.margin);
}

function closeCalls([best, ...others]: Fit[]): Fit[] {
  return others.filter(
    ({ suspect, margin }) =>
      suspect.kind === LOOKALIKES[best.suspect.kind] && best.margin - margin < CLOSE_CALL,
  );
}

/** With a fault taken out, a suspect that only shares strokes with it is no longer supported. */
function takeOut({ suspect, blamesOthers, ms }: Fit, samples: Sample[]): void {
  for (const sample of samples) {
    const share = suspect.share(sample);
    if (share !== null) sample.errorMs -= ms * (blamesOthers ? 1 - share : share);
  }
}

function faultsOf({ suspect, blamesOthers, ms }: Fit): Fault[] {
  const wording = blamesOthers ? suspect.othersText : suspect.text;
  return wording ? [{ kind: suspect.kind, text: wording(ms), ms }] : [];
}

/** The rep's lean is a fault of its own only if it is still there without the other faults. */
function leanFaults(leanMs: number, samples: Sample[]): Fault[] {
  const errors = samples.map(({ errorMs }) => errorMs);
  const remainingMs = Math.min(Math.abs(leanMs), Math.sign(leanMs) * mean(errors));
  const chanceMs = (LEAN_STANDARD_ERRORS * standardDeviation(errors)) / Math.sqrt(errors.length);
  if (remainingMs < Math.max(LEAST_FAULT_MS, chanceMs)) return [];
  const text = `You ${rushOrDrag(leanMs)} the whole rep: ${offBy(leanMs)} on average.`;
  return [{ kind: 'lean', text, ms: remainingMs }];
}

/** At most two things to fix, the larger first. */
export function findings(timeline: Timeline, result: RepResult): Finding[] {
  const samples = samplesOf(timeline, result);
  const isLost = result.missed > result.notes / 2;
  if (result.leanMs === null || isLost || samples.length < MIN_STROKES) return [];

  const faults: Fault[] = [];
  const runnersUp: Fault[] = [];
  for (let round = 0; round < MAX_FINDINGS; round++) {
    const fits = supportedFits(timeline, samples);
    if (fits.length === 0) break;
    faults.push(...faultsOf(fits[0]));
    runnersUp.push(...closeCalls(fits).flatMap(faultsOf));
    takeOut(fits[0], samples);
  }
  return [...faults, ...leanFaults(result.leanMs, samples)]
    .sort((a, b) => Math.abs(b.ms) - Math.abs(a.ms))
    .concat(runnersUp)
    .slice(0, MAX_FINDINGS)
    .map(({ kind, text }) => ({ kind, text }));
}
