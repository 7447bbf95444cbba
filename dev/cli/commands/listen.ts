import { parseArgs } from 'node:util';
import { DRUMS } from '@/core/music/types';
import { strokesIn } from '../strokesIn';
import { openWav } from '../wav';

const USAGE = `Usage: listen --drum ${DRUMS.join('|')} WAV...`;

/** Prints the time of every stroke in each recording. */
export function run(args: string[]): void {
  const options = { drum: { type: 'string' } } as const;
  const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
  const drum = DRUMS.find((name) => name === values.drum?.toLowerCase());
  if (!drum || positionals.length === 0) throw new Error(USAGE);
  for (const file of positionals) {
    const onsets = strokesIn(openWav(file), { drum, latencyMs: 0, ownSound: null });
    console.log(JSON.stringify({ file, onsets }));
  }
}
