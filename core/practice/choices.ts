import { kitSize } from '../music/kit';
import { clampTempo } from '../music/tempo';
import type { Drum, Music } from '../music/types';
import { fitLoop, wholePiece } from '../timeline/loop';
import type { Loop, RepSetup } from '../timeline/types';
import { carryTempo, countedTempos } from '../timeline/writtenTempo';

/** A tempo with the measure that it was chosen at, so that moving the loop and back restores it. */
export interface PlacedTempo {
  tempo: number;
  measureIndex: number;
}

/** What the player has picked for one piece. The piece may have been edited since. */
export interface Choices {
  partId?: string;
  bassDrum?: number | null;
  /** Null follows the whole piece, however long it grows. */
  loop?: Loop | null;
  tempo?: PlacedTempo;
  goal?: PlacedTempo;
}

interface Usual {
  drum: Drum;
  bassDrum: number | null;
  /** An exercise's own goal. */
  goalTempo?: number;
}

interface PieceSetup extends Omit<RepSetup, 'countInMeasures'> {
  goalTempo: number;
}

/** How far a ladder climbs once the goal is already behind the player. */
const USUAL_CLIMB = 20;

/** Fills in what the player has not picked, and fits the rest to the piece as it is now. */
export function setupFrom(music: Music, choices: Choices, usual: Usual): PieceSetup {
  const { parts } = music;
  const part =
    parts.find(({ id }) => id === choices.partId) ??
    parts.find(({ drum }) => drum === usual.drum) ??
    parts[0];
  const count = part.measures.length;
  const loop = choices.loop ? fitLoop(choices.loop, count) : wholePiece(count);
  const { bassDrum = usual.bassDrum } = choices;
  const hasThatDrum = part.drum === 'bass' && bassDrum !== null && bassDrum <= kitSize(part);

  const written = { tempo: countedTempos(music)(0), measureIndex: 0 };
  const atLoop = ({ tempo, measureIndex }: PlacedTempo): number =>
    carryTempo(music, tempo, Math.min(measureIndex, count - 1), loop.start - 1);
  const tempo = atLoop(choices.tempo ?? written);
  const goalTempo = atLoop(choices.goal ?? { ...written, tempo: usual.goalTempo ?? written.tempo });
  const isGoalAhead = choices.goal ? goalTempo >= tempo : goalTempo > tempo;

  return {
    partId: part.id,
    bassDrum: hasThatDrum ? bassDrum : null,
    loop,
    tempo,
    goalTempo: isGoalAhead ? goalTempo : clampTempo(tempo + USUAL_CLIMB),
  };
}
