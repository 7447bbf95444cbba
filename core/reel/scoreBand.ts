import { type EngravedLine, layersOf } from '../engraving';
import { valueAt } from '../practice/keyframes';
import { loopPage, tallestRun } from '../practice/loopPage';
import { PLAYHEAD, type RollView, ScoreRoll } from '../practice/scoreRoll';
import { passStart } from '../timeline/timeline';
import type { Timeline } from '../timeline/types';
import { FOR_GOOD, panel, placed, repSecondsAt, stepAt } from './sprites';
import { type Picture, REEL_WIDTH, type ReelLook, type Sprite } from './types';

const MARGIN = 16;
/** The band takes at most a third of the picture. */
const ROOM = { widthPx: REEL_WIDTH - 2 * MARGIN, heightPx: 410 };
const WANTED_SPACE_PX = 12;

function linePicture(line: EngravedLine, spacePx: number, look: ReelLook): Picture {
  return {
    width: line.width * spacePx,
    height: line.height * spacePx,
    pathScale: spacePx,
    inks: layersOf(line.shapes).map(({ faint, d, texts }) => ({
      color: faint ? look.inkFaint : look.ink,
      opacity: 1,
      path: d,
      labels: texts.map(({ text, x, y, size }) => ({
        text,
        x: x * spacePx,
        y: y * spacePx,
        size: size * spacePx,
      })),
    })),
  };
}

/** A band of paper from `top` down, on which the loop rolls under the playhead as in Practice. */
export function scoreBand(
  timeline: Timeline,
  passes: number,
  top: number,
  look: ReelLook,
): Sprite[] {
  const { page, spacePx } = loopPage(timeline, ROOM, WANTED_SPACE_PX);
  const heightSpaces = Math.min(page.height, tallestRun(page, 2));
  const roll = new ScoreRoll(timeline, page, heightSpaces, passes);
  const height = MARGIN + Math.ceil(heightSpaces * spacePx);
  const endStep = stepAt(passStart(timeline, passes));

  const entering = (picture: Picture, step: number): Sprite => ({
    ...picture,
    firstStep: step,
    lastStep: step,
    xs: [],
    ys: [],
    clipTop: top,
    clipBottom: top + height,
  });
  const move = (sprite: Sprite, step: number, xSpaces: number, ySpaces: number): void => {
    sprite.xs.push(MARGIN + xSpaces * spacePx);
    sprite.ys.push(top + MARGIN + ySpaces * spacePx);
    sprite.lastStep = step === endStep ? FOR_GOOD : step;
  };

  const width = PLAYHEAD.width * spacePx;
  const bar = { width, height: PLAYHEAD.height * spacePx, radius: width / 2 };
  const playhead = entering(panel(bar, { color: look.playhead, opacity: 0.6 }), 0);
  const views: RollView[] = [];
  const lines: Sprite[] = [];
  for (let step = 0; step <= endStep; step++) {
    const seconds = repSecondsAt(step);
    const place = roll.placeAt(seconds);
    const view = (views[place] ??= roll.viewAt(place));
    const scrollY = valueAt(view.scrollY, seconds);
    for (const { key, line, y } of view.lines) {
      move((lines[key] ??= entering(linePicture(line, spacePx, look), step)), step, 0, y - scrollY);
    }
    const x = valueAt(view.playheadX, seconds) - PLAYHEAD.width / 2;
    move(playhead, step, x, valueAt(view.playheadY, seconds) - PLAYHEAD.above - scrollY);
  }

  const paper = panel({ width: REEL_WIDTH, height }, { color: look.paper, opacity: 0.94 });
  return [placed(paper, 0, top), ...Object.values(lines), playhead];
}
