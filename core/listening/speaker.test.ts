import { resampled } from '@/dev/sounds/resampled';
import { bookPiece } from '../book/book';
import { setupOf } from '../music/testing/build';
import { DEFAULT_MIX } from '../sound/mix';
import { renderWhole } from '../sound/render';
import { soundtrackOf } from '../sound/soundtrack';
import { buildTimeline, passStart } from '../timeline/timeline';
import { add, BANK, chance, drum, hiss, inRoom, RATE, throughLoudspeaker } from './testing/air';
import { expectTimes, listen, unisonTimeline } from './testing/listen';

const SIXTEENTHS = Array(16).fill(0.25);

/** A rep with the whole line in unison, and what the microphone hears of the loudspeaker. */
function speakerRep({ tempo = 140, passes = 1, latencyMs = 83, driftPpm = 0, ...mix } = {}) {
  const timeline = unisonTimeline(SIXTEENTHS, { tempo });
  const { startSeconds } = timeline;
  const soundtrack = soundtrackOf(timeline, { ...DEFAULT_MIX, ...mix }, passes);
  const next = chance(5);
  const loosely = (seconds, gain) => ({ seconds: seconds + 0.006 * next(), gain });
  return {
    timeline,
    echo: inRoom(throughLoudspeaker(renderWhole(soundtrack, BANK), driftPpm), 0.12),
    countInTaps: timeline.countIn.map(({ seconds }) => loosely(seconds, 0.3)),
    /** A third as loud as the line comes back, with every fifth left out. */
    softTaps: (pass) =>
      timeline.strokes
        .filter((_, i) => i % 5 !== 4)
        .map(({ seconds }) => loosely(passStart(timeline, pass) + seconds, 0.06)),
    air: (echo, strokes = []) =>
      drum(
        add(hiss(passStart(timeline, passes) + 0.8), echo, latencyMs / 1000, 0.4),
        strokes,
        latencyMs / 1000,
      ),
    listen(air, options) {
      const ownSound = { soundtrack, bank: BANK, countInSeconds: startSeconds };
      const heard = listen(air, { ownSound, latencyMs: null, ...options });
      return { ...heard, strokes: heard.strokes.filter((seconds) => seconds > startSeconds - 0.1) };
    },
  };
}

const usual = speakerRep();

describe('the count-in', () => {
  test.each([
    [0, 120],
    [20, 240],
    [150, 40],
    [300, 240],
    [400, 160],
  ])('shows a latency of %i ms at %i BPM', (latencyMs, tempo) => {
    const rep = speakerRep({ tempo, latencyMs, passes: 0 });
    expect(rep.listen(rep.air(rep.echo)).countIns).toEqual([latencyMs]);
  });

  test('shows it from an earbud whose clicks are no louder than the noise', () => {
    const rep = speakerRep({ tempo: 80, backing: 'click', passes: 0 });
    expect(rep.listen(add(hiss(3.2, 0.01), rep.echo, 0.21, 0.015)).countIns).toEqual([210]);
  });

  test('is measured on the clock that the blocks are stamped with', () => {
    expect(usual.listen(usual.air(usual.echo), { startSeconds: -0.05 }).countIns).toEqual([33]);
  });

  test.each(['snare', 'snareShot', 'stickClick', 'tenor2', 'bass1', 'bassUnison'])(
    'is not mistaken on headphones for a %s in perfect time',
    (sample) => {
      const taps = usual.timeline.countIn.map(({ seconds }) => ({ seconds, sample }));
      const played = usual.softTaps(0);
      const heard = usual.listen(usual.air([], [...taps, ...played]), { latencyMs: 83 });
      expect(heard.countIns).toEqual([null]);
      expectTimes(heard.strokes, played);
    },
  );
});

describe('a silent player on the speaker', () => {
  test.each([
    { backing: 'line' },
    { backing: 'click', subdivision: 'sixteenths' },
    { backing: 'click', tempo: 60, driftPpm: -60 },
    { backing: 'line', clickLevel: 0, passes: 6, driftPpm: 60 },
  ])('makes no stroke with %j', (setup) => {
    const rep = speakerRep(setup);
    expect(rep.listen(rep.air(rep.echo))).toMatchObject({ strokes: [], silent: true });
  });

  const long = speakerRep({ passes: 3 });
  const withVolume = (before, after) =>
    long.air(long.echo.map((value, i) => value * (i < 3.2 * RATE ? before : after)));

  test.each([0.3, 2])('makes none when the volume goes to %d times', (volume) => {
    expect(long.listen(withVolume(1, volume)).strokes).toEqual([]);
  });

  test('earns nothing when the volume comes on after the count-in', () => {
    expect(long.listen(withVolume(0, 1), { latencyMs: 70 })).toMatchObject({
      countIns: [null],
      silent: true,
    });
  });

  test('makes none with the click off when the stamps step away from the echo', () => {
    const rep = speakerRep({ clickLevel: 0, passes: 6 });
    const stampError = (seconds) => (seconds > 3 ? 0.004 : 0);
    expect(rep.listen(rep.air(rep.echo), { stampError }).strokes).toEqual([]);
  });

  test('makes none from two seconds after the delay jumps', () => {
    const echo = long.echo.slice().copyWithin(3 * RATE, 3.02 * RATE);
    expect(long.listen(long.air(echo)).strokes.filter((seconds) => seconds > 5)).toEqual([]);
  });
});

describe('soft taps on top of a unison line', () => {
  const played = usual.softTaps(0);
  const air = usual.air(usual.echo, played);

  test.each([null, 83, 120])('are heard with a stored latency of %s ms', (latencyMs) => {
    const heard = usual.listen(air, { latencyMs });
    expectTimes(heard.strokes, played);
    expect(heard.silent).toBe(false);
  });

  test('are heard after a tapped count-in and one firm stroke', () => {
    const [first, ...rest] = played;
    const strokes = [...usual.countInTaps, { ...first, gain: 0.2 }, ...rest];
    const heard = usual.listen(usual.air(usual.echo, strokes));
    expect(heard.countIns).toEqual([83]);
    expectTimes(heard.strokes, played);
  });

  test('are the same in blocks of any size', () => {
    const inBlocks = (blockSizes) => usual.listen(air, { blockSizes }).strokes;
    expectTimes(inBlocks([37, 5000, 128]), inBlocks([air.length]), 1e-6);
  });

  test('are heard by a microphone at another rate than the output', () => {
    const { samples, sampleRate } = resampled(
      { sampleRate: RATE, samples: air.slice(0, 2.25 * RATE) },
      44_100,
    );
    expectTimes(usual.listen(samples, { sampleRate }).strokes, played.slice(0, 4));
  });

  test('keep their times as the clocks drift apart', () => {
    const rep = speakerRep({ passes: 12, driftPpm: 150 });
    const written = rep.softTaps(11);
    const drifted = written.map((stroke) => ({ ...stroke, seconds: stroke.seconds * 1.00015 }));
    expectTimes(rep.listen(rep.air(rep.echo, drifted)).strokes, written);
  });
});

test("in a very quiet room, the end of the line's ring is no stroke", () => {
  const piece = bookPiece('book-accent-tap');
  const timeline = buildTimeline(piece, setupOf(piece, { tempo: 120 }));
  const { startSeconds } = timeline;
  const soundtrack = soundtrackOf(timeline, DEFAULT_MIX, 1);
  const next = chance(5);
  const played = timeline.strokes.map(({ seconds }) => ({
    seconds: startSeconds + seconds + 0.01 * next(),
    sample: 'snareRim',
  }));
  const room = hiss(passStart(timeline, 1), 0.0001);
  const air = drum(add(room, renderWhole(soundtrack, BANK), 0.09, 0.25), played, 0.09);
  const ownSound = { soundtrack, bank: BANK, countInSeconds: startSeconds };
  const { strokes } = listen(air, { ownSound, latencyMs: null });
  expectTimes(
    strokes.filter((seconds) => seconds > startSeconds - 0.1),
    played,
    3,
  );
});
