import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { monitorMicrophone, useCalibration } from '@/store/calibration';
import { space, usePalette } from '@/theme';

const RANGE_DB = 60;

/** Turns the microphone on, and shows how much it hears. */
export function InputLevel(): ReactElement {
  const palette = usePalette();
  const peakDb = 20 * Math.log10(useCalibration(({ peak }) => peak));
  useFocusEffect(useCallback(() => void monitorMicrophone(), []));
  return (
    <View style={styles.row}>
      <Icon name="microphone" color={palette.textMuted} size={20} />
      <Text variant="labelMedium" tone="textMuted" aria-hidden>
        Input level
      </Text>
      <View style={styles.meter}>
        <Meter label="Input level" share={1 + peakDb / RANGE_DB} color={palette.good} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  meter: { flex: 1 },
});
