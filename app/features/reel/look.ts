import type { ReelLook } from '@/core/reel/types';
import { font } from '@/theme';
import { LIGHT } from '@/theme/palette';

/** A reel is seen outside the app, so it looks the same whatever the theme. */
export const REEL_LOOK: ReelLook = {
  fontFamily: font.strong,
  paper: LIGHT.paper,
  ink: LIGHT.ink,
  inkFaint: LIGHT.inkFaint,
  playhead: LIGHT.primary,
  plate: LIGHT.banner[0],
  onPlate: LIGHT.onBanner,
};
