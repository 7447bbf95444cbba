import { WaveFile } from 'wavefile';
import { Tape } from './tape';
import { wavOf } from './wav';

const RATE = 1000;

/** Blocks of a tenth of a second from second 50 on, with one click. */
function tapeOf({ seconds, clickFrame, level = 0.5, drift = 0 }) {
  const tape = new Tape(RATE);
  const block = new Float32Array(100);
  for (let frame = 0; frame < seconds * RATE; frame += block.length) {
    block.fill(0)[clickFrame - frame] = level;
    tape.add(block, 50 + (frame / RATE) * (1 + drift));
  }
  return tape;
}

it.each([
  [50.25, 51.5, 984],
  [49, 53, 2234],
])('cuts from %d to %d to the sample', (from, to, clickFrame) => {
  const { samples } = tapeOf({ seconds: 2, clickFrame: 1234 }).cut(from, to);
  expect(samples).toHaveLength((to - from) * RATE);
  expect(samples.findIndex(Boolean)).toBe(clickFrame);
});

it("shares a drifting microphone's error between the two ends", () => {
  const { samples } = tapeOf({ seconds: 180, clickFrame: 90_000, drift: 1e-4 }).cut(50, 230);
  expect(samples.findIndex(Boolean)).toBe(90_009);
});

it.each([
  [0.1, 0.8],
  [-1.4, -0.8],
  [0.001, 0.01],
])('brings a peak of %d to %d', (level, wanted) => {
  const { samples } = tapeOf({ seconds: 1, clickFrame: 7, level }).cut(50, 51);
  expect(samples[7] / 2 ** 15).toBeCloseTo(wanted, 3);
});

it('writes the same WAV file as a WAV library', () => {
  const samples = Int16Array.from({ length: 40_000 }, (_, i) => i - 20_000);
  const wave = new WaveFile();
  wave.fromScratch(1, 48_000, '16', samples);
  expect(Buffer.compare(wavOf({ sampleRate: 48_000, samples }), wave.toBuffer())).toBe(0);
});
