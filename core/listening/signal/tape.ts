/** The latest stretch of an endless signal, addressed by each sample's place in the whole. */
export class Tape {
  private readonly samples: Float64Array;
  private start = 0;

  /** At least `length` samples stay within reach, counted back from the furthest one asked for. */
  constructor(private readonly length: number) {
    this.samples = new Float64Array(2 * length);
  }

  /** A view to read or write, good until the next call. What was never written is silence. */
  stretch(from: number, to: number): Float64Array {
    const { samples, length } = this;
    if (to > this.start + samples.length) {
      const shift = Math.min(samples.length, to - length - this.start);
      samples.copyWithin(0, shift).fill(0, samples.length - shift);
      this.start = to - length;
    }
    return samples.subarray(from - this.start, to - this.start);
  }
}
