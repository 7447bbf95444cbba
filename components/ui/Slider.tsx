import NativeSlider, { type SliderProps } from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET, usePalette } from '@/theme';

/** For big moves by touch. Screen readers and keys use the buttons beside it. */
export function Slider(props: Omit<SliderProps, 'ref'>): ReactElement {
  const { primary, outline } = usePalette();
  return (
    <View aria-hidden>
      <NativeSlider
        tapToSeek
        minimumTrackTintColor={primary}
        maximumTrackTintColor={outline}
        thumbTintColor={primary}
        style={styles.slider}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_TARGET } });
