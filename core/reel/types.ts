// Lengths are in the video's pixels, from its top left. modules/reel-composer mirrors these types.

export const REEL_WIDTH = 720;
export const REEL_HEIGHT = 1280;

/** Starts at `x`, on the baseline `y`. */
export interface Label {
  text: string;
  x: number;
  y: number;
  size: number;
}

/** All that a sprite draws in one colour. */
export interface Ink {
  /** #RRGGBB. */
  color: string;
  opacity: number;
  /** SVG path data to fill, with the commands M, m, l, q, c and z only. It may be empty. */
  path: string;
  labels: Label[];
}

export interface Picture {
  width: number;
  height: number;
  /** Pixels to a unit of its paths. */
  pathScale: number;
  inks: Ink[];
}

/** A picture that is shown from one step to another, both included. */
export interface Sprite extends Picture {
  firstStep: number;
  lastStep: number;
  /** Its top left corner at each step from the first. It stays where a list ends. */
  xs: number[];
  ys: number[];
  /** Only what lies between these two heights shows. */
  clipTop: number;
  clipBottom: number;
}

/** Everything that goes over the camera's picture, from the back to the front. */
export interface Overlay {
  fontFamily: string;
  /** Step 0 is the video's start. */
  stepsPerSecond: number;
  sprites: Sprite[];
}

export type ReelLook = Record<
  'fontFamily' | 'paper' | 'ink' | 'inkFaint' | 'playhead' | 'plate' | 'onPlate',
  string
>;
