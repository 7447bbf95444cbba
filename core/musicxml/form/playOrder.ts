import { MAX_MEASURES } from '../../music/limits';
import { tooManyMeasures } from '../importError';
import type { Notice } from '../types';
import { findRepeats, type Repeat } from './repeats';
import type { RoadSigns } from './roadSigns';

/** A D.C. or D.S., as measure indexes. */
interface Jump {
  from: number;
  to: number;
  /** After which measure it leaves for the coda, and where that begins. */
  coda?: { from: number; to: number };
}

function indexesWith(
  road: RoadSigns[],
  sign: keyof RoadSigns,
  first: number,
  last: number,
): number[] {
  return [...road.keys()].slice(first, last + 1).filter((index) => road[index][sign] !== undefined);
}

function findCoda(road: RoadSigns[], jump: Jump, notices: Notice[]): Jump['coda'] {
  // Without the words "To Coda", a coda sign inside the repeated music is the place to leave.
  const exits = (['toCoda', 'coda'] as const).flatMap((sign) =>
    indexesWith(road, sign, jump.to, jump.from),
  );
  if (exits.length === 0) return undefined;
  const [to] = indexesWith(road, 'coda', jump.from + 1, road.length);
  if (to === undefined) {
    notices.push({
      index: exits[0],
      text: 'The file marks no coda to go to, so the music plays on.',
    });
    return undefined;
  }
  return { from: exits.find((index) => road[index].toCoda === road[to].coda) ?? exits[0], to };
}

function findJumps(road: RoadSigns[], notices: Notice[]): Map<number, Jump> {
  const jumps = new Map<number, Jump>();
  road.forEach(({ daCapo, dalSegno }, from) => {
    if (daCapo === undefined && dalSegno === undefined) return;
    const segnos = indexesWith(road, 'segno', 0, from).reverse();
    const to =
      dalSegno === undefined
        ? 0
        : (segnos.find((index) => road[index].segno === dalSegno) ?? segnos[0]);
    if (to === undefined)
      notices.push({ index: from, text: 'A D.S. has no sign to go back to, so it was left out.' });
    else jumps.set(from, { from, to, coda: findCoda(road, { from, to }, notices) });
  });
  return jumps;
}

/** The measure indexes as played. After a D.C. or D.S., repeats play once, with their last ending. */
export function playOrder(road: RoadSigns[], notices: Notice[]): number[] {
  const { closing, endings } = findRepeats(road, notices);
  const jumpsAhead = findJumps(road, notices);
  const passes = new Map<Repeat, number>();
  let jump: Jump | undefined;

  const passOf = (repeat: Repeat): number => (jump ? repeat.passCount : (passes.get(repeat) ?? 1));

  function goBack(repeat: Repeat): number {
    passes.set(repeat, passOf(repeat) + 1);
    for (const inner of passes.keys()) {
      if (inner.firstIndex > repeat.firstIndex) passes.delete(inner);
    }
    return repeat.firstIndex;
  }

  function indexAfter(index: number): number {
    const repeat = closing.get(index);
    if (repeat && passOf(repeat) < repeat.passCount) return goBack(repeat);
    if (jump?.coda?.from === index) return jump.coda.to;
    if (jump && !jump.coda && road[index].fine !== undefined) return road.length;
    const next = jumpsAhead.get(index);
    if (!next) return index + 1;
    jumpsAhead.delete(index);
    jump = next;
    return next.to;
  }

  const order: number[] = [];
  for (let index = 0; index < road.length;) {
    const ending = endings.get(index);
    if (jump && index > jump.from && !(ending && ending.repeat.firstIndex <= jump.from))
      jump = undefined;
    if (ending && !ending.passes.includes(passOf(ending.repeat))) index++;
    else if (order.push(index) > MAX_MEASURES) throw tooManyMeasures();
    else index = indexAfter(index);
  }
  const played = new Set(order);
  for (const index of road.keys()) {
    if (!played.has(index))
      notices.push({ index, text: 'No repeat or jump leads here, so the music was left out.' });
  }
  return order;
}
