import { resampled } from './resampled';

it('keeps an attack in its place at another rate', () => {
  const attack = new Float32Array(960).fill(1, 480, 481);
  const { samples } = resampled({ sampleRate: 48_000, samples: attack }, 44_100);
  expect(samples[441]).toBeCloseTo(1, 3);
  expect(samples[440]).toBeLessThan(0.1);
});
