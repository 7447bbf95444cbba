import type { Pace } from './pace';
import { parseSlice, type XmlElement } from './xml';

/** Long enough that starting the parser costs little, short enough not to hold up a phone. */
const SLICE_LENGTH = 16_000;

/** Parses a list of elements a few at a time, and keeps only what `read` makes of each. */
export async function readInSlices<Result>(
  elementsXml: readonly string[],
  pace: Pace,
  read: (element: XmlElement, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let next = 0; next < elementsXml.length;) {
    let slice = '';
    while (next < elementsXml.length && slice.length < SLICE_LENGTH) slice += elementsXml[next++];
    for (const element of parseSlice(slice).children) results.push(read(element, results.length));
    await pace(next / elementsXml.length);
  }
  return results;
}
