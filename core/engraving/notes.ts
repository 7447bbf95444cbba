import { beamCount, noteValue, valueLength, writtenLength } from '../music/events';
import { drumsStruck, isUnison, kitSize } from '../music/kit';
import type { Measure, MusicEvent, Part } from '../music/types';
import { type GlyphName, glyphOf } from './glyphs';
import { MIDDLE_LINE } from './metrics';
import { HEAD_STYLES, RESTS, symbolFor } from './symbols';

interface Head {
  y: number;
  /** Null for a unison or a rest. */
  drum: number | null;
  /** On the right of the stem, to clear the head a step below. */
  displaced: boolean;
}

/** How an event is written. Horizontal measures are from the centre of its head. */
export interface Note {
  event: MusicEvent;
  /** Its head, or its rest. */
  symbol: GlyphName;
  size: number;
  halfWidth: number;
  /** From the lowest up. */
  heads: Head[];
  graceYs: number[];
  /** The top of the highest head and the bottom of the lowest. A cue counts as full size. */
  top: number;
  bottom: number;
  /** Where the stem leaves the lowest head; null with no stem. */
  stemFoot: number | null;
  /** Beams or flags. */
  beams: number;
  isBeamed: boolean;
  dots: number;
  /** A rest for the whole measure. */
  fillsMeasure: boolean;

  // Set when its line is justified:
  x: number;
  /** Where its time ends: at the next head, or at the barline. */
  endX: number;
  /** First on its line, or first after a time signature. */
  followsSign: boolean;
  faint: boolean;
}

/** A line's notes, for the marks that run from one to another. */
export interface NoteLine {
  notes: Note[];
  /** Also knows the events just before and after the line. */
  eventAt: (index: number) => MusicEvent | undefined;
}

const WHOLE = { base: 4, dots: 0 };
const MAX_BEAMS = 6;
const CUE_SIZE = 0.68;
const SNARE_Y = 1.5;
const TENOR_YS = [0.5, 1.5, 2.5, 3.5, -0.5, -1];
const TOP_BASS_Y = -0.5;
const MAX_BASSES_ON_SPACES = 6;

export function drumY(drum: number, part: Part): number {
  if (part.drum === 'snare') return SNARE_Y;
  if (part.drum === 'tenors') return TENOR_YS[Math.min(drum, TENOR_YS.length) - 1];
  return TOP_BASS_Y + (drum - 1) * (kitSize(part) > MAX_BASSES_ON_SPACES ? 0.5 : 1);
}

function drumHeads(event: MusicEvent, part: Part): Head[] {
  const heads = drumsStruck(event, part).map((drum) => ({
    y: drumY(drum, part),
    drum,
    displaced: false,
  }));
  if (heads.length > 1) heads.sort((a, b) => b.y - a.y);
  for (let i = 1; i < heads.length; i++) {
    heads[i].displaced = heads[i - 1].y - heads[i].y < 1 && !heads[i - 1].displaced;
  }
  return heads;
}

export function noteOf(event: MusicEvent, part: Part, fillsMeasure = false): Note {
  const value = fillsMeasure ? WHOLE : noteValue(writtenLength(event));
  const unison = !event.rest && isUnison(event, part);
  const style =
    HEAD_STYLES[event.rim ? 'shot' : (event.click ?? (unison && !event.cue ? 'slash' : 'plain'))];
  const symbol = symbolFor(value.base, event.rest ? RESTS : style.symbols);
  const size = (event.cue ? CUE_SIZE : 1) * (unison ? style.unisonSize : 1);
  const heads =
    event.rest || unison
      ? [{ y: symbol === 'restWhole' ? 1 : MIDDLE_LINE, drum: null, displaced: false }]
      : drumHeads(event, part);
  const highestY = heads[heads.length - 1].y;
  const { top, right, bottom } = glyphOf(symbol, size);

  return {
    event,
    symbol,
    size,
    halfWidth: right / 2,
    heads,
    graceYs:
      event.graces && !event.rest
        ? event.graces.map(({ drum }) => (drum ? drumY(drum, part) : highestY))
        : [],
    top: highestY + Math.min(top, -0.5),
    bottom: heads[0].y + Math.max(bottom, 0.5),
    stemFoot: event.rest || value.base >= WHOLE.base ? null : heads[0].y + style.stemY * size,
    beams: Math.min(beamCount(value), MAX_BEAMS),
    isBeamed: false,
    dots: value.dots,
    fillsMeasure,
    x: 0,
    endX: 0,
    followsSign: false,
    faint: false,
  };
}

/** A silent pickup shows its true length, when one rest can. */
function isMeasureRest({ events, length }: Measure): boolean {
  if (events.length !== 1 || !events[0].rest) return false;
  return length === undefined || valueLength(noteValue(length)) !== length;
}

export function notesOf(measure: Measure, part: Part): Note[] {
  const fillsMeasure = isMeasureRest(measure);
  return measure.events.map((event) => noteOf(event, part, fillsMeasure));
}
