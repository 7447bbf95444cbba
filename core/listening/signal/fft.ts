/** The bins of a real signal, from 0 Hz to just under half its rate. */
export interface Spectrum {
  re: Float64Array;
  im: Float64Array;
}

export function emptySpectrum(bins: number): Spectrum {
  return { re: new Float64Array(bins), im: new Float64Array(bins) };
}

/** Each index with its base-4 digits reversed. */
function shuffledOrder(length: number): Int32Array {
  const order = new Int32Array(length);
  for (let i = 1; i < length; i++) order[i] = (order[i >> 2] + (i & 3) * length) >> 2;
  return order;
}

/**
 * The Fourier transform of real signals whose size is twice a power of four. Bin 0 is left empty.
 * Hermes pays for every array access, so pairs of samples go through a radix-4 transform as
 * complex numbers, which takes a quarter of the plain method's accesses.
 */
export class Fft {
  private readonly cos: Float64Array;
  private readonly sin: Float64Array;
  private readonly order: Int32Array;
  private readonly work: Spectrum;

  constructor(private readonly size: number) {
    this.cos = new Float64Array(size).map((_, i) => Math.cos((2 * Math.PI * i) / size));
    this.sin = new Float64Array(size).map((_, i) => Math.sin((2 * Math.PI * i) / size));
    this.order = shuffledOrder(size / 2);
    this.work = emptySpectrum(size / 2);
  }

  forward(signal: Float64Array, window: Float64Array, out: Spectrum): void {
    this.loadFours(signal, window);
    this.joinUp(4);
    this.untangle(this.work, out);
  }

  /** Overwrites `spectrum`. */
  inverse(spectrum: Spectrum, out: Float64Array): void {
    const { order, work } = this;
    const { re, im } = spectrum;
    const { re: workRe, im: workIm } = work;
    const pairs = order.length;
    // The way back is the way forward, between two conjugations.
    for (let i = 0; i < pairs; i++) im[i] = -im[i];
    this.untangle(spectrum, spectrum);
    for (let i = 0; i < pairs; i++) {
      const from = order[i];
      workRe[i] = re[from];
      workIm[i] = im[from];
    }
    this.joinUp(1);
    for (let i = 0; i < pairs; i++) {
      out[2 * i] = workRe[i] / pairs;
      out[2 * i + 1] = -workIm[i] / pairs;
    }
  }

  /** Fills the work area with transforms of four pairs, which need no turning. */
  private loadFours(signal: Float64Array, window: Float64Array): void {
    const { order } = this;
    const { re, im } = this.work;
    const quarter = this.size / 4;
    for (let to = 0, pairs = order.length; to < pairs; to += 4) {
      const a = 2 * order[to];
      const b = a + quarter;
      const c = b + quarter;
      const d = c + quarter;
      const aRe = signal[a] * window[a];
      const aIm = signal[a + 1] * window[a + 1];
      const bRe = signal[b] * window[b];
      const bIm = signal[b + 1] * window[b + 1];
      const cRe = signal[c] * window[c];
      const cIm = signal[c + 1] * window[c + 1];
      const dRe = signal[d] * window[d];
      const dIm = signal[d + 1] * window[d + 1];
      re[to] = aRe + cRe + (bRe + dRe);
      im[to] = aIm + cIm + (bIm + dIm);
      re[to + 1] = aRe - cRe + (bIm - dIm);
      im[to + 1] = aIm - cIm - (bRe - dRe);
      re[to + 2] = aRe + cRe - (bRe + dRe);
      im[to + 2] = aIm + cIm - (bIm + dIm);
      re[to + 3] = aRe - cRe - (bIm - dIm);
      im[to + 3] = aIm - cIm + (bRe - dRe);
    }
  }

  /** Joins the work area's transforms of some length, four at a time, until they are one. */
  private joinUp(length: number): void {
    const { cos, sin, size } = this;
    const { re, im } = this.work;
    const pairs = size / 2;
    for (let quarter = length; quarter < pairs; quarter *= 4) {
      const span = 4 * quarter;
      for (let k = 0; k < quarter; k++) {
        const turn = (k * size) / span;
        const cosB = cos[turn];
        const sinB = sin[turn];
        const cosC = cos[2 * turn];
        const sinC = sin[2 * turn];
        const cosD = cos[3 * turn];
        const sinD = sin[3 * turn];
        for (let a = k; a < pairs; a += span) {
          const b = a + quarter;
          const c = b + quarter;
          const d = c + quarter;
          let x = re[b];
          let y = im[b];
          const bRe = x * cosB + y * sinB;
          const bIm = y * cosB - x * sinB;
          x = re[c];
          y = im[c];
          const cRe = x * cosC + y * sinC;
          const cIm = y * cosC - x * sinC;
          x = re[d];
          y = im[d];
          const dRe = x * cosD + y * sinD;
          const dIm = y * cosD - x * sinD;
          // Hermes reuses a sum only when it knows that both sides are numbers.
          x = +re[a];
          y = +im[a];
          re[a] = x + cRe + (bRe + dRe);
          im[a] = y + cIm + (bIm + dIm);
          re[b] = x - cRe + (bIm - dIm);
          im[b] = y - cIm - (bRe - dRe);
          re[c] = x + cRe - (bRe + dRe);
          im[c] = y + cIm - (bIm + dIm);
          re[d] = x - cRe - (bIm - dIm);
          im[d] = y - cIm + (bRe - dRe);
        }
      }
    }
  }

  /** Parts the spectra of the even and the odd samples, and joins them into the whole signal's. */
  private untangle({ re, im }: Spectrum, { re: outRe, im: outIm }: Spectrum): void {
    const { cos, sin } = this;
    for (let low = 1, high = re.length - 1; low <= high; low++, high--) {
      const lowRe = re[low];
      const lowIm = im[low];
      const evenRe = (lowRe + re[high]) * 0.5;
      const evenIm = (lowIm - im[high]) * 0.5;
      const x = lowIm - evenIm;
      const y = evenRe - lowRe;
      const c = cos[low];
      const s = sin[low];
      const oddRe = x * c + y * s;
      const oddIm = y * c - x * s;
      outRe[low] = evenRe + oddRe;
      outIm[low] = oddIm + evenIm;
      outRe[high] = evenRe - oddRe;
      outIm[high] = oddIm - evenIm;
    }
    outRe[0] = outIm[0] = 0;
  }
}
