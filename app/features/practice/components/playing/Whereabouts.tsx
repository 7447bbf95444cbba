import { type ReactElement, useMemo } from 'react';
import { Text } from '@/components/ui/Text';
import { labelText, measureLabels } from '@/core/music/measureLabels';
import { measureIndexAt, passesDone, passStart } from '@/core/timeline/timeline';
import type { RunningSet } from '@/store/practiceSet';
import { ONE_LINE_TEXT_SCALE } from '@/theme';
import { useTakeValue } from '../../hooks/useTakeValue';

/** Which pass and measure are being played. */
export function Whereabouts({
  set: { timeline, passes, take },
}: {
  set: RunningSet;
}): ReactElement {
  const labels = useMemo(() => measureLabels(timeline.part.measures), [timeline]);
  const words = useTakeValue(take, (seconds) => {
    const pass = Math.min(passesDone(timeline, seconds), (passes ?? Infinity) - 1);
    const measure = labelText(
      labels[measureIndexAt(timeline, seconds - passStart(timeline, pass))],
    );
    return `Pass ${pass + 1}${passes ? ` of ${passes}` : ''} · Measure ${measure}`;
  });
  return (
    <Text variant="titleLarge" numberOfLines={1} maxFontSizeMultiplier={ONE_LINE_TEXT_SCALE}>
      {words}
    </Text>
  );
}
