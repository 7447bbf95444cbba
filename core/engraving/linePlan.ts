import { sum } from '../statistics';
import { type Lanes, lanesOf } from './lanes';
import { placeCaptions, type PlacedCaption } from './marks/captions';
import { CLEF_WIDTH } from './marks/staff';
import type { MeasurePlan } from './measurePlan';
import { gapsAt, stretchToFill } from './spacing';
import type { EngravedMeasure } from './types';

/** A line at full size. Times `scale`, it is as wide as the page. */
export interface LinePlan {
  measures: MeasurePlan[];
  scale: number;
  width: number;
  lanes: Lanes;
  captions: PlacedCaption[];
}

export type PlacedMeasure = MeasurePlan & EngravedMeasure;

/** Lines shrink in steps, so that they share their scaled symbols. */
const SCALE_STEP = 0.98;

export function justify(measures: MeasurePlan[], width: number): PlacedMeasure[] {
  const stretch = stretchToFill(
    measures.map(({ spacing }) => spacing),
    width - CLEF_WIDTH - sum(measures.map(({ fixedWidth }) => fixedWidth)),
  );
  let right = CLEF_WIDTH;
  return measures.map((plan) => {
    const left = right;
    const gaps = gapsAt(plan.spacing, stretch);
    const eventXs = [left + plan.indent];
    for (let i = 1; i < gaps.length; i++) eventXs.push(eventXs[i - 1] + gaps[i - 1]);
    right = left + plan.fixedWidth + sum(gaps);
    return { ...plan, left, right, eventXs };
  });
}

/** A measure that is too wide at its tightest makes its line smaller. */
export function planLine(measures: MeasurePlan[], pageWidth: number): LinePlan {
  const fit = pageWidth / (CLEF_WIDTH + sum(measures.map(({ minWidth }) => minWidth)));
  const scale = fit >= 1 ? 1 : SCALE_STEP ** Math.ceil(Math.log(fit) / Math.log(SCALE_STEP));
  const width = pageWidth / scale;
  const captions = measures.some(({ hasCaptions }) => hasCaptions)
    ? placeCaptions(justify(measures, width), width)
    : [];
  const captionRows = captions.reduce((rows, { row }) => Math.max(rows, row + 1), 0);
  const reaches = measures.map(({ reach }) => reach);
  return { measures, scale, width, captions, lanes: lanesOf(reaches, captionRows, scale) };
}
