import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { markPath } from '@/core/practice/strokeMarks';
import type { RepResult, Verdict } from '@/core/scoring/types';
import { font, ONE_LINE_TEXT_SCALE, radius, space, usePalette } from '@/theme';
import { whyNotClean } from '../../reasons';
import { VERDICT_LOOKS } from '../../verdictLooks';

interface FigureProps {
  name: string;
  value: string | number;
  mark?: Verdict;
}

function Figure({ name, value, mark }: FigureProps): ReactElement {
  const palette = usePalette();
  return (
    <View accessible role="group" aria-label={`${name}: ${value}`} style={styles.figure}>
      <Text
        variant={mark ? 'headlineMedium' : 'titleMedium'}
        maxFontSizeMultiplier={ONE_LINE_TEXT_SCALE}
      >
        {value}
      </Text>
      <View style={styles.caption}>
        {mark && (
          <Svg width={10} height={10} aria-hidden>
            <Path d={markPath(mark, 5, 5, 5)} fill={palette[VERDICT_LOOKS[mark].tone]} />
          </Svg>
        )}
        <Text variant="bodySmall" tone="textMuted" maxFontSizeMultiplier={ONE_LINE_TEXT_SCALE}>
          {name}
        </Text>
      </View>
    </View>
  );
}

function milliseconds(value: number | null): string {
  return value === null ? '–' : `${Math.round(Math.abs(value))} ms`;
}

function leanName(leanMs: number | null): string {
  if (leanMs === null || Math.abs(leanMs) < 0.5) return 'Lean';
  return leanMs < 0 ? 'Lean early' : 'Lean late';
}

export function Summary({ result }: { result: RepResult }): ReactElement {
  const palette = usePalette();
  const shortfall = whyNotClean(result);
  const counts = [
    ['hit', result.hits],
    ['early', result.early],
    ['late', result.late],
    ['missed', result.missed],
  ] as const;
  return (
    <>
      <View style={styles.headline}>
        <Text
          role="heading"
          aria-label={`Score ${result.scorePct}%`}
          maxFontSizeMultiplier={1.2}
          style={styles.score}
        >
          {`${result.scorePct}%`}
        </Text>
        <View style={styles.earned}>
          <Text variant="headlineSmall" tone={result.clean ? 'good' : 'caution'}>
            {result.clean ? 'Clean' : 'Not clean'}
          </Text>
          <View style={[styles.xp, { backgroundColor: palette.brassSoft }]}>
            <Text variant="titleMedium" tone="brassText">{`+${result.xp} XP`}</Text>
          </View>
        </View>
      </View>
      {shortfall && (
        <Text variant="bodyMedium" tone="textMuted">
          {shortfall}
        </Text>
      )}
      <View style={[styles.figures, { backgroundColor: palette.background }]}>
        {counts.map(([mark, value]) => (
          <Figure key={mark} name={VERDICT_LOOKS[mark].name} value={value} mark={mark} />
        ))}
        <Figure name="Hits" value={`${Math.floor((100 * result.hits) / result.notes)}%`} />
        <Figure name={leanName(result.leanMs)} value={milliseconds(result.leanMs)} />
        <Figure name="Spread" value={milliseconds(result.spreadMs)} />
        <Figure name="Extra" value={result.extra} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  score: { fontFamily: font.display, fontSize: 64, lineHeight: 72 },
  earned: { alignItems: 'flex-end', gap: space.xs },
  xp: { paddingHorizontal: 12, paddingVertical: space.xs, borderRadius: radius.pill },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 12,
    paddingVertical: 12,
    borderRadius: radius.lg,
  },
  figure: { minWidth: '25%', flexGrow: 1, alignItems: 'center' },
  caption: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
