// Measures that several marks share, in staff spaces. The staff's top line is at y = 0.

export const STAFF_HEIGHT = 4;
export const MIDDLE_LINE = 2;

/** Bravura's engraving defaults, but for a lighter staff, which lets small notes stand out. */
export const THICKNESS = {
  staffLine: 0.09,
  stem: 0.13,
  beam: 0.5,
  thinLine: 0.14,
  barline: 0.16,
  finalBarline: 0.5,
  tie: 0.22,
} as const;

/** From the top of one beam to the top of the next. */
export const BEAM_PITCH = 0.75;

/** Beams sit at least this far above the staff. */
export const LOWEST_BEAM = -2;

/** The lane that `EngravedLine.markY` is the centre of. */
export const MARK_LANE_HEIGHT = 1.3;
