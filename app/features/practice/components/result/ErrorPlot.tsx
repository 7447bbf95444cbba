import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { errorTrace } from '@/core/practice/errorTrace';
import { markPath } from '@/core/practice/strokeMarks';
import { HIT_MS } from '@/core/scoring/credit';
import type { ScoredRep } from '@/store/practiceSet';
import { radius, space, usePalette } from '@/theme';
import { VERDICT_LOOKS, VERDICTS } from '../../verdictLooks';

const HEIGHT = 132;
const INSET = 8;
const MOST_POINTS = 400;
const MOST_PASS_LINES = 16;

/** Each stroke's error from the rep's start to its end. The band is what counts as on time. */
export function ErrorPlot({ rep, widthPx }: { rep: ScoredRep; widthPx: number }): ReactElement {
  const palette = usePalette();
  const { passes } = rep.result;
  const points = errorTrace(rep.timeline, rep.result, MOST_POINTS);
  const rangeMs = points.some(({ errorMs }) => Math.abs(errorMs) > 50) ? 100 : 50;
  const xAt = (share: number): number => INSET + share * (widthPx - 2 * INSET);
  const yAt = (errorMs: number): number => HEIGHT / 2 + (errorMs / rangeMs) * (HEIGHT / 2 - INSET);
  const passLines = Array.from(
    { length: passes <= MOST_PASS_LINES ? passes - 1 : 0 },
    (_, pass) => `M${xAt((pass + 1) / passes)} 0v${HEIGHT}`,
  );
  const markRadius = points.length > widthPx / 4 ? 2 : 3;

  return (
    <View
      accessible
      role="img"
      aria-label="Timing error of each stroke through the rep"
      style={[styles.plot, { backgroundColor: palette.background }]}
    >
      <Svg width={widthPx} height={HEIGHT}>
        <Rect
          y={yAt(-HIT_MS)}
          width={widthPx}
          height={yAt(HIT_MS) - yAt(-HIT_MS)}
          fill={palette.goodSoft}
        />
        <Path d={`M0 ${yAt(0)}h${widthPx}${passLines.join('')}`} stroke={palette.inkFaint} />
        {VERDICTS.map((verdict) => (
          <Path
            key={verdict}
            fill={palette[VERDICT_LOOKS[verdict].tone]}
            d={points
              .filter((point) => point.verdict === verdict)
              .map(({ share, errorMs }) => markPath(verdict, xAt(share), yAt(errorMs), markRadius))
              .join('')}
          />
        ))}
      </Svg>
      <Text variant="bodySmall" tone="textMuted" style={styles.early}>{`${rangeMs} ms early`}</Text>
      <Text variant="bodySmall" tone="textMuted" style={styles.late}>{`${rangeMs} ms late`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { borderRadius: radius.md, overflow: 'hidden' },
  early: { position: 'absolute', left: space.sm, top: 2 },
  late: { position: 'absolute', left: space.sm, bottom: 2 },
});
