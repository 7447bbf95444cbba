import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Text } from '@/components/ui/Text';
import { labelText, type MeasureLabel } from '@/core/music/measureLabels';
import { clamp } from '@/core/statistics';
import { radius, TOUCH_TARGET, usePalette } from '@/theme';

interface Props {
  name: string;
  labels: MeasureLabel[];
  /** Measures count from 1. */
  measure: number;
  min: number;
  max: number;
  leftPx: number;
  measurePx: number;
  onDrag: (measure: number) => void;
  onDrop: (measure: number) => void;
}

const STEPS: Partial<Record<string, number>> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowLeft: -1,
};

export function LoopHandle(props: Props): ReactElement {
  const { name, labels, measure, min, max, leftPx, measurePx, onDrag, onDrop } = props;
  const palette = usePalette();
  const [grabbedAt, setGrabbedAt] = useState<number | null>(null);
  const measureAfter = (movedPx: number): number =>
    clamp((grabbedAt ?? measure) + Math.round(movedPx / measurePx), min, max);
  const step = (by = 0): void => {
    if (by !== 0) onDrop(clamp(measure + by, min, max));
  };

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => setGrabbedAt(measure))
    .onUpdate(({ translationX }) => {
      if (measureAfter(translationX) !== measure) onDrag(measureAfter(translationX));
    })
    .onEnd(({ translationX }) => onDrop(measureAfter(translationX)))
    .onFinalize(() => setGrabbedAt(null));
  // React Native's types lack the key handler that its browser build has.
  const keys = { onKeyDown: ({ key }: { key: string }) => step(STEPS[key]) };

  return (
    <GestureDetector gesture={pan}>
      <View
        {...keys}
        accessible
        tabIndex={0}
        // On iOS, role="slider" gives VoiceOver nothing to adjust.
        accessibilityRole="adjustable"
        aria-label={name}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={measure}
        aria-valuetext={`Measure ${labelText(labels[measure - 1])}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => step(STEPS[nativeEvent.actionName])}
        style={[styles.target, { left: leftPx }, grabbedAt !== null && styles.held]}
      >
        <View style={[styles.grip, { backgroundColor: palette.primary }]}>
          <Text
            variant="labelMedium"
            tone="onPrimary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {labels[measure - 1].number}
          </Text>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', width: TOUCH_TARGET, height: TOUCH_TARGET, paddingVertical: 7 },
  grip: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  held: { opacity: 0.75 },
});
