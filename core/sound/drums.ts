import { kitSize } from '../music/kit';
import type { Drum, MusicEvent, Part } from '../music/types';
import type { TimedStroke } from '../timeline/types';
import { isForced } from './dynamics';
import { BASS_SAMPLES, type SampleName, type Sound, TENOR_SAMPLES } from './samples';

const HEIGHTS = { marcato: 1.15, accent: 1, tenuto: 0.6, tap: 0.35, grace: 0.15 };
const GRACE_GAP_SECONDS = 0.024;
const RIMS: Record<Drum, SampleName> = { snare: 'snareRim', tenors: 'tenorRim', bass: 'bassRim' };

/** A snare's buzz is held by pressing in again; the other drums bounce. */
const BUZZES: Record<Drum, { gapSeconds: number; share: number }> = {
  snare: { gapSeconds: 0.11, share: 0.6 },
  tenors: { gapSeconds: 0.03, share: 0.4 },
  bass: { gapSeconds: 0.04, share: 0.35 },
};

export type Stroke = Pick<TimedStroke, 'seconds' | 'lengthSeconds' | 'event' | 'strokeIndex'>;

function heightOf({ event, strokeIndex }: Stroke): number {
  if (strokeIndex > 0) return HEIGHTS.tap;
  if (event.marcato) return HEIGHTS.marcato;
  if (event.accent || event.rim || isForced(event.dynamic)) return HEIGHTS.accent;
  return event.tenuto ? HEIGHTS.tenuto : HEIGHTS.tap;
}

function headOf(part: Part, drumNumber: number): SampleName {
  const size = kitSize(part);
  const index = Math.min(drumNumber, size) - 1;
  if (part.drum === 'snare') return 'snare';
  if (part.drum === 'tenors') return TENOR_SAMPLES[index];
  return BASS_SAMPLES[Math.floor(((index + 0.5) * BASS_SAMPLES.length) / size)];
}

function samplesOf(
  { drum }: Part,
  event: MusicEvent,
  heads: SampleName[],
  isShot: boolean,
): SampleName[] {
  if (event.click) return [event.click === 'stick' ? 'stickClick' : RIMS[drum]];
  if (drum !== 'snare') return isShot ? [...heads, RIMS[drum]] : heads;
  if (isShot) return ['snareShot'];
  return event.buzz ? ['snareBuzz'] : heads;
}

/** One stroke, with its grace notes and bounces, on some or all of its note's drums. Forte is 1. */
export function addStrokeSounds(
  sounds: Sound[],
  part: Part,
  stroke: Stroke,
  drums: number[],
  level: number,
): void {
  if (drums.length === 0 || level === 0) return;
  const { event, seconds, lengthSeconds, strokeIndex } = stroke;
  const isWholeLine = part.drum === 'bass' && drums.length > 3;
  const heads: SampleName[] = isWholeLine
    ? ['bassUnison']
    : drums.map((drum) => headOf(part, drum));
  const strike = (at: number, height: number, samples: SampleName[]): void => {
    const gain = (level * height) / Math.sqrt(samples.length);
    for (const sample of samples) sounds.push({ seconds: at, sample, gain });
  };

  if (strokeIndex === 0) {
    event.graces?.forEach(({ drum }, i, { length }) =>
      strike(seconds - (length - i) * GRACE_GAP_SECONDS, HEIGHTS.grace, [
        drum ? headOf(part, drum) : heads[0],
      ]),
    );
  }
  strike(seconds, heightOf(stroke), samplesOf(part, event, heads, event.rim && strokeIndex === 0));
  if (!event.buzz) return;

  const { gapSeconds, share } = BUZZES[part.drum];
  const count = Math.round(lengthSeconds / gapSeconds);
  const bounce = samplesOf(part, event, heads, false);
  for (let i = 1; i < count; i++)
    strike(seconds + (i * lengthSeconds) / count, share * HEIGHTS.tap, bounce);
}
