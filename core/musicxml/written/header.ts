import { MAX_TITLE_LENGTH } from '../../music/limits';
import { child, childrenNamed, textOf, type XmlElement } from '../file/xml';
import { tidy } from '../text';

/** A part as the part list describes it. */
export interface PartHeading {
  id: string;
  name: string;
  /** Names by instrument id. */
  instruments: Map<string, string>;
}

const PLACEHOLDER_TITLE = /^\[?(title|untitled( score| project)?( \d+)?|new score|flow \d+)]?$/i;
const FALLBACK_TITLE = 'Imported piece';

/** The credit that says that it is the title, or else the largest that names no other role. */
function creditedTitle(header: XmlElement): string {
  const credits = childrenNamed(header, 'credit').filter(
    ({ attributes }) => (attributes.page ?? '1') === '1',
  );
  const fontSize = (credit: XmlElement): number =>
    Number(child(credit, 'credit-words')?.attributes['font-size']) || 0;
  const title =
    credits.find((credit) => textOf(credit, 'credit-type') === 'title') ??
    credits
      .filter((credit) => !child(credit, 'credit-type'))
      .sort((a, b) => fontSize(b) - fontSize(a))[0];
  return textOf(title, 'credit-words');
}

export function readTitle(header: XmlElement, fileName: string): string {
  const candidates = [
    textOf(child(header, 'work'), 'work-title'),
    textOf(header, 'movement-title'),
    creditedTitle(header),
    fileName.replace(/\.\w+$/, '').replace(/_/g, ' '),
  ].map((title) => tidy(title, MAX_TITLE_LENGTH));
  return candidates.find((title) => title && !PLACEHOLDER_TITLE.test(title)) ?? FALLBACK_TITLE;
}

/** `place` finds a part that has no id. */
export function readPartHeading(header: XmlElement, id: string, place: number): PartHeading {
  const listed = childrenNamed(child(header, 'part-list'), 'score-part');
  const entry = id ? listed.find(({ attributes }) => attributes.id === id) : listed[place];
  const instruments = childrenNamed(entry, 'score-instrument').map(
    (instrument): [string, string] => [
      instrument.attributes.id ?? '',
      tidy(textOf(instrument, 'instrument-name')),
    ],
  );
  return {
    id: id || (entry?.attributes.id ?? ''),
    name:
      tidy(textOf(entry, 'part-name')) ||
      tidy(textOf(entry, 'part-abbreviation')) ||
      `Part ${place + 1}`,
    instruments: new Map(instruments),
  };
}
