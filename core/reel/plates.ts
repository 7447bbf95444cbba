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

type Row = Omit<Label, 'x'>;

function lettering(look: ReelLook, labels: Label[]): Ink {
  return { color: look.onPlate, opacity: 1, path: '', labels };
}

function titleRow(text: string, y: number, size: number): Label {
  const room = TITLE.width - 2 * PADDING - textWidth('…', size);
  const [first = '', ...more] = wrapText(text, size, room);
  return { text: more.length > 0 ? `${first}…` : first, x: PADDING, y, size };
}

function footPlate(box: typeof COUNT, look: ReelLook, ...rows: Row[]): Sprite {
  const labels = rows.map((row) => ({
    ...row,
    x: (box.width - textWidth(row.text, row.size)) / 2,
  }));
  const picture = panel(box, { color: look.plate, opacity: 0.92 }, lettering(look, labels));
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
  return placed(panel(TITLE, ground, lettering(look, rows)), 0, 0);
}

export function countPlates({ countIn, startSeconds }: Timeline, look: ReelLook): Sprite[] {
  return countIn.map(({ seconds, count }, i) => ({
    ...footPlate(COUNT, look, { text: `${count}`, y: 148, size: 140 }),
    firstStep: stepAt(seconds),
    lastStep: stepAt(countIn[i + 1]?.seconds ?? startSeconds) - 1,
  }));
}

export function resultPlate({ scorePct, clean, hits, notes }: RepResult, look: ReelLook): Sprite {
  const detail = `${clean ? 'Clean · ' : ''}${hits} of ${notes} on time`;
  return footPlate(
    RESULT,
    look,
    { text: `${scorePct}%`, y: 136, size: 136 },
    { text: detail, y: 196, size: 32 },
    { text: 'Timing scored by Tapoff', y: 244, size: 24 },
  );
}
