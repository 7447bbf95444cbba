import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import type { Music } from '@/core/music/types';
import { arrange } from '@/core/musicxml/arrange';
import { suggestedChoices } from '@/core/musicxml/choices';
import { checkFileSize } from '@/core/musicxml/importError';
import { readScore } from '@/core/musicxml/readScore';
import type { ReadScore } from '@/core/musicxml/types';

export async function readScoreFile(path: string): Promise<ReadScore> {
  checkFileSize((await stat(path)).size);
  return readScore(await readFile(path), basename(path));
}

/** A MusicXML file as the app imports it when every suggestion is accepted. */
export async function readPiece(path: string): Promise<Music> {
  const score = await readScoreFile(path);
  const music = arrange(score, suggestedChoices(score));
  if (music.parts.length === 0) throw new Error(`${path} has no snare, tenor or bass part.`);
  return music;
}
