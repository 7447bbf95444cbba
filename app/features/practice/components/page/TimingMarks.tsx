import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { type EngravedLine, MARK_LANE_HEIGHT } from '@/core/engraving';
import { markPath, markPlace } from '@/core/practice/strokeMarks';
import type { StrokeResult } from '@/core/scoring/types';
import type { Timeline } from '@/core/timeline/types';
import { usePalette } from '@/theme';
import { VERDICT_LOOKS, VERDICTS } from '../../verdictLooks';

interface Props {
  timeline: Timeline;
  line: EngravedLine;
  spacePx: number;
  /** Of this line's strokes only. */
  marks: StrokeResult[];
}

/** Lies over a line of music, and marks each stroke in the lane under its staff. */
export function TimingMarks({ timeline, line, spacePx, marks }: Props): ReactElement {
  const palette = usePalette();
  const heightPx = MARK_LANE_HEIGHT * spacePx;
  const pathOf = ({ verdict, strokeIndex }: StrokeResult): string => {
    const { x, radius } = markPlace(line, timeline.strokes[strokeIndex]);
    return markPath(verdict, x * spacePx, heightPx / 2, radius * spacePx);
  };
  return (
    <Svg
      aria-hidden
      width={line.width * spacePx}
      height={heightPx}
      style={[styles.lane, { top: line.markY * spacePx - heightPx / 2 }]}
    >
      {VERDICTS.map((verdict) => {
        const d = marks.map((mark) => (mark.verdict === verdict ? pathOf(mark) : '')).join('');
        return d ? <Path key={verdict} d={d} fill={palette[VERDICT_LOOKS[verdict].tone]} /> : null;
      })}
    </Svg>
  );
}

const styles = StyleSheet.create({ lane: { position: 'absolute', left: 0 } });
