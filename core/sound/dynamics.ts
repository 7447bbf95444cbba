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
  return /^(?:sf|rf|f+[zp])/.test(mark ?? '');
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

/** Each event's gain from the part's marks and hairpins, by measure and event. Forte is 1. */
export function dynamicGains({ measures }: Part): number[][] {
  let measureStart = 0;
  const byMeasure = measures.map((measure) => {
    const start = measureStart;
    measureStart += measureLength(measure);
    return measure.events.map((event): Place => ({ event, quarters: start + event.beat, step: 0 }));
  });

  const places = byMeasure.flat();
  for (let i = 0, step = UNMARKED_STEP; i < places.length;) {
    step = stepAfter(places[i].event.dynamic) ?? step;
    if (places[i].event.hairpin) [i, step] = rampHairpin(places, i, step);
    else places[i++].step = step;
  }
  return byMeasure.map((row) =>
    row.map(({ step }) => 10 ** (((step - UNMARKED_STEP) * STEP_DB) / 20)),
  );
}
