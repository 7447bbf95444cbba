import { join } from 'node:path';
import { bySample, SAMPLE_FILE_RATE, type SampleBank, type SampleName } from '@/core/sound/samples';
import { readWav, resampled } from './wav';

export function samplePath(name: SampleName): string {
  return join(__dirname, '../../assets/sounds', `${name}.wav`);
}

export function loadSampleBank(sampleRate: number = SAMPLE_FILE_RATE): SampleBank {
  const samples = bySample((name) => resampled(readWav(samplePath(name)), sampleRate).samples);
  return { sampleRate, samples };
}
