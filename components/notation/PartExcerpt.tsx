import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { engraveLine, layOutPage } from '@/core/engraving';
import { measureLabels } from '@/core/music/measureLabels';
import type { Part } from '@/core/music/types';
import { loopName, wholePiece } from '@/core/timeline/loop';
import { StaffLine } from './StaffLine';

interface Props {
  part: Part;
  /** From 0 and inclusive. A range that runs past the end of the part stops there. */
  firstIndex: number;
  lastIndex: number;
}

const SPACE_PX = 6.5;

function describe({ part, firstIndex, lastIndex }: Props): string {
  const labels = measureLabels(part.measures).slice(firstIndex, lastIndex + 1);
  if (labels.length === 0) return `${part.name} notation`;
  return `${part.name} notation, ${loopName(labels, wholePiece(labels.length))}`;
}

/** A few measures, as wide as their container. Every line is drawn at once. */
export function PartExcerpt(props: Props): ReactElement {
  const { part, firstIndex, lastIndex } = props;
  const [widthPx, setWidthPx] = useState(0);
  const lines = useMemo(() => {
    if (widthPx === 0) return [];
    const page = layOutPage(part, { widthSpaces: widthPx / SPACE_PX, firstIndex, lastIndex });
    return page.lines.map((_, i) => engraveLine(page, i));
  }, [part, firstIndex, lastIndex, widthPx]);
  return (
    <View
      accessible
      role="img"
      aria-label={describe(props)}
      style={styles.excerpt}
      onLayout={({ nativeEvent }) => setWidthPx(Math.floor(nativeEvent.layout.width))}
    >
      {lines.map((line, i) => (
        <StaffLine key={i} line={line} spacePx={SPACE_PX} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ excerpt: { alignSelf: 'stretch', minHeight: 8 * SPACE_PX } });
