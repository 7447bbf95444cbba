import { type ReactElement, useDeferredValue, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DrumFilter } from '@/components/ui/DrumFilter';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Drum, PieceSummary } from '@/core/music/types';
import { space } from '@/theme';
import { PieceOptions } from './PieceOptions';
import { PieceRow } from './PieceRow';

export function PieceList({ pieces }: { pieces: PieceSummary[] }): ReactElement {
  const [chosenDrum, setDrum] = useState<Drum>();
  const drum = useDeferredValue(chosenDrum);
  const [optionsOf, setOptionsOf] = useState<PieceSummary | null>(null);
  return (
    <>
      <View style={styles.filter}>
        <DrumFilter value={chosenDrum} onChange={setDrum} />
      </View>
      <FlatList
        data={pieces.filter(({ parts }) => !drum || parts.some((part) => part.drum === drum))}
        windowSize={5}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <Card flush>
            <PieceRow piece={item} drum={drum} onOptions={setOptionsOf} />
          </Card>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="filter-outline"
            title="Nothing for this drum"
            message="None of your pieces has a part for it."
          >
            <Button kind="secondary" label="Show all" onPress={() => setDrum(undefined)} />
          </EmptyState>
        }
      />
      {optionsOf && <PieceOptions piece={optionsOf} onClose={() => setOptionsOf(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: space.md, paddingVertical: space.sm },
  list: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
});
