import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SharedPieceRow } from '@/app/features/online/SharedPieceRow';
import { Unloaded } from '@/app/features/online/Unloaded';
import { useStack } from '@/app/navigation/routes';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Search } from '@/services/firebase/browse';
import { space } from '@/theme';
import { useBlocks } from '../hooks/useBlocks';
import { useSearch } from '../hooks/useSearch';

const NO_MATCH = {
  title: 'No match',
  message: 'Search by how the title starts, or try another drum.',
};
const NO_MUSIC = {
  title: 'No public music yet',
  message: "Be the first: choose Public in a piece's Share settings.",
};

export function SearchResults(search: Search): ReactElement {
  const stack = useStack();
  const found = useSearch(search);
  const blocks = useBlocks();
  const isLoaded = found.isSuccess && blocks.isSuccess;
  const pieces = isLoaded
    ? found.data.filter(({ ownerId }) => !blocks.data.some(({ id }) => id === ownerId))
    : [];

  function footer(): ReactElement | null {
    if (!isLoaded) return <Unloaded subject="public music" queries={[found, blocks]} />;
    if (found.hasNextPage) {
      return (
        <Button
          kind="secondary"
          label="Show more"
          busy={found.isFetching}
          onPress={found.fetchNextPage}
        />
      );
    }
    if (pieces.length > 0) return null;
    return <EmptyState icon="magnify" {...(search.title || search.drum ? NO_MATCH : NO_MUSIC)} />;
  }

  return (
    <FlatList
      data={pieces}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      renderItem={({ item }) => (
        <Card flush>
          <SharedPieceRow
            piece={item}
            onPress={() => stack.navigate('Preview', { pieceId: item.id })}
          />
        </Card>
      )}
      ListFooterComponent={footer()}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
  footer: { flexGrow: 1 },
});
