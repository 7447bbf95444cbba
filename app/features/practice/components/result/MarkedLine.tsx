import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { StaffLine } from '@/components/notation/StaffLine';
import { engraveLine, type Page } from '@/core/engraving';
import { lastIndexAtOrBefore } from '@/core/sorted';
import type { ScoredRep } from '@/store/practiceSet';
import { PAGE_MARGIN } from '../page/Paper';
import { TimingMarks } from '../page/TimingMarks';

interface Props {
  rep: ScoredRep;
  pass: number;
  page: Page;
  lineIndex: number;
  spacePx: number;
}

/** A line of music with what became of its strokes in one pass. */
export const MarkedLine = memo(function MarkedLine(props: Props): ReactElement {
  const { rep, pass, page, lineIndex, spacePx } = props;
  const { timeline, result } = rep;
  const line = useMemo(() => engraveLine(page, lineIndex), [page, lineIndex]);
  const placeAfter = (measureIndex: number): number =>
    pass * timeline.strokes.length +
    lastIndexAtOrBefore(timeline.strokes, measureIndex, (stroke) => stroke.measureIndex) +
    1;
  const { firstIndex, lastIndex } = page.lines[lineIndex];
  const marks = result.strokes.slice(placeAfter(firstIndex - 1), placeAfter(lastIndex));
  return (
    <View style={styles.line}>
      <StaffLine line={line} spacePx={spacePx} />
      <TimingMarks timeline={timeline} line={line} spacePx={spacePx} marks={marks} />
    </View>
  );
});

const styles = StyleSheet.create({ line: { marginHorizontal: PAGE_MARGIN } });
