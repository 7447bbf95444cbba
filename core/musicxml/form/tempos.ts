import { measureLength, tempoUnit } from '../../music/meter';
import { clampTempo, DEFAULT_TEMPO } from '../../music/tempo';
import type { TempoMark, TempoRamp } from '../../music/types';
import type { Frame, Notice, ReadScore } from '../types';
import type { TempoSign, WrittenMeasure } from '../written/types';

type TempoChange = TempoMark | TempoRamp;

/** One measure's tempos, reading the page from the top with no repeats. */
interface PageTempos {
  quarterBpmBefore: number;
  changes: TempoChange[];
}

/** Each measure's signs from all parts, in order. One on the last barline starts the next measure. */
function gatherSigns(frames: Frame[], parts: WrittenMeasure[][]): TempoSign[][] {
  let carried: TempoSign[] = [];
  return frames.map((frame, index) => {
    const byPlace = new Map<string, TempoSign>();
    for (const sign of [...parts.flatMap((part) => part[index]?.tempos ?? []), ...carried]) {
      const place = `${sign.beat} ${'ramp' in sign}`;
      const rival = byPlace.get(place);
      if (!rival || !('quarterBpm' in rival)) byPlace.set(place, sign);
    }
    const signs = [...byPlace.values()].sort(
      (a, b) => a.beat - b.beat || Number('ramp' in a) - Number('ramp' in b),
    );
    const length = measureLength(frame);
    carried = signs.filter(({ beat }) => beat >= length).map((sign) => ({ ...sign, beat: 0 }));
    return signs.filter(({ beat }) => beat < length);
  });
}

/** Exporters write 80 as 79.9998. */
function tidyBpm(quarterBpm: number): number {
  return Math.max(1, Math.round(quarterBpm * 100) / 100);
}

function resolveSigns(signs: TempoSign[][], firstBpm: number): PageTempos[] {
  let quarterBpm = firstBpm;
  return signs.map((inMeasure) => ({
    quarterBpmBefore: quarterBpm,
    changes: inMeasure.map((sign) => {
      if ('ramp' in sign) return sign;
      if ('isFirstTempo' in sign) quarterBpm = firstBpm;
      else quarterBpm = tidyBpm('factor' in sign ? quarterBpm * sign.factor : sign.quarterBpm);
      return { beat: sign.beat, quarterBpm };
    }),
  }));
}

/** The changes in playing order. A repeat or jump lands in the tempo that is written there. */
function unfoldChanges(page: PageTempos[], order: number[]): TempoChange[][] {
  let last: TempoChange = { beat: 0, quarterBpm: page[0].quarterBpmBefore };
  return order.map((index, place) => {
    const { quarterBpmBefore: quarterBpm, changes } = page[index];
    const hasJumped = place > 0 && index !== order[place - 1] + 1;
    const isAstray = 'ramp' in last ? index <= order[place - 1] : last.quarterBpm !== quarterBpm;
    const isMarked = changes.some((change) => change.beat === 0 && 'quarterBpm' in change);
    const played =
      hasJumped && isAstray && !isMarked ? [{ beat: 0, quarterBpm }, ...changes] : changes;
    last = played[played.length - 1] ?? last;
    return played;
  });
}

/** Each rit. that no slower tempo follows, and each accel. that no faster one does. */
function aimlessRamps(
  played: TempoChange[][],
  firstBpm: number,
): { place: number; ramp: TempoRamp }[] {
  const aimless = [];
  let open: { place: number; ramp: TempoRamp }[] = [];
  let quarterBpm = firstBpm;
  for (const [place, changes] of played.entries()) {
    for (const change of changes) {
      if ('ramp' in change) {
        open.push({ place, ramp: change });
        continue;
      }
      const step = change.quarterBpm - quarterBpm;
      aimless.push(...open.filter(({ ramp }) => (ramp.ramp === 'rit.' ? step >= 0 : step <= 0)));
      open = [];
      quarterBpm = change.quarterBpm;
    }
  }
  return [...aimless, ...open];
}

/** Puts the frames in playing order, each with its tempo changes. */
export function unfoldWithTempos(
  frames: Frame[],
  order: number[],
  parts: WrittenMeasure[][],
  notices: Notice[],
): Pick<ReadScore, 'frames' | 'defaultTempo'> {
  const signs = gatherSigns(frames, parts);
  const unit = tempoUnit(frames[order[0]].timeSig);
  const firstMark = signs.flat().find((sign) => 'quarterBpm' in sign);
  const firstBpm = tidyBpm(firstMark?.quarterBpm ?? DEFAULT_TEMPO * unit);
  const writtenTempo = Math.round(firstBpm / unit);
  const defaultTempo = clampTempo(writtenTempo);
  // After a pickup, the opening tempo may be over the second measure.
  if (!firstMark || !signs.slice(0, 2).flat().includes(firstMark)) {
    notices.push({
      index: 0,
      text: `The file gives no opening tempo, so it starts at ${defaultTempo}.`,
    });
  } else if (defaultTempo !== writtenTempo) {
    notices.push({
      index: 0,
      text: `The tempo of ${writtenTempo} is out of range, so it starts at ${defaultTempo}.`,
    });
  }

  const played = unfoldChanges(resolveSigns(signs, firstBpm), order);
  for (const { place, ramp } of aimlessRamps(played, firstBpm)) {
    played[place] = played[place].filter((change) => change !== ramp);
    notices.push({
      index: order[place],
      text: `The ${ramp.ramp} has no tempo to reach, so it plays in time.`,
    });
  }
  return {
    defaultTempo,
    frames: order.map((index, place) =>
      played[place].length > 0 ? { ...frames[index], tempos: played[place] } : frames[index],
    ),
  };
}
