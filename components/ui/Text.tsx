import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { type Palette, usePalette } from '@/theme';
import { TYPE_SCALE } from '@/theme/typeScale';

export type Tone = Exclude<keyof Palette, 'banner'>;

interface Props extends TextProps {
  variant?: keyof typeof TYPE_SCALE;
  tone?: Tone;
  centered?: boolean;
}

export function Text({
  variant = 'bodyLarge',
  tone = 'text',
  centered,
  style,
  ...props
}: Props): ReactElement {
  const color = usePalette()[tone];
  return (
    <NativeText
      {...props}
      style={[styles[variant], centered && styles.centered, { color }, style]}
    />
  );
}

const styles = StyleSheet.create({ ...TYPE_SCALE, centered: { textAlign: 'center' } });
