import type { CloudDoc } from './format';
import { STATE_CODES, type StateCode } from './states';

/** Each write goes to one of this many documents, so a line's uploads don't queue for one. */
export const STATE_SHARD_COUNT = 32;

/** A share of every state's XP. */
export interface StateShardDoc extends CloudDoc {
  xp: Partial<Record<StateCode, number>>;
}

export interface StateStanding {
  state: StateCode;
  xp: number;
  /** From 1. States with the same XP share a rank. */
  rank: number;
}

/** The states that have XP, the most first. */
export function rankStates(shards: readonly Pick<StateShardDoc, 'xp'>[]): StateStanding[] {
  const totals = STATE_CODES.map((state) => ({
    state,
    xp: shards.reduce((xp, shard) => xp + (shard.xp[state] ?? 0), 0),
  }))
    .filter(({ xp }) => xp > 0)
    .sort((a, b) => b.xp - a.xp);
  return totals.map((total) => ({
    ...total,
    rank: totals.findIndex(({ xp }) => xp === total.xp) + 1,
  }));
}
