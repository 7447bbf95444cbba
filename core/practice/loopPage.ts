import { layOutPage, type Page } from '../engraving';
import type { Timeline } from '../timeline/types';

export interface ViewSize {
  widthPx: number;
  heightPx: number;
}

const SMALLEST_SPACE_PX = 3;
const SHRINK = 0.92;

/** The greatest height that this many lines in a row take, going round the loop. */
export function tallestRun({ lines }: Page, count: number): number {
  const runFrom = (first: number): number => {
    let height = 0;
    for (let i = 0; i < count; i++) height += lines[(first + i) % lines.length].height;
    return height;
  };
  return Math.max(...lines.map((_, first) => runFrom(first)));
}

/** The loop's measures, at the wanted size or as near as leaves the next line in view. */
export function loopPage(
  { part, setup }: Timeline,
  { widthPx, heightPx }: ViewSize,
  wantedSpacePx: number,
): { page: Page; spacePx: number } {
  const { loop, bassDrum } = setup;
  const shown = { firstIndex: loop.start - 1, lastIndex: loop.end - 1, bassDrum };
  for (let spacePx = wantedSpacePx; ;) {
    const page = layOutPage(part, { ...shown, widthSpaces: widthPx / spacePx });
    const fittingPx = heightPx / Math.min(page.height, tallestRun(page, 2));
    if (spacePx <= Math.max(fittingPx, SMALLEST_SPACE_PX)) return { page, spacePx };
    spacePx = Math.max(SMALLEST_SPACE_PX, Math.min(fittingPx, spacePx * SHRINK));
  }
}
