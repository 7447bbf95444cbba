import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { type MD3TypescaleKey, useTheme } from 'react-native-paper';
import type { Palette } from '@/theme';
import type { Theme } from '@/theme/paperTheme';

export type Tone = Exclude<keyof Palette, 'banner'>;

interface Props extends TextProps {
  variant?: keyof typeof MD3TypescaleKey;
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
  const { fonts, palette } = useTheme<Theme>();
  const look = { color: palette[tone], textAlign: centered ? 'center' : undefined } as const;
  return <NativeText {...props} style={[fonts[variant], look, style]} />;
}
