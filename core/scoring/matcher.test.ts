import fc from 'fast-check';
import { sum } from '../statistics';
import { creditFor } from './credit';
import { Matcher } from './matcher';
import { anyRep, SEEDED } from './testing/arbitraries';
import { REST, timelineOf } from './testing/drummer';
import { WrittenStrokes } from './writtenStrokes';

function pairsOf(written, onsets) {
  const matcher = new Matcher(written);
  onsets.forEach((onset) => matcher.hear(onset));
  return matcher.pairs();
}

/** Tries every onset against every stroke. */
function mostWorth(written, onsets) {
  let row = Array(onsets.length + 1).fill(0);
  for (let place = 0; place < written.count; place++) {
    const next = [0];
    onsets.forEach((onset, i) => {
      const errorMs = 1000 * (onset - written.secondsAt(place));
      const paired = Math.abs(errorMs) <= 100.000001 ? row[i] + creditFor(errorMs) + 0.05 : 0;
      next.push(Math.max(paired, row[i + 1], next[i]));
    });
    row = next;
  }
  return row[onsets.length];
}

describe('two notes 125 ms apart', () => {
  const written = new WrittenStrokes(timelineOf([[0.125, 0.125, [3.75, REST]]]), 1);

  test.each([
    ['one onset serves only the nearer', [4.07], [[1, -55]]],
    [
      'the nearer gives way when that pairs both',
      [4.07, 4.2],
      [
        [0, 70],
        [1, 75],
      ],
    ],
    ['of two hits the closer is taken', [3.98, 4.01], [[0, 10]]],
  ])('%s', (_, onsets, expected) => {
    expect(pairsOf(written, onsets).map(({ place, errorMs }) => [place, errorMs])).toEqual(
      expected,
    );
  });
});

test('no pairing in order is worth more', () => {
  fc.assert(
    fc.property(anyRep([{}, {}, REST]), ({ timeline, passes, onsets }) => {
      const written = new WrittenStrokes(timeline, passes);
      const worth = sum(pairsOf(written, onsets).map(({ errorMs }) => creditFor(errorMs) + 0.05));
      expect(worth).toBeCloseTo(mostWorth(written, onsets), 4);
    }),
    SEEDED,
  );
});
