import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, usePalette } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, filled, disabled }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, filled && { backgroundColor: palette.primarySoft }]}
    >
      <Icon name={icon} color={filled ? palette.primary : palette.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
});
