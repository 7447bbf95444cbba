import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { MAX_TEMPO } from '@/core/music/tempo';
import { weakSpot } from '@/core/scoring/weakSpot';
import { useRun } from '@/store/practiceRun';
import type { ScoredRep } from '@/store/practiceSet';
import { space, usePalette } from '@/theme';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import type { Practice } from '../../hooks/usePractice';

export function ResultActions({
  practice,
  rep,
}: {
  practice: Practice;
  rep: ScoredRep;
}): ReactElement {
  const { border } = usePalette();
  const isLandscape = useIsLandscape();
  const isStarting = useRun(({ isRunning }) => isRunning);
  const { start, tempoStep } = practice;
  const { tempo } = rep.timeline.setup;
  const spot = weakSpot(rep.timeline, rep.result);
  return (
    <View style={[styles.actions, isLandscape && styles.row, { borderColor: border }]}>
      {spot && (
        <Button
          kind="secondary"
          icon="target"
          label="Loop the weak spot"
          onPress={() => start(spot)}
        />
      )}
      <View style={[styles.row, isLandscape && styles.fill]}>
        <Button
          kind="secondary"
          icon="fast-forward"
          label="Faster"
          disabled={tempo >= MAX_TEMPO}
          onPress={() => start({ tempo: tempo + tempoStep })}
          style={styles.fill}
        />
        <Button
          icon="replay"
          label="Again"
          busy={isStarting}
          onPress={() => start({ tempo })}
          style={styles.fill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
  },
  row: { flexDirection: 'row', gap: space.sm },
  fill: { flex: 1 },
});
