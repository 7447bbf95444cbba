import { note } from '../events';
import { exact } from '../quarters';

export const FOUR_FOUR = { num: 4, den: 4 };

/** A measure from durations, each alone or as [duration, marks]. */
export function measureOf(values, fields = {}) {
  let beat = 0;
  const events = values.map((value) => {
    const [duration, marks] = Array.isArray(value) ? value : [value];
    const event = note(beat, duration, marks);
    beat = exact(beat + duration);
    return event;
  });
  return { timeSig: FOUR_FOUR, events, ...fields };
}

/** Music from measures by drum. Each part's id is its drum. */
export function musicOf(measuresByDrum, fields = {}) {
  const parts = Object.entries(measuresByDrum).map(([drum, measures]) => ({
    id: drum,
    drum,
    name: drum,
    measures,
  }));
  return { title: 'Test', defaultTempo: 120, parts, ...fields };
}

export function setupOf(music, fields = {}) {
  const [{ id, measures }] = music.parts;
  const loop = { start: 1, end: measures.length };
  return { partId: id, bassDrum: null, tempo: 60, loop, countInMeasures: 1, ...fields };
}
