import { sum } from '../../statistics';
import { emptySpectrum, Fft } from './fft';
import { Tape } from './tape';

describe.each([8, 128, 2048])('a transform of %i samples', (size) => {
  const turn = (bin, i) => (2 * Math.PI * bin * i) / size;
  const signal = Array.from(
    { length: size },
    (_, i) => Math.cos(turn(1, i) + 1) + 2 * Math.sin(turn(size / 2 - 1, i)),
  );
  const transformed = (window) => {
    const spectrum = emptySpectrum(size / 2);
    new Fft(size).forward(new Float64Array(signal), new Float64Array(window), spectrum);
    return spectrum;
  };

  test('agrees with the definition', () => {
    const window = signal.map((_, i) => i / size);
    const { re, im } = transformed(window);
    for (const bin of [1, 3, size / 4, size / 2 - 1]) {
      const along = (wave) => sum(signal.map((value, i) => value * window[i] * wave(turn(bin, i))));
      expect(re[bin]).toBeCloseTo(along(Math.cos), 6);
      expect(im[bin]).toBeCloseTo(-along(Math.sin), 6);
    }
  });

  test('is undone by its inverse', () => {
    const restored = new Float64Array(size);
    new Fft(size).inverse(transformed(Array(size).fill(1)), restored);
    expect([...restored]).toEqual(signal.map((value) => expect.closeTo(value, 9)));
  });
});

test('a tape keeps its latest samples as it winds on, and is silent beyond them', () => {
  const tape = new Tape(4);
  for (let at = 0; at < 30; at++) {
    tape.stretch(at, at + 1)[0] = at;
    if (at >= 2) expect([...tape.stretch(at - 2, at + 2)]).toEqual([at - 2, at - 1, at, 0]);
  }
  expect([...tape.stretch(100, 104)]).toEqual([0, 0, 0, 0]);
});
