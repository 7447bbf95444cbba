import { labelText, measureLabels } from '../music/measureLabels';
import { beatsOfMeasure } from '../music/meter';
import type { Measure, MusicEvent, Part } from '../music/types';
import { sum } from '../statistics';
import { type Reach, reachOf } from './lanes';
import { beamGroupsOf, type Grouping } from './marks/beams';
import { hasCaptions } from './marks/captions';
import { numberIndent } from './marks/measureNumbers';
import { barlineWidth, meterWidth } from './marks/staff';
import { isTie } from './marks/ties';
import { bracketsOf } from './marks/tuplets';
import { type Note, notesOf } from './notes';
import { type Spacing, spacingOf } from './spacing';
import type { MeasureRange } from './types';

/** All that is known of a measure before it has a place on a line. */
export interface MeasurePlan extends Grouping {
  index: number;
  measure: Measure;
  label: string;
  showsMeter: boolean;
  hasCaptions: boolean;
  notes: Note[];
  spacing: Spacing;
  reach: Reach;
  /** From its left edge to the first head's centre. */
  indent: number;
  /** The part of its width that does not stretch. */
  fixedWidth: number;
  minWidth: number;
  /** The width at which it reads with ease. */
  easyWidth: number;
}

/** What a gap needs beyond its least, to read with ease. */
const EASE = 0.45;

export function eventBefore({ measures }: Part, index: number): MusicEvent | undefined {
  const events = measures[index - 1]?.events;
  return events?.[events.length - 1];
}

export function eventAfter({ measures }: Part, index: number): MusicEvent | undefined {
  return measures[index + 1]?.events[0];
}

function planMeasure(part: Part, index: number, label: string, showsMeter: boolean): MeasurePlan {
  const measure = part.measures[index];
  const notes = notesOf(measure, part);
  const beats = beatsOfMeasure(part.measures, index);
  const brackets = bracketsOf(measure.events, beats);
  const beamGroups = beamGroupsOf(notes, beats, brackets);
  for (const { first, last } of beamGroups) {
    for (let i = first; i <= last; i++) notes[i].isBeamed = true;
  }
  const hasTies = [eventBefore(part, index), ...measure.events, eventAfter(part, index)].some(
    (event, i, events) => isTie(event, events[i + 1]),
  );
  const spacing = spacingOf(notes, brackets);
  const { minGaps, timeGaps } = spacing;
  const indent = (showsMeter ? meterWidth(measure.timeSig) : numberIndent(label)) + spacing.indent;
  const fixedWidth = indent + barlineWidth(part.measures[index + 1]);
  return {
    index,
    measure,
    label,
    showsMeter,
    hasCaptions: hasCaptions(measure, label),
    notes,
    beats,
    brackets,
    beamGroups,
    spacing,
    reach: reachOf(notes, brackets, hasTies),
    indent,
    fixedWidth,
    minWidth: fixedWidth + sum(minGaps),
    easyWidth: fixedWidth + sum(minGaps.map((gap, i) => Math.max(gap + EASE, timeGaps[i]))),
  };
}

function changesMeter({ measures }: Part, index: number): boolean {
  const { num, den } = measures[index - 1].timeSig;
  return num !== measures[index].timeSig.num || den !== measures[index].timeSig.den;
}

export function planMeasures(part: Part, { firstIndex, lastIndex }: MeasureRange): MeasurePlan[] {
  return measureLabels(part.measures)
    .slice(firstIndex, lastIndex + 1)
    .map((label, i) => {
      const index = firstIndex + i;
      return planMeasure(part, index, labelText(label), i === 0 || changesMeter(part, index));
    });
}
