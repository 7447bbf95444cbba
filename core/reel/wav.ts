import type { ReelSound } from './tape';

const tag = (name: string): number[] => [...name].map((letter) => letter.charCodeAt(0));
const uint16 = (value: number): number[] => [value & 0xff, value >> 8];
const uint32 = (value: number): number[] => [...uint16(value & 0xffff), ...uint16(value >>> 16)];

/** The samples go in with one copy. A WAV library packs each by itself, which stalls a phone. */
export function wavOf({ sampleRate, samples }: ReelSound): Uint8Array {
  const [pcm, channels, frameBytes] = [1, 1, samples.BYTES_PER_ELEMENT];
  const format = [
    ...[pcm, channels].flatMap(uint16),
    ...[sampleRate, sampleRate * frameBytes].flatMap(uint32),
    ...[frameBytes, 8 * frameBytes].flatMap(uint16),
  ];
  const chunks = [
    ...[tag('WAVE'), tag('fmt '), uint32(format.length), format],
    ...[tag('data'), uint32(samples.byteLength)],
  ].flat();
  const header = [...tag('RIFF'), ...uint32(chunks.length + samples.byteLength), ...chunks];
  const bytes = new Uint8Array(header.length + samples.byteLength);
  bytes.set(header);
  bytes.set(new Uint8Array(samples.buffer), header.length);
  return bytes;
}
