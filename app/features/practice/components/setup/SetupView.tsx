import { type ReactElement, useMemo } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useStack } from '@/app/navigation/routes';
import { Deferred } from '@/components/ui/Deferred';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { measureLabels } from '@/core/music/measureLabels';
import { usePracticeOptions } from '@/store/practiceOptions';
import { space, usePalette } from '@/theme';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useLoopPicker } from '../../hooks/useLoopPicker';
import type { Practice } from '../../hooks/usePractice';
import { Paper } from '../page/Paper';
import { RunNotices } from '../RunNotices';
import { Controls } from './Controls';
import { LoopControls } from './LoopControls';
import { PiecePage } from './PiecePage';
import { SeatPicker } from './SeatPicker';

/** The page and its controls: below it in portrait, beside it in landscape. */
export function SetupView({ practice }: { practice: Practice }): ReactElement {
  const { piece, part, setup, change } = practice;
  const stack = useStack();
  const { border } = usePalette();
  const isLandscape = useIsLandscape();
  const labels = useMemo(() => measureLabels(part.measures), [part]);
  const picker = useLoopPicker(setup.loop, (loop) => change({ loop }));
  const pieceId = piece.id;

  const openHistory = (): void =>
    stack.navigate('History', { pieceId, partId: part.id, bassDrum: setup.bassDrum });
  const openReel = (): void =>
    stack.navigate('Reel', { pieceId, setup, mix: usePracticeOptions.getState().mix });
  const seat = <SeatPicker practice={practice} />;
  const loop = labels.length > 1 && <LoopControls part={part} labels={labels} picker={picker} />;

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, isLandscape && styles.row]}>
      <View style={styles.fill}>
        <Header
          title={piece.title}
          onBack={stack.goBack}
          actions={
            <>
              <IconButton icon="chart-timeline-variant" label="History" onPress={openHistory} />
              <IconButton icon="video-outline" label="Record reel" onPress={openReel} />
            </>
          }
        />
        <Deferred>
          {!isLandscape && <View style={styles.seat}>{seat}</View>}
          <RunNotices practice={practice} />
          <Paper>
            {(size) => (
              <PiecePage
                {...size}
                part={part}
                bassDrum={setup.bassDrum}
                labels={labels}
                loop={picker.loop}
                focusIndex={picker.focusIndex}
                onTapMeasure={picker.tapMeasure}
              />
            )}
          </Paper>
        </Deferred>
      </View>
      <Deferred>
        <View
          style={[
            styles.panel,
            isLandscape ? styles.beside : styles.below,
            { borderColor: border },
          ]}
        >
          {isLandscape ? (
            <ScrollView contentContainerStyle={styles.stack}>
              {seat}
              {loop}
            </ScrollView>
          ) : (
            loop
          )}
          <Controls practice={practice} />
        </View>
      </Deferred>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  seat: { paddingHorizontal: space.md, paddingBottom: space.sm },
  stack: { gap: space.sm },
  panel: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
  below: { borderTopWidth: 1 },
  beside: { width: 320, borderLeftWidth: 1 },
});
