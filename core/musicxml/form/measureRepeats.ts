import { meterLength } from '../../music/meter';
import type { WrittenMeasure } from '../written/types';

/**
 * Writes out a part's measure-repeat signs. Some exporters leave those measures empty, and never
 * say where the signs stop: then they stop at the next printed note.
 */
export function fillRepeatedMeasures(measures: WrittenMeasure[]): void {
  let back = 0;
  measures.forEach((measure, index) => {
    const hasOwnNotes = measure.notes.some(({ sound }) => sound.head !== 'hidden');
    back = hasOwnNotes ? 0 : (measure.repeatsBack ?? back);
    if (back <= 0) return;
    const model: WrittenMeasure | undefined = measures[index - back];
    if (model && model.length <= meterLength(measure.meter.timeSig)) {
      Object.assign(measure, { notes: model.notes, rests: model.rests, length: model.length });
    } else {
      measure.notices.push('A measure-repeat sign has no measure that fits, so it became a rest.');
      back = 0;
    }
  });
}
