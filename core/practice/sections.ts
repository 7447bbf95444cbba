import { labelText, type MeasureLabel } from '../music/measureLabels';
import type { Measure } from '../music/types';
import type { Loop } from '../timeline/types';

interface Section {
  name: string;
  loop: Loop;
}

/** From each rehearsal mark to the next. Whatever comes before the first is the top. */
export function sectionsOf(
  measures: readonly Measure[],
  labels: readonly MeasureLabel[],
): Section[] {
  const marks = measures.flatMap(({ rehearsal }, index) =>
    rehearsal ? [{ name: labelText({ ...labels[index], number: rehearsal }), index }] : [],
  );
  if (marks.length > 0 && marks[0].index > 0) marks.unshift({ name: 'Top', index: 0 });
  return marks.map(({ name, index }, i) => ({
    name,
    loop: { start: index + 1, end: marks[i + 1]?.index ?? measures.length },
  }));
}
