import { beatsOfMeasure } from '../music/meter';
import type { Part } from '../music/types';
import { beamGroupsOf, type Grouping } from './marks/beams';
import { numberIndent } from './marks/measureNumbers';
import { barlineWidth, meterWidth } from './marks/staff';
import { bracketsOf } from './marks/tuplets';
import { type Note, notesOf } from './notes';
import { type Spacing, spacingOf } from './spacing';
import type { EngravedMeasure, PageMeasure } from './types';

/** How a measure is written. Its place is set when its line is justified. */
export interface MeasurePlan extends PageMeasure, Grouping, EngravedMeasure {
  notes: Note[];
  spacing: Spacing;
  /** From its left edge to the first head's centre. */
  indent: number;
  barlineWidth: number;
}

export function planMeasure(
  { index, measure, label, showsMeter }: PageMeasure,
  part: Part,
): MeasurePlan {
  const notes = notesOf(measure, part);
  const beats = beatsOfMeasure(part.measures, index);
  const brackets = bracketsOf(measure.events, beats);
  const beamGroups = beamGroupsOf(notes, beats, brackets);
  for (const { first, last } of beamGroups) {
    for (let i = first; i <= last; i++) notes[i].isBeamed = true;
  }
  const spacing = spacingOf(notes, brackets);
  return {
    index,
    measure,
    label,
    showsMeter,
    notes,
    beats,
    brackets,
    beamGroups,
    spacing,
    indent: (showsMeter ? meterWidth(measure.timeSig) : numberIndent(label)) + spacing.indent,
    barlineWidth: barlineWidth(part.measures[index + 1]),
    left: 0,
    right: 0,
    eventXs: [],
  };
}
