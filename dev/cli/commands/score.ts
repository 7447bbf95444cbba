import { readFileSync } from 'node:fs';
import { scoreRep } from '../../../core/scoring/scoreRep';
import { passStart } from '../../../core/timeline/timeline';
import { optionError, readRepOptions } from '../repOptions';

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

export async function run(args: string[]): Promise<void> {
  const { timeline, passes, values } = await readRepOptions(args, ['latency-ms', 'onsets']);
  const latencySeconds = latencyOption(values['latency-ms'] ?? '0') / 1000;
  if (!values.onsets) throw optionError('onsets', undefined, 'a file of stroke times, one a line');
  const onsets = readOnsets(values.onsets).map((seconds) => seconds - latencySeconds);
  const result = scoreRep(timeline, onsets, passStart(timeline, passes));
  const { notes, hits, early, late, missed, extra, scorePct, xp } = result;
  console.log(JSON.stringify({ notes, hits, early, late, missed, extra, scorePct, xp }));
}
