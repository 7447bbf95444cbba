import { renderWhole } from '@/core/sound/render';
import { soundtrackOf } from '@/core/sound/soundtrack';
import { optionError, readRepOptions } from '../repOptions';
import { loadSampleBank } from '../sampleBank';
import { writeWav } from '../wav';

const MAX_MINUTES = 20;

/** `play PIECE REP --out FILE.wav` writes what the app plays. */
export async function run(args: string[]): Promise<void> {
  const { timeline, mix, passes, values } = await readRepOptions(args, ['out']);
  if (!values.out) throw optionError('out', values.out, 'the WAV file to write');
  const soundtrack = soundtrackOf(timeline, mix, passes);
  if (soundtrack.lastSoundSeconds > 60 * MAX_MINUTES) {
    throw new Error(`A file can hold up to ${MAX_MINUTES} minutes. Give fewer passes.`);
  }
  const bank = loadSampleBank();
  writeWav(values.out, { sampleRate: bank.sampleRate, samples: renderWhole(soundtrack, bank) });
}
