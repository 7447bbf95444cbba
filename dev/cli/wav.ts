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

/** A file that can be read a block at a time, which spares a long one a second copy in memory. */
export interface WavReader {
  sampleRate: number;
  length: number;
  /** Fills `block` with mono sound from sample `from` on, and returns it. */
  read: (from: number, block: Float32Array) => Float32Array;
}

function mixDown(
  interleaved: ArrayLike<number>,
  channels: number,
  gain: number,
  block: Float32Array,
): Float32Array {
  for (let i = 0, at = 0; i < block.length; i++) {
    let sum = interleaved[at++];
    for (let channel = 1; channel < channels; channel++) sum += interleaved[at++];
    block[i] = gain * sum;
  }
  return block;
}

/** Typed arrays read the two usual depths a hundred times faster than `getSamples` does. */
function readerOf(wave: Wave): WavReader {
  const isInt16 = wave.bitDepth === '16';
  if (!isInt16 && wave.bitDepth !== '32f') wave.toBitDepth('32f');
  const Samples = isInt16 ? Int16Array : Float32Array;
  const width = Samples.BYTES_PER_ELEMENT;
  const bytes = wave.data.samples;
  const { buffer, byteOffset } = bytes.byteOffset % width === 0 ? bytes : new Uint8Array(bytes);
  const interleaved = new Samples(
    buffer as ArrayBuffer,
    byteOffset,
    Math.floor(bytes.length / width),
  );
  const { sampleRate, numChannels } = wave.fmt;
  const gain = 1 / numChannels / (isInt16 ? INT16_SCALE : 1);
  return {
    sampleRate,
    length: Math.floor(interleaved.length / numChannels),
    read: (from, block) =>
      mixDown(interleaved.subarray(from * numChannels), numChannels, gain, block),
  };
}

/** Several channels are mixed down to one. */
export function openWav(path: string): WavReader {
  const bytes = readFileSync(path);
  try {
    return readerOf(new WaveFile(bytes) as Wave);
  } catch (cause) {
    throw new Error(`${path} is not a WAV file that can be read.`, { cause });
  }
}

export function readWav(path: string): Recording {
  const { sampleRate, length, read } = openWav(path);
  return { sampleRate, samples: read(0, new Float32Array(length)) };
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
