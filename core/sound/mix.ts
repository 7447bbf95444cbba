export type Backing = 'line' | 'click';

export const SUBDIVISIONS = ['beats', 'eighths', 'triplets', 'sixteenths'] as const;
export type Subdivision = (typeof SUBDIVISIONS)[number];

/** What the player hears. Levels run from 0 to 1. */
export interface Mix {
  backing: Backing;
  subdivision: Subdivision;
  clickLevel: number;
  lineLevel: number;
  ownLevel: number;
}

export const DEFAULT_MIX: Mix = {
  backing: 'line',
  subdivision: 'beats',
  clickLevel: 0.8,
  lineLevel: 0.8,
  ownLevel: 0.5,
};
