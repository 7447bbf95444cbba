import fc from 'fast-check';
import { calibrationTimeline } from '../sound/calibrationTrack';
import { latencyFromTaps } from './tapAlong';

const timeline = calibrationTimeline('snare');
const CLICKS = timeline.beats.map(({ seconds }) => timeline.startSeconds + seconds);
const WOBBLE_MS = [9, -4, 12, -11, 2, -7, 5, -6];

const tapsAt = (delayMsOf) => CLICKS.map((click, i) => click + delayMsOf(i) / 1000);
const steadyTaps = (latencyMs) => tapsAt((i) => latencyMs + WOBBLE_MS[i % WOBBLE_MS.length]);

test('any latency from 0 to 400 ms is found within 3 ms, among stray taps and with one left out', () => {
  const strays = fc.array(fc.integer({ min: 0, max: 15_000 }), { maxLength: 5 });
  fc.assert(
    fc.property(fc.nat(400), strays, fc.nat(15), (latencyMs, straysMs, leftOut) => {
      const taps = [
        ...timeline.countIn.map(({ seconds }) => seconds + latencyMs / 1000),
        ...steadyTaps(latencyMs).filter((_, i) => i !== leftOut),
        ...straysMs.map((ms) => ms / 1000),
      ];
      expect(Math.abs(latencyFromTaps(CLICKS, taps).latencyMs - latencyMs)).toBeLessThanOrEqual(3);
    }),
    { seed: 1 },
  );
});

test('perfect taps give the latency exactly', () => {
  expect(
    latencyFromTaps(
      CLICKS,
      tapsAt(() => 150),
    ),
  ).toEqual({ latencyMs: 150 });
});

test('a player who rushes on a quick route gets no negative latency', () => {
  expect(latencyFromTaps(CLICKS, steadyTaps(-15))).toEqual({ latencyMs: 0 });
});

test.each([
  ['no taps', [], 'tooFewTaps'],
  ['half of the taps', steadyTaps(100).slice(8), 'tooFewTaps'],
  ['eighth notes', [...steadyTaps(20), ...steadyTaps(395)], 'tooManyTaps'],
  ['scattered taps', tapsAt((i) => 150 + 8 * WOBBLE_MS[i % 8]), 'uneven'],
  ['taps that slow down', tapsAt((i) => 50 + 8 * i), 'uneven'],
  ['taps between the clicks', steadyTaps(520), 'offTheBeat'],
])('%s are refused with the reason', (_, taps, fault) => {
  expect(latencyFromTaps(CLICKS, taps)).toEqual({ fault });
});
