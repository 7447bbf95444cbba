import { join } from 'node:path';
import { bySample, SAMPLE_FILE_RATE, type SampleBank, type SampleName } from '@/core/sound/samples';
import { readWav } from './wav';

export function samplePath(name: SampleName): string {
  return join(__dirname, '../../assets/sounds', `${name}.wav`);
}

export function loadSampleBank(): SampleBank {
  const samples = bySample((name) => readWav(samplePath(name)).samples);
  return { sampleRate: SAMPLE_FILE_RATE, samples };
}
