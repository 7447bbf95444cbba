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

interface State {
  /** The two filters' memories. */
  first1: number;
  first2: number;
  second1: number;
  second2: number;
  previous: number;
  lastOut: number;
  /** In input samples, from the next one to the next output. */
  untilOut: number;
}

const AT_REST = { first1: 0, first2: 0, second1: 0, second2: 0, previous: 0, lastOut: 0 };

/** Brings a stream to the listening rate, with the same result however it is cut into blocks. */
export class Resampler {
  private readonly step: number;
  private readonly filters: Biquad[];
  private state: State;

  /** The output comes `delay` of one of its samples late, from 0 to 1. */
  constructor(sampleRate: number, delay = 0) {
    this.step = sampleRate / RATE;
    this.filters = lowPassAt(sampleRate);
    this.state = { ...AT_REST, untilOut: (1 - delay) * this.step };
  }

  /** The room that `run` needs for so many samples. */
  roomFor(inputLength: number): number {
    return Math.ceil(inputLength / this.step) + 1;
  }

  /** Returns how many samples it wrote. */
  run(input: Float32Array, out: Float64Array): number {
    // Locals are several times faster than fields on Hermes.
    const { step, filters } = this;
    const { b1, a1, a2 } = filters[0];
    const { b1: d1, a1: c1, a2: c2 } = filters[1];
    const gain = filters[0].gain * filters[1].gain;
    let { first1, first2, second1, second2, previous, lastOut, untilOut } = this.state;
    let written = 0;
    for (let i = 0, length = input.length; i < length; i++) {
      const sample = input[i];
      const halfway = sample + first1;
      first1 = b1 * sample - a1 * halfway + first2;
      first2 = sample - a2 * halfway;
      const smooth = halfway + second1;
      second1 = d1 * halfway - c1 * smooth + second2;
      second2 = halfway - c2 * smooth;
      for (; untilOut <= 0; untilOut += step) {
        const between = gain * (smooth + untilOut * (smooth - previous));
        out[written++] = between - EMPHASIS * lastOut;
        lastOut = between;
        first2 += NUDGE;
      }
      untilOut -= 1;
      previous = smooth;
    }
    this.state = { first1, first2, second1, second2, previous, lastOut, untilOut };
    return written;
  }
}
