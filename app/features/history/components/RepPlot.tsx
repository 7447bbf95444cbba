import { Fragment, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Svg, { Line, Polyline, Text as SvgText } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { isClean } from '@/core/progress/clean';
import type { Rep } from '@/core/progress/rep';
import { font, usePalette } from '@/theme';
import { MARK_RADIUS, RepMark } from './RepMark';

interface Props {
  title: string;
  reps: Rep[];
  field: 'tempo' | 'scorePct';
}

const HEIGHT = 112;
const MARGIN = 14;
const AXIS_WIDTH = 30;
const AXIS_STEP = 10;

/** One figure of each rep, in the order played. Reps are evenly spaced, whatever their dates. */
export function RepPlot({ title, reps, field }: Props): ReactElement {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const values = reps.map((rep) => rep[field]);
  const highest = Math.max(...values);
  const top = AXIS_STEP * Math.ceil(highest / AXIS_STEP);
  const bottom = AXIS_STEP * Math.max(0, Math.ceil(Math.min(...values) / AXIS_STEP) - 1);
  const span = Math.max(AXIS_STEP, top - bottom);
  const yOf = (value: number): number =>
    HEIGHT - MARGIN - ((value - bottom) / span) * (HEIGHT - 2 * MARGIN);
  const spacing = (width - AXIS_WIDTH - MARK_RADIUS) / reps.length;
  const marks = reps.map((rep, i) => ({
    x: AXIS_WIDTH + (i + 0.5) * spacing,
    y: yOf(rep[field]),
    clean: isClean(rep),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={`${title}: from ${values[0]} to ${values[values.length - 1]}, highest ${highest}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Text variant="labelMedium">{title}</Text>
      <Svg width={width} height={HEIGHT}>
        {[bottom, bottom + span / 2, bottom + span].map((tick) => (
          <Fragment key={tick}>
            <Line
              x1={AXIS_WIDTH}
              x2={width}
              y1={yOf(tick)}
              y2={yOf(tick)}
              stroke={palette.border}
            />
            <SvgText
              y={yOf(tick) + 4}
              fontFamily={font.regular}
              fontSize={12}
              fill={palette.textMuted}
            >
              {String(tick)}
            </SvgText>
          </Fragment>
        ))}
        <Polyline
          points={marks.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={palette.primary}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        {marks.map((mark, i) => (
          <RepMark key={reps[i].id} {...mark} />
        ))}
      </Svg>
    </View>
  );
}
