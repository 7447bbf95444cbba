import { LEAD_IN_SECONDS } from './length';
import { type Ink, type Picture, REEL_HEIGHT, type Sprite } from './types';

/** Twice a camera's frame rate, so that every frame has a step near it. */
export const STEPS_PER_SECOND = 60;
/** The greatest step that the native module can hold. */
export const FOR_GOOD = 2 ** 31 - 1;

export function stepAt(repSeconds: number): number {
  'worklet';
  return Math.max(0, Math.round((repSeconds + LEAD_IN_SECONDS) * STEPS_PER_SECOND));
}

export function repSecondsAt(step: number): number {
  return step / STEPS_PER_SECOND - LEAD_IN_SECONDS;
}

/** Null while the sprite is not shown. */
export function cornerAt(sprite: Sprite, step: number): { x: number; y: number } | null {
  'worklet';
  const { firstStep, lastStep, xs, ys } = sprite;
  if (step < firstStep || step > lastStep) return null;
  const index = step - firstStep;
  return { x: xs[Math.min(index, xs.length - 1)], y: ys[Math.min(index, ys.length - 1)] };
}

/** A picture that stands in one place throughout. */
export function placed(picture: Picture, x: number, y: number): Sprite {
  const clip = { clipTop: 0, clipBottom: REEL_HEIGHT };
  return { ...picture, ...clip, firstStep: 0, lastStep: FOR_GOOD, xs: [x], ys: [y] };
}

/** A filled box with rounded corners, and whatever is drawn on it. */
export function panel(
  { width, height, radius: r = 0 }: { width: number; height: number; radius?: number },
  ground: Pick<Ink, 'color' | 'opacity'>,
  ...inks: Ink[]
): Picture {
  const [across, down] = [width - 2 * r, height - 2 * r];
  const path =
    `M${r} 0l${across} 0q${r} 0 ${r} ${r}l0 ${down}q0 ${r} ${-r} ${r}` +
    `l${-across} 0q${-r} 0 ${-r} ${-r}l0 ${-down}q0 ${-r} ${r} ${-r}z`;
  return { width, height, pathScale: 1, inks: [{ ...ground, path, labels: [] }, ...inks] };
}
