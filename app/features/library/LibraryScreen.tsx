import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStack } from '@/app/navigation/routes';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useLibrary } from '@/store/library';
import { space } from '@/theme';
import { PieceList } from './components/PieceList';

export function LibraryScreen(): ReactElement {
  const stack = useStack();
  const pieces = useLibrary((library) => library.pieces);
  const waysToAdd = (
    <View style={styles.buttons}>
      <Button
        icon="file-import-outline"
        label="Import"
        onPress={() => stack.navigate('Import')}
        style={styles.button}
      />
      <Button
        kind="secondary"
        icon="plus"
        label="New piece"
        onPress={() => stack.navigate('Editor')}
        style={styles.button}
      />
    </View>
  );
  if (pieces.length === 0) {
    return (
      <Screen title="Library">
        <EmptyState
          icon="music-box-multiple-outline"
          title="No music yet"
          message="Import your show music as MusicXML, or write a lick of your own."
        >
          {waysToAdd}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title="Library" scrolls={false} footer={waysToAdd}>
      <PieceList pieces={pieces} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
