import { median } from '../statistics';

/** Mono, 16 bits. */
export interface ReelSound {
  sampleRate: number;
  samples: Int16Array<ArrayBuffer>;
}

const FULL_SCALE = 2 ** 15;
const WANTED_PEAK = 0.8;
/** More would turn a quiet room into hiss. */
const MOST_GAIN = 10;

/** Keeps the microphone's blocks, to be cut into a reel's sound. */
export class Tape {
  private readonly blocks: Float32Array[] = [];
  /** Where each block's stamp puts the tape's start. They differ as two clocks drift. */
  private readonly startsSeconds: number[] = [];
  private frames = 0;
  private peak = 0;

  constructor(private readonly sampleRate: number) {}

  add(samples: Float32Array, seconds: number): void {
    let { peak } = this;
    for (let i = 0; i < samples.length; i++) peak = Math.max(peak, Math.abs(samples[i]));
    this.peak = peak;
    this.startsSeconds.push(seconds - this.frames / this.sampleRate);
    this.blocks.push(samples.slice());
    this.frames += samples.length;
  }

  /**
   * The sound between two readings of the blocks' clock, with silence where there is no tape.
   * It is brought up to a usual level, because the microphone runs with no gain control.
   */
  cut(fromSeconds: number, toSeconds: number): ReelSound {
    const { sampleRate } = this;
    const samples = new Int16Array(Math.round((toSeconds - fromSeconds) * sampleRate));
    const gain = FULL_SCALE * Math.min(MOST_GAIN, WANTED_PEAK / this.peak);
    let offset = Math.round((median(this.startsSeconds) - fromSeconds) * sampleRate);
    for (const block of this.blocks) {
      const end = Math.min(block.length, samples.length - offset);
      for (let i = Math.max(0, -offset); i < end; i++) samples[offset + i] = gain * block[i];
      offset += block.length;
    }
    return { sampleRate, samples };
  }
}

export function soundSeconds({ samples, sampleRate }: ReelSound): number {
  return samples.length / sampleRate;
}
