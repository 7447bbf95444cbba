import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Segmented, type SegmentedProps } from './Segmented';

/** Choices that scroll sideways, so that they never take a second line from the music. */
export function SegmentedStrip<Value>(props: SegmentedProps<Value>): ReactElement {
  return (
    <ScrollView horizontal persistentScrollbar contentContainerStyle={styles.grow}>
      <View style={styles.grow}>
        <Segmented {...props} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
