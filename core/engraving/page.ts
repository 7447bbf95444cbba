import { labelText, measureLabels } from '../music/measureLabels';
import type { Part } from '../music/types';
import { estimateLineHeight, estimateMeasure } from './estimates';
import { breakIntoLines } from './lineBreaks';
import type { Page, PageLine, PageMeasure, PageOptions } from './types';

function changesMeter({ measures }: Part, index: number): boolean {
  const { num, den } = measures[index - 1].timeSig;
  return num !== measures[index].timeSig.num || den !== measures[index].timeSig.den;
}

function measuresOf(part: Part, firstIndex: number, lastIndex: number): PageMeasure[] {
  return measureLabels(part.measures)
    .slice(firstIndex, lastIndex + 1)
    .map((label, i) => ({
      index: firstIndex + i,
      measure: part.measures[firstIndex + i],
      label: labelText(label),
      showsMeter: i === 0 || changesMeter(part, firstIndex + i),
    }));
}

/** Breaks a part into lines and finds their heights. It builds no shapes: `engraveLine` does. */
export function layOutPage(part: Part, options: PageOptions): Page {
  const { firstIndex = 0, lastIndex = part.measures.length - 1, bassDrum = null } = options;
  // A view that has not been measured yet is 0 wide.
  const width = Math.max(options.widthSpaces, 1);
  const measures = measuresOf(part, firstIndex, lastIndex);
  const estimates = measures.map((measure) => estimateMeasure(measure, part));
  let height = 0;
  const lines = breakIntoLines(estimates, width).map((line): PageLine => {
    const y = height;
    height += estimateLineHeight(line, part, width);
    return {
      firstIndex: line[0].index,
      lastIndex: line[line.length - 1].index,
      y,
      height: height - y,
    };
  });
  return { part, bassDrum: part.drum === 'bass' ? bassDrum : null, measures, width, height, lines };
}
