import { emptyMeasure, rest } from '../events';
import { MAX_MEASURE_QUARTERS, MAX_MEASURES } from '../limits';
import { measureLength, meterLength, pickupOffset } from '../meter';
import { measureCount } from '../summary';
import type { Measure, TimeSig } from '../types';
import { type Change, countNotes, type Draft } from './draft';
import { numberAddedMeasures } from './numbering';
import { inEveryPart } from './parts';
import { countDropped, putEvents, withEvents } from './rewrite';
import { flatten } from './rhythmTree';
import { excerpt, measureRow } from './rows';
import { measureAt, partAt } from './slots';
import { passTempoOn, printedTempo } from './tempos';
import { mendTies } from './ties';
import { without } from './without';

/** Changes the measures of every part alike, and goes to `measureIndex`. */
function restructure(
  draft: Draft,
  measureIndex: number,
  change: (measures: Measure[]) => Measure[],
): Change {
  const music = numberAddedMeasures(
    inEveryPart(draft.music, (measures) => mendTies(change(measures), measureIndex)),
  );
  const cursor = { ...draft.cursor, measureIndex, beat: 0 };
  const tempo = printedTempo(music);
  if (!tempo || tempo === printedTempo(draft.music)) return { music, cursor };
  return { music: { ...music, defaultTempo: tempo }, cursor, tempo: String(tempo) };
}

function insert(draft: Draft, index: number, make: (chosen: Measure) => Measure): Change {
  if (measureCount(draft.music) >= MAX_MEASURES) {
    throw new Error(`A piece can have up to ${MAX_MEASURES} measures.`);
  }
  return restructure(draft, index, (measures) => [
    ...measures.slice(0, index),
    make(measures[draft.cursor.measureIndex]),
    ...measures.slice(index),
  ]);
}

function refuseOnPickup(draft: Draft): void {
  if (draft.cursor.measureIndex === 0 && pickupOffset(partAt(draft).measures, 0) > 0) {
    throw new Error('A pickup can only be the first measure.');
  }
}

export function addMeasure(draft: Draft, side: 'before' | 'after'): Change {
  if (side === 'before') refuseOnPickup(draft);
  const index = draft.cursor.measureIndex + (side === 'after' ? 1 : 0);
  return insert(draft, index, ({ timeSig, grouping }) => ({
    ...emptyMeasure(timeSig),
    ...(grouping && { grouping }),
  }));
}

export function copyMeasure(draft: Draft): Change {
  refuseOnPickup(draft);
  return insert(draft, draft.cursor.measureIndex + 1, (measure) =>
    without(measure, 'sourceMeasure', 'number', 'rehearsal', 'tempos'),
  );
}

/** Empties the measure in the chosen part alone. */
export function clearMeasure(draft: Draft): Change {
  const measure = measureAt(draft);
  return {
    music: putEvents(draft, [rest(0, measureLength(measure))]),
    cursor: { ...draft.cursor, beat: 0 },
    droppedNotes: countNotes(measure.events),
  };
}

export function removeMeasure(draft: Draft): Change {
  const left = measureCount(draft.music) - 1;
  if (left === 0) throw new Error('A piece needs at least one measure.');
  const index = draft.cursor.measureIndex;
  const change = restructure(draft, Math.min(index, left - 1), (measures) =>
    passTempoOn(measures, index, 0).filter((_, at) => at !== index),
  );
  const events = draft.music.parts.flatMap(({ measures }) => measures[index].events);
  return { ...change, droppedNotes: countNotes(events) };
}

function inMeter(measure: Measure, timeSig: TimeSig): Measure {
  const staysPickup =
    measureLength(measure) < Math.min(...[measure.timeSig, timeSig].map(meterLength));
  return { ...without(staysPickup ? measure : without(measure, 'length'), 'grouping'), timeSig };
}

/** A longer measure gains rests, and a shorter one loses its end. */
export function setTimeSig(draft: Draft, timeSig: TimeSig): Change {
  if (meterLength(timeSig) > MAX_MEASURE_QUARTERS) {
    throw new Error(`A measure can last up to ${MAX_MEASURE_QUARTERS} quarter notes.`);
  }
  const index = draft.cursor.measureIndex;
  let droppedNotes = 0;
  const change = restructure(draft, index, (before) => {
    const measures = before.map((measure, at) =>
      at === index ? inMeter(measure, timeSig) : measure,
    );
    const length = measureLength(measures[index]);
    const [event, ...others] = measures[index].events;
    const row = measureRow(measures, index);
    const items = event.rest && others.length === 0 ? [{ length, event }] : excerpt(row, 0, length);
    droppedNotes += countDropped(row.items, items);
    return passTempoOn(withEvents(measures, index, flatten(items)), index, length);
  });
  return { ...change, droppedNotes };
}
