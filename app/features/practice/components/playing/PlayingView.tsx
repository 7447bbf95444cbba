import { type ReactElement, useTransition } from 'react';
import { StyleSheet, View } from 'react-native';
import { afterPaint } from '@/components/ui/afterPaint';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { stopRun } from '@/store/practiceRun';
import type { RunningSet } from '@/store/practiceSet';
import { space, usePalette } from '@/theme';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import type { Practice } from '../../hooks/usePractice';
import { Paper } from '../page/Paper';
import { RunNotices } from '../RunNotices';
import { TempoStepper } from '../TempoStepper';
import { CountIn } from './CountIn';
import { RollingPage } from './RollingPage';
import { Whereabouts } from './Whereabouts';

interface Props {
  practice: Practice;
  set: RunningSet;
  onStepTempo: (direction: 1 | -1) => void;
}

export function PlayingView({ practice, set, onStepTempo }: Props): ReactElement {
  const { border } = usePalette();
  const isLandscape = useIsLandscape();
  const [isStopping, startStopping] = useTransition();
  // A long rep takes a moment to score.
  const stop = (): void => startStopping(() => afterPaint().then(stopRun));
  const { part, setup } = set.timeline;
  const heading = (
    <View style={isLandscape ? styles.fill : [styles.heading, { borderColor: border }]}>
      <Text role="heading" variant="bodyMedium" tone="textMuted" numberOfLines={1}>
        {practice.piece.title}
      </Text>
      <Whereabouts set={set} />
    </View>
  );
  // In landscape the music needs every point of height, so only a rep that earns nothing says so.
  const hasRoomForNotices = !isLandscape || !set.take.scored || set.timeline.strokes.length === 0;
  return (
    <>
      {!isLandscape && heading}
      <Paper>
        {(size) => (
          <>
            <RollingPage {...size} set={set} />
            <CountIn set={set} />
          </>
        )}
      </Paper>
      <View style={[styles.panel, { borderColor: border }]}>
        {hasRoomForNotices && <RunNotices practice={practice} />}
        <View style={styles.controls}>
          {isLandscape && heading}
          <TempoStepper
            tempo={setup.tempo}
            timeSig={part.measures[setup.loop.start - 1].timeSig}
            onStep={onStepTempo}
          >
            <Text variant="headlineMedium" centered style={styles.tempo}>
              {setup.tempo}
            </Text>
          </TempoStepper>
          <Button
            icon="stop"
            label="Stop"
            busy={isStopping}
            onPress={stop}
            style={!isLandscape && styles.fill}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: { borderBottomWidth: 1, paddingHorizontal: space.md, paddingVertical: space.sm },
  panel: { borderTopWidth: 1, paddingVertical: space.sm },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  tempo: { minWidth: 56 },
});
