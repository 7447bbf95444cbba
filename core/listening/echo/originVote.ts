/** A likeness counts for an origin when it is above this, and against it when below. */
const NEUTRAL_LIKENESS = 4;
/** A drum that is struck on every click adds a little each time, so more clicks must show more. */
const SURE_EVIDENCE = 24;
const SURE_EVIDENCE_PER_CLICK = 9;

interface Candidate {
  origin: number;
  evidence: number;
}

/** Lets click after click vote on a range of origins. */
export class OriginVote {
  clicks = 0;
  private readonly votes: Float64Array;

  constructor(
    readonly first: number,
    readonly end: number,
  ) {
    this.votes = new Float64Array(end - first);
  }

  /** Counts a click's likeness at a run of places, the first of which speaks for `origin`. */
  add(likeness: Float64Array, origin: number): void {
    const { votes } = this;
    const offset = origin - this.first;
    const end = Math.min(votes.length, offset + likeness.length);
    for (let i = Math.max(0, offset); i < end; i++) {
      votes[i] += likeness[i - offset] - NEUTRAL_LIKENESS;
    }
    if (offset <= 0) this.clicks++;
  }

  /** The best candidate, if chance can't explain it. */
  winner(): Candidate | null {
    const best = this.bestBetween(this.first, this.end);
    return best.evidence >= SURE_EVIDENCE + SURE_EVIDENCE_PER_CLICK * this.clicks ? best : null;
  }

  bestNear(origin: number, reach: number): Candidate {
    return this.bestBetween(Math.round(origin - reach), Math.round(origin + reach));
  }

  /** A loudspeaker and a drifting clock smear a click, so the best run of origins wins, at its peak. */
  private bestBetween(from: number, to: number): Candidate {
    const { votes, first } = this;
    const end = Math.min(votes.length, to - first);
    let best = { origin: from, evidence: 0 };
    for (let i = Math.max(0, from - first), peak = i, run = 0; i < end; i++) {
      const vote = votes[i];
      if (run === 0 || vote > votes[peak]) peak = i;
      run = run + vote > 0 ? run + vote : 0;
      if (run > best.evidence) best = { origin: first + peak, evidence: run };
    }
    return best;
  }
}
