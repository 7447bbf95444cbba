import type { FindingKind } from '../types';
import type { Sample } from './samples';

/** Words for strokes that are `ms` later than the others; negative is earlier. */
type Wording = (ms: number) => string;

/** One way to split a rep's strokes in two that may explain their errors. */
export interface Suspect {
  kind: FindingKind;
  /** 1 for the strokes that it means, 0 for the others, null where the page doesn't say. */
  share: (sample: Sample) => number | null;
  /** The evidence that it takes to name it. */
  bar: number;
  text: Wording;
  /** For when the others are the ones further from the click. Without it, nothing is said then. */
  othersText?: Wording;
}

/** Chance alone gives this much evidence about once in 200 reps. */
const USUAL_BAR = 8;
/** Loses to any other suspect that fits the same strokes as well. */
const CAUTIOUS_BAR = 8.5;

/**
 * The more measures there are, the more often some run of them looks odd by chance.
 * Where a measure is all one hand's, as in eight on a hand, the hand is named.
 */
export function measuresBar(measureCount: number): number {
  return Math.max(CAUTIOUS_BAR + 0.5, 3.5 + 3 * Math.log(measureCount));
}

export const offBy: Wording = (ms) => `${Math.round(Math.abs(ms))} ms ${ms < 0 ? 'early' : 'late'}`;
export const rushOrDrag: Wording = (ms) => (ms < 0 ? 'rush' : 'drag');
const changePace: Wording = (ms) => (ms < 0 ? 'speed up' : 'slow down');

const diddleSpacing: Wording = (ms) =>
  ms < 0
    ? 'You crush the second stroke of your diddles.'
    : 'Your diddles are too open: the second stroke is late.';

export const SUSPECTS: Suspect[] = [
  {
    kind: 'hand',
    share: ({ hand }) => (hand === null ? null : Number(hand === 'L')),
    bar: CAUTIOUS_BAR,
    text: (ms) => `Your left hand is ${offBy(ms)}.`,
    othersText: (ms) => `Your right hand is ${offBy(ms)}.`,
  },
  {
    kind: 'accent',
    share: ({ accent }) => Number(accent),
    bar: USUAL_BAR,
    text: (ms) => `Your accents are ${offBy(ms)} against your taps.`,
    othersText: (ms) => `Your taps are ${offBy(ms)} against your accents.`,
  },
  {
    kind: 'diddle',
    share: ({ diddle }) => Number(diddle === 'second'),
    bar: CAUTIOUS_BAR,
    text: diddleSpacing,
    othersText: (ms) => diddleSpacing(-ms),
  },
  {
    kind: 'diddle',
    share: ({ diddle }) => Number(diddle !== null),
    bar: CAUTIOUS_BAR,
    text: (ms) => `Your diddles are ${offBy(ms)} against your singles.`,
    othersText: (ms) => `Your singles are ${offBy(ms)} against your diddles.`,
  },
  {
    kind: 'entrance',
    share: ({ afterRest }) => Number(afterRest),
    bar: USUAL_BAR,
    text: (ms) => `You come in ${offBy(ms)} after rests.`,
    othersText: (ms) => `You ${rushOrDrag(ms)} the notes that follow each entrance.`,
  },
  {
    kind: 'drift',
    share: ({ progress }) => progress,
    bar: USUAL_BAR,
    text: (ms) => `You ${changePace(ms)} as the rep goes on.`,
    othersText: (ms) => `You start ${offBy(ms)}, then settle in.`,
  },
  {
    kind: 'drift',
    share: ({ inLastPass }) => Number(inLastPass),
    bar: CAUTIOUS_BAR,
    text: (ms) => `You ${changePace(ms)} in the last pass.`,
    othersText: (ms) => `You ${rushOrDrag(ms)} until the last pass.`,
  },
];
