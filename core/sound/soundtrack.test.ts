import fc from 'fast-check';
import { loadSampleBank } from '@/dev/cli/sampleBank';
import { measureOf, musicOf, setupOf } from '../music/testing/build';
import { buildTimeline } from '../timeline/timeline';
import { DEFAULT_MIX, SUBDIVISIONS } from './mix';
import { LONGEST_SAMPLE_SECONDS, renderBlock, renderWhole } from './render';
import { CLICK_SAMPLES } from './samples';
import { soundtrackOf } from './soundtrack';

const bank = loadSampleBank();
const QUARTERS = measureOf([1, 1, 1, 1]);
const unison = (...measures) => musicOf({ snare: measures, tenors: measures, bass: measures });
const peakOf = (samples) => samples.reduce((most, value) => Math.max(most, Math.abs(value)), 0);

function trackOf(music, { mix = {}, passes = 1, ...setup } = {}) {
  return soundtrackOf(
    buildTimeline(music, setupOf(music, setup)),
    { ...DEFAULT_MIX, ...mix },
    passes,
  );
}

const isClick = ({ sample }) => CLICK_SAMPLES.includes(sample);
const timesOf = (sounds, from = 0) => sounds.map(({ seconds }) => +(seconds - from).toFixed(3));
const samplesOf = (sounds) => sounds.map(({ sample }) => sample);
/** The drums of the first pass, after four counts at 60 BPM. */
const drumsOf = (music, options = {}) =>
  trackOf(music, options)
    .between(3.5, trackOf(music, options).lastSoundSeconds)
    .filter((sound) => !isClick(sound));
const decibelsOf = (sounds) =>
  sounds.map(({ gain }) => +(20 * Math.log10(gain / sounds[0].gain)).toFixed(1));

describe('the click', () => {
  const clicks = (measure, subdivision, from, to) =>
    trackOf(unison(measure), { mix: { backing: 'click', subdivision } }).between(from, to);

  it('is all that Click only plays, with an accent on each one', () => {
    const measure = ['clickAccent', 'click', 'click', 'click'];
    expect(samplesOf(clicks(QUARTERS, 'beats', -1, 99))).toEqual([
      ...measure,
      ...measure,
      'clickAccent',
    ]);
  });

  it.each([
    ['eighths', [0, 0.5]],
    ['triplets', [0, 0.333, 0.667]],
    ['sixteenths', [0, 0.25, 0.5, 0.75]],
  ])('divides a quarter into %s, softer than the beat', (subdivision, times) => {
    const beat = clicks(QUARTERS, subdivision, 5, 6);
    expect(timesOf(beat, 5)).toEqual(times);
    expect(beat[1].gain).toBeLessThan(beat[0].gain / 2);
  });

  it('counts 6/8 in two and 7/8 in its groups', () => {
    const sixEight = measureOf([1.5, 1.5], { timeSig: { num: 6, den: 8 } });
    const sevenEight = measureOf([1.5, 1, 1], { timeSig: { num: 7, den: 8 }, grouping: [3, 2, 2] });
    expect(timesOf(clicks(sixEight, 'beats', 1.9, 3.9), 2)).toEqual([0, 1]);
    expect(timesOf(clicks(sixEight, 'eighths', 1.9, 2.9), 2)).toEqual([0, 0.333, 0.667]);
    expect(timesOf(clicks(sevenEight, 'beats', 3.4, 6.9), 3.5)).toEqual([0, 1.5, 2.5]);
  });

  it('counts in just as loudly with every level at zero', () => {
    const muted = trackOf(unison(QUARTERS), { mix: { clickLevel: 0, lineLevel: 0, ownLevel: 0 } });
    expect(muted.between(-1, 99)).toEqual(trackOf(unison(QUARTERS)).between(0, 4));
  });
});

describe('the line', () => {
  it('taps off in halves and then quarters, and ends on a downbeat', () => {
    const track = trackOf(unison(QUARTERS), { countInMeasures: 2, passes: 2 });
    expect(timesOf(track.between(0, 8).filter((sound) => !isClick(sound)))).toEqual([
      0, 2, 4, 5, 6, 7,
    ]);
    expect(track.lastSoundSeconds).toBe(16);
    expect(samplesOf(track.between(15.5, 99))).toEqual([
      'clickAccent',
      'snare',
      'tenor1',
      'bassUnison',
    ]);
  });

  it('ends on the downbeat, not on the pickup', () => {
    const track = trackOf(
      musicOf({ snare: [measureOf([1], { length: 1 }), measureOf([3], { length: 3 })] }),
    );
    expect(track.between(6.5, 99)).toMatchObject([
      { seconds: 7, sample: 'click' },
      { seconds: 8, sample: 'clickAccent' },
      { seconds: 8, sample: 'snare' },
    ]);
  });

  it('plays accents and forced notes above taps', () => {
    const snare = [measureOf([1, [1, { accent: true }], [1, { dynamic: 'sfz' }], 1])];
    expect(decibelsOf(drumsOf(musicOf({ snare })))).toEqual([0, 9.1, 9.1, 0]);
  });

  it('keeps a dynamic from before the loop', () => {
    const snare = [measureOf([[4, { dynamic: 'p' }]]), measureOf([2, [2, { dynamic: 'f' }]])];
    expect(decibelsOf(drumsOf(musicOf({ snare }), { loop: { start: 2, end: 2 } }))).toEqual([0, 9]);
  });

  it.each([
    ['crescendo', 'p', 'f', [0, 3, 6, 9]],
    ['diminuendo', 'f', null, [0, -2, -4, -6]],
    ['crescendo', 'mf', 'p', [0, 2, 4, -6]],
  ])('ramps a %s from %s to %s', (hairpin, from, to, decibels) => {
    const snare = [
      measureOf([
        [1, { hairpin, dynamic: from }],
        [1, { hairpin }],
        [1, { hairpin }],
        [1, { dynamic: to }],
      ]),
    ];
    expect(decibelsOf(drumsOf(musicOf({ snare })))).toEqual(decibels);
  });

  it('has a sound for shots, rims and sticks, and none for a cue', () => {
    const snare = [
      measureOf(
        [{ rim: true }, { click: 'rim' }, { click: 'stick' }, { cue: true }].map((marks) => [
          1,
          marks,
        ]),
      ),
    ];
    expect(samplesOf(drumsOf(musicOf({ snare })))).toEqual(['snareShot', 'snareRim', 'stickClick']);
  });

  it('plays grace notes ahead of the beat, diddles twice and a buzz for its length', () => {
    const snare = [
      measureOf([
        [1, { graces: [{}] }],
        [1, { graces: [{}, {}] }],
        [0.25, { slashes: 1 }],
        [0.25, { buzz: true }],
      ]),
    ];
    expect(timesOf(drumsOf(musicOf({ snare })), 4)).toEqual([
      -0.024, 0, 0.952, 0.976, 1, 2, 2.125, 2.25, 2.375,
    ]);
  });

  it('gives each tenor, and each of ten basses, its own pitch', () => {
    const run = (count) => [
      measureOf(Array.from({ length: count }, (_, i) => [0.25, { drums: [i + 1] }])),
    ];
    const music = musicOf({ tenors: run(6), bass: run(10) });
    music.parts[1].drumCount = 10;
    expect(new Set(samplesOf(drumsOf(music))).size).toBe(16);
  });

  it('plays the rest of a bass split around a muted player', () => {
    const bass = [measureOf([1, 2, 3, 2].map((drum) => [1, { drums: [drum] }]))];
    const sounds = drumsOf(musicOf({ bass }), { bassDrum: 2, mix: { ownLevel: 0 } });
    expect(timesOf(sounds, 4)).toEqual([0, 2]);
  });
});

describe('the output', () => {
  const flams = unison(measureOf(Array(12).fill([1 / 3, { graces: [{}] }])));

  it('gives each sound once, whatever the windows', () => {
    const track = trackOf(flams, { tempo: 180, passes: 5 });
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 27 }), (ninths) => {
        const windows = Array.from({ length: 90 }, (_, i) =>
          track.between((i * ninths) / 9, ((i + 1) * ninths) / 9),
        );
        expect(windows.flat()).toEqual(track.between(0, 10));
      }),
      { seed: 1, numRuns: 20 },
    );
  });

  it('is the same in blocks as in one piece', () => {
    const track = trackOf(flams, { tempo: 240 });
    const whole = renderWhole(track, bank);
    for (let start = 0; start + 1001 < whole.length; start += 1001) {
      const block = renderBlock(track, bank, start, new Float32Array(1001));
      expect(block.every((value, i) => value === whole[start + i])).toBe(true);
    }
  });

  it('never clips, with the whole line in unison at full level', () => {
    const marks = fc.constantFrom(
      {},
      { marcato: true },
      { rim: true },
      { slashes: 1 },
      { buzz: true },
      { accent: true, graces: [{}, {}] },
    );
    const drums = fc.subarray([1, 2, 3, 4, 5], { minLength: 1 });
    fc.assert(
      fc.property(
        marks,
        drums,
        fc.constantFrom(1, 4, 6, 8),
        fc.integer({ min: 150, max: 240 }),
        fc.constantFrom(...SUBDIVISIONS),
        fc.subarray([0, 1, 2], { minLength: 1 }),
        (mark, struck, perBeat, tempo, subdivision, sections) => {
          const notes = Array(perBeat).fill([
            1 / perBeat,
            { ...mark, drums: struck, dynamic: 'fff' },
          ]);
          const music = unison(measureOf(notes, { timeSig: { num: 1, den: 4 } }));
          music.parts = sections.map((i) => music.parts[i]);
          const mix = { clickLevel: 1, lineLevel: 1, ownLevel: 1, subdivision };
          const peak = peakOf(renderWhole(trackOf(music, { tempo, mix, passes: 2 }), bank));
          expect(peak).toBeLessThanOrEqual(1);
        },
      ),
      { seed: 1, numRuns: 25 },
    );
  });

  it.each([
    ['bass', { marcato: true, drums: [5] }, 184],
    ['snare', { accent: true, buzz: true }, 156],
  ])('never clips where the rings of one %s drum build up', (drum, marks, tempo) => {
    const music = musicOf({
      [drum]: [measureOf(Array(12).fill([1 / 3, { ...marks, dynamic: 'fff' }]))],
    });
    const track = trackOf(music, { tempo, mix: { clickLevel: 0, ownLevel: 1 } });
    expect(peakOf(renderWhole(track, bank))).toBeLessThanOrEqual(1);
  });

  it('has samples that speak at once and end in time', () => {
    for (const samples of Object.values(bank.samples)) {
      expect(peakOf(samples.subarray(0, bank.sampleRate / 1000))).toBeGreaterThan(0.1);
      expect(samples.length).toBeLessThanOrEqual(LONGEST_SAMPLE_SECONDS * bank.sampleRate);
    }
  });
});
