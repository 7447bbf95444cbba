import { MAX_TEXT_LENGTH } from '../music/limits';
import type { Music, PartChoice } from '../music/types';
import { tidy } from './text';
import type { ReadPart, ReadScore } from './types';

/** Parts that share a name are numbered, so that a player can tell them apart. */
function distinctName(part: ReadPart, parts: ReadPart[]): string {
  const namesakes = parts.filter(({ name }) => name === part.name);
  const suffix = namesakes.length > 1 ? ` ${namesakes.indexOf(part) + 1}` : '';
  return tidy(part.name, MAX_TEXT_LENGTH - suffix.length) + suffix;
}

/** The choices that made a piece, and one for each part that was written in the app. */
export function earlierChoices(music: Music | null): PartChoice[] {
  const stored = music?.source?.choices ?? [];
  const written =
    music?.parts.filter(({ id }) => !stored.some(({ partId }) => partId === id)) ?? [];
  return [
    ...stored,
    ...written.map(({ id, name, drum }) => ({ partId: id, name, drum, sounds: [] })),
  ];
}

/**
 * One choice for each part of the score: the battery on its drums, and the rest left out.
 * A part of the piece that is `replaced` keeps its id and mapping. It is known by its name or,
 * when it was renamed, by its drum.
 */
export function suggestedChoices(
  { parts }: ReadScore,
  replaced: Music | null = null,
): PartChoice[] {
  const unclaimed = earlierChoices(replaced);
  const usedIds = new Set(unclaimed.map(({ partId }) => partId));
  let lastNumber = 0;

  function claim(matches: (choice: PartChoice) => boolean): PartChoice | undefined {
    const index = unclaimed.findIndex(matches);
    return index < 0 ? undefined : unclaimed.splice(index, 1)[0];
  }

  function newId(): string {
    const id = `part-${++lastNumber}`;
    return usedIds.has(id) ? newId() : id;
  }

  const names = parts.map((part) => distinctName(part, parts));
  const namesakes = names.map((name) => claim((choice) => choice.name === name));
  return parts.map(({ suggestedDrum: drum }, i) => {
    const earlier = namesakes[i] ?? claim((choice) => drum !== null && choice.drum === drum);
    return { ...(earlier ?? { partId: newId(), drum, sounds: [] }), name: names[i] };
  });
}
