import { hashText } from '../hash';
import { MAX_PARTS_IN_FILE } from '../music/limits';
import type { Music, PartChoice } from '../music/types';
import { arrange } from './arrange';
import { earlierChoices } from './choices';
import type { ReadScore } from './types';

/** Adds up a hash of each value with its path, so that the order of stored fields doesn't matter. */
function hashOf(value: unknown, path: number): number {
  if (value === undefined) return 0;
  if (typeof value !== 'object' || value === null) return hashText(String(value), path);
  let total = 0;
  for (const key of Object.keys(value))
    total += hashOf(Reflect.get(value, key), hashText(key, path));
  return total | 0;
}

function checksumOf({ parts, defaultTempo }: Music): number {
  return hashOf(parts, defaultTempo);
}

/** Whether the music holds work that no file has: it was edited since its import, or never imported. */
export function hasEdits(music: Music): boolean {
  return music.source?.checksum !== checksumOf(music);
}

/** The music to save. It also remembers the parts that this revision lacks, in case they return. */
export function importedMusic(
  score: ReadScore,
  choices: PartChoice[],
  replaced: Music | null,
): Music {
  const music = arrange(score, choices);
  const made = choices.filter(({ drum }, i) => drum ?? score.parts[i].suggestedDrum);
  const absent = earlierChoices(replaced).filter(
    (old) => !choices.some(({ partId }) => partId === old.partId),
  );
  const remembered = [...made, ...absent].slice(0, MAX_PARTS_IN_FILE);
  return { ...music, source: { choices: remembered, checksum: checksumOf(music) } };
}
