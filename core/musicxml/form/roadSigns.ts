import { child, childrenNamed, type XmlElement } from '../file/xml';
import { tidy } from '../text';

/** What one measure says about the order of play. Segnos and codas have names, often empty. */
export interface RoadSigns {
  startsRepeat?: true;
  endsRepeat?: true;
  /** How often the repeat that ends here is played in all. */
  times?: number;
  /** The same when it is only typed, as "4x". */
  typedTimes?: number;
  /** The passes on which the ending that starts here is played. */
  startsEnding?: number[];
  endsEnding?: true;
  segno?: string;
  coda?: string;
  toCoda?: string;
  dalSegno?: string;
  daCapo?: string;
  fine?: string;
}

/** Each sign, its attribute on `<sound>`, and its words for exporters that write only those. */
const JUMP_SIGNS = [
  ['daCapo', 'dacapo', /^(D\.? ?C\.?|da capo)( ?al .*)?$/i],
  ['dalSegno', 'dalsegno', /^(D\.? ?S\.?|dal segno)( ?al .*)?$/i],
  ['toCoda', 'tocoda', /^(to|al) coda\b/i],
  ['coda', 'coda', /^\W*coda\W*$/i],
  ['segno', 'segno', /^segno$/i],
  ['fine', 'fine', /^fine\.?$/i],
] as const;

const TYPED_TIMES = /^\(?(?:play |repeat )?(?:(\d+) ?(?:x|times)|x ?(\d+))\)?$/i;
const MAX_ENDING_NUMBER = 99;

/** Whether unfolding does what these words say, so that they no longer belong on the page. */
export function isRoadSign(text: string): boolean {
  return JUMP_SIGNS.some(([, , words]) => words.test(text)) || TYPED_TIMES.test(text);
}

/** "1, 2" or "1.–3." as a list. */
function passesIn(text: string): number[] {
  return [...tidy(text).matchAll(/(\d+)(?:[. ]*[-–] ?(\d+))?/g)].flatMap(
    ([, first, last = first]) => {
      const length = Math.min(Number(last), MAX_ENDING_NUMBER) - Number(first) + 1;
      return Array.from({ length }, (_, i) => Number(first) + i);
    },
  );
}

function readBarline(barline: XmlElement, road: RoadSigns[], index: number): void {
  const { location } = barline.attributes;
  const before = road[location === 'left' ? index - 1 : index] ?? {};
  const after = road[location === 'right' ? index + 1 : index] ?? {};
  for (const { name, attributes, text } of barline.children) {
    if (name === 'segno' || name === 'coda') road[index][name] ??= '';
    else if (name === 'repeat' && attributes.direction === 'forward') after.startsRepeat = true;
    else if (name === 'repeat') {
      before.endsRepeat = true;
      if (Number(attributes.times) > 0) before.times = Number(attributes.times);
    } else if (name === 'ending' && attributes.type === 'start') {
      road[index].startsEnding ??= passesIn(/^\d/.test(text) ? text : (attributes.number ?? ''));
    } else if (name === 'ending') before.endsEnding = true;
  }
}

function readJumps(direction: XmlElement, signs: RoadSigns): void {
  const sound = direction.name === 'sound' ? direction : child(direction, 'sound');
  const played = JUMP_SIGNS.filter(
    ([, attribute]) => (sound?.attributes[attribute] ?? 'no') !== 'no',
  );
  for (const [sign, attribute] of played) signs[sign] = sound?.attributes[attribute];
  if (played.length > 0) return;

  const printed = childrenNamed(direction, 'direction-type').flatMap(({ children }) => children);
  const text = tidy(printed.map((each) => each.text).join(' '));
  const found = JUMP_SIGNS.find(
    ([sign, , words]) => words.test(text) || printed.some(({ name }) => name === sign),
  );
  if (found) signs[found[0]] ??= '';
  const times = TYPED_TIMES.exec(text);
  if (times) signs.typedTimes = Number(times[1] ?? times[2]);
}

/** Adds one part's signs in a measure to those of the score: many are printed on one staff only. */
export function addRoadSigns(measure: XmlElement, road: RoadSigns[], index: number): void {
  for (const element of measure.children) {
    if (element.name === 'barline') readBarline(element, road, index);
    else readJumps(element, road[index]);
  }
}
