import { TAP_ALONG_BEATS, TAP_ALONG_TEMPO } from '../listening/tapAlong';
import { emptyMeasure } from '../music/events';
import type { Drum } from '../music/types';
import { wholePiece } from '../timeline/loop';
import { buildTimeline } from '../timeline/timeline';
import type { Timeline } from '../timeline/types';
import { DEFAULT_MIX, type Mix } from './mix';

export const CALIBRATION_MIX: Mix = { ...DEFAULT_MIX, backing: 'click' };

/** A count-in, and one pass of bare clicks to tap along with. */
export function calibrationTimeline(drum: Drum): Timeline {
  const measures = Array.from({ length: TAP_ALONG_BEATS / 4 }, () =>
    emptyMeasure({ num: 4, den: 4 }),
  );
  const parts = [{ id: drum, drum, name: drum, measures }];
  return buildTimeline(
    { title: 'Calibration', defaultTempo: TAP_ALONG_TEMPO, parts },
    {
      partId: drum,
      bassDrum: null,
      tempo: TAP_ALONG_TEMPO,
      loop: wholePiece(measures.length),
      countInMeasures: 1,
    },
  );
}
