import type { Drum, StrokeKind } from '../../music/types';
import type { Sound } from '../types';

/** Instrument names that say how a note is played. The first match wins. */
const NAMED_STROKES: [RegExp, StrokeKind][] = [
  [/\bduts?\b|metronome|sticks? (in|out)\b|clap|vocal/i, 'cue'],
  [/shot|\bgock/i, 'shot'],
  [/(stick|mallet) ?click|^sticks$/i, 'stick'],
  [/\brims?\b|(side|cross).?stick|shell|harness|\bstand\b/i, 'rim'],
  [/buzz|crush|press/i, 'buzz'],
];

const PLAIN_NAME = /\bhits?\b|snare|drum|tenor|bass|spock|\btom|brush|\brods?\b|unison/i;
const MUTED_NAME = /mute|muffle/i;
const ACCESSORY_NAME = /cymbal|hi(gh)?.?hat|bell|block|agogo|crash|\bride\b|tambourine|triangle/i;
const CROSSED_HEADS = new Set(['x', 'cross', 'circle-x', 'slashed', 'back slashed']);

/** Something mounted on the drum, such as a cowbell. */
export function isAccessory({ name }: Sound): boolean {
  return ACCESSORY_NAME.test(name);
}

export function isWrittenAsUnison({ name, head }: Sound): boolean {
  return /unison/i.test(name) || head === 'slash';
}

/** How a sound is played. The instrument's name comes before the notehead, on which kits differ. */
export function guessStroke(sound: Sound, drum: Drum): { stroke: StrokeKind; isSure: boolean } {
  const { name, head } = sound;
  if (head === 'cue' || head === 'hidden' || /visual/i.test(name))
    return { stroke: 'cue', isSure: false };
  const named = NAMED_STROKES.find(([pattern]) => pattern.test(name));
  if (named) return { stroke: named[1], isSure: true };
  if (isAccessory(sound)) return { stroke: 'rim', isSure: false };
  if (MUTED_NAME.test(name)) return { stroke: 'hit', isSure: true };
  if (CROSSED_HEADS.has(head)) return { stroke: drum === 'bass' ? 'rim' : 'shot', isSure: false };
  const isPlainHead = head === 'normal' || (drum === 'bass' && isWrittenAsUnison(sound));
  return { stroke: 'hit', isSure: isPlainHead && (name === '' || PLAIN_NAME.test(name)) };
}
