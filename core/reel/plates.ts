import { textWidth, wrapText } from '../engraving/text';
import { measureLabels } from '../music/measureLabels';
import type { RepResult } from '../scoring/types';
import { isWholePiece, loopName } from '../timeline/loop';
import type { Timeline } from '../timeline/types';
import { panel, placed, stepAt } from './sprites';
import { type Ink, type Label, REEL_HEIGHT, REEL_WIDTH, type ReelLook, type Sprite } from './types';

const PADDING = 28;
/** Video apps lay their own captions over the foot of a picture. */
const FOOT = 200;
const TITLE = { width: REEL_WIDTH, height: 112 };
const COUNT = { width: 200, height: 200, radius: 48 };
const RESULT = { width: 520, height: 280, radius: 48 };

function lettering(color: string, ...labels: Label[]): Ink {
  return { color, opacity: 1, path: '', labels };
}

function titleRow(text: string, y: number, size: number): Label {
  const room = TITLE.width - 2 * PADDING - textWidth('…', size);
  const [first = '', ...more] = wrapText(text, size, room);
  return { text: more.length > 0 ? `${first}…` : first, x: PADDING, y, size };
}

function centred(width: number, text: string, y: number, size: number): Label {
  return { text, x: (width - textWidth(text, size)) / 2, y, size };
}

function footPlate(box: typeof COUNT, look: ReelLook, ...inks: Ink[]): Sprite {
  const picture = panel(box, { color: look.plate, opacity: 0.92 }, ...inks);
  return placed(picture, (REEL_WIDTH - box.width) / 2, REEL_HEIGHT - FOOT - box.height);
}

export function titlePlate({ music, part, setup }: Timeline, look: ReelLook): Sprite {
  const { tempo, bassDrum, loop } = setup;
  const facts = [`${tempo} BPM`, bassDrum === null ? part.name : `Bass ${bassDrum}`];
  if (!isWholePiece(loop, part.measures.length)) {
    facts.push(loopName(measureLabels(part.measures), loop));
  }
  const rows = [titleRow(music.title, 54, 38), titleRow(facts.join(' · '), 92, 26)];
  const ground = { color: look.plate, opacity: 1 };
  return placed(panel(TITLE, ground, lettering(look.onPlate, ...rows)), 0, 0);
}

export function countPlates({ countIn, startSeconds }: Timeline, look: ReelLook): Sprite[] {
  return countIn.map(({ seconds, count }, i) => ({
    ...footPlate(COUNT, look, lettering(look.onPlate, centred(COUNT.width, `${count}`, 148, 140))),
    firstStep: stepAt(seconds),
    lastStep: stepAt(countIn[i + 1]?.seconds ?? startSeconds) - 1,
  }));
}

export function resultPlate({ scorePct, clean, hits, notes }: RepResult, look: ReelLook): Sprite {
  const { width } = RESULT;
  const detail = `${clean ? 'Clean · ' : ''}${hits} of ${notes} on time`;
  return footPlate(
    RESULT,
    look,
    lettering(look.brass, centred(width, `${scorePct}%`, 136, 136)),
    lettering(
      look.onPlate,
      centred(width, detail, 196, 32),
      centred(width, 'Timing scored by Tapoff', 244, 24),
    ),
  );
}
