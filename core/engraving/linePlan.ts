import { isPlayedOn } from '../music/kit';
import type { Part } from '../music/types';
import { sum } from '../statistics';
import { type Lanes, lanesOf } from './lanes';
import { placeCaptions, type PlacedCaption } from './marks/captions';
import { gracesBottom, gracesTop } from './marks/graces';
import { CLEF_WIDTH } from './marks/staff';
import { lowestTip } from './marks/stems';
import { isTiedInto, TIE_DEPTH } from './marks/ties';
import { type MeasurePlan, planMeasure } from './measurePlan';
import { BEAM_PITCH, LOWEST_BEAM, STAFF_HEIGHT } from './metrics';
import type { NoteLine } from './notes';

import { gapsAt, stretchToFill } from './spacing';
import type { Page, PageLine } from './types';

/** A line at full size. Times `scale`, it fits its place on the page. */
export interface LinePlan {
  scale: number;
  measures: MeasurePlan[];
  noteLine: NoteLine;
  captions: PlacedCaption[];
  lanes: Lanes;
}

/** Lines shrink in steps, so that they share their scaled symbols. */
const SCALE_STEP = 0.98;

/** The part of a line's width that does not stretch. */
function fixedWidth(measures: MeasurePlan[]): number {
  return CLEF_WIDTH + sum(measures.map(({ indent, barlineWidth }) => indent + barlineWidth));
}

/** Gives each measure and note its place on a line of this width. */
function justify(measures: MeasurePlan[], width: number, bassDrum: number | null): void {
  const spacings = measures.map(({ spacing }) => spacing);
  const stretch = stretchToFill(spacings, width - fixedWidth(measures));
  let x = CLEF_WIDTH;
  for (const measure of measures) {
    const gaps = gapsAt(measure.spacing, stretch);
    measure.left = x;
    x += measure.indent;
    measure.notes.forEach((note, i) => {
      note.x = x;
      x += gaps[i];
      note.endX = x;
      note.followsSign = i === 0 && (measure === measures[0] || measure.showsMeter);
      note.faint = !isPlayedOn(note.event, bassDrum);
    });
    x += measure.barlineWidth;
    measure.right = x;
    measure.eventXs = measure.notes.map((note) => note.x);
  }
}

/** One height for all of a line's beams, which clears every note and grace note under them. */
function topOf({ notes }: NoteLine): number {
  return notes.reduce((top, note, i) => {
    const beams = Math.max(note.beams, notes[i - 1]?.beams ?? 0);
    const overGraces = note.graceYs.length > 0 ? gracesTop(note) - beams * BEAM_PITCH : top;
    return Math.min(top, lowestTip(note), overGraces);
  }, LOWEST_BEAM);
}

function bottomOf(line: NoteLine): number {
  return line.notes.reduce((bottom, note, i) => {
    const tie = isTiedInto(line, i) || isTiedInto(line, i + 1) ? TIE_DEPTH : 0;
    return Math.max(bottom, note.bottom + tie, note.graceYs.length > 0 ? gracesBottom(note) : 0);
  }, STAFF_HEIGHT);
}

function noteLineOf(measures: MeasurePlan[], part: Part, line: PageLine): NoteLine {
  const notes = measures.flatMap((measure) => measure.notes);
  const before = part.measures[line.firstIndex - 1]?.events.slice(-1)[0];
  const after = part.measures[line.lastIndex + 1]?.events[0];
  return { notes, eventAt: (i) => (i < 0 ? before : i < notes.length ? notes[i].event : after) };
}

/** Sets a line at the largest size at which it fits: tighter spacing comes before a smaller staff. */
export function planLine(page: Page, line: PageLine): LinePlan {
  const offset = page.measures[0].index;
  const measures = page.measures
    .slice(line.firstIndex - offset, line.lastIndex - offset + 1)
    .map((shown) => planMeasure(shown, page.part));
  const noteLine = noteLineOf(measures, page.part, line);
  const notesTop = topOf(noteLine);
  const notesBottom = bottomOf(noteLine);
  const minWidth = fixedWidth(measures) + sum(measures.map(({ spacing }) => sum(spacing.minGaps)));
  const stepsForWidth = Math.ceil(Math.log(page.width / minWidth) / Math.log(SCALE_STEP));
  for (let steps = Math.max(0, stepsForWidth); ; steps++) {
    const scale = SCALE_STEP ** steps;
    justify(measures, page.width / scale, page.bassDrum);
    const captions = placeCaptions(measures, page.width / scale);
    const lanes = lanesOf({ measures, captions, notesTop, notesBottom, scale });
    const isTooTall = (lanes.bottom - lanes.top) * scale > line.height;
    if (!isTooTall) return { scale, measures, noteLine, captions, lanes };
  }
}
