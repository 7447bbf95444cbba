import { articulationsHeight } from './marks/articulations';
import { CAPTION_DESCENT, CAPTION_ROW_HEIGHT } from './marks/captions';
import { DYNAMIC_ASCENT, DYNAMIC_DESCENT } from './marks/dynamics';
import { gracesBottom, gracesTop } from './marks/graces';
import { lowestTip } from './marks/stems';
import { STICKING_SIZE, stickingLeft } from './marks/sticking';
import { TIE_DEPTH } from './marks/ties';
import { type Bracket, TUPLET_ROW_HEIGHT } from './marks/tuplets';
import { BEAM_PITCH, LOWEST_BEAM, MARK_LANE_HEIGHT, STAFF_HEIGHT } from './metrics';
import type { Note } from './notes';
import { ASCENT, DESCENT } from './text';

/** What a measure holds above and below its staff. */
export interface Reach {
  notesTop: number;
  notesBottom: number;
  articulationsHeight: number;
  tupletRows: number;
  hasSticking: boolean;
  hasDynamics: boolean;
}

/** The y of each kind of mark on a line. For those in rows, the lowest row's baseline. */
export interface Lanes {
  top: number;
  captions: number;
  tuplets: number;
  articulations: number;
  beams: number;
  timingMarks: number;
  sticking: number;
  dynamics: number;
  bottom: number;
}

const ABOVE_BEAMS = 0.45;
const BELOW_NOTES = 0.15;
/** Enough that the sticking reads with its own staff, and not with the next line's accents. */
const LINE_MARGIN = 0.7;

export function reachOf(notes: Note[], brackets: Bracket[], hasTies: boolean): Reach {
  const beamsRoom = BEAM_PITCH * notes.reduce((most, { beams }) => Math.max(most, beams), 0);
  const reach: Reach = {
    notesTop: LOWEST_BEAM,
    notesBottom: STAFF_HEIGHT,
    articulationsHeight: 0,
    tupletRows: brackets.reduce((rows, { row }) => Math.max(rows, row + 1), 0),
    hasSticking: false,
    hasDynamics: false,
  };
  for (const note of notes) {
    const { event } = note;
    reach.notesTop = Math.min(reach.notesTop, lowestTip(note));
    reach.notesBottom = Math.max(
      reach.notesBottom,
      note.bottom + (hasTies && !event.rest ? TIE_DEPTH : 0),
    );
    if (note.graceYs.length > 0) {
      reach.notesTop = Math.min(reach.notesTop, gracesTop(note) - beamsRoom);
      reach.notesBottom = Math.max(reach.notesBottom, gracesBottom(note));
    }
    reach.articulationsHeight = Math.max(reach.articulationsHeight, articulationsHeight(event));
    reach.hasSticking ||= stickingLeft(note) > 0;
    reach.hasDynamics ||= !!(event.dynamic || event.hairpin);
  }
  return reach;
}

/** Stacks only the lanes that these measures use. */
export function lanesOf(reaches: Reach[], captionRows: number, scale: number): Lanes {
  const most = (valueOf: (reach: Reach) => number): number => Math.max(...reaches.map(valueOf));
  const beams = Math.min(...reaches.map((reach) => reach.notesTop));
  const articulations = beams - ABOVE_BEAMS;
  const tuplets = articulations - most((reach) => reach.articulationsHeight);
  const captionsBottom = tuplets - most((reach) => reach.tupletRows) * TUPLET_ROW_HEIGHT;

  // Timing marks keep their size on a line that is scaled down.
  const markLane = MARK_LANE_HEIGHT / scale;
  const marksBottom = most((reach) => reach.notesBottom) + BELOW_NOTES + markLane;
  const sticking = marksBottom + ASCENT * STICKING_SIZE;
  const hasSticking = reaches.some((reach) => reach.hasSticking);
  const stickingBottom = hasSticking ? sticking + DESCENT * STICKING_SIZE : marksBottom;
  const dynamics = stickingBottom + DYNAMIC_ASCENT;
  const hasDynamics = reaches.some((reach) => reach.hasDynamics);
  return {
    top: captionsBottom - captionRows * CAPTION_ROW_HEIGHT - LINE_MARGIN,
    captions: captionsBottom - CAPTION_DESCENT,
    tuplets,
    articulations,
    beams,
    timingMarks: marksBottom - markLane / 2,
    sticking,
    dynamics,
    bottom: (hasDynamics ? dynamics + DYNAMIC_DESCENT : stickingBottom) + LINE_MARGIN,
  };
}
