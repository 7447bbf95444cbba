import { measureLength } from '../music/meter';
import type { MusicEvent, Part } from '../music/types';
import { clamp } from '../statistics';

const STEPS = ['ppp', 'pp', 'p', 'mp', 'mf', 'f', 'ff', 'fff'];
const LOUDEST_STEP = STEPS.length - 1;
const UNMARKED_STEP = STEPS.indexOf('f');
const STEP_DB = 3;
/** How far a hairpin goes when no mark says. */
const OPEN_HAIRPIN_STEPS = 2;

interface Place {
  event: MusicEvent;
  quarters: number;
  step: number;
}

/** The level that a mark leaves behind: piano after `fp`, and none after `sfz`. */
function stepAfter(mark: string | null | undefined): number | null {
  const level = mark ? /^mf$|^f{1,3}(?=f*$)|m?p{1,3}$/.exec(mark) : null;
  return level && STEPS.indexOf(level[0]);
}

/** Whether the mark stresses its own note, as `sfz` and `fp` do. */
export function isForced(mark: string | null): boolean {
  return mark !== null && /^(?:sf|rf|f+[zp])/.test(mark);
}

/** Ramps the hairpin that opens at `first`. Returns the place after it and the level reached. */
function rampHairpin(places: Place[], first: number, from: number): [number, number] {
  const { event, quarters } = places[first];
  const continues = ({ hairpin, hairpinStart, dynamic }: MusicEvent): boolean =>
    hairpin === event.hairpin && !hairpinStart && stepAfter(dynamic) === null;
  let end = first + 1;
  while (end < places.length && continues(places[end].event)) end++;

  const direction = event.hairpin === 'crescendo' ? 1 : -1;
  const marked = stepAfter(places[end]?.event.dynamic);
  const to =
    marked !== null && Math.sign(marked - from) === direction
      ? marked
      : clamp(from + direction * OPEN_HAIRPIN_STEPS, 0, LOUDEST_STEP);
  // With no room left, as in a row of crescendos, the hairpin starts again from further back.
  const start = to === from ? to - direction * OPEN_HAIRPIN_STEPS : from;
  const last = places[end - 1];
  const length = last.quarters + last.event.duration - quarters;
  for (const place of places.slice(first, end)) {
    place.step = start + ((to - start) * (place.quarters - quarters)) / length;
  }
  return [end, to];
}

/** Gives any event's gain from the part's marks and hairpins. Forte is 1. */
export function dynamicGains({
  measures,
}: Part): (measureIndex: number, eventIndex: number) => number {
  const places: Place[] = [];
  const firstPlaces: number[] = [];
  let start = 0;
  for (const measure of measures) {
    firstPlaces.push(places.length);
    for (const event of measure.events)
      places.push({ event, quarters: start + event.beat, step: 0 });
    start += measureLength(measure);
  }
  for (let i = 0, step = UNMARKED_STEP; i < places.length;) {
    step = stepAfter(places[i].event.dynamic) ?? step;
    if (places[i].event.hairpin) [i, step] = rampHairpin(places, i, step);
    else places[i++].step = step;
  }
  return (measureIndex, eventIndex) => {
    const { step } = places[firstPlaces[measureIndex] + eventIndex];
    return 10 ** (((step - UNMARKED_STEP) * STEP_DB) / 20);
  };
}
