import { rest } from '../../music/events';
import { measureLength, meterLength } from '../../music/meter';
import type { Pace } from '../file/pace';
import type { Frame, ReadEvent, ReadPart } from '../types';
import type { WrittenMeasure } from '../written/types';
import { eventsOf } from './events';
import { placeStaffMarks } from './staffMarks';

/**
 * Writes out measure-repeat signs. Some exporters leave those measures empty, and never say where
 * the signs stop: then they stop at the next written note.
 */
function fillRepeatedMeasures(measures: WrittenMeasure[]): void {
  let back = 0;
  measures.forEach((measure, index) => {
    back = measure.notes.length > 0 ? 0 : (measure.repeatsBack ?? back);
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

/** A part's measures as one voice each, with the marks in place. */
export async function voiceOf(
  written: WrittenMeasure[],
  frames: Frame[],
  pace: Pace,
): Promise<Pick<ReadPart, 'measures' | 'notices'>> {
  fillRepeatedMeasures(written);
  const measures: ReadEvent[][] = [];
  for (const [index, frame] of frames.entries()) {
    const length = measureLength(frame);
    if (written[index]?.notes.length > 0) {
      measures.push(eventsOf(written[index], length));
      await pace(index / frames.length);
    } else measures.push([{ event: rest(0, length), sounds: [], graceSounds: [] }]);
  }
  placeStaffMarks(written, measures);
  const notices = written.flatMap((measure, index) =>
    [...new Set(measure.notices)].map((text) => ({ index, text })),
  );
  if (written.length < frames.length) {
    notices.push({ index: written.length, text: 'The part ends early, and rests from here on.' });
  }
  return { measures, notices };
}
