import { isRoll } from '../music/events';
import { drumFields } from '../music/kit';
import type {
  Drum,
  Measure,
  Music,
  MusicEvent,
  Part,
  PartChoice,
  SoundMeaning,
} from '../music/types';
import { namedBassCount } from './kit/drumNumbers';
import { soundMeanings } from './kit/meanings';
import type { Frame, ReadEvent, ReadPart, ReadScore, Sound } from './types';

/** The choice for a part that is not left out. */
export interface DrumChoice extends PartChoice {
  drum: Drum;
}

interface Kit extends Pick<Part, 'drum' | 'drumCount'> {
  meaningOf: (sound: Sound) => SoundMeaning;
}

const PLAIN_HIT: SoundMeaning = { stroke: 'hit', drumNumber: null };

function kitOf(part: ReadPart, { drum, sounds }: DrumChoice): Kit {
  const meanings = soundMeanings(part, drum, sounds);
  const meaningOf = (sound: Sound): SoundMeaning => meanings.get(sound) ?? PLAIN_HIT;
  const numbers = [...meanings.values()].map(({ drumNumber }) => drumNumber ?? 0);
  const drumCount = Math.max(namedBassCount(part.kitNames), ...numbers);
  return { drum, meaningOf, ...(drum === 'bass' && drumCount > 1 && { drumCount }) };
}

function playedEvent({ event: written, sounds, graceSounds }: ReadEvent, kit: Kit): MusicEvent {
  const event = { ...written };
  if (event.rest) return event;
  const all = sounds.map(kit.meaningOf);
  const struck = all.filter(({ stroke }) => stroke !== 'cue');
  const strokes = struck.map(({ stroke }) => stroke);
  if (struck.length === 0) event.cue = true;
  else if (strokes.includes('shot')) event.rim = true;
  else if (strokes.every((stroke) => stroke === 'rim' || stroke === 'stick'))
    event.click = strokes[0];
  if (strokes.includes('buzz')) {
    event.buzz = true;
    delete event.slashes;
  }
  if (kit.drum === 'snare') return event;

  const numbers = (event.cue ? all : struck).map(({ drumNumber }) => drumNumber);
  if (event.graces) {
    event.graces = event.graces.map((grace, i) => {
      const drum = kit.meaningOf(graceSounds[i]).drumNumber;
      return drum === null || numbers.every((number) => number === drum)
        ? grace
        : { ...grace, drum };
    });
  }
  return numbers.every((number) => number !== null)
    ? Object.assign(event, drumFields(numbers, kit))
    : event;
}

/** Keeps the ties whose two ends meet in playing order. Into or out of a roll, the note is struck. */
function joinTies(measures: Measure[]): void {
  let before: MusicEvent | undefined;
  for (const { events } of measures) {
    for (const event of events) {
      if (before?.tieToNext && !event.tied) delete before.tieToNext;
      if (event.tied && (!before?.tieToNext || isRoll(before) || isRoll(event))) delete event.tied;
      before = event;
    }
  }
  delete before?.tieToNext;
}

/** One part of the file on a drum, over some or all of the score's frames. */
export function arrangePart(part: ReadPart, choice: DrumChoice, frames: Frame[]): Part {
  const kit = kitOf(part, choice);
  const measures = frames.map((frame) => ({
    ...frame,
    events: part.measures[frame.sourceMeasure - 1].map((read) => playedEvent(read, kit)),
  }));
  joinTies(measures);
  const { drum, drumCount } = kit;
  return { id: choice.partId, drum, name: choice.name, measures, ...(drumCount && { drumCount }) };
}

/** The music that a score makes, given one choice for each of its parts. */
export function arrange(score: ReadScore, choices: PartChoice[]): Music {
  const parts = choices.flatMap(({ drum, ...choice }, i) =>
    drum ? [arrangePart(score.parts[i], { ...choice, drum }, score.frames)] : [],
  );
  return { title: score.title, defaultTempo: score.defaultTempo, parts };
}
