import { EntityDecoder } from '@nodable/entities';
import { type X2jOptions, XMLParser, XMLValidator } from 'fast-xml-parser';
import { damaged } from '../importError';
import { tidy } from '../text';

export interface XmlElement {
  name: string;
  attributes: Partial<Record<string, string>>;
  children: XmlElement[];
  text: string;
}

/** The parser's ordered form: a text, or a tag's name with its children and its attributes. */
type ParsedNode = { '#text'?: string; ':@'?: XmlElement['attributes'] } & {
  [name: string]: ParsedNode[];
};

export const PARSER_OPTIONS: X2jOptions = {
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignorePiTags: true,
  parseTagValue: false,
  // The default one leaves numeric references, such as &#233;, as they are.
  entityDecoder: new EntityDecoder(),
  jPath: false,
};

// Half of a file is layout and playback, which the parser would read one character at a time.
const UNREAD_ELEMENTS =
  /<!--[^]*?-->|<(print|stem|syllabic|key|midi-instrument)( [^<>/]*)?>[^]*?<\/\1\s*>/g;
const POSITIONS = / (default|relative)-[xy]="[-.\d]*"/g;
const INDENTATION = />\s+</g;

const parser = new XMLParser(PARSER_OPTIONS);
const NO_ATTRIBUTES: XmlElement['attributes'] = {};

function toElement(name: string, nodes: ParsedNode[], attributes = NO_ATTRIBUTES): XmlElement {
  const children: XmlElement[] = [];
  let text = '';
  for (const node of nodes) {
    for (const key in node) {
      if (key === '#text') text += node['#text'];
      else if (key !== ':@') children.push(toElement(key, node[key], node[':@']));
    }
  }
  return { name, attributes, children, text };
}

/** Parses a run of whole elements, which become the children of the result. */
export function parseSlice(xml: string): XmlElement {
  const lean = xml.replace(UNREAD_ELEMENTS, '').replace(POSITIONS, '').replace(INDENTATION, '><');
  const wrapped = `<slice>${lean}</slice>`;
  const verdict = XMLValidator.validate(wrapped);
  if (verdict !== true) throw damaged(tidy(verdict.err.msg));
  try {
    return toElement('', parser.parse(wrapped)).children[0];
  } catch {
    throw damaged('it holds XML that is not MusicXML.');
  }
}

export function child(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  return parent?.children.find((element) => element.name === name);
}

export function childrenNamed(parent: XmlElement | undefined, name: string): XmlElement[] {
  return parent?.children.filter((element) => element.name === name) ?? [];
}

/** The text of a child; empty when there is none. */
export function textOf(parent: XmlElement | undefined, name: string): string {
  return child(parent, name)?.text ?? '';
}
