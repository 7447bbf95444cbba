import { child, childrenNamed, type XmlElement } from '../file/xml';
import { isRoadSign } from '../form/roadSigns';
import { tidy } from '../text';
import { leftOutNotice, readDynamic } from './notations';
import { isBuzzSign, type NoteWord, stickingIn } from './sticking';
import { numberedTempo, rampInWords, readMetronome, tempoInWords } from './tempoSigns';
import type { WrittenMeasure } from './types';

const TYPED_DYNAMIC = /^(p{1,4}|f{1,4}|m[pf]|s?f{1,2}p|[sr]f{1,2}z?|fz)$/;
/** Read elsewhere, or only a line that extends some words. */
const PASSED_OVER = new Set(['words', 'metronome', 'segno', 'coda', 'dashes', 'bracket']);

/** Some exporters write one as boxed words, and a boxed B is no sticking. */
function isRehearsalMark({ name, text, attributes: { enclosure = 'none' } }: XmlElement): boolean {
  return name === 'rehearsal' || (enclosure !== 'none' && /^([A-Z]{1,2}|\d+)\d?$/.test(text));
}

function readSign(sign: XmlElement, beat: number, measure: WrittenMeasure): void {
  const {
    name,
    text,
    attributes: { type },
  } = sign;
  if (name === 'dynamics') measure.staffMarks.push({ beat, dynamic: readDynamic(sign) });
  else if (isRehearsalMark(sign)) measure.rehearsal ||= tidy(text);
  else if (name === 'wedge') {
    if (type === 'continue') return;
    const hairpin = type === 'crescendo' || type === 'diminuendo' ? type : null;
    measure.staffMarks.push({ beat, hairpin });
  } else if (!PASSED_OVER.has(name)) measure.notices.push(leftOutNotice(sign));
}

/**
 * Adds a `<direction>`, or a `<sound>` on its own, to the measure.
 * Returns the words that belong to a note, which may not have been read yet.
 */
export function readDirection(
  direction: XmlElement,
  beat: number,
  measure: WrittenMeasure,
): NoteWord | null {
  const signs = childrenNamed(direction, 'direction-type').flatMap(({ children }) => children);
  for (const sign of signs) readSign(sign, beat, measure);

  const sound = direction.name === 'sound' ? direction : child(direction, 'sound');
  if (child(child(sound, 'swing'), 'first')) measure.scoreNotices.push('Swing plays straight.');

  const words = signs.filter((sign) => sign.name === 'words' && !isRehearsalMark(sign));
  const text = tidy(words.map((each) => each.text).join(' '));
  const metronome = signs.find(({ name }) => name === 'metronome');
  // The mark on the player's paper comes before the tempo that the program plays back.
  const tempo =
    (metronome && readMetronome(metronome, beat)) ??
    numberedTempo(beat, Number(sound?.attributes.tempo)) ??
    tempoInWords(text, beat, measure.meter.timeSig);
  const ramp = rampInWords(text, beat);
  if (tempo) measure.tempos.push(tempo);
  if (ramp) measure.tempos.push(ramp);
  if (tempo || ramp || !text || isRoadSign(text)) return null;

  if (stickingIn(text) || isBuzzSign(text)) return { beat, text };
  measure.staffMarks.push(TYPED_DYNAMIC.test(text) ? { beat, dynamic: text } : { beat, text });
  return null;
}
