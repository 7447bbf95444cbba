import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from '@/core/statistics';
import { radius, usePalette } from '@/theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  share: number;
  color?: string;
  trackColor?: string;
}

export function Meter({ label, share, color, trackColor }: Props): ReactElement {
  const palette = usePalette();
  const percent = Math.round(100 * clamp(share, 0, 1));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: trackColor ?? palette.well }]}
    >
      <View
        style={[styles.bar, { width: `${percent}%`, backgroundColor: color ?? palette.primary }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: radius.pill } });
