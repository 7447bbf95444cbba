import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space, TOUCH_TARGET, usePalette } from '@/theme';

interface Props {
  /** Printed on the key, under its icon if it has one. */
  text: string;
  /** For screen readers, when the text alone says too little. */
  label?: string;
  icon?: IconName;
  size?: keyof typeof SIZES;
  /** Left out on a key that only acts. */
  isOn?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

const SIZES = {
  small: { variant: 'labelSmall', flexBasis: TOUCH_TARGET, flexGrow: 1 },
  figure: { variant: 'labelLarge', flexBasis: TOUCH_TARGET, flexGrow: 1 },
  wide: { variant: 'labelMedium', flexBasis: '30%', flexGrow: 1 },
  hand: { variant: 'headlineMedium', flexBasis: 1.5 * TOUCH_TARGET, flexGrow: 2 },
} as const;

export function Key({
  text,
  label,
  icon,
  size = 'small',
  isOn,
  disabled,
  onPress,
}: Props): ReactElement {
  const palette = usePalette();
  const { variant, ...flex } = SIZES[size];
  const [idleInk, idleGround] =
    size === 'hand' ? (['primary', 'primarySoft'] as const) : (['text', 'well'] as const);
  const ink = isOn ? 'onPrimary' : idleInk;
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'checkbox'}
      aria-checked={isOn}
      aria-label={label ?? text}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.key, flex, { backgroundColor: palette[isOn ? 'primary' : idleGround] }]}
    >
      {icon && <Icon name={icon} color={palette[ink]} size={20} />}
      <Text variant={variant} tone={ink} centered maxFontSizeMultiplier={1.2}>
        {text}
      </Text>
    </Touchable>
  );
}

export function KeyRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
