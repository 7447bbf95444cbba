import { type ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { Ladder } from '@/core/practice/ladder';
import { stopRun } from '@/store/practiceRun';
import { fairFindings, type ScoredRep } from '@/store/practiceSet';
import { font, space } from '@/theme';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { whyNotClean } from '../../reasons';

interface Props {
  rep: ScoredRep;
  ladder: Ladder | null;
}

const NEXT_WORDS: Partial<Record<Ladder['move'], string>> = {
  up: 'Up to',
  hold: 'Hold at',
  down: 'Down to',
};

/** The breath between two sets: the result in figures that read from across the room. */
export function RestView({ rep, ladder }: Props): ReactElement {
  const { timeline, result } = rep;
  const advice = useMemo(() => fairFindings(rep).at(0)?.text ?? whyNotClean(rep.result), [rep]);
  const { width, height } = useWindowDimensions();
  const isLandscape = useIsLandscape();
  const fontSize = 0.44 * Math.min(isLandscape ? width / 2 : width, height);
  const next = ladder
    ? `${NEXT_WORDS[ladder.move]} ${ladder.tempo}`
    : `Again at ${timeline.setup.tempo}`;
  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={[styles.view, isLandscape && styles.row]}>
        <View>
          <Text
            role="heading"
            aria-label={`Score ${result.scorePct}%`}
            centered
            allowFontScaling={false}
            style={{ fontFamily: font.display, fontSize, lineHeight: 1.1 * fontSize }}
          >
            {result.scorePct}
          </Text>
          <Text centered tone={result.clean ? 'good' : 'caution'} style={styles.verdict}>
            {result.clean ? 'Clean' : 'Not clean'}
          </Text>
          <Text centered variant="headlineMedium" tone="brassText">{`+${result.xp} XP`}</Text>
        </View>
        <View style={styles.advice}>
          {advice && (
            <Text centered variant="headlineLarge">
              {advice}
            </Text>
          )}
          <Text centered tone="primary" style={styles.verdict}>
            {next}
          </Text>
        </View>
      </ScrollView>
      <Button icon="stop" label="Stop" onPress={stopRun} style={styles.stop} />
    </>
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: space.md,
    padding: space.md,
  },
  row: { flexDirection: 'row' },
  advice: { flexShrink: 1, gap: space.lg },
  verdict: { fontFamily: font.display, fontSize: 44, lineHeight: 52 },
  stop: { marginHorizontal: space.md, marginVertical: space.sm },
});
