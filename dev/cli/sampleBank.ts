import { join } from 'node:path';
import {
  SAMPLE_FILE_RATE,
  SAMPLE_NAMES,
  type SampleBank,
  type SampleName,
} from '@/core/sound/samples';
import { readWav, resampled } from './wav';

export function samplePath(name: SampleName): string {
  return join(__dirname, '../../assets/sounds', `${name}.wav`);
}

export function loadSampleBank(sampleRate: number = SAMPLE_FILE_RATE): SampleBank {
  const entries = SAMPLE_NAMES.map((name) => [
    name,
    resampled(readWav(samplePath(name)), sampleRate).samples,
  ]);
  return { sampleRate, samples: Object.fromEntries(entries) };
}
