// The XML parser can't pause, and takes seconds over a large score. So one quick pass finds where
// each measure lies, to be parsed in slices later, and refuses a broken or oversized file at once.

import {
  MAX_BASS_DRUMS,
  MAX_EVENTS_IN_MEASURE,
  MAX_MEASURES,
  MAX_PARTS_IN_FILE,
} from '../../music/limits';
import {
  BATTERY_ONLY_ADVICE,
  crowdedMeasure,
  damaged,
  ImportError,
  tooManyMeasures,
} from '../importError';
import { tidy } from '../text';
import type { Pace } from './pace';
import { type Extent, walkElements } from './walk';
import { parseSlice } from './xml';

/** One part's measure, as XML. */
export interface MeasureSlice {
  xml: string;
  /** Only its elements that may be repeats, endings or jumps. */
  signsXml: string;
  /** With its rests, and without grace notes. */
  noteCount: number;
}

interface Outline {
  /** The titles and the part list, as XML. */
  headerXml: string;
  /** By part id. */
  parts: Map<string, MeasureSlice[]>;
}

const MAX_SLICE_MB = 3;
const MAX_HEADS_IN_MEASURE = MAX_EVENTS_IN_MEASURE * MAX_BASS_DRUMS;
const HEADER_ELEMENTS = new Set(['work', 'movement-title', 'credit', 'part-list']);
const SIGN_ELEMENTS = new Set(['barline', 'direction', 'sound']);
const SIGN_HINT = /repeat|ending|segno|coda|capo|fine|\bD\W*[CS]\b|\d\s*(x|times)|\bx\s*\d/i;

function checkLength(length: number): void {
  if (length <= MAX_SLICE_MB * 2 ** 20) return;
  throw damaged(`one measure or heading is larger than the limit of ${MAX_SLICE_MB} MB.`);
}

function checked(xml: string): string {
  checkLength(xml.length);
  return xml;
}

export async function outlineOf(text: string, pace: Pace): Promise<Outline> {
  const outline: Outline = { headerXml: '', parts: new Map() };
  const partsByTag = new Map<string, MeasureSlice[]>();
  let signsXml = '';
  let eventsInVoice = 0;
  let heads = 0;
  let graces = 0;
  let tagsLength = 0;

  const openingTag = ({ start, contentStart }: Extent): string =>
    text.slice(start, contentStart).replace(/\/>$/, '>');

  const attributeOf = (extent: Extent, name: string): string =>
    tidy(parseSlice(`${openingTag(extent)}</${extent.name}>`).children[0].attributes[name] ?? '');

  function slicesOf(part: Extent): MeasureSlice[] {
    const known = partsByTag.get(openingTag(part));
    if (known) return known;
    if (partsByTag.size === MAX_PARTS_IN_FILE) {
      const reason = `The score has more than the limit of ${MAX_PARTS_IN_FILE} parts.`;
      throw new ImportError(reason, BATTERY_ONLY_ADVICE);
    }
    const id = attributeOf(part, 'id');
    const slices = outline.parts.get(id) ?? [];
    partsByTag.set(openingTag(part), slices);
    outline.parts.set(id, slices);
    return slices;
  }

  function addMeasure(part: Extent, measure: Extent, { contentStart, contentEnd }: Extent): void {
    const xml = `${openingTag(measure)}${text.slice(contentStart, contentEnd)}</measure>`;
    const count = slicesOf(part).push({ xml: checked(xml), signsXml, noteCount: heads - graces });
    if (count > MAX_MEASURES) throw tooManyMeasures();
    signsXml = '';
    eventsInVoice = heads = graces = tagsLength = 0;
  }

  function countEvent({ name }: Extent, ancestors: readonly Extent[]): void {
    if (name === 'grace') graces++;
    if (name === 'backup') eventsInVoice = 0;
    else if (name === 'chord' || name === 'grace') eventsInVoice--;
    else if (name === 'note') {
      if (++eventsInVoice <= MAX_EVENTS_IN_MEASURE && ++heads <= MAX_HEADS_IN_MEASURE) return;
      const [, outer, inner] = ancestors;
      throw crowdedMeasure(attributeOf(outer.name === 'measure' ? outer : inner, 'number'));
    }
  }

  await walkElements(text, pace, (element, ancestors) => {
    const { name, start, contentStart, end } = element;
    // Counted as they pass, so that endless tags are refused before they end.
    checkLength((tagsLength += contentStart - start));
    const parent = ancestors[ancestors.length - 1];
    if (ancestors.length === 1 && HEADER_ELEMENTS.has(name)) {
      outline.headerXml = checked(outline.headerXml + text.slice(start, end));
    } else if (ancestors.length === 2) {
      // A partwise score has measures inside parts; a timewise one has parts inside measures.
      if (name === 'measure' && parent.name === 'part') addMeasure(parent, element, element);
      if (name === 'part' && parent.name === 'measure') addMeasure(element, parent, element);
    } else if (ancestors.length === 3 && SIGN_ELEMENTS.has(name)) {
      const xml = text.slice(start, end);
      if (SIGN_HINT.test(xml)) signsXml = checked(signsXml + xml);
    } else if (ancestors.length > 2) {
      countEvent(element, ancestors);
    }
  });
  return outline;
}
