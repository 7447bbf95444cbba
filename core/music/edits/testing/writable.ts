import { noteValue, valueLength, writtenLength } from '../../events';

/** The events that no one plain or dotted value can print. A rest may fill any measure. */
export function unwritableEvents(music) {
  return music.parts
    .flatMap(({ measures }) => measures)
    .flatMap(({ events }) => (events.length === 1 && events[0].rest ? [] : events))
    .filter((event) => valueLength(noteValue(writtenLength(event))) !== writtenLength(event));
}
