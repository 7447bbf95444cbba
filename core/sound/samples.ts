/** Drums 1-4, then the two spocks. */
export const TENOR_SAMPLES = ['tenor1', 'tenor2', 'tenor3', 'tenor4', 'tenor5', 'tenor6'] as const;

/** Ten pitches, from the highest. A smaller line spreads its drums over them. */
export const BASS_SAMPLES = [
  'bass1',
  'bass2',
  'bass3',
  'bass4',
  'bass5',
  'bass6',
  'bass7',
  'bass8',
  'bass9',
  'bass10',
] as const;

export const CLICK_SAMPLES = ['click', 'clickAccent'] as const;

/** Each is a file in assets/sounds that starts at its attack and peaks near full scale. */
export const SAMPLE_NAMES = [
  ...CLICK_SAMPLES,
  'stickClick',
  'snare',
  'snareShot',
  'snareRim',
  'snareBuzz',
  ...TENOR_SAMPLES,
  'tenorRim',
  ...BASS_SAMPLES,
  'bassUnison',
  'bassRim',
] as const;

export type SampleName = (typeof SAMPLE_NAMES)[number];

export type BySample<Value> = Record<SampleName, Value>;

export const SAMPLE_FILE_RATE = 48_000;

/** Every sample, in mono at one rate. */
export interface SampleBank {
  sampleRate: number;
  samples: BySample<Float32Array>;
}

/** One sample, played whole from the frame nearest to `seconds`. The output is the sum of these. */
export interface Sound {
  seconds: number;
  sample: SampleName;
  gain: number;
}

export function bySample<Value>(valueOf: (name: SampleName, i: number) => Value): BySample<Value> {
  const entries = SAMPLE_NAMES.map((name, i) => [name, valueOf(name, i)]);
  return Object.fromEntries(entries);
}

/** Sounds that are turned all the way down are left out. */
export function amplified(sounds: readonly Sound[], gain: number): Sound[] {
  return gain > 0 ? sounds.map((sound) => ({ ...sound, gain: sound.gain * gain })) : [];
}
