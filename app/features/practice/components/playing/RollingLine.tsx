import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { StaffLine } from '@/components/notation/StaffLine';
import { OWN_LAYER } from '@/components/ui/ownLayer';
import type { RolledLine } from '@/core/practice/scoreRoll';
import type { RunningSet } from '@/store/practiceSet';
import { usePalette } from '@/theme';
import { TimingMarks } from '../page/TimingMarks';

interface Props extends Omit<RolledLine, 'key'> {
  set: RunningSet;
  spacePx: number;
}

function LiveMarks({ set, line, pass, spacePx }: Props): ReactElement {
  const marks = useStore(
    set.marks,
    useShallow((byMeasure) => line.measures.map(({ index }) => byMeasure[index])),
  )
    .flatMap((byStroke = {}) => Object.values(byStroke))
    .filter((mark) => mark.pass === pass);
  return <TimingMarks timeline={set.timeline} line={line} spacePx={spacePx} marks={marks} />;
}

export const RollingLine = memo(function RollingLine(props: Props): ReactElement {
  const { line, y, repeats, spacePx } = props;
  const palette = usePalette();
  return (
    <View style={[styles.line, { top: y * spacePx }]}>
      {repeats && <View style={[styles.divider, { backgroundColor: palette.primarySoft }]} />}
      <StaffLine line={line} spacePx={spacePx} />
      <LiveMarks {...props} />
    </View>
  );
});

const styles = StyleSheet.create({
  line: { ...OWN_LAYER, position: 'absolute' },
  divider: { position: 'absolute', top: -2, left: 0, right: 0, height: 3 },
});
