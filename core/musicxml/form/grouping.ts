import { beatGrouping, beatsOver, meterLength } from '../../music/meter';
import type { TimeSig } from '../../music/types';
import type { Stretch } from '../written/types';

/** Meters whose beats only the beams can tell. */
const UNEVEN_COUNTS = [5, 7, 8, 9, 10, 11, 13];

function splitsInTwosAndThrees(count: number): number[][] {
  if (count <= 0) return count === 0 ? [[]] : [];
  return [2, 3].flatMap((first) =>
    splitsInTwosAndThrees(count - first).map((rest) => [first, ...rest]),
  );
}

/**
 * How the beams group a meter such as 7/8; undefined when that is the usual way.
 * Where they leave it open, the grouping of the last measure in that meter goes on.
 */
export function groupingFromBeams(
  timeSig: TimeSig,
  beams: Stretch[],
  last?: number[],
): number[] | undefined {
  if (timeSig.den < 8 || !UNEVEN_COUNTS.includes(timeSig.num)) return undefined;
  const cutsNoBeam = (grouping: number[]): boolean =>
    beatsOver({ timeSig, grouping }, 0, meterLength(timeSig)).every(
      (beat) => !beams.some(({ start, end }) => start < beat.start && beat.start < end),
    );
  if (last && cutsNoBeam(last)) return last;
  if (cutsNoBeam(beatGrouping({ timeSig }))) return undefined;
  return splitsInTwosAndThrees(timeSig.num).find(cutsNoBeam) ?? last;
}
