import { isPlayedOn } from '../music/kit';
import type { Lanes } from './lanes';
import { justify, type PlacedMeasure } from './linePlan';
import { drawArticulations } from './marks/articulations';
import { drawBeams } from './marks/beams';
import { CAPTION_ROW_HEIGHT } from './marks/captions';
import { drawDynamic } from './marks/dynamics';
import { drawGraces } from './marks/graces';
import { drawHairpins } from './marks/hairpins';
import { drawHeads } from './marks/heads';
import { drawMeasureNumber } from './marks/measureNumbers';
import { barlineWidth, drawBarline, drawMeter, drawStaff } from './marks/staff';
import { drawStem } from './marks/stems';
import { drawSticking } from './marks/sticking';
import { drawTies, isTie } from './marks/ties';
import { drawTuplet } from './marks/tuplets';
import { eventAfter, eventBefore } from './measurePlan';
import { STAFF_HEIGHT } from './metrics';
import type { PlacedNote } from './notes';
import { Pen } from './pen';
import type { EngravedLine, Page } from './types';

function placeNotes(page: Page, placed: PlacedMeasure, startsLine: boolean): PlacedNote[] {
  const { notes, eventXs, right, index, showsMeter } = placed;
  const barlineX = right - barlineWidth(page.part.measures[index + 1]);
  return notes.map((note, i) => ({
    ...note,
    x: eventXs[i],
    endX: eventXs[i + 1] ?? barlineX,
    followsSign: i === 0 && (startsLine || showsMeter),
    faint: !isPlayedOn(note.event, page.bassDrum),
  }));
}

function drawMeasure(
  pen: Pen,
  page: Page,
  placed: PlacedMeasure,
  notes: PlacedNote[],
  lanes: Lanes,
): void {
  const { index, measure, spacing } = placed;
  if (placed.showsMeter) drawMeter(pen, measure.timeSig, placed.left);
  notes.forEach((note, i) => {
    const ink = pen.faintIf(note.faint);
    const before = i > 0 ? measure.events[i - 1] : eventBefore(page.part, index);
    const centred = note.fillsMeasure && { ...note, x: (note.x - spacing.indent + note.endX) / 2 };
    drawGraces(ink, note, isTie(before, note.event));
    drawHeads(ink, centred || note, page.bassDrum);
    drawStem(ink, note, lanes.beams);
    drawArticulations(ink, note, lanes.articulations);
    drawSticking(ink, note, lanes.sticking);
    drawDynamic(pen, note, lanes.dynamics);
  });
  drawBeams(pen, notes, placed, lanes.beams);
  for (const bracket of placed.brackets) {
    drawTuplet(pen, bracket, notes, placed.beamGroups, lanes.tuplets);
  }
  drawBarline(pen, placed.right, page.part.measures[index + 1]);
}

export function engraveLine(page: Page, lineIndex: number): EngravedLine {
  const { plan, firstIndex, lastIndex, height } = page.lines[lineIndex];
  const { scale, width, lanes } = plan;
  const pen = new Pen(scale, lanes.top);
  const measures = justify(plan.measures, width);
  const notesByMeasure = measures.map((measure, i) => placeNotes(page, measure, i === 0));

  drawStaff(pen, width);
  measures.forEach((measure, i) => {
    drawMeasureNumber(pen, measure.label, i === 0 ? 0 : measure.left);
    drawMeasure(pen, page, measure, notesByMeasure[i], lanes);
  });
  const noteLine = {
    notes: notesByMeasure.flat(),
    before: eventBefore(page.part, firstIndex),
    after: eventAfter(page.part, lastIndex),
  };
  drawTies(pen, noteLine);
  drawHairpins(pen, noteLine, lanes.dynamics);
  for (const { draw, left, row } of plan.captions) {
    draw(pen, left, lanes.captions - row * CAPTION_ROW_HEIGHT);
  }

  return {
    width: page.width,
    height,
    shapes: pen.shapes,
    staffTop: pen.lineY(0),
    staffBottom: pen.lineY(STAFF_HEIGHT),
    markY: pen.lineY(lanes.timingMarks),
    measures: measures.map(({ index, left, right, eventXs }) => ({
      index,
      left: left * scale,
      right: right * scale,
      eventXs: eventXs.map((x) => x * scale),
    })),
  };
}
