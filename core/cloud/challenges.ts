import type { Challenge, ChallengeProgress } from '../progress/challenges';
import type { CloudDoc } from './format';

/** A week's challenges, as `challengesOf` gave them when the week began. */
export interface ChallengesDoc extends CloudDoc {
  challenges: Challenge[];
}

/** A user's week. It exists from their first rep of that week. */
export interface ChallengeProgressDoc extends CloudDoc {
  /** By challenge id. */
  progress: Record<string, ChallengeProgress>;
  /** `progress` holds exactly the week's reps whose `sequence` is at most this. */
  repCount: number;
}
