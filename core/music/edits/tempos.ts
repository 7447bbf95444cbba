import { tempoUnit } from '../meter';
import { clampTempo } from '../tempo';
import type { Measure, Music, TempoMark, TempoRamp } from '../types';
import { inEveryPart } from './parts';
import { without } from './without';

function isOpeningMark(change: TempoMark | TempoRamp): change is TempoMark {
  return change.beat === 0 && 'quarterBpm' in change;
}

/** Sets the opening tempo, and the mark that prints it. Later tempo marks stay. */
export function withTempo(music: Music, tempo: number): Music {
  if (tempo === music.defaultTempo) return music;
  return inEveryPart({ ...music, defaultTempo: tempo }, ([first, ...others]) => {
    const mark = { beat: 0, quarterBpm: tempo * tempoUnit(first.timeSig) };
    const tempos = first.tempos?.map((change) => (isOpeningMark(change) ? mark : change));
    return [tempos ? { ...first, tempos } : first, ...others];
  });
}

/** The tempo printed over the first measure, as a drummer counts it. */
export function printedTempo(music: Music): number | undefined {
  const [{ tempos, timeSig }] = music.parts[0].measures;
  const mark = tempos?.find(isOpeningMark);
  return mark && clampTempo(mark.quarterBpm / tempoUnit(timeSig));
}

/** Before a measure loses its time from `beat` on, passes the tempo set there to the next one. */
export function passTempoOn(measures: readonly Measure[], index: number, beat: number): Measure[] {
  const { tempos = [] } = measures[index];
  const kept = tempos.filter((change) => change.beat < beat);
  const passed = tempos.filter((change) => change.beat >= beat && 'quarterBpm' in change).at(-1);
  return measures.map((measure, at) => {
    if (at === index)
      return kept.length > 0 ? { ...measure, tempos: kept } : without(measure, 'tempos');
    if (at !== index + 1 || !passed || measure.tempos?.some(isOpeningMark)) return measure;
    return { ...measure, tempos: [{ ...passed, beat: 0 }, ...(measure.tempos ?? [])] };
  });
}
