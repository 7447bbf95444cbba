import { rest } from '../../music/events';
import { measureLength } from '../../music/meter';
import type { Pace } from '../file/pace';
import type { Frame, ReadEvent, ReadPart } from '../types';
import type { WrittenMeasure } from '../written/types';
import { eventsOf } from './events';
import { placeStaffMarks } from './staffMarks';

/** A part's measures as one voice each, with the marks in place. */
export async function voiceOf(
  written: WrittenMeasure[],
  frames: Frame[],
  pace: Pace,
): Promise<Pick<ReadPart, 'measures' | 'notices'>> {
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
