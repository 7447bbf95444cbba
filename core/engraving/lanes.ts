import { articulationsHeight } from './marks/articulations';
import { CAPTION_DESCENT, CAPTION_ROW_HEIGHT, type PlacedCaption } from './marks/captions';
import { DYNAMIC_ASCENT, DYNAMIC_DESCENT } from './marks/dynamics';
import { hasSticking, STICKING_SIZE } from './marks/sticking';
import { TUPLET_ROW_HEIGHT } from './marks/tuplets';
import { MARK_LANE_HEIGHT } from './metrics';
import { ASCENT, DESCENT } from './text';
import type { PageMeasure } from './types';

interface LineContent {
  measures: PageMeasure[];
  captions: PlacedCaption[];
  notesTop: number;
  notesBottom: number;
  scale: number;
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
const BELOW_NOTES = 0.1;

/** Stacks only the lanes that the line uses. */
export function lanesOf({ measures, captions, notesTop, notesBottom, scale }: LineContent): Lanes {
  let articulationsLane = 0;
  let tupletRows = 0;
  let usesSticking = false;
  let usesDynamics = false;
  for (const { measure } of measures) {
    for (const event of measure.events) {
      articulationsLane = Math.max(articulationsLane, articulationsHeight(event));
      if (event.tuplets) tupletRows = Math.max(tupletRows, event.tuplets.length);
      usesSticking ||= hasSticking(event);
      usesDynamics ||= !!(event.dynamic || event.hairpin);
    }
  }
  const captionRows = captions.reduce((rows, { row }) => Math.max(rows, row + 1), 0);

  const articulations = notesTop - ABOVE_BEAMS;
  const tuplets = articulations - articulationsLane;
  const captionsBottom = tuplets - tupletRows * TUPLET_ROW_HEIGHT;

  // Timing marks keep their size on a line that is scaled down.
  const markLane = MARK_LANE_HEIGHT / scale;
  const marksBottom = notesBottom + BELOW_NOTES + markLane;
  const sticking = marksBottom + ASCENT * STICKING_SIZE;
  const stickingBottom = usesSticking ? sticking + DESCENT * STICKING_SIZE : marksBottom;
  const dynamics = stickingBottom + DYNAMIC_ASCENT;
  return {
    top: captionsBottom - captionRows * CAPTION_ROW_HEIGHT,
    captions: captionsBottom - CAPTION_DESCENT,
    tuplets,
    articulations,
    beams: notesTop,
    timingMarks: marksBottom - markLane / 2,
    sticking,
    dynamics,
    bottom: usesDynamics ? dynamics + DYNAMIC_DESCENT : stickingBottom,
  };
}
