import { type ReactElement, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { layOutPage, type Page, type PageLine } from '@/core/engraving';
import type { MeasureLabel } from '@/core/music/measureLabels';
import type { Part } from '@/core/music/types';
import type { ViewSize } from '@/core/practice/loopPage';
import { lastIndexAtOrBefore } from '@/core/sorted';
import { clamp } from '@/core/statistics';
import { isWholePiece } from '@/core/timeline/loop';
import type { Loop } from '@/core/timeline/types';
import { useSpacePx } from '../../hooks/useSpacePx';
import { PAGE_MARGIN } from '../page/Paper';
import { LoopableLine } from './LoopableLine';

interface Props extends ViewSize {
  part: Part;
  bassDrum: number | null;
  labels: MeasureLabel[];
  loop: Loop;
  /** The page scrolls to keep this measure in view whenever it changes. */
  focusIndex: number;
  onTapMeasure: (measureIndex: number) => void;
}

function lineIndexOf({ lines }: Page, measureIndex: number): number {
  return lastIndexAtOrBefore(lines, measureIndex, ({ firstIndex }) => firstIndex);
}

/** The whole part, to read and to pick a loop from. Only the lines near the view are drawn. */
export function PiecePage(props: Props): ReactElement {
  // Deferred, so that a control answers before the page is engraved again.
  const { part, bassDrum, labels, loop, focusIndex, widthPx, heightPx } = useDeferredValue(props);
  const spacePx = useSpacePx(widthPx);
  const page = useMemo(
    () => layOutPage(part, { widthSpaces: widthPx / spacePx, bassDrum }),
    [part, widthPx, spacePx, bassDrum],
  );
  const linesInView = Math.ceil((page.lines.length * heightPx) / (page.height * spacePx));
  const [firstShown] = useState(() =>
    Math.max(0, Math.min(lineIndexOf(page, focusIndex), page.lines.length - linesInView)),
  );

  const list = useRef<FlatList<PageLine>>(null);
  const scrolledPx = useRef(page.lines[Math.min(firstShown, page.lines.length - 1)].y * spacePx);
  useEffect(() => {
    const { y, height } = page.lines[lineIndexOf(page, focusIndex)];
    const offset = clamp(scrolledPx.current, (y + height) * spacePx - heightPx, y * spacePx);
    if (offset !== scrolledPx.current) list.current?.scrollToOffset({ offset, animated: false });
  }, [page, focusIndex, spacePx, heightPx]);

  return (
    <FlatList
      ref={list}
      role="group"
      aria-label={`${part.name} notation`}
      data={page.lines}
      keyExtractor={({ firstIndex }) => String(firstIndex)}
      getItemLayout={(_, index) => {
        const { y, height } = page.lines[Math.min(index, page.lines.length - 1)];
        return { index, offset: y * spacePx, length: height * spacePx };
      }}
      initialScrollIndex={Math.min(firstShown, page.lines.length - 1)}
      initialNumToRender={Math.max(1, linesInView)}
      maxToRenderPerBatch={2}
      windowSize={3}
      onScroll={({ nativeEvent }) => (scrolledPx.current = nativeEvent.contentOffset.y)}
      contentContainerStyle={styles.margins}
      renderItem={({ index }) => (
        <LoopableLine
          page={page}
          lineIndex={index}
          spacePx={spacePx}
          labels={labels}
          loop={isWholePiece(loop, part.measures.length) ? null : loop}
          onTapMeasure={props.onTapMeasure}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ margins: { paddingHorizontal: PAGE_MARGIN } });
