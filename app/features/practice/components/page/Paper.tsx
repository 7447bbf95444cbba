import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewSize } from '@/core/practice/loopPage';
import { space, usePalette } from '@/theme';

export const PAGE_MARGIN = space.sm;

/** A sheet of paper that fills its place, and tells its content how big it is inside the margins. */
export function Paper({ children }: { children: (size: ViewSize) => ReactNode }): ReactElement {
  const { paper } = usePalette();
  const [size, setSize] = useState<ViewSize | null>(null);
  return (
    <View
      style={[styles.paper, { backgroundColor: paper }]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered by another measures nothing in a browser.
        if (layout.width === 0) return;
        setSize({ widthPx: Math.floor(layout.width) - 2 * PAGE_MARGIN, heightPx: layout.height });
      }}
    >
      {size && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({ paper: { flex: 1, overflow: 'hidden' } });
