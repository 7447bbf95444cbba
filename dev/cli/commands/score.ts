import { readFileSync } from 'node:fs';
import { scoreRep } from '@/core/scoring/scoreRep';
import type { RepResult } from '@/core/scoring/types';
import { soundtrackOf } from '@/core/sound/soundtrack';
import { passStart } from '@/core/timeline/timeline';
import { optionError, readRepOptions, type RepOptions } from '../repOptions';
import { loadSampleBank } from '../sampleBank';
import { strokesIn } from '../strokesIn';
import { openWav } from '../wav';

function latencyOption(text: string): number {
  const latencyMs = Number(text);
  if (text.trim() !== '' && Number.isFinite(latencyMs)) return latencyMs;
  throw optionError('latency-ms', text, 'a number of milliseconds');
}

function readOnsets(path: string): number[] {
  const lines = readFileSync(path, 'utf8').split(/\r\n?|\n/);
  const onsets = lines.flatMap((line, i) => {
    if (line.trim() === '') return [];
    if (Number.isFinite(Number(line))) return [Number(line)];
    throw new Error(`Line ${i + 1} of ${path} is not a time in seconds, such as 2.125.`);
  });
  return onsets.sort((a, b) => a - b);
}

function scoreOnsets({ timeline, passes }: RepOptions, path: string, latencyMs: number): RepResult {
  const onsets = readOnsets(path).map((seconds) => seconds - latencyMs / 1000);
  return scoreRep(timeline, onsets, passStart(timeline, passes));
}

/** As in the app, the listener looks out for the app's own sound on every route. */
function scoreTake(
  { timeline, mix, passes }: RepOptions,
  path: string,
  latencyMs: number,
): RepResult {
  const take = openWav(path);
  const ownSound = {
    soundtrack: soundtrackOf(timeline, mix, passes),
    bank: loadSampleBank(),
    countInSeconds: timeline.startSeconds,
  };
  const onsets = strokesIn(take, { drum: timeline.part.drum, latencyMs, ownSound });
  const takeSeconds = take.length / take.sampleRate;
  return scoreRep(timeline, onsets, Math.min(takeSeconds, passStart(timeline, passes)));
}

export async function run(args: string[]): Promise<void> {
  const rep = await readRepOptions(args, ['latency-ms', 'onsets', 'take']);
  const { take, onsets, 'latency-ms': latency = '0' } = rep.values;
  const path = take ?? onsets;
  if (!path || (take && onsets)) {
    throw new Error('Give either --take, a WAV file, or --onsets, a file of stroke times.');
  }
  const result = (take ? scoreTake : scoreOnsets)(rep, path, latencyOption(latency));
  const { notes, hits, early, late, missed, extra, scorePct, xp } = result;
  console.log(JSON.stringify({ notes, hits, early, late, missed, extra, scorePct, xp }));
}
