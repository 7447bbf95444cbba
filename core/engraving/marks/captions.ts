import { noteValue } from '../../music/events';
import { tempoUnit } from '../../music/meter';
import type { TempoMark, TimeSig } from '../../music/types';
import { lastIndexAtOrBefore } from '../../sorted';
import { clamp } from '../../statistics';
import { type GlyphName, glyphOf } from '../glyphs';
import { THICKNESS } from '../metrics';
import type { Pen } from '../pen';
import { CAP_HEIGHT, textWidth, wrapText } from '../text';
import type { EngravedMeasure, PageMeasure, Role } from '../types';
import { fitsOverBarline, NUMBER_SIZE } from './measureNumbers';

/** Words above the music: staff text, a rehearsal mark, a tempo or a long measure number. */
interface Caption {
  width: number;
  draw: (pen: Pen, left: number, baseline: number) => void;
}

export interface PlacedCaption extends Caption {
  left: number;
  /** 0 for the lowest. */
  row: number;
}

export type Captioned = Omit<PageMeasure & EngravedMeasure, 'index' | 'showsMeter'>;

export const CAPTION_ROW_HEIGHT = 2.6;
export const CAPTION_DESCENT = 0.6;
const SIZE = 1.7;
const STAFF_TEXT_SIZE = 1.55;
const GAP = 0.55;
const FRAME_PADDING = 0.55;
const USUAL_TEMPO_WIDTH = 6;
const TEMPO_NOTE = { size: 0.58, lift: 0.3, dotSize: 0.8, dotWidth: 0.45 };
const TEMPO_NOTES: Record<number, GlyphName> = {
  4: 'metNoteWhole',
  2: 'metNoteHalfUp',
  1: 'metNoteQuarterUp',
  0.5: 'metNote8thUp',
  0.25: 'metNote16thUp',
};

function words(role: Role, text: string, size: number, lineWidth: number): Caption[] {
  return wrapText(text, size, lineWidth).map((row) => ({
    width: textWidth(row, size),
    draw: (pen, left, baseline) => pen.text(role, row, left, baseline, size),
  }));
}

function framed(inner: Caption): Caption {
  const width = inner.width + 2 * FRAME_PADDING;
  const height = CAP_HEIGHT * SIZE + 2 * FRAME_PADDING;
  const { thinLine } = THICKNESS;
  const draw: Caption['draw'] = (pen, left, baseline) => {
    const top = baseline + FRAME_PADDING - height;
    inner.draw(pen, left + FRAME_PADDING, baseline);
    pen.rectangle('frame', left, top, width, thinLine);
    pen.rectangle('frame', left, top + height - thinLine, width, thinLine);
    pen.rectangle('frame', left, top, thinLine, height);
    pen.rectangle('frame', left + width - thinLine, top, thinLine, height);
  };
  return { width, draw };
}

/** The tempo in the note that a drummer counts. */
function metronomeMark({ quarterBpm }: TempoMark, timeSig: TimeSig): Caption {
  const unit = noteValue(tempoUnit(timeSig)).base in TEMPO_NOTES ? tempoUnit(timeSig) : 1;
  const { base, dots } = noteValue(unit);
  const { size, lift, dotSize, dotWidth } = TEMPO_NOTE;
  const noteWidth = glyphOf(TEMPO_NOTES[base], size).right;
  const dotLeft = noteWidth + dotWidth / 2;
  const textLeft = noteWidth + (dots + 1) * dotWidth;
  const text = `= ${Math.round(quarterBpm / unit)}`;
  const draw: Caption['draw'] = (pen, left, baseline) => {
    pen.glyph('tempo', TEMPO_NOTES[base], left, baseline - lift, size);
    if (dots > 0) pen.glyph('tempo', 'augmentationDot', left + dotLeft, baseline - lift, dotSize);
    pen.text('tempo', text, left + textLeft, baseline, SIZE);
  };
  return { width: textLeft + textWidth(text, SIZE), draw };
}

function beatX({ measure: { events }, eventXs, right }: Captioned, beat: number): number {
  const i = lastIndexAtOrBefore(events, beat, (event) => event.beat);
  const share = (beat - events[i].beat) / events[i].duration;
  return eventXs[i] + share * ((eventXs[i + 1] ?? right) - eventXs[i]);
}

/** About the room that a measure's captions take side by side; 0 when it has none. */
export function captionsWidth({ measure, label }: PageMeasure): number {
  const { rehearsal, tempos = [], events } = measure;
  let width = tempos.length * (USUAL_TEMPO_WIDTH + GAP);
  if (rehearsal) width += textWidth(rehearsal, SIZE) + GAP;
  if (!fitsOverBarline(label)) width += textWidth(label, NUMBER_SIZE) + GAP;
  for (const { text } of events) if (text) width += textWidth(text, STAFF_TEXT_SIZE) + GAP;
  return width;
}

/** The lowest of `count` rows in a stack that none of these captions is in. */
function lowestFreeRow(captions: PlacedCaption[], count: number): number {
  const rows = captions.map(({ row }) => row).sort((a, b) => a - b);
  return rows.reduce((free, row) => (row < free + count ? row + 1 : free), 0);
}

/** Captions never move the notes: each stays on the line, in the lowest row that has room. */
export function placeCaptions(measures: Captioned[], lineWidth: number): PlacedCaption[] {
  const placed: PlacedCaption[] = [];
  /** Takes the rows of one caption, and gives the x at which the next may start. */
  const place = (rows: Caption[], wantedLeft: number): number => {
    if (rows.length === 0) return wantedLeft;
    const width = Math.max(...rows.map((row) => row.width));
    const left = clamp(wantedLeft, 0, lineWidth - width);
    const inTheWay = placed.filter(
      (other) => other.left < left + width + GAP && left < other.left + other.width + GAP,
    );
    const topRow = lowestFreeRow(inTheWay, rows.length) + rows.length - 1;
    rows.forEach((caption, i) => placed.push({ ...caption, left, row: topRow - i }));
    return left + width + GAP;
  };
  const headLeft = glyphOf('noteheadBlack').right / 2;
  for (const { measure, eventXs } of measures) {
    measure.events.forEach(({ text }, i) => {
      if (text) place(words('staffText', text, STAFF_TEXT_SIZE, lineWidth), eventXs[i] - headLeft);
    });
  }
  measures.forEach((captioned, i) => {
    const { measure, label } = captioned;
    let x = i === 0 ? 0 : captioned.left - headLeft;
    if (measure.rehearsal) {
      const rows = words('rehearsal', measure.rehearsal, SIZE, lineWidth - 2 * FRAME_PADDING);
      x = place(rows.map(framed), x);
    }
    if (!fitsOverBarline(label)) {
      x = place(words('measureNumber', label, NUMBER_SIZE, lineWidth), x);
    }
    for (const change of measure.tempos ?? []) {
      const rows =
        'ramp' in change
          ? words('tempo', change.ramp, SIZE, lineWidth)
          : [metronomeMark(change, measure.timeSig)];
      x = place(rows, Math.max(x, beatX(captioned, change.beat) - headLeft));
    }
  });
  return placed;
}
