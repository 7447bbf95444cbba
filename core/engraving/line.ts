import type { Lanes } from './lanes';
import { type LinePlan, planLine } from './linePlan';
import { drawArticulations } from './marks/articulations';
import { drawBeams } from './marks/beams';
import { CAPTION_ROW_HEIGHT } from './marks/captions';
import { drawDynamic } from './marks/dynamics';
import { drawGraces } from './marks/graces';
import { drawHairpins } from './marks/hairpins';
import { drawHeads } from './marks/heads';
import { drawMeasureNumber } from './marks/measureNumbers';
import { drawBarline, drawMeter, drawStaff } from './marks/staff';
import { drawStem } from './marks/stems';
import { drawSticking } from './marks/sticking';
import { drawTies, isTiedInto } from './marks/ties';
import { drawTuplet } from './marks/tuplets';
import type { MeasurePlan } from './measurePlan';
import { STAFF_HEIGHT } from './metrics';
import { Pen } from './pen';
import type { EngravedLine, Page } from './types';

function drawRhythm(pen: Pen, measure: MeasurePlan, lanes: Lanes, bassDrum: number | null): void {
  const { notes, spacing, brackets, beamGroups } = measure;
  for (const note of notes) {
    const ink = pen.faintIf(note.faint);
    const centred = note.fillsMeasure && { ...note, x: (note.x - spacing.indent + note.endX) / 2 };
    drawHeads(ink, centred || note, bassDrum);
    drawStem(ink, note, lanes.beams);
  }
  drawBeams(pen, notes, measure, lanes.beams);
  for (const bracket of brackets) drawTuplet(pen, bracket, notes, beamGroups, lanes.tuplets);
}

function drawMarks(pen: Pen, { noteLine, captions, lanes }: LinePlan): void {
  noteLine.notes.forEach((note, i) => {
    const ink = pen.faintIf(note.faint);
    drawGraces(ink, note, isTiedInto(noteLine, i));
    drawArticulations(ink, note, lanes.articulations);
    drawSticking(ink, note, lanes.sticking);
    drawDynamic(pen, note, lanes.dynamics);
  });
  drawTies(pen, noteLine);
  drawHairpins(pen, noteLine, lanes.dynamics);
  for (const { draw, left, row } of captions) {
    draw(pen, left, lanes.captions - row * CAPTION_ROW_HEIGHT);
  }
}

export function engraveLine(page: Page, lineIndex: number): EngravedLine {
  const { height } = page.lines[lineIndex];
  const plan = planLine(page, page.lines[lineIndex]);
  const { scale, measures, lanes } = plan;
  const pen = new Pen(scale, (lanes.top + lanes.bottom - height / scale) / 2);

  drawStaff(pen, page.width / scale);
  measures.forEach((placed, i) => {
    drawMeasureNumber(pen, placed.label, i === 0 ? 0 : placed.left);
    if (placed.showsMeter) drawMeter(pen, placed.measure.timeSig, placed.left);
    drawRhythm(pen, placed, lanes, page.bassDrum);
    drawBarline(pen, placed.right, page.part.measures[placed.index + 1]);
  });
  drawMarks(pen, plan);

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
