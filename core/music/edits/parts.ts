import { emptyMeasure, rest } from '../events';
import { DRUM_NAMES } from '../kit';
import { MAX_PARTS } from '../limits';
import { measureLength } from '../meter';
import { DEFAULT_TEMPO } from '../tempo';
import type { Drum, Measure, Music, Part, PartInfo } from '../types';
import { type Change, countNotes, type Draft } from './draft';

export function inEveryPart(music: Music, change: (measures: Measure[]) => Measure[]): Music {
  return {
    ...music,
    parts: music.parts.map((part) => ({ ...part, measures: change(part.measures) })),
  };
}

/** "Snare", then "Snare 2". */
function unusedInfo(drum: Drum, parts: readonly Part[], count = 1): PartInfo {
  const id = count === 1 ? drum : `${drum}-${count}`;
  const name = count === 1 ? DRUM_NAMES[drum] : `${DRUM_NAMES[drum]} ${count}`;
  const isTaken = parts.some((part) => part.id === id || part.name === name);
  return isTaken ? unusedInfo(drum, parts, count + 1) : { id, drum, name };
}

export function newMusic(drum: Drum): Music {
  return {
    title: 'Untitled piece',
    defaultTempo: DEFAULT_TEMPO,
    parts: [{ ...unusedInfo(drum, []), measures: [emptyMeasure({ num: 4, den: 4 })] }],
  };
}

export function addPart({ music, cursor }: Draft, drum: Drum): Change {
  const { parts } = music;
  if (parts.length >= MAX_PARTS) throw new Error(`A piece can have up to ${MAX_PARTS} parts.`);
  const measures = parts[0].measures.map((measure) => ({
    ...measure,
    events: [rest(0, measureLength(measure))],
  }));
  return {
    music: { ...music, parts: [...parts, { ...unusedInfo(drum, parts), measures }] },
    cursor: { ...cursor, partIndex: parts.length, beat: 0 },
  };
}

export function removePart({ music, cursor }: Draft, index: number): Change {
  if (music.parts.length === 1) throw new Error('A piece needs at least one part.');
  const parts = music.parts.filter((_, at) => at !== index);
  const partIndex = Math.max(0, parts.indexOf(music.parts[cursor.partIndex]));
  return {
    music: { ...music, parts },
    cursor: { ...cursor, partIndex, beat: 0 },
    droppedNotes: countNotes(music.parts[index].measures.flatMap(({ events }) => events)),
  };
}
