import { isClean, type RepQuality } from './clean';
import type { Rep } from './rep';
import { weekNumber, type WeekStart } from './weeks';

const CHALLENGE_KINDS = ['repCount', 'minScore', 'minTempo'] as const;
export type ChallengeKind = (typeof CHALLENGE_KINDS)[number];

export interface Challenge {
  /** Its week and kind, so that the server and every device agree without asking. */
  id: string;
  weekStart: WeekStart;
  title: string;
  kind: ChallengeKind;
  target: number;
  xpReward: number;
}

export interface ChallengeProgress {
  /** Reps so far, the best score or the best clean tempo, up to the target. */
  value: number;
  completed: boolean;
}

type ChallengeRep = RepQuality & Pick<Rep, 'tempo'>;

interface ChallengeRule {
  title: (target: number) => string;
  /** Taken in turn, one a week. The lists differ in length, so the three meet in new ways. */
  goals: [target: number, xpReward: number][];
  valueAfter: (value: number, rep: ChallengeRep) => number;
}

export const NO_PROGRESS: ChallengeProgress = { value: 0, completed: false };

const MIN_NOTES = 32;

const RULES: Record<ChallengeKind, ChallengeRule> = {
  repCount: {
    title: (target) => `Put in ${target} reps`,
    goals: [
      [20, 100],
      [40, 200],
      [25, 125],
      [50, 250],
      [30, 150],
    ],
    valueAfter: (value) => value + 1,
  },
  minScore: {
    title: (target) => `Score ${target}% on ${MIN_NOTES} notes or more`,
    goals: [
      [85, 75],
      [95, 150],
      [90, 100],
    ],
    valueAfter: (value, rep) => (rep.notes >= MIN_NOTES ? Math.max(value, rep.scorePct) : value),
  },
  minTempo: {
    title: (target) => `Play ${MIN_NOTES} notes or more clean at ${target} BPM`,
    goals: [
      [100, 75],
      [140, 150],
      [120, 100],
      [160, 200],
    ],
    valueAfter: (value, rep) =>
      rep.notes >= MIN_NOTES && isClean(rep) ? Math.max(value, rep.tempo) : value,
  },
};

/** One challenge of each kind. */
export function challengesOf(weekStart: WeekStart): Challenge[] {
  return CHALLENGE_KINDS.map((kind) => {
    const { title, goals } = RULES[kind];
    const [target, xpReward] = goals[weekNumber(weekStart) % goals.length];
    return { id: `${weekStart}-${kind}`, weekStart, title: title(target), kind, target, xpReward };
  });
}

/** Adds a rep of the challenges' week to `byId`, and returns the XP of those that it completes. */
export function advanceChallenges(
  challenges: readonly Challenge[],
  byId: Record<string, ChallengeProgress>,
  rep: ChallengeRep,
): number {
  let rewardXp = 0;
  for (const { id, kind, target, xpReward } of challenges) {
    const before = byId[id] ?? NO_PROGRESS;
    const value = Math.min(target, RULES[kind].valueAfter(before.value, rep));
    byId[id] = { value, completed: value === target };
    if (value === target && !before.completed) rewardXp += xpReward;
  }
  return rewardXp;
}
