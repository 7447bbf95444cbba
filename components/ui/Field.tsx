import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  error?: string;
}

/** A control with its label above and its error below. */
export function Field({
  label,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="titleSmall" tone="textMuted">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text role="alert" variant="bodyMedium" tone="bad">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
