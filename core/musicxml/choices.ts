import { MAX_TEXT_LENGTH } from '../music/limits';
import type { PartChoice } from '../music/types';
import { tidy } from './text';
import type { ReadPart, ReadScore } from './types';

/** Parts that share a name are numbered, so that a player can tell them apart. */
function distinctName(part: ReadPart, parts: ReadPart[]): string {
  const namesakes = parts.filter(({ name }) => name === part.name);
  const suffix = namesakes.length > 1 ? ` ${namesakes.indexOf(part) + 1}` : '';
  return tidy(part.name, MAX_TEXT_LENGTH - suffix.length) + suffix;
}

/** One choice for each part of the score: the battery on its drums, and the rest left out. */
export function suggestedChoices({ parts }: ReadScore): PartChoice[] {
  return parts.map((part, i) => ({
    partId: `part-${i + 1}`,
    name: distinctName(part, parts),
    drum: part.suggestedDrum,
    sounds: [],
  }));
}
