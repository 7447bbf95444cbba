import { arrangePart } from '@/core/musicxml/arrange';
import { listChanges } from '@/core/musicxml/changes';
import { suggestedChoices } from '@/core/musicxml/choices';
import { ImportError } from '@/core/musicxml/importError';
import { readScoreFile } from '../readPiece';

async function describe(file: string): Promise<object> {
  const score = await readScoreFile(file);
  const choices = suggestedChoices(score);
  const parts = score.parts.map((part, i) => {
    const { sourceId, name, suggestedDrum: drum } = part;
    // A part with no drum is shown as its rhythm on a snare.
    const choice = { ...choices[i], drum: drum ?? 'snare' };
    const { measures, drumCount } = arrangePart(part, choice, score.frames);
    return { sourceId, name, drum, drumCount, measures };
  });
  const { title, defaultTempo } = score;
  return { title, defaultTempo, parts, changes: listChanges(score, choices) };
}

function describeFailure(error: Error): object {
  return {
    error: error instanceof ImportError ? `${error.message} ${error.advice}` : error.message,
  };
}

export async function run(files: string[]): Promise<void> {
  if (files.length === 0) throw new Error('Usage: import FILE...');
  for (const file of files) {
    console.log(JSON.stringify({ file, ...(await describe(file).catch(describeFailure)) }));
  }
}
