import { isPlayedOn } from '../music/kit';
import { sum } from '../statistics';
import { type Lanes, lanesOf } from './lanes';
import { placeCaptions, type PlacedCaption } from './marks/captions';
import { gracesBottom, gracesTop } from './marks/graces';
import { CLEF_WIDTH } from './marks/staff';
import { lowestTip } from './marks/stems';
import { isTiedInto, TIE_DEPTH } from './marks/ties';
import { type MeasurePlan, planMeasure } from './measurePlan';
import { BEAM_PITCH, LOWEST_BEAM, STAFF_HEIGHT } from './metrics';
import type { NoteLine, PlacedNote } from './notes';

import { gapsAt, stretchToFill } from './spacing';
import type { EngravedMeasure, Page, PageLine } from './types';

export interface PlacedMeasure extends MeasurePlan, EngravedMeasure {
  notes: PlacedNote[];
}

/** A line at full size. Times `scale`, it fits its place on the page. */
export interface LinePlan {
  scale: number;
  measures: PlacedMeasure[];
  noteLine: NoteLine;
  captions: PlacedCaption[];
  lanes: Lanes;
}

/** Lines shrink in steps, so that they share their scaled symbols. */
const SCALE_STEP = 0.98;

/** The part of a line's width that does not stretch. */
function fixedWidth(plans: MeasurePlan[]): number {
  return CLEF_WIDTH + sum(plans.map(({ indent, barlineWidth }) => indent + barlineWidth));
}

/** Writes its place on each measure and note, since copies of them are slow to make. */
function justify(plans: MeasurePlan[], width: number, bassDrum: number | null): PlacedMeasure[] {
  const spacings = plans.map(({ spacing }) => spacing);
  const stretch = stretchToFill(spacings, width - fixedWidth(plans));
  let x = CLEF_WIDTH;
  return plans.map((plan) => {
    const left = x;
    const gaps = gapsAt(plan.spacing, stretch);
    x += plan.indent;
    const notes = plan.notes.map((note, i) => {
      const followsSign = i === 0 && (plan === plans[0] || plan.showsMeter);
      const faint = !isPlayedOn(note.event, bassDrum);
      const placed = Object.assign(note, { x, endX: x + gaps[i], followsSign, faint });
      x = placed.endX;
      return placed;
    });
    x += plan.barlineWidth;
    return Object.assign(plan, { notes, left, right: x, eventXs: notes.map((note) => note.x) });
  });
}

/** One height for all of a line's beams, which clears every note and grace note under them. */
function notesTop({ notes }: NoteLine): number {
  return notes.reduce((top, note, i) => {
    const beams = Math.max(note.beams, notes[i - 1]?.beams ?? 0);
    const overGraces = note.graceYs.length > 0 ? gracesTop(note) - beams * BEAM_PITCH : top;
    return Math.min(top, lowestTip(note), overGraces);
  }, LOWEST_BEAM);
}

function notesBottom(line: NoteLine): number {
  return line.notes.reduce((bottom, note, i) => {
    const tie = isTiedInto(line, i) || isTiedInto(line, i + 1) ? TIE_DEPTH : 0;
    return Math.max(bottom, note.bottom + tie, note.graceYs.length > 0 ? gracesBottom(note) : 0);
  }, STAFF_HEIGHT);
}

/** Sets a line at the largest size at which it fits: tighter spacing comes before a smaller staff. */
export function planLine(page: Page, line: PageLine): LinePlan {
  const offset = page.measures[0].index;
  const plans = page.measures
    .slice(line.firstIndex - offset, line.lastIndex - offset + 1)
    .map((shown) => planMeasure(shown, page.part));
  const before = page.part.measures[line.firstIndex - 1]?.events.slice(-1)[0];
  const after = page.part.measures[line.lastIndex + 1]?.events[0];
  const minWidth = fixedWidth(plans) + sum(plans.map(({ spacing }) => sum(spacing.minGaps)));
  const stepsForWidth = Math.ceil(Math.log(page.width / minWidth) / Math.log(SCALE_STEP));
  for (let steps = Math.max(0, stepsForWidth); ; steps++) {
    const scale = SCALE_STEP ** steps;
    const measures = justify(plans, page.width / scale, page.bassDrum);
    const notes = measures.flatMap((measure) => measure.notes);
    const noteLine: NoteLine = {
      notes,
      eventAt: (i) => (i < 0 ? before : (notes[i]?.event ?? after)),
    };
    const captions = placeCaptions(measures, page.width / scale);
    const lanes = lanesOf({
      measures,
      captions,
      notesTop: notesTop(noteLine),
      notesBottom: notesBottom(noteLine),
      scale,
    });
    const isTooTall = (lanes.bottom - lanes.top) * scale > line.height;
    if (!isTooTall) return { scale, measures, noteLine, captions, lanes };
  }
}
