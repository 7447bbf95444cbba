// A page is laid out from these quick guesses, so that a long piece opens at once. They need not
// be exact: each line is fitted to its width and height when it is engraved.

import { isUnison } from '../music/kit';
import type { MusicEvent, Part } from '../music/types';
import { sum } from '../statistics';
import { lanesOf } from './lanes';
import { type Captioned, captionsWidth, placeCaptions } from './marks/captions';
import { CLEF_WIDTH, meterWidth } from './marks/staff';
import { lowestTip } from './marks/stems';
import { LOWEST_BEAM, STAFF_HEIGHT } from './metrics';
import { drumY, noteOf } from './notes';
import { timeGap } from './spacing';
import type { PageMeasure } from './types';

export interface MeasureEstimate extends PageMeasure {
  /** The width at which it reads with ease. */
  width: number;
  hasCaptions: boolean;
}

const EASY_GAP = 1.9;
const EASY_UNISON_GAP = 2.5;
const GRACE_ROOM = 1.1;
const BARLINE_ROOM = 1.9;
const SLASH_ROOM = 0.4;
/** Enough that the sticking reads with its own staff, and not with the next line's accents. */
const BETWEEN_LINES = 1.6;
/** Android draws each line as one bitmap, so a great stack of text makes its line smaller. */
const MAX_LINE_HEIGHT = 48;

function easyGap(event: MusicEvent, part: Part): number {
  const least = !event.rest && isUnison(event, part) ? EASY_UNISON_GAP : EASY_GAP;
  const graces = event.graces ? event.graces.length * GRACE_ROOM : 0;
  return Math.max(least + graces, timeGap(event), event.stickingText?.length ?? 0);
}

function indentOf({ measure, showsMeter }: PageMeasure): number {
  return BARLINE_ROOM + (showsMeter ? meterWidth(measure.timeSig) : 0);
}

export function estimateMeasure(shown: PageMeasure, part: Part): MeasureEstimate {
  const { index, measure, label, showsMeter } = shown;
  const notes = measure.events.reduce((total, event) => total + easyGap(event, part), 0);
  const captions = captionsWidth(shown);
  const width = indentOf(shown) + Math.max(notes, captions);
  return { index, measure, label, showsMeter, width, hasCaptions: captions > 0 };
}

function spreadEvenly(measures: MeasureEstimate[], part: Part, width: number): Captioned[] {
  const stretch = (width - CLEF_WIDTH) / sum(measures.map((measure) => measure.width));
  let right = CLEF_WIDTH;
  return measures.map((estimate) => {
    const left = right;
    right += estimate.width * stretch;
    const gaps = estimate.measure.events.map((event) => easyGap(event, part));
    const eventXs = [left + indentOf(estimate)];
    const gapStretch = (right - eventXs[0]) / sum(gaps);
    for (let i = 1; i < gaps.length; i++) eventXs.push(eventXs[i - 1] + gaps[i - 1] * gapStretch);
    return { measure: estimate.measure, label: estimate.label, left, right, eventXs };
  });
}

/** Measures one stem: that of the highest, most rolled and then shortest note. */
function notesTop(measures: PageMeasure[], part: Part): number {
  let tallest: MusicEvent | null = null;
  let leastY = Infinity;
  for (const { measure } of measures) {
    for (const event of measure.events) {
      if (event.rest || isUnison(event, part)) continue;
      const headY = drumY(event.drums?.[0] ?? event.tenorDrum ?? 1, part);
      const y = headY - (event.slashes ?? 0) * SLASH_ROOM + Math.min(event.duration, 0.5);
      if (y < leastY) [tallest, leastY] = [event, y];
    }
  }
  if (!tallest) return LOWEST_BEAM;
  const note = noteOf(tallest, part);
  note.isBeamed = note.beams > 0;
  return Math.min(LOWEST_BEAM, lowestTip(note));
}

export function estimateLineHeight(measures: MeasureEstimate[], part: Part, width: number): number {
  const hasCaptions = measures.some((measure) => measure.hasCaptions);
  const { top, bottom } = lanesOf({
    measures,
    captions: hasCaptions ? placeCaptions(spreadEvenly(measures, part, width), width) : [],
    notesTop: notesTop(measures, part),
    notesBottom: STAFF_HEIGHT,
    scale: 1,
  });
  return Math.min(bottom - top + BETWEEN_LINES, MAX_LINE_HEIGHT);
}
