import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { measureLabels } from '@/core/music/measureLabels';
import { plural } from '@/core/plural';
import { loopPage } from '@/core/practice/loopPage';
import { isWholePiece, loopName } from '@/core/timeline/loop';
import type { ScoredRep } from '@/store/practiceSet';
import type { Progress } from '@/store/progress';
import { COLUMN_WIDTH, space } from '@/theme';
import { useSpacePx } from '../../hooks/useSpacePx';
import { PAGE_MARGIN } from '../page/Paper';
import { Analysis } from './Analysis';
import { MarkedLine } from './MarkedLine';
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
  const { timeline, result } = rep;
  const { loop, tempo } = timeline.setup;
  const [pass, setPass] = useState(result.passes);
  const spacePx = useSpacePx(widthPx);
  const labels = useMemo(() => measureLabels(timeline.part.measures), [timeline]);
  // The score is drawn first: the rest takes longer, the longer the rep was.
  const showsDetail = useDeferredValue(true, false);
  const page = useMemo(
    () => (showsDetail ? loopPage(timeline, { widthPx, heightPx: Infinity }, spacePx).page : null),
    [showsDetail, timeline, widthPx, spacePx],
  );
  const columnPx = Math.min(COLUMN_WIDTH, widthPx + 2 * (PAGE_MARGIN - space.md));
  const passes = plural(result.passes, 'pass', 'passes');
  const played = isWholePiece(loop, labels.length) ? 'the whole piece' : loopName(labels, loop);

  const figures = (
    <>
      {notices}
      <View style={[styles.figures, { width: columnPx }]}>
        <Text tone="textMuted">{`${passes} of ${played} at ${tempo} BPM`}</Text>
        <Summary result={result} />
        <Milestones since={progressAtStart} />
        {showsDetail && <Analysis rep={rep} labels={labels} widthPx={columnPx} />}
        {showsDetail && result.passes > 1 && (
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
      data={page?.lines}
      keyExtractor={({ firstIndex }) => String(firstIndex)}
      ListHeaderComponent={figures}
      initialNumToRender={1}
      maxToRenderPerBatch={2}
      windowSize={3}
      renderItem={({ index }) =>
        page && (
          <MarkedLine rep={rep} pass={pass - 1} page={page} lineIndex={index} spacePx={spacePx} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  figures: { alignSelf: 'center', gap: 12, paddingBottom: space.sm },
});
