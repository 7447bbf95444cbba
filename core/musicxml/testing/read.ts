import { musicSchema } from '../../music/schema';
import { listChanges } from '../changes';
import { suggestedChoices } from '../choices';
import { readScore } from '../readScore';
import { importedMusic } from '../source';
import { snareXml } from './xml';

export const read = (file, name = 'lick.musicxml', options) =>
  readScore(new Uint8Array(Buffer.from(file)), name, options);

/** Imports with every suggestion accepted. The music has passed the schema; the rest is of its first part. */
export async function importFile(file) {
  const score = await read(file);
  const choices = suggestedChoices(score);
  const music = musicSchema.parse(importedMusic(score, choices, null));
  const [{ measures }] = music.parts;
  const changes = listChanges(score, choices).map((change) => `${change.measures}: ${change.text}`);
  return { score, music, measures, events: measures.flatMap(({ events }) => events), changes };
}

export const importSnare = (...measures) => importFile(snareXml(...measures));

/** One field of each item, with null where it is absent. */
export const column = (items, field) => items.map((item) => item[field] ?? null);

export const strokeBeats = (events) =>
  column(
    events.filter(({ rest, tied }) => !rest && !tied),
    'beat',
  );
