import type { Drum, MusicEvent, Part } from './types';

export const DRUM_NAMES: Record<Drum, string> = {
  snare: 'Snare',
  tenors: 'Tenors',
  bass: 'Bass',
};

const USUAL_KIT_SIZE: Record<Drum, number> = { snare: 1, tenors: 6, bass: 5 };

type Kit = Pick<Part, 'drum' | 'drumCount'>;

export function kitSize({ drum, drumCount }: Kit): number {
  return drumCount ?? USUAL_KIT_SIZE[drum];
}

export function allDrums(kit: Kit): number[] {
  return Array.from({ length: kitSize(kit) }, (_, i) => i + 1);
}

/** The drums that a note strikes. A bass note that names none is a unison. */
export function drumsStruck(event: MusicEvent, kit: Kit): number[] {
  return event.drums ?? (kit.drum === 'bass' ? allDrums(kit) : [event.tenorDrum ?? 1]);
}

export function isUnison(event: MusicEvent, kit: Kit): boolean {
  return kit.drum === 'bass' && (!event.drums || event.drums.length === kitSize(kit));
}

/** The fields that store `drums` on a note: the inverse of `drumsStruck`. */
export function drumFields(
  drums: readonly number[],
  kit: Kit,
): Pick<MusicEvent, 'tenorDrum' | 'drums'> {
  const sorted = [...new Set(drums)].sort((a, b) => a - b);
  if (kit.drum === 'snare' || sorted.length === 0) return {};
  if (kit.drum === 'bass') return sorted.length === kitSize(kit) ? {} : { drums: sorted };
  return sorted.length === 1 ? { tenorDrum: sorted[0] } : { tenorDrum: sorted[0], drums: sorted };
}

/** Whether the player of one bass drum, or of the whole part when it is null, plays this note. */
export function isPlayedOn(event: MusicEvent, bassDrum: number | null): boolean {
  return bassDrum === null || !event.drums || event.drums.includes(bassDrum);
}
