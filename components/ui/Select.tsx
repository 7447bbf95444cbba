import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { font, radius, space, usePalette } from '@/theme';
import { Field, type FieldProps } from './Field';
import type { Choice } from './Segmented';

interface Props<Value> extends FieldProps {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice of many, in the platform's own picker. */
export function Select<Value extends string>({
  label,
  error,
  choices,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const palette = usePalette();
  const colors = { color: palette.text, backgroundColor: palette.surface };
  return (
    <Field label={label} error={error}>
      <View
        style={[
          styles.frame,
          { backgroundColor: palette.surface, borderColor: error ? palette.bad : palette.outline },
        ]}
      >
        <Picker
          // On phones the picker drops aria-label.
          accessibilityLabel={label}
          selectedValue={value}
          onValueChange={(chosen) => onChange(chosen)}
          dropdownIconColor={palette.text}
          style={[styles.picker, colors]}
          itemStyle={[styles.wheel, colors]}
        >
          {choices.map((choice) => (
            <Picker.Item key={choice.value} {...choice} />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { paddingRight: space.sm, borderWidth: 1, borderRadius: radius.md, overflow: 'hidden' },
  picker: {
    minHeight: 52,
    paddingHorizontal: 12,
    borderWidth: 0,
    fontFamily: font.regular,
    fontSize: 16,
  },
  wheel: { height: 132, fontSize: 18 },
});
