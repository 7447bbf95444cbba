import type { Part } from '../music/types';
import { breakIntoLines } from './lineBreaks';
import { planLine } from './linePlan';
import { planMeasures } from './measurePlan';
import type { Page, PageLine, PageOptions } from './types';

/** Breaks a part into lines and finds their heights. It builds no shapes: `engraveLine` does. */
export function layOutPage(part: Part, options: PageOptions): Page {
  const { firstIndex = 0, lastIndex = part.measures.length - 1, bassDrum = null } = options;
  // A view that has not been measured yet is 0 wide.
  const width = Math.max(options.widthSpaces, 1);
  const plans = planMeasures(part, { firstIndex, lastIndex });
  let height = 0;
  const lines = breakIntoLines(plans, width).map((measures): PageLine => {
    const plan = planLine(measures, width);
    const line = {
      firstIndex: measures[0].index,
      lastIndex: measures[measures.length - 1].index,
      y: height,
      height: (plan.lanes.bottom - plan.lanes.top) * plan.scale,
      plan,
    };
    height += line.height;
    return line;
  });
  return { part, bassDrum: part.drum === 'bass' ? bassDrum : null, width, height, lines };
}
