import type { Rise } from './riseMeter';

/** Talk swells and a distant clink is faint. A drum's attacks are both sharp and clear. */
const CLEAR_OVER_FLOOR_DB = 16;
const DULL_RISE_DB = 4;
/** Clear attacks add up their rise past a dull one's. This much of it shows a drummer. */
const PROOF_DB = 12;
const PROOF_FADE_DB_PER_SECOND = 2;
/** An attack this loud, about a tenth of full scale, is no background however dull it is. */
const LOUD_DB = -12;

/** Tells a take in which someone drummed from one that holds only the background's attacks. */
export class Presence {
  private proofDb = 0;
  private lastSeconds = -Infinity;
  private provenSeconds = Infinity;

  get hasDrummer(): boolean {
    return this.provenSeconds < Infinity;
  }

  count({ riseDb, levelDb, overFloorDb }: Rise, seconds: number): void {
    if (this.hasDrummer || overFloorDb < CLEAR_OVER_FLOOR_DB) return;
    const fadedDb = this.proofDb - PROOF_FADE_DB_PER_SECOND * (seconds - this.lastSeconds);
    this.proofDb = Math.max(0, fadedDb) + Math.max(0, riseDb - DULL_RISE_DB);
    this.lastSeconds = seconds;
    if (this.proofDb >= PROOF_DB || levelDb >= LOUD_DB) this.provenSeconds = seconds;
  }

  /** What was heard from this time on may not have been the player. */
  doubtSince(seconds: number): void {
    if (this.provenSeconds < seconds) return;
    this.provenSeconds = Infinity;
    this.proofDb = 0;
  }
}
