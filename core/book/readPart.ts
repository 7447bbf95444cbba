import { emptyMeasure } from '../music/events';
import { DRUM_NAMES, drumFields } from '../music/kit';
import { beatsOver, meterLength } from '../music/meter';
import type { Drum, Measure, MusicEvent, Part, TimeSig } from '../music/types';
import { readBeat } from './readBeat';

const DYNAMIC = /^\((pp|p|mp|mf|f|ff)?([<>])?\)$/;
const DRUM_CHOICE = /[1-6u]|\[[1-6]+\]/g;
const HOME_DRUMS: Record<Drum, number[]> = { snare: [], tenors: [2], bass: [] };

/** What holds from one word to the next. */
interface Reading {
  drum: Drum;
  struck: number[];
  hairpin?: MusicEvent['hairpin'];
  /** Marks that wait for the next note. */
  waiting: Partial<MusicEvent>;
}

function readDynamic([, level, wedge]: RegExpExecArray, reading: Reading): void {
  reading.waiting = { dynamic: level ?? null, ...(wedge && { hairpinStart: true }) };
  reading.hairpin = undefined;
  if (wedge) reading.hairpin = wedge === '<' ? 'crescendo' : 'diminuendo';
}

/** `3211` gives a drum for each note, `[12]` is two at once, and `u` is a unison. */
function readDrums(text: string, noteCount: number): number[][] {
  const choices = text.match(DRUM_CHOICE) ?? [];
  if (choices.join('') !== text || (choices.length > 1 && choices.length !== noteCount)) {
    throw new Error(`":${text}" must name one drum, or one for each of ${noteCount} notes.`);
  }
  return choices.map((choice) => [...choice.replace(/\D/g, '')].map(Number));
}

function markNotes(events: MusicEvent[], drumsText: string, reading: Reading): void {
  const drums = readDrums(drumsText, events.filter(({ rest }) => !rest).length);
  for (const event of events) {
    if (!event.rest) {
      reading.struck = drums.shift() ?? reading.struck;
      Object.assign(event, reading.waiting, drumFields(reading.struck, reading));
      reading.waiting = {};
    }
    if (reading.hairpin && !reading.waiting.hairpinStart) event.hairpin = reading.hairpin;
  }
}

function readMeasure(text: string, timeSig: TimeSig, reading: Reading): Measure {
  const words = text.split(/\s+/);
  const beats = beatsOver({ timeSig }, 0, meterLength(timeSig));
  if (words.filter((word) => !DYNAMIC.test(word)).length !== beats.length) {
    throw new Error(`"${text}" must have ${beats.length} beats.`);
  }
  const events: MusicEvent[] = [];
  let beatIndex = 0;
  for (const word of words) {
    const dynamic = DYNAMIC.exec(word);
    if (dynamic) {
      readDynamic(dynamic, reading);
    } else {
      const [strokes, drumsText = ''] = word.split(':');
      const inBeat = readBeat(strokes, beats[beatIndex++]);
      markNotes(inBeat, drumsText, reading);
      events.push(...inBeat);
    }
  }
  return events.every(({ rest }) => rest) ? emptyMeasure(timeSig) : { timeSig, events };
}

/** Reads a part in the text form of docs/book.md. */
export function readPart(text: string, drum: Drum, timeSig: TimeSig): Part {
  const reading: Reading = { drum, struck: HOME_DRUMS[drum], waiting: {} };
  const measures = text
    .trim()
    .split(/\s*[|\n]\s*/)
    .map((measureText) => readMeasure(measureText, timeSig, reading));
  return { id: drum, drum, name: DRUM_NAMES[drum], measures };
}
