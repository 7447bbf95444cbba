import type { Rep } from './rep';

export interface LevelProgress {
  level: number;
  /** XP earned since this level began. */
  earnedXp: number;
  /** XP from this level's start to the next one's. */
  neededXp: number;
}

export function repXp({ scorePct, tempo }: Pick<Rep, 'scorePct' | 'tempo'>): number {
  return 10 + Math.floor(scorePct / 10) + Math.floor(tempo / 40);
}

function xpForLevel(level: number): number {
  return (100 * level * (level + 1)) / 2;
}

/** A new player is level 0. */
export function levelOf(xpTotal: number): number {
  let level = 0;
  while (xpForLevel(level + 1) <= xpTotal) level++;
  return level;
}

export function levelProgress(xpTotal: number): LevelProgress {
  const level = levelOf(xpTotal);
  const startXp = xpForLevel(level);
  return { level, earnedXp: xpTotal - startXp, neededXp: xpForLevel(level + 1) - startXp };
}
