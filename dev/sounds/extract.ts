// Writes assets/sounds from MuseScore_General_Full.sf2: npx tsx dev/sounds/extract.ts SOUNDFONT
import { LONGEST_SAMPLE_SECONDS } from '@/core/sound/render';
import { SAMPLE_FILE_RATE as RATE, SAMPLE_NAMES, type SampleName } from '@/core/sound/samples';
import { sum } from '@/core/statistics';
import { samplePath } from '../cli/sampleBank';
import { writeWav } from '../cli/wav';
import { resampled } from './resampled';
import { openSoundfont } from './soundfont';

const PEAK = 0.98;
/** Shares of the peak at which a sound has begun, and has died away. */
const ATTACK_SHARE = 0.03;
const TAIL_SHARE = 0.008;
const CLICK_SECONDS = 0.04;

const recordingNamed = openSoundfont(process.argv[2]);

/** From the attack to the end of the ring, faded over its second half, at full level. */
function trimmed(samples: Float32Array, maxSeconds = LONGEST_SAMPLE_SECONDS): Float32Array {
  const peak = samples.reduce((most, value) => Math.max(most, Math.abs(value)), 0);
  const start = samples.findIndex((value) => Math.abs(value) > ATTACK_SHARE * peak);
  const end = samples.findLastIndex((value) => Math.abs(value) > TAIL_SHARE * peak);
  const length = Math.min(end - start, Math.floor(maxSeconds * RATE));
  return samples
    .slice(start, start + length)
    .map((value, i) => (value / peak) * PEAK * Math.min(1, 2 * (1 - i / length)));
}

function drum(name: string, semitones = 0): Float32Array {
  const { sampleRate, samples } = recordingNamed(name);
  const tunedRate = Math.round(sampleRate * 2 ** (semitones / 12));
  return trimmed(resampled({ sampleRate: tunedRate, samples }, RATE).samples);
}

function together(...sounds: Float32Array[]): Float32Array {
  const length = Math.max(...sounds.map((sound) => sound.length));
  return trimmed(
    Float32Array.from({ length }, (_, i) => sum(sounds.map((sound) => sound[i] ?? 0))),
  );
}

/** A woodblock's tone over a fast falling sweep, which puts some of the click in every band. */
function click(toneHz: number): Float32Array {
  const [topHz, sweepSeconds, toneSeconds] = [18_000, 0.0035, 0.007];
  const samples = Float32Array.from({ length: CLICK_SECONDS * RATE }, (_, i) => {
    const seconds = i / RATE;
    const sweepTurns = topHz * sweepSeconds * Math.exp(-seconds / sweepSeconds);
    const tone = Math.sin(2 * Math.PI * toneHz * seconds) * Math.exp(-seconds / toneSeconds);
    return tone + 0.8 * Math.sin(2 * Math.PI * sweepTurns) * Math.exp(-seconds / (2 * toneSeconds));
  });
  return trimmed(samples);
}

const basses = {
  bass1: drum('MBass-2 hit 3', 2),
  bass2: drum('MBass-2 hit 3'),
  bass3: drum('MBass-3 hit 1'),
  bass4: drum('MBass-3 hit 1', -2),
  bass5: drum('MBass-4 hit 1', 3),
  bass6: drum('MBass-4 hit 1'),
  bass7: drum('MBass-4 hit 1', -2.5),
  bass8: drum('MBass-5 hit 1', 3.5),
  bass9: drum('MBass-5 hit 1', 0.5),
  bass10: drum('MBass-6 hit 2'),
};

const sounds: Record<SampleName, Float32Array> = {
  click: click(1320),
  clickAccent: click(1980),
  stickClick: drum('MSnr-stick click 1'),
  snare: drum('MSnr-hit 3'),
  snareShot: drum('MSnr-rim shot 3'),
  snareRim: drum('MSnr-rim 3'),
  snareBuzz: trimmed(drum('MSnr-crush long 1'), 0.25),
  tenor1: drum('MTnr-1 hit 4'),
  tenor2: drum('MTnr-2 hit 1'),
  tenor3: drum('MTnr-3 hit 4'),
  tenor4: drum('MTnr-4 hit 3'),
  tenor5: drum('MTnr-sp2 hit 3'),
  tenor6: drum('MTnr-sp1 hit 1'),
  tenorRim: drum('MTnr-2 rim 3'),
  ...basses,
  bassUnison: together(basses.bass2, basses.bass4, basses.bass6, basses.bass8, basses.bass10),
  bassRim: drum('MBass-3 rim 4'),
};

for (const name of SAMPLE_NAMES) {
  writeWav(samplePath(name), { sampleRate: RATE, samples: sounds[name] });
}
