import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { ONE_LINE_TEXT_SCALE, radius, usePalette } from '@/theme';
import { Icon, type IconName } from './Icon';

const MODES = {
  primary: 'contained',
  secondary: 'contained-tonal',
  quiet: 'text',
  danger: 'contained-tonal',
} as const;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof MODES;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  disabled,
  style,
}: Props): ReactElement {
  const palette = usePalette();
  const shownIcon = busy ? 'timer-sand' : icon;
  return (
    <PaperButton
      mode={MODES[kind]}
      onPress={() => onPress()}
      disabled={disabled || busy}
      buttonColor={kind === 'danger' ? palette.badSoft : undefined}
      textColor={kind === 'danger' ? palette.bad : undefined}
      icon={shownIcon && (({ color }) => <Icon name={shownIcon} color={color} size={20} />)}
      maxFontSizeMultiplier={ONE_LINE_TEXT_SCALE}
      style={[styles.button, style]}
      contentStyle={styles.content}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.md },
  content: { minHeight: 48 },
});
