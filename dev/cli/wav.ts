import { readFileSync, writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';

/** Mono, from -1 to 1. */
export interface Recording {
  sampleRate: number;
  samples: Float32Array;
}

type Wave = WaveFile & {
  fmt: { sampleRate: number; numChannels: number };
  data: { samples: Uint8Array };
};

const INT16_SCALE = 2 ** 15;
const RESAMPLING_REACH = 8;

/** Typed arrays read the two usual depths a hundred times faster than `getSamples` does. */
function recordingOf(wave: Wave): Recording {
  const isInt16 = wave.bitDepth === '16';
  if (!isInt16 && wave.bitDepth !== '32f') wave.toBitDepth('32f');
  const { buffer } = new Uint8Array(wave.data.samples);
  const interleaved = isInt16 ? new Int16Array(buffer) : new Float32Array(buffer);
  const { sampleRate, numChannels } = wave.fmt;
  const scale = numChannels * (isInt16 ? INT16_SCALE : 1);
  const samples = new Float32Array(Math.floor(interleaved.length / numChannels));
  for (let channel = 0; channel < numChannels; channel++) {
    for (let i = 0; i < samples.length; i++)
      samples[i] += interleaved[i * numChannels + channel] / scale;
  }
  return { sampleRate, samples };
}

/** Several channels are mixed down to one. */
export function readWav(path: string): Recording {
  const bytes = readFileSync(path);
  try {
    return recordingOf(new WaveFile(bytes) as Wave);
  } catch (cause) {
    throw new Error(`${path} is not a WAV file that can be read.`, { cause });
  }
}

/** Writes 16 bits. */
export function writeWav(path: string, { sampleRate, samples }: Recording): void {
  const wave = new WaveFile();
  wave.fromScratch(
    1,
    sampleRate,
    '16',
    samples.map((value) => Math.round(value * INT16_SCALE)),
  );
  writeFileSync(path, wave.toBuffer());
}

const sinc = (x: number): number => (x === 0 ? 1 : Math.sin(Math.PI * x) / (Math.PI * x));

/** Lanczos interpolation, which moves no attack. */
export function resampled(recording: Recording, sampleRate: number): Recording {
  if (recording.sampleRate === sampleRate) return recording;
  const step = recording.sampleRate / sampleRate;
  const samples = new Float32Array(Math.floor(recording.samples.length / step)).map((_, i) => {
    const at = i * step;
    let value = 0;
    for (let j = Math.ceil(at - RESAMPLING_REACH); j < at + RESAMPLING_REACH; j++) {
      value += (recording.samples[j] ?? 0) * sinc(j - at) * sinc((j - at) / RESAMPLING_REACH);
    }
    return value;
  });
  return { sampleRate, samples };
}
