import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { WaveFile } from 'wavefile';
import { readWav, writeWav } from './wav';

const folder = mkdtempSync(join(tmpdir(), 'tapoff-wav-'));
const path = join(folder, 'take.wav');
const rounded = ({ samples }) => Array.from(samples, (value) => +value.toFixed(3));

afterAll(() => rmSync(folder, { recursive: true }));

it('reads back what it wrote', () => {
  const recording = { sampleRate: 44_100, samples: Float32Array.of(0, 0.5, -1) };
  writeWav(path, recording);
  expect(readWav(path)).toEqual(recording);
});

it.each([
  ['16', 2 ** 15],
  ['24', 2 ** 23],
  ['32f', 1],
])('mixes stereo of depth %s down to mono', (depth, fullScale) => {
  const wave = new WaveFile();
  wave.fromScratch(
    2,
    48_000,
    depth,
    [0.5, 0, -0.5, -0.25].map((value) => value * fullScale),
  );
  writeFileSync(path, wave.toBuffer());
  expect(rounded(readWav(path))).toEqual([0.25, -0.375]);
});

it('names a file that is no WAV', () => {
  writeFileSync(path, '0.5\n1.0\n');
  expect(() => readWav(path)).toThrow(`${path} is not a WAV file`);
});
