import { beamCount, noteValue } from '../../music/events';
import { child, childrenNamed, textOf, type XmlElement } from '../file/xml';
import { tidy } from '../text';
import { isBuzzSign, SPARE_STICKING_NOTICE, stickingIn } from './sticking';
import type { NoteMarks, WrittenMeasure } from './types';
import { namedLength } from './values';

const USUAL_SLASHES = 3;
const SIGN_GROUPS = new Set(['articulations', 'ornaments', 'technical']);
/** Read elsewhere, or with no bearing on how a drum is played. */
const PASSED_OVER = new Set(['tuplet', 'slur', 'footnote', 'level', 'accidental-mark']);

const ARTICULATIONS = new Map<string, NoteMarks['articulation']>([
  ['accent', { accent: true }],
  ['strong-accent', { accent: true, marcato: true }],
  ['tenuto', { tenuto: true }],
  ['detached-legato', { tenuto: true }],
]);

export const FERMATA_NOTICE = 'A fermata plays in time.';

export function leftOutNotice({ name }: XmlElement): string {
  const isNamed = !/^(other-|symbol|image|percussion)/.test(name);
  return isNamed
    ? `The ${tidy(name).replace(/-/g, ' ')} sign was left out.`
    : 'A symbol was left out.';
}

export function readDynamic(dynamics: XmlElement): string {
  return tidy(
    dynamics.children.map(({ name, text }) => (name === 'other-dynamics' ? text : name)).join(''),
  );
}

/** Every sign in a note's `<notations>`, out of its group. */
export function signsOn(note: XmlElement): XmlElement[] {
  const signs: XmlElement[] = [];
  for (const { children } of childrenNamed(note, 'notations')) {
    for (const each of children) {
      for (const sign of SIGN_GROUPS.has(each.name) ? each.children : [each]) signs.push(sign);
    }
  }
  return signs;
}

/** A roll between two notes, each printed with the length of both. */
export function isTwoNoteTremolo({ name, attributes: { type } }: XmlElement): boolean {
  return name === 'tremolo' && (type === 'start' || type === 'stop');
}

function isBuzz({ attributes, text }: XmlElement): boolean {
  return attributes.type === 'unmeasured' || isBuzzSign(attributes.smufl ?? text);
}

function rollBeamsOf(note: XmlElement, tremolo: XmlElement): number {
  const slashes = /^\d$/.test(tremolo.text) ? Number(tremolo.text) : USUAL_SLASHES;
  return slashes && slashes + beamCount(noteValue(namedLength(textOf(note, 'type')) || 1));
}

function readTie({ attributes: { type } }: XmlElement, marks: NoteMarks): void {
  marks.startsTie ||= type === 'start' || type === 'continue';
  marks.endsTie ||= type === 'stop' || type === 'continue';
}

/** A note's own marks. Its dynamics, text and notices are added to `measure`. */
export function readMarks(
  note: XmlElement,
  signs: XmlElement[],
  beat: number,
  measure: WrittenMeasure,
): NoteMarks {
  const marks: NoteMarks = {
    articulation: {},
    rollBeams: 0,
    isBuzz: false,
    startsTie: false,
    endsTie: false,
    sticking: '',
  };
  for (const sign of signs) {
    const { name } = sign;
    if (ARTICULATIONS.has(name)) Object.assign(marks.articulation, ARTICULATIONS.get(name));
    else if (isBuzz(sign)) marks.isBuzz = true;
    else if (name === 'tremolo') marks.rollBeams = rollBeamsOf(note, sign);
    else if (name === 'tied') readTie(sign, marks);
    else if (name === 'dynamics') measure.staffMarks.push({ beat, dynamic: readDynamic(sign) });
    else if (name === 'fermata') measure.scoreNotices.push(FERMATA_NOTICE);
    else if (stickingIn(sign.text)) marks.sticking ||= stickingIn(sign.text);
    else if (!PASSED_OVER.has(name)) measure.notices.push(leftOutNotice(sign));
    if (isTwoNoteTremolo(sign))
      measure.notices.push('A roll between two notes became a roll on each.');
  }
  for (const tie of childrenNamed(note, 'tie')) readTie(tie, marks);
  for (const lyric of childrenNamed(note, 'lyric')) {
    const text = tidy(
      childrenNamed(lyric, 'text')
        .map((each) => each.text)
        .join(' '),
    );
    const sticking = stickingIn(text);
    if (isBuzzSign(text)) marks.isBuzz = true;
    else if (!sticking) measure.staffMarks.push({ beat, text });
    else if (marks.sticking) measure.notices.push(SPARE_STICKING_NOTICE);
    else marks.sticking = sticking;
  }
  if (child(note, 'notehead')?.attributes.parentheses === 'yes') {
    measure.notices.push('A note in parentheses became a plain note.');
  }
  return marks;
}
