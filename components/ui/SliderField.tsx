import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET, usePalette } from '@/theme';
import { Stepper, type StepperProps } from './Stepper';

/** A stepper for exact values, over a slider for big moves. Screen readers and keys use the stepper. */
export function SliderField(props: StepperProps): ReactElement {
  const { value, min, max, step = 1, onChange } = props;
  const palette = usePalette();
  const [dragged, setDragged] = useState<number | null>(null);
  return (
    <View>
      <Stepper {...props} value={dragged ?? value} />
      <View aria-hidden>
        <Slider
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          tapToSeek
          onSlidingStart={setDragged}
          onValueChange={(moved) => setDragged((held) => (held === null ? null : moved))}
          onSlidingComplete={(dropped) => {
            setDragged(null);
            onChange(dropped);
          }}
          minimumTrackTintColor={palette.primary}
          maximumTrackTintColor={palette.border}
          thumbTintColor={palette.primary}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_TARGET, marginBottom: -space.sm } });
