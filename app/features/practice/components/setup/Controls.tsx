import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePracticeOptions } from '@/store/practiceOptions';
import { useRun } from '@/store/practiceRun';
import { ONE_LINE_TEXT_SCALE, radius, space, usePalette } from '@/theme';
import type { Practice } from '../../hooks/usePractice';
import { BACKING_NAMES } from './BackingField';
import { OptionsSheet } from './OptionsSheet';
import { TempoField } from './TempoField';

/** The tempo, the way to every other option, and Start. */
export function Controls({ practice }: { practice: Practice }): ReactElement {
  const { part, setup, goalTempo, tempoStep, change, start, listen } = practice;
  const palette = usePalette();
  const [showsOptions, setShowsOptions] = useState(false);
  const isStarting = useRun(({ isRunning }) => isRunning);
  const { mix, mode, passes } = usePracticeOptions();
  const modeNames = { loop: 'Loop', sets: `Sets of ${passes}`, ladder: `Ladder: ${goalTempo}` };
  return (
    <>
      <View style={styles.row}>
        <TempoField
          tempo={setup.tempo}
          step={tempoStep}
          timeSig={part.measures[setup.loop.start - 1].timeSig}
          onChange={(tempo) => change({ tempo })}
        />
        <Touchable
          aria-label={`Practice options: ${BACKING_NAMES[mix.backing]}, ${modeNames[mode]}`}
          onPress={() => setShowsOptions(true)}
          style={[styles.options, { backgroundColor: palette.well }]}
        >
          <View style={styles.fill}>
            <Text
              variant="labelMedium"
              numberOfLines={1}
              maxFontSizeMultiplier={ONE_LINE_TEXT_SCALE}
            >
              {BACKING_NAMES[mix.backing]}
            </Text>
            <Text
              variant="bodySmall"
              tone="textMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={ONE_LINE_TEXT_SCALE}
            >
              {modeNames[mode]}
            </Text>
          </View>
          <Icon name="tune-variant" color={palette.primary} size={20} />
        </Touchable>
      </View>
      <View style={styles.row}>
        <Button kind="secondary" icon="ear-hearing" label="Listen" onPress={listen} />
        <Button icon="play" label="Start" busy={isStarting} onPress={start} style={styles.fill} />
      </View>
      {showsOptions && <OptionsSheet practice={practice} onClose={() => setShowsOptions(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  fill: { flex: 1 },
  options: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
});
