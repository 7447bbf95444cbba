import type { RepResult } from '../scoring/types';
import type { Timeline } from '../timeline/types';
import { countPlates, resultPlate, titlePlate } from './plates';
import { scoreBand } from './scoreBand';
import { FOR_GOOD, stepAt, STEPS_PER_SECOND } from './sprites';
import type { Overlay, ReelLook } from './types';

/** What the preview and the saved video both draw over the camera. */
export function overlayOf(timeline: Timeline, passes: number, look: ReelLook): Overlay {
  const title = titlePlate(timeline, look);
  return {
    fontFamily: look.fontFamily,
    stepsPerSecond: STEPS_PER_SECOND,
    sprites: [
      title,
      ...scoreBand(timeline, passes, title.height, look),
      ...countPlates(timeline, look),
    ],
  };
}

/** Holds the score where the rep ended, and brings up the result if the rep counted. */
export function withEnding(
  overlay: Overlay,
  repSeconds: number,
  result: RepResult,
  look: ReelLook,
): Overlay {
  const endStep = stepAt(repSeconds);
  const sprites = overlay.sprites
    .filter(({ firstStep }) => firstStep <= endStep)
    .map((sprite) => {
      if (sprite.lastStep < endStep) return sprite;
      const played = (values: number[]): number[] =>
        values.slice(0, endStep - sprite.firstStep + 1);
      return { ...sprite, lastStep: FOR_GOOD, xs: played(sprite.xs), ys: played(sprite.ys) };
    });
  if (!result.uncounted) sprites.push({ ...resultPlate(result, look), firstStep: endStep });
  return { ...overlay, sprites };
}
