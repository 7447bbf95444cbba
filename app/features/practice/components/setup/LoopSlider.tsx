import { selectionAsync } from 'expo-haptics';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MeasureLabel } from '@/core/music/measureLabels';
import type { Loop } from '@/core/timeline/types';
import { radius, TOUCH_TARGET, usePalette } from '@/theme';
import { LoopHandle } from './LoopHandle';

interface Props {
  labels: MeasureLabel[];
  loop: Loop;
  onDrag: (edge: keyof Loop, measure: number) => void;
  onDrop: (edge: keyof Loop, measure: number) => void;
}

/** The handles sit outside the looped stretch, so that they never cover each other. */
export function LoopSlider({ labels, loop, onDrag, onDrop }: Props): ReactElement {
  const palette = usePalette();
  const [widthPx, setWidthPx] = useState(2 * TOUCH_TARGET);
  const measurePx = Math.max(0, widthPx - 2 * TOUCH_TARGET) / labels.length;
  const startPx = (loop.start - 1) * measurePx;
  const endPx = loop.end * measurePx + TOUCH_TARGET;
  const handles = [
    { edge: 'start', name: 'Loop start', min: 1, max: loop.end, leftPx: startPx },
    { edge: 'end', name: 'Loop end', min: loop.start, max: labels.length, leftPx: endPx },
  ] as const;
  const looped = { left: startPx + TOUCH_TARGET / 2, width: endPx - startPx };

  return (
    <View
      style={styles.slider}
      onLayout={({ nativeEvent }) => setWidthPx(nativeEvent.layout.width)}
    >
      <View style={[styles.track, { backgroundColor: palette.border }]}>
        <View style={[styles.track, looped, { backgroundColor: palette.primary }]} />
      </View>
      {handles.map(({ edge, ...handle }) => (
        <LoopHandle
          key={edge}
          {...handle}
          labels={labels}
          measure={loop[edge]}
          measurePx={measurePx}
          onDrag={(measure) => {
            void selectionAsync();
            onDrag(edge, measure);
          }}
          onDrop={(measure) => onDrop(edge, measure)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: TOUCH_TARGET, justifyContent: 'center' },
  track: { height: 6, borderRadius: radius.pill },
});
