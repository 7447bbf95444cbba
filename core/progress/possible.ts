import { LEAST_CREDIT, scorePercent } from '../scoring/credit';
import { FREE_WITHIN_SECONDS } from '../timeline/strokes';
import type { PlayedRep } from './rep';

type ClaimedRep = Omit<PlayedRep, 'xp'>;

function countsFitScore(rep: ClaimedRep): boolean {
  const { notes, hits, missed, extra, scorePct } = rep;
  const near = rep.early + rep.late;
  return (
    hits + near + missed === notes &&
    scorePct >= scorePercent(hits + LEAST_CREDIT * near, extra, notes) &&
    scorePct <= scorePercent(hits + near, extra, notes)
  );
}

/** Each pass holds a note, and scored notes keep their distance. */
function notesFitLength({ notes, passes, lengthSeconds }: ClaimedRep): boolean {
  return passes <= notes && (notes - 1) * FREE_WITHIN_SECONDS <= lengthSeconds;
}

function measuresFitLoop({ loopStart, loopEnd, wholePiece, measureScores }: ClaimedRep): boolean {
  return (
    measureScores.length === loopEnd - loopStart + 1 &&
    measureScores.some((scorePct) => scorePct !== null) &&
    (!wholePiece || loopStart === 1)
  );
}

/** Whether some playing of some piece gives this rep. */
export function isPossibleRep(rep: ClaimedRep): boolean {
  return countsFitScore(rep) && notesFitLength(rep) && measuresFitLoop(rep);
}
