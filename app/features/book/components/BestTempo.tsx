import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { Drum } from '@/core/music/types';
import { pieceBestTempo } from '@/core/progress/bests';
import { useReps } from '@/store/reps';
import { radius, space, usePalette } from '@/theme';

interface Props {
  pieceId: string;
  /** Any drum when left out. */
  drum?: Drum;
}

/** The player's best clean tempo of a whole piece, once they have one. */
export function BestTempo({ pieceId, drum }: Props): ReactElement | null {
  const palette = usePalette();
  const tempo = useReps(({ bestsByPiece }) => pieceBestTempo(bestsByPiece[pieceId] ?? [], drum));
  if (tempo === null) return null;
  return (
    <View
      role="img"
      aria-label={`Best clean tempo ${tempo}`}
      style={[styles.tag, { backgroundColor: palette.brassSoft }]}
    >
      <Text variant="labelLarge" tone="brassText">
        {tempo}
      </Text>
      <Text variant="bodySmall" tone="brassText">
        best
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
});
