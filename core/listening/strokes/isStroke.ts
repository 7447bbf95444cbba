import type { Drum } from '../../music/types';
import type { Rise } from './riseMeter';

/** Every stroke stands this far above the noise floor in some band. */
const LEAST_OVER_FLOOR_DB = 12;
/** The fewer tones a drum has, the more its ring wavers by itself. */
const LEAST_RISE_DB: Record<Drum, number> = { snare: 1.05, tenors: 1.2, bass: 1.7 };

/** After this long a rest, an attack must be the sharper, the nearer it is to the noise. */
const REST_SECONDS = 2.5;
const BARELY_OVER_FLOOR_DB = 12;
const SHARP_RISE_DB = 7;
const SHARPNESS_PER_DB = 0.5;

/** Each decibel by which an attack is softer than a usual tap asks for a little more rise. */
const TAP_SOFTER_DB = 12;
const RISE_PER_SOFTER_DB = 0.05;

/** An attack this much softer than the playing is the room, unless it is far above the noise. */
const MOST_SOFTER_DB = 23;
const FAR_OVER_FLOOR_DB = 30;
/** No hand plays this far under its own accents, however quiet the room. */
const UNPLAYABLY_SOFTER_DB = 35;

/** `softerDb` is how far the attack is under the recent accents. */
export function isStroke(drum: Drum, rise: Rise, softerDb: number, restSeconds: number): boolean {
  const { riseDb, overFloorDb, clearestBandDb } = rise;
  if (clearestBandDb < LEAST_OVER_FLOOR_DB || softerDb > UNPLAYABLY_SOFTER_DB) return false;
  if (softerDb > MOST_SOFTER_DB && overFloorDb < FAR_OVER_FLOOR_DB) return false;
  const sharpDb =
    SHARP_RISE_DB - SHARPNESS_PER_DB * Math.max(0, overFloorDb - BARELY_OVER_FLOOR_DB);
  if (restSeconds > REST_SECONDS && riseDb < sharpDb) return false;
  return riseDb >= LEAST_RISE_DB[drum] + RISE_PER_SOFTER_DB * Math.max(0, softerDb - TAP_SOFTER_DB);
}
