import { type ReactElement, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { measureLabels } from '@/core/music/measureLabels';
import { loopPage } from '@/core/practice/loopPage';
import { plural } from '@/core/plural';
import { loopName } from '@/core/timeline/loop';
import type { ScoredRep } from '@/store/practiceSet';
import type { Progress } from '@/store/progress';
import { COLUMN_WIDTH, space } from '@/theme';
import { useSpacePx } from '../../hooks/useSpacePx';
import { PAGE_MARGIN } from '../page/Paper';
import { ErrorPlot } from './ErrorPlot';
import { MarkedLine } from './MarkedLine';
import { MeasureStrip } from './MeasureStrip';
import { Milestones } from './Milestones';
import { Summary } from './Summary';

interface Props {
  rep: ScoredRep;
  progressAtStart: Progress;
  widthPx: number;
  notices: ReactElement;
}

/** The figures, what to fix, and then the music with its marks. */
export function Report({ rep, progressAtStart, widthPx, notices }: Props): ReactElement {
  const { timeline, result, findings } = rep;
  const { loop, tempo } = timeline.setup;
  const [pass, setPass] = useState(result.passes);
  const spacePx = useSpacePx(widthPx);
  const labels = useMemo(() => measureLabels(timeline.part.measures), [timeline]);
  const { page } = useMemo(
    () => loopPage(timeline, { widthPx, heightPx: Infinity }, spacePx),
    [timeline, widthPx, spacePx],
  );
  const columnPx = Math.min(COLUMN_WIDTH, widthPx + 2 * (PAGE_MARGIN - space.md));
  const passes = plural(result.passes, 'pass', 'passes');
  const hasFreeStrokes = timeline.strokes.some(({ free }) => free);

  const figures = (
    <>
      {notices}
      <View style={[styles.figures, { width: columnPx }]}>
        <Text tone="textMuted">{`${passes} of ${loopName(labels, loop)} at ${tempo} BPM`}</Text>
        <Summary result={result} />
        <Milestones since={progressAtStart} />
        {findings.map(({ text }) => (
          <Notice key={text} kind="caution" icon="bullhorn-outline" message={text} />
        ))}
        <MeasureStrip measures={result.measures} labels={labels} widthPx={columnPx} />
        <ErrorPlot rep={rep} widthPx={columnPx} />
        <Text variant="bodySmall" tone="textMuted">
          Only timing is scored: not sticking, accents or dynamics.
          {hasFreeStrokes && ' Gray rings are strokes too fast to hear apart, which are free.'}
        </Text>
        {result.passes > 1 && (
          <Stepper
            label="Marks of pass"
            value={pass}
            min={1}
            max={result.passes}
            onChange={setPass}
          />
        )}
      </View>
    </>
  );
  return (
    <FlatList
      data={page.lines}
      keyExtractor={({ firstIndex }) => String(firstIndex)}
      ListHeaderComponent={figures}
      initialNumToRender={1}
      maxToRenderPerBatch={2}
      windowSize={3}
      renderItem={({ index }) => (
        <MarkedLine rep={rep} pass={pass - 1} page={page} lineIndex={index} spacePx={spacePx} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  figures: { alignSelf: 'center', gap: 12, paddingBottom: space.sm },
});
