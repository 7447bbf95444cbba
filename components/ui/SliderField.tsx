import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Slider } from './Slider';
import { Stepper, type StepperProps } from './Stepper';

/** A stepper for exact values, over a slider for big moves. */
export function SliderField(props: StepperProps): ReactElement {
  const { value, min, max, step = 1, onChange } = props;
  const [dragged, setDragged] = useState<number | null>(null);
  return (
    <View style={styles.field}>
      <Stepper {...props} value={dragged ?? value} />
      <Slider
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        onSlidingStart={setDragged}
        onValueChange={(moved) => setDragged((held) => (held === null ? null : moved))}
        onSlidingComplete={(dropped) => {
          setDragged(null);
          onChange(dropped);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { marginBottom: -space.sm } });
