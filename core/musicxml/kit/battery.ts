import { type Drum, DRUMS } from '../../music/types';

/** Names that can only be the drum. */
const SURE_NAMES: Record<Drum, RegExp> = {
  snare: /snare|side drum|field drum|caisses? claires?|kleine trommel|rullante|redoblante/i,
  tenors: /tenor ?(drum|line)|(marching|multi).?(tenor|tom)s?\b(?! sax)|\b(quad|quint)s?\b/i,
  bass: /bass ?dr(um|\b)|marching bass|grosses? caisses?|gro(ß|ss)e trommel|gran ?cassa|\bbombo/i,
};

/** Names that are the drum on a percussion staff, and a voice or a guitar elsewhere. */
const PERCUSSION_NAMES: Record<Drum, RegExp> = {
  snare: /\b(s\.? ?dr?|snr?|caja|caixa|tarola|tamburo)\b/i,
  tenors: /\b(t[eé]nor(e?s)?|t\.? ?dr?|tri.?toms?)\d*\b/i,
  bass: /\b(bass(es|line)?|b\.? ?dr?)\d*\b/i,
};

const VAGUE_NAME =
  /^((musicxml )?part|staff|player|perc(ussion|\.)?|battery|drum ?line|solo)?[\s\d]*$/i;

function drumNamed(name: string, isPercussion: boolean): Drum | null {
  return (
    DRUMS.find((drum) => SURE_NAMES[drum].test(name)) ??
    DRUMS.find((drum) => isPercussion && PERCUSSION_NAMES[drum].test(name)) ??
    null
  );
}

/** The drum that a part is for: by its name or, if that says nothing, by the instruments it plays. */
export function suggestDrum(
  name: string,
  instrumentNames: string[],
  isPercussion: boolean,
): Drum | null {
  if (!VAGUE_NAME.test(name)) return drumNamed(name, isPercussion);
  const drums = new Set(instrumentNames.map((each) => drumNamed(each, isPercussion)));
  drums.delete(null);
  return drums.size === 1 ? [...drums][0] : null;
}
