import fc from 'fast-check';
import { resampled } from '@/dev/sounds/resampled';
import { DRUMS } from '../music/types';
import { scoreRep } from '../scoring/scoreRep';
import { lineSounds } from '../sound/line';
import { DEFAULT_MIX } from '../sound/mix';
import { passStart } from '../timeline/timeline';
import { add, drum, hiss, inRoom, RATE, talk } from './testing/air';
import { expectTimes, listen, unisonTimeline } from './testing/listen';

const HEADS = { snare: ['snare'], tenors: ['tenor1', 'tenor4', 'tenor2'], bass: ['bass8'] };

/** Sixteenths at 150 BPM, with taps 12 dB under the accents. */
function accentsAndTaps(kind = 'snare') {
  return Array.from({ length: 12 }, (_, i) => ({
    seconds: 0.3 + 0.1003 * i,
    sample: HEADS[kind][i % HEADS[kind].length],
    gain: i % 4 === 0 ? 0.5 : 0.125,
  }));
}

const inSilence = (strokes) => drum(new Float32Array(2 * RATE), strokes);

const PLACES = {
  outdoors: (dry) => add(hiss(2, 0.003), dry),
  'in a room': (dry) => add(hiss(2), inRoom(dry, 0.3)),
  'through a clipping microphone': (dry) =>
    add(hiss(2), dry, 0, 8).map((value) => Math.max(-1, Math.min(1, value))),
  'from far away': (dry) => add(hiss(2, 0.0001), dry, 0, 0.03),
  'in digital silence': (dry) => dry,
};

describe.each(DRUMS)('%s', (kind) => {
  test.each(Object.keys(PLACES))('accents and taps are timed within 2 ms %s', (place) => {
    const played = accentsAndTaps(kind);
    const { strokes, silent } = listen(PLACES[place](inSilence(played)), { drum: kind });
    expectTimes(strokes, played);
    expect(silent).toBe(false);
  });

  test.each([
    ['flams', 140, Array(8).fill([0.5, { graces: [{}] }])],
    ['drags', 140, Array(8).fill([0.5, { graces: [{}, {}] }])],
    ['32nd-note rolls', 120, [[4, { slashes: 3 }]]],
    ['32nd-note rolls', 170, [[4, { slashes: 3 }]]],
    ['32nd-note rolls', 220, [[4, { slashes: 3 }]]],
    ['buzz rolls', 140, [...Array(6).fill([0.5, { buzz: true }]), 1]],
  ])('clean %s at %i BPM score at least 95', (_, tempo, values) => {
    const timeline = unisonTimeline(values, { partId: kind, tempo });
    const end = passStart(timeline, 1);
    const played = lineSounds(timeline, { ...DEFAULT_MIX, lineLevel: 0 });
    const heard = listen(drum(hiss(end + 0.2), played, timeline.startSeconds), { drum: kind });
    expect(scoreRep(timeline, heard.strokes, end).scorePct).toBeGreaterThanOrEqual(95);
    expect(heard.silent).toBe(false);
  });
});

describe('the stream', () => {
  const air = drum(hiss(1.6), accentsAndTaps());
  const whole = listen(air, { blockSizes: [air.length] }).strokes;

  test('gives the same strokes in blocks of any size', () => {
    const sizes = fc.array(fc.integer({ min: 1, max: 9000 }), { minLength: 1, maxLength: 5 });
    fc.assert(
      fc.property(sizes, (blockSizes) =>
        expectTimes(listen(air, { blockSizes }).strokes, whole, 1e-6),
      ),
      { seed: 1, numRuns: 8, examples: [[[1, 2]]] },
    );
  });

  test.each([16_000, 24_000, 44_100, 96_000])('gives them within 1 ms at %i Hz', (sampleRate) => {
    const { samples } = resampled(
      { sampleRate: RATE, samples: air.slice(0, 0.78 * RATE) },
      sampleRate,
    );
    expectTimes(listen(samples, { sampleRate }).strokes, whole.slice(0, 5), 1);
  });

  test('reports each stroke within 60 ms, and never behind what it says it has heard', () => {
    const { strokes, reportedAt, heardBefore, heardSeconds } = listen(air, { blockSizes: [12] });
    strokes.forEach((seconds, i) => {
      expect(Math.round(1000 * (reportedAt[i] - seconds))).toBeLessThanOrEqual(60);
      expect(heardBefore[i]).toBeLessThanOrEqual(seconds);
    });
    expect(heardSeconds).toBeGreaterThan(1.57);
  });

  test('moves strokes into rep time and takes off the latency', () => {
    const { strokes } = listen(air, { startSeconds: -0.05, latencyMs: 150 });
    expectTimes(
      strokes,
      whole.map((seconds) => seconds - 0.2),
      1e-6,
    );
  });

  test('reports nothing against an unknown latency', () => {
    expect(listen(air, { latencyMs: null })).toMatchObject({ strokes: [], silent: true });
  });
});

describe('two attacks inside 40 ms', () => {
  const pair = (firstGain, secondGain) => [
    { seconds: 0.3, gain: firstGain },
    { seconds: 0.33, gain: secondGain },
  ];

  test('are timed at the first', () => {
    expectTimes(listen(drum(hiss(0.6), pair(0.4, 0.4))).strokes, [0.3]);
  });

  test('are timed at the second when it is clearly stronger', () => {
    expectTimes(listen(drum(hiss(0.6), pair(0.1, 0.4))).strokes, [0.33]);
  });
});

describe('the background', () => {
  const clinks = [0.5, 1.4, 2.6].map((seconds) => ({ seconds, sample: 'stickClick', gain: 0.01 }));

  test.each([
    ['digital silence', () => new Float32Array(RATE)],
    ['loud hiss', () => hiss(3, 0.05)],
    ['talk', () => add(hiss(3), talk(2), 0.5, 0.05)],
    ['a few distant clinks', () => drum(hiss(3), clinks)],
  ])('makes a silent take of %s', (_, air) => {
    expect(listen(air()).silent).toBe(true);
  });

  test('adds no strokes once the player has stopped', () => {
    const air = drum(hiss(3), [{ seconds: 0.1 }, ...clinks]);
    expect(listen(air)).toMatchObject({ strokes: [expect.closeTo(0.1)], silent: false });
  });

  test('does not swallow taps 32 dB under a rim shot in a quiet room', () => {
    const taps = [0.6, 0.8, 1].map((seconds) => ({ seconds, sample: 'snare', gain: 0.025 }));
    const played = [{ seconds: 0.3, gain: 1 }, ...taps];
    expectTimes(listen(drum(hiss(1.3, 0.0002), played)).strokes, played);
  });
});
