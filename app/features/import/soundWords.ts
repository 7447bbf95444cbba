import type { Drum, SoundMeaning, StrokeKind } from '@/core/music/types';
import { MAIN_TENORS } from '@/core/musicxml/kit/drumNumbers';
import type { Sound } from '@/core/musicxml/types';

export const STROKE_NAMES: Record<StrokeKind, string> = {
  hit: 'Hit',
  shot: 'Shot',
  rim: 'Rim',
  stick: 'Stick click',
  buzz: 'Buzz',
  cue: 'Cue',
};

/** From the bottom line up. */
const PLACES = [
  ...[
    'on the bottom line',
    'in the bottom space',
    'on the 2nd line',
    'in the 2nd space',
    'on the middle line',
  ],
  ...['in the 3rd space', 'on the 4th line', 'in the top space', 'on the top line'],
];
const TOP_LINE = 4;
const PLAIN_HEAD_NAMES =
  /^(x|cross|circle-x|diamond|slash(ed)?|square|(inverted )?triangle|cue|hidden)$/;

function placeText(height: number): string {
  const steps = Math.abs(height) - TOP_LINE;
  if (steps <= 0) return PLACES[height + TOP_LINE];
  return `${steps === 1 ? 'just' : `${steps} steps`} ${height > 0 ? 'above' : 'below'} the staff`;
}

/** How the file writes a sound: "X note in the 3rd space, named “Rim Shot”". */
export function soundText({ head, height, name }: Sound): string {
  const shape = head === 'normal' ? 'plain' : PLAIN_HEAD_NAMES.test(head) ? head : 'shaped';
  const look = `${shape[0].toUpperCase()}${shape.slice(1)} note ${placeText(height)}`;
  return name ? `${look}, named “${name}”` : look;
}

export function drumText(drumNumber: number | null, drum: Drum): string {
  if (drumNumber === null) return 'Unison';
  const isSpock = drum === 'tenors' && drumNumber > MAIN_TENORS;
  return isSpock ? `Spock ${drumNumber - MAIN_TENORS}` : `Drum ${drumNumber}`;
}

/** "Shot" or "Drum 2 · Shot". */
export function meaningText({ stroke, drumNumber }: SoundMeaning, drum: Drum): string {
  if (stroke === 'cue') return 'Cue, not scored';
  return drum === 'snare'
    ? STROKE_NAMES[stroke]
    : `${drumText(drumNumber, drum)} · ${STROKE_NAMES[stroke]}`;
}
