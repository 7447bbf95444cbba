import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Card } from '@/components/ui/Card';
import { dayText } from '@/components/ui/dayText';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { plural } from '@/core/plural';
import { highlights } from '@/core/progress/history';
import type { Rep } from '@/core/progress/rep';
import { space } from '@/theme';
import { MARK_RADIUS, RepMark } from './RepMark';
import { RepPlot } from './RepPlot';

const MAX_MARKS = 24;

const SCOPES = [
  { value: true, label: 'Whole piece' },
  { value: false, label: 'Loops' },
];

export function RepPlots({ reps }: { reps: Rep[] }): ReactElement {
  const [wholePiece, setWholePiece] = useState(true);
  const hasBothScopes = reps.some((rep) => rep.wholePiece !== reps[0].wholePiece);
  const inScope = hasBothScopes ? reps.filter((rep) => rep.wholePiece === wholePiece) : reps;
  const plotted = highlights(inScope, MAX_MARKS);
  return (
    <Card title="Rep by rep">
      {hasBothScopes && (
        <Segmented
          label="Reps to plot"
          choices={SCOPES}
          value={wholePiece}
          onChange={setWholePiece}
        />
      )}
      <RepPlot title="Tempo (BPM)" reps={plotted} field="tempo" />
      <RepPlot title="Score (%)" reps={plotted} field="scorePct" />
      <View style={styles.legend}>
        <LegendEntry clean label="Clean" />
        <LegendEntry clean={false} label="Not clean" />
      </View>
      <Text variant="bodySmall" tone="textMuted" centered>
        {plural(inScope.length, 'rep')} since {dayText(inScope[0].playedAt)}.
        {inScope.length > plotted.length && ' Each mark is the best of its stretch.'}
      </Text>
    </Card>
  );
}

function LegendEntry({ clean, label }: { clean: boolean; label: string }): ReactElement {
  return (
    <View style={styles.entry}>
      <Svg width={2 * MARK_RADIUS} height={2 * MARK_RADIUS} aria-hidden>
        <RepMark x={MARK_RADIUS} y={MARK_RADIUS} clean={clean} />
      </Svg>
      <Text variant="bodySmall" tone="textMuted">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', justifyContent: 'center', gap: space.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
