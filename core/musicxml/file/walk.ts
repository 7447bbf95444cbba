import { damaged, type ImportError } from '../importError';
import type { Pace } from './pace';

/** Where an element lies in the text. */
export interface Extent {
  name: string;
  start: number;
  contentStart: number;
  contentEnd: number;
  end: number;
}

/** `ancestors` are outermost first, and their ends are not yet known. */
type Visitor = (element: Extent, ancestors: readonly Extent[]) => void;

const MAX_DEPTH = 32;
const STRETCH_LENGTH = 100_000;
const NAME = /[^\s<>/]*/y;
const REST_OF_TAG = /[^<>"']*(?:(?:"[^"<]*"|'[^'<]*')[^<>"']*){0,64}>/y;

/** How markup that is not an element opens and closes. The last is the DOCTYPE and its entries. */
const SKIPPED = [
  ['<!--', '-->'],
  ['<![CDATA[', ']]>'],
  ['<?', '?>'],
  ['<!', ''],
];

function cutOff(): ImportError {
  return damaged('it is cut off before the end of the score.');
}

function brokenAt(text: string, position: number): ImportError {
  if (!text.includes('>', position)) return cutOff();
  let line = 1;
  for (let at = text.indexOf('\n'); at >= 0 && at < position; at = text.indexOf('\n', at + 1))
    line++;
  return damaged(`a tag on line ${line} is broken or out of place.`);
}

/** Where a match that begins at `position` ends; 0 when there is none. */
function endOfMatch(pattern: RegExp, text: string, position: number): number {
  pattern.lastIndex = position;
  pattern.test(text);
  return pattern.lastIndex;
}

/** Visits each element as it closes, without building a tree. */
export async function walkElements(text: string, pace: Pace, visit: Visitor): Promise<void> {
  const open: Extent[] = [];

  function skip(start: number): number {
    const [opener, closer] = SKIPPED.filter(([each]) => text.startsWith(each, start))[0];
    const end = text.indexOf(closer, start + opener.length);
    if (end < 0) throw cutOff();
    return end;
  }

  function enter(start: number): number {
    const nameEnd = endOfMatch(NAME, text, start + 1);
    const end = text[nameEnd] === '>' ? nameEnd + 1 : endOfMatch(REST_OF_TAG, text, nameEnd);
    if (end === 0) throw brokenAt(text, start);
    const name = text.slice(start + 1, nameEnd);
    const element = { name, start, contentStart: end, contentEnd: end, end };
    if (text[end - 2] === '/') visit(element, open);
    else if (open.push(element) > MAX_DEPTH) {
      throw damaged(`its tags are nested deeper than the limit of ${MAX_DEPTH}.`);
    }
    return end;
  }

  function leave(start: number): number {
    const element = open.pop();
    const end = text.indexOf('>', start) + 1;
    if (!element || !end || !text.startsWith(element.name, start + 2)) throw brokenAt(text, start);
    element.contentEnd = start;
    element.end = end;
    visit(element, open);
    return end;
  }

  function walkStretch(from: number): number {
    let start = from;
    while (start >= 0 && start < from + STRETCH_LENGTH) {
      const kind = text[start + 1];
      const step = kind === '/' ? leave : kind === '!' || kind === '?' ? skip : enter;
      start = text.indexOf('<', step(start));
    }
    return start;
  }

  for (let start = text.indexOf('<'); start >= 0; start = walkStretch(start)) {
    await pace(start / text.length);
  }
  if (open.length > 0) throw cutOff();
}
