import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStack } from '@/app/navigation/routes';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import type { PieceSummary } from '@/core/music/types';
import { space } from '@/theme';

interface Props {
  piece: PieceSummary;
  onClose: () => void;
}

export function PieceOptions({ piece: { id, title }, onClose }: Props): ReactElement {
  const stack = useStack();
  const closeAnd = (go: () => void) => () => {
    onClose();
    go();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.rows}>
        <Row
          icon="pencil-outline"
          title="Edit"
          onPress={closeAnd(() => stack.navigate('Editor', { pieceId: id }))}
        />
        <Row
          icon="share-variant-outline"
          title="Share settings"
          onPress={closeAnd(() => stack.navigate('Share', { pieceId: id }))}
        />
        <Row
          icon="file-replace-outline"
          title="Replace from file"
          onPress={closeAnd(() => stack.navigate('Import', { replacePieceId: id }))}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.md } });
