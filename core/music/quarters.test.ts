import fc from 'fast-check';
import { exact, exactSum, toFraction } from './quarters';

test.each([3, 5, 7, 9, 11, 13, 21, 45])('%i equal notes fill a beat exactly', (count) => {
  expect(exactSum(Array(count).fill(1 / count))).toBe(1);
});

test('a float names its fraction', () => {
  expect(toFraction(7 / 9)).toEqual([7, 9]);
  expect(toFraction(-1 / 3)).toEqual([-1, 3]);
});

test('a sum is the same float as the sum of the fractions, even far into a piece', () => {
  const bottom = fc.integer({ min: 1, max: 120 });
  fc.assert(
    fc.property(fc.nat(8000), fc.nat(200), bottom, fc.nat(200), bottom, (whole, a, b, c, d) => {
      const top = whole * b + a;
      expect(exact(top / b + c / d)).toBe((top * d + c * b) / (b * d));
    }),
    { seed: 1, numRuns: 2000 },
  );
});
