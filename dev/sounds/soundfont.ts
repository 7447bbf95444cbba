import { readFileSync } from 'node:fs';
import type { Recording } from '../cli/wav';

/** Byte offsets in a SoundFont 2 sample header, which starts with the sample's name. */
const HEADER = { firstFrame: 20, endFrame: 24, sampleRate: 36 };

/** Looks up the recordings of a SoundFont 2 file by name. */
export function openSoundfont(path: string): (name: string) => Recording {
  const file = readFileSync(path);
  const framesAt = file.indexOf('smpl') + 8;
  const headersAt = file.lastIndexOf('shdr');
  return (name) => {
    const at = file.indexOf(`${name}\0`, headersAt);
    if (at < 0) throw new Error(`${path} has no sample named ${name}.`);
    const first = file.readUInt32LE(at + HEADER.firstFrame);
    const length = file.readUInt32LE(at + HEADER.endFrame) - first;
    return {
      sampleRate: file.readUInt32LE(at + HEADER.sampleRate),
      samples: Float32Array.from(
        { length },
        (_, i) => file.readInt16LE(framesAt + 2 * (first + i)) / 2 ** 15,
      ),
    };
  };
}
