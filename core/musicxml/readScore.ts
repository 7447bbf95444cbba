import { sum } from '../statistics';
import { type MeasureSlice, outlineOf } from './file/outline';
import { createPace, type Pace, type ReadOptions, stage } from './file/pace';
import { readInSlices } from './file/slices';
import { unpack } from './file/unpack';
import { parseSlice } from './file/xml';
import { framesOf } from './form/frames';
import { fillRepeatedMeasures } from './form/measureRepeats';
import { playOrder } from './form/playOrder';
import { addRoadSigns, type RoadSigns } from './form/roadSigns';
import { unfoldWithTempos } from './form/tempos';
import { checkNoteCount, EXPORT_AGAIN_ADVICE, ImportError } from './importError';
import { suggestDrum } from './kit/battery';
import type { Notice, ReadPart, ReadScore } from './types';
import { voiceOf } from './voice/partVoice';
import { type PartHeading, readPartHeading, readTitle } from './written/header';
import { PartReader } from './written/partReader';
import { SoundList } from './written/soundList';
import type { WrittenMeasure } from './written/types';

interface WrittenPart {
  about: Omit<ReadPart, 'measures' | 'notices'>;
  measures: WrittenMeasure[];
}

/** Works through the items in turn, each with an equal share of the progress. */
async function mapPaced<Item, Result>(
  items: Item[],
  pace: Pace,
  work: (item: Item, pace: Pace, index: number) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [i, item] of items.entries()) {
    results.push(await work(item, stage(pace, i / items.length, (i + 1) / items.length), i));
  }
  return results;
}

async function readRoad(parts: MeasureSlice[][], pace: Pace): Promise<RoadSigns[]> {
  const length = Math.max(0, ...parts.map((slices) => slices.length));
  const road = Array.from({ length }, (): RoadSigns => ({}));
  const signed = road
    .map((_, index) => ({
      index,
      xml: [...new Set(parts.map((slices) => slices[index]?.signsXml))].join(''),
    }))
    .filter(({ xml }) => xml);
  await readInSlices(
    signed.map(({ xml }) => `<measure>${xml}</measure>`),
    pace,
    (measure, i) => addRoadSigns(measure, road, signed[i].index),
  );
  return road;
}

async function readPart(
  heading: PartHeading,
  slices: MeasureSlice[],
  pace: Pace,
): Promise<WrittenPart> {
  const soundList = new SoundList(heading);
  const reader = new PartReader(soundList);
  const measures = await readInSlices(
    slices.map(({ xml }) => xml),
    pace,
    (measure, index) => reader.readMeasure(measure, index, index === slices.length - 1),
  );
  fillRepeatedMeasures(measures);
  const { id: sourceId, name, instruments } = heading;
  const { isPercussion } = soundList;
  const sounds = soundList.highestFirst();
  const kitNames = [...instruments.values()];
  const played = kitNames.length === 1 ? kitNames : sounds.map((sound) => sound.name);
  const suggestedDrum = suggestDrum(name, played, isPercussion);
  return { about: { sourceId, name, suggestedDrum, isPercussion, kitNames, sounds }, measures };
}

function noteCount(measure: WrittenMeasure | undefined): number {
  return measure ? measure.notes.length + measure.rests.length : 0;
}

/** Reads every part of a MusicXML file. Rejects with an `ImportError` when it can't be used. */
export async function readScore(
  bytes: Uint8Array,
  fileName: string,
  options: ReadOptions = {},
): Promise<ReadScore> {
  const pace = createPace(options);
  const text = await unpack(bytes, fileName, stage(pace, 0, 0.05));
  const outline = await outlineOf(text, stage(pace, 0.05, 0.12));
  const header = parseSlice(outline.headerXml);

  // The repeats come first, so that an endless piece is refused before its notes are read.
  const notices: Notice[] = [];
  const road = await readRoad([...outline.parts.values()], stage(pace, 0.12, 0.15));
  const order = playOrder(road, notices);
  if (order.length === 0)
    throw new ImportError('The score has no measures to play.', EXPORT_AGAIN_ADVICE);

  const asPlayed = (countAt: (index: number) => number): number => sum(order.map(countAt));
  checkNoteCount(
    sum([...outline.parts.values()].map((slices) => asPlayed((i) => slices[i]?.noteCount ?? 0))),
  );

  // Measure-repeat signs add notes, which show only as each part is read.
  let notesSoFar = 0;
  const written = await mapPaced(
    [...outline.parts],
    stage(pace, 0.15, 0.9),
    async ([id, slices], partPace, place) => {
      const part = await readPart(readPartHeading(header, id, place), slices, partPace);
      checkNoteCount((notesSoFar += asPlayed((i) => noteCount(part.measures[i]))));
      return part;
    },
  );
  const batteryFirst = [...written]
    .sort((a, b) => Number(!a.about.suggestedDrum) - Number(!b.about.suggestedDrum))
    .map(({ measures }) => measures);
  const frames = framesOf(batteryFirst, road.length, notices);
  const parts = await mapPaced(
    written,
    stage(pace, 0.9, 1),
    async ({ about, measures }, partPace) => ({
      ...about,
      ...(await voiceOf(measures, frames, partPace)),
    }),
  );
  return {
    title: readTitle(header, fileName),
    ...unfoldWithTempos(frames, order, batteryFirst, notices),
    measureNumbers: frames.map(({ number }) => number),
    parts,
    notices,
  };
}
