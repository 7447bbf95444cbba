import { RATE } from './frames';

/** Of the lower of the two rates, the share that passes. */
const PASSBAND = 0.41;
/** A fourth-order elliptic low-pass (1 dB of ripple, 40 dB down), in units of its cutoff. */
const LOW_PASS = [
  { pole: 0.6015, q: 0.8255, zero: 3.5253 },
  { pole: 0.9993, q: 4.7457, zero: 1.6096 },
];
/** Tilting toward the treble keeps a drum's low ring from leaking over the whole spectrum. */
const EMPHASIS = 0.9;
/** Keeps digital silence from sinking the filters into denormal numbers, which are slow. */
const NUDGE = 1e-15;

/** Its outer taps are 1, and `gain` is applied afterward to the few samples that are kept. */
interface Biquad {
  gain: number;
  b1: number;
  a1: number;
  a2: number;
}

function lowPassAt(sampleRate: number): Biquad[] {
  const cutoff = Math.tan(Math.PI * PASSBAND * Math.min(1, RATE / sampleRate));
  return LOW_PASS.map(({ pole, q, zero }) => {
    const p = pole * cutoff;
    const z = zero * cutoff;
    const a0 = 1 + p / q + p * p;
    return {
      gain: ((p / z) ** 2 * (z * z + 1)) / a0,
      b1: (2 * (z * z - 1)) / (z * z + 1),
      a1: (2 * (p * p - 1)) / a0,
      a2: (1 - p / q + p * p) / a0,
    };
  });
}

/** Brings a stream to the listening rate, with the same result however it is cut into blocks. */
export class Resampler {
  private readonly step: number;
  private readonly filters: Biquad[];
  /** Two values for each filter, then the last filtered sample and the last one kept. */
  private readonly memory = new Float64Array(6);
  /** In input samples, from the next one to the next output. */
  private untilOut: number;

  /** The output comes `delay` of one of its samples late, from 0 to 1. */
  constructor(sampleRate: number, delay = 0) {
    this.step = sampleRate / RATE;
    this.filters = lowPassAt(sampleRate);
    this.untilOut = (1 - delay) * this.step;
  }

  /** The room that `run` needs for so many samples. */
  roomFor(inputLength: number): number {
    return Math.ceil(inputLength / this.step) + 1;
  }

  /** Returns how many samples it wrote. */
  run(input: Float32Array, out: Float64Array): number {
    // Locals that are known to be numbers are several times faster than fields.
    const { step, filters, memory } = this;
    const { b1, a1, a2 } = filters[0];
    const { b1: d1, a1: c1, a2: c2 } = filters[1];
    const gain = filters[0].gain * filters[1].gain;
    let first1 = memory[0];
    let first2 = memory[1];
    let second1 = memory[2];
    let second2 = memory[3];
    let previous = memory[4];
    let lastOut = memory[5];
    let untilOut = +this.untilOut;
    const nudge = NUDGE;
    let written = 0;
    for (let i = 0, length = input.length; i < length; i++) {
      const sample = input[i];
      const halfway = sample + first1;
      first1 = b1 * sample + first2 - a1 * halfway;
      first2 = sample + nudge - a2 * halfway;
      const smooth = halfway + second1;
      second1 = d1 * halfway + second2 - c1 * smooth;
      second2 = halfway - c2 * smooth;
      for (; untilOut <= 0; untilOut += step) {
        const between = gain * (smooth + untilOut * (smooth - previous));
        out[written++] = between - EMPHASIS * lastOut;
        lastOut = between;
      }
      untilOut -= 1;
      previous = smooth;
    }
    memory.set([first1, first2, second1, second2, previous, lastOut]);
    this.untilOut = untilOut;
    return written;
  }
}
