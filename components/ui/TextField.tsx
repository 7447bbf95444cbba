import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { radius, usePalette } from '@/theme';
import { Field, type FieldProps } from './Field';

export type TextFieldProps = FieldProps & Omit<TextInputProps, keyof FieldProps | 'theme'>;

export function TextField({ label, error, ...props }: TextFieldProps): ReactElement {
  const palette = usePalette();
  return (
    <Field label={label} error={error}>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={error !== undefined}
        outlineStyle={styles.outline}
        style={[styles.input, { backgroundColor: palette.surface }]}
        {...props}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.md },
  input: { minHeight: 48 },
});
