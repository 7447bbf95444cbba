import { beamCount, note, noteValue, rest, writtenLength } from '../../music/events';
import { MAX_EVENTS_IN_MEASURE } from '../../music/limits';
import { exact } from '../../music/quarters';
import type { MusicEvent, Tuplet } from '../../music/types';
import { crowdedMeasure } from '../importError';
import { tidy } from '../text';
import type { ReadEvent } from '../types';
import type { Bracket, Stretch, WrittenMeasure, WrittenNote } from '../written/types';
import { roundedNotes } from './rounding';
import { mergeVoices, type Span } from './spans';
import { splitIntoValues, withWritableTuplets } from './spelling';

const MAX_GRACES = 8;
const MAX_SLASHES = 4;

function setSticking(event: MusicEvent, letters: string): void {
  const hand = letters.charAt(0).toUpperCase();
  if (hand === 'R' || hand === 'L') event.sticking = hand;
  if (letters && letters !== event.sticking) event.stickingText = tidy(letters);
}

/** What belongs to the moment that notes are struck: accents, grace notes and sticking. */
function addAttack(read: ReadEvent, notes: WrittenNote[], notices: string[]): void {
  const { event } = read;
  for (const { marks } of notes) Object.assign(event, marks.articulation);
  const letters = [...new Set(notes.map(({ marks }) => marks.sticking))].join('');
  const written = notes.find(({ graces }) => graces.length > 0)?.graces;
  if (!written) return setSticking(event, letters);

  if (written.length > MAX_GRACES)
    notices.push(`Only ${MAX_GRACES} grace notes in a row were kept.`);
  const graces = written.slice(-MAX_GRACES);
  // "lR" under a flam names both strokes.
  const namesGraces = letters.length === graces.length + 1;
  event.graces = graces.map(({ sticking }, i) => {
    const stickingText = tidy(namesGraces ? letters[i] : sticking);
    return stickingText ? { stickingText } : {};
  });
  read.graceSounds = graces.map(({ sound }) => sound);
  setSticking(event, namesGraces ? letters.slice(-1) : letters);
}

/** What lasts as long as its note: rolls, buzzes and ties. */
function addSustain(event: MusicEvent, sounding: WrittenNote[], end: number): void {
  let rollBeams = 0;
  for (const { marks, end: noteEnd } of sounding) {
    rollBeams = Math.max(rollBeams, marks.rollBeams);
    if (marks.isBuzz) event.buzz = true;
    if (marks.startsTie || noteEnd > end) event.tieToNext = true;
  }
  if (rollBeams === 0 || event.buzz) return;
  const slashes = rollBeams - beamCount(noteValue(writtenLength(event)));
  if (slashes > 0) event.slashes = Math.min(slashes, MAX_SLASHES);
}

function tupletsOf(brackets: Bracket[], before: Bracket[]): Tuplet[] {
  return brackets.map((bracket, depth) => {
    const { actual, normal } = bracket;
    return bracket === before[depth] ? { actual, normal } : { actual, normal, start: true };
  });
}

function eventOf(
  span: Span,
  { start, end }: Stretch,
  tuplets: Tuplet[],
  notices: string[],
): ReadEvent {
  const sounding = span.notes.concat(span.held);
  const event = (sounding.length > 0 ? note : rest)(start, exact(end - start));
  if (tuplets.length > 0) event.tuplets = tuplets;
  const begun = start === span.start ? span.notes : [];
  const struck = begun.filter(({ marks }) => !marks.endsTie);
  const rolling = sounding.filter(({ marks }) => marks.rollBeams > 0 || marks.isBuzz);
  const heard = struck.length > 0 ? struck.concat(rolling) : sounding;
  const read: ReadEvent = { event, sounds: heard.map(({ sound }) => sound), graceSounds: [] };
  if (!event.rest && struck.length === 0) event.tied = true;
  addAttack(read, begun, notices);
  addSustain(event, sounding, end);
  return read;
}

function writableSpans({ notes, rests, notices }: WrittenMeasure, length: number): Span[] {
  const spans = withWritableTuplets(mergeVoices(notes, rests, length));
  if (spans) return spans;
  notices.push('A rhythm too fine to write was rounded.');
  return withWritableTuplets(mergeVoices(roundedNotes(notes, length), [], length)) ?? [];
}

/** A measure as one voice with no gap or overlap. What that changes is added to its notices. */
export function eventsOf(measure: WrittenMeasure, length: number): ReadEvent[] {
  const { notes, notices } = measure;
  if (notes.some(({ voice }) => voice !== notes[0].voice))
    notices.push('Voices were merged into one.');
  const events: ReadEvent[] = [];
  let before: Bracket[] = [];
  for (const span of writableSpans(measure, length)) {
    for (const value of splitIntoValues(span)) {
      events.push(eventOf(span, value, tupletsOf(span.brackets, before), notices));
      before = span.brackets;
    }
    if (events.length > MAX_EVENTS_IN_MEASURE) throw crowdedMeasure(measure.number);
  }
  return events;
}
