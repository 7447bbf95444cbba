import { MAX_EVENTS_IN_MEASURE } from '../../music/limits';
import type { XmlElement } from '../file/xml';
import { crowdedMeasure } from '../importError';
import { tidy } from '../text';
import { attachWords, type NoteWord } from './sticking';
import type { TupletTracker } from './tuplets';
import type { Meter, Timed, WrittenMeasure } from './types';

/** A measure while it is being read. */
export interface Draft {
  measure: WrittenMeasure;
  words: NoteWord[];
  tupletsByVoice: Map<string, TupletTracker>;
  /** The time of the last note, which the rest of its chord shares. */
  chord?: Timed;
}

export function startDraft({ attributes }: XmlElement, index: number, meter: Meter): Draft {
  const measure: WrittenMeasure = {
    number: tidy(attributes.text ?? attributes.number ?? '') || String(index + 1),
    isImplicit: attributes.implicit === 'yes',
    meter,
    length: 0,
    notes: [],
    rests: [],
    beams: [],
    staffMarks: [],
    tempos: [],
    notices: [],
    scoreNotices: [],
  };
  return { measure, words: [], tupletsByVoice: new Map() };
}

/** A hidden note under a printed one only steers the notation program's playback. */
function dropPlaybackNotes(measure: WrittenMeasure): void {
  const printed = measure.notes.filter(({ sound }) => sound.head !== 'hidden');
  const kept = measure.notes.filter(
    ({ sound, start }) =>
      sound.head !== 'hidden' || !printed.some((note) => note.start <= start && start < note.end),
  );
  if (kept.length < measure.notes.length) measure.notices.push('Hidden notes were left out.');
  measure.notes = kept;
}

export function finishDraft({ measure, words }: Draft): WrittenMeasure {
  const starts = new Set([...measure.notes, ...measure.rests].map(({ start }) => start));
  if (starts.size > MAX_EVENTS_IN_MEASURE) throw crowdedMeasure(measure.number);
  dropPlaybackNotes(measure);
  measure.notes.sort((a, b) => a.start - b.start);
  attachWords(words, measure);
  return measure;
}
