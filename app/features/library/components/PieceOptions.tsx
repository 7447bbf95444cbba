import type { ReactElement } from 'react';
import { useStack } from '@/app/navigation/routes';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { SheetRows } from '@/components/ui/SheetRows';
import type { PieceSummary } from '@/core/music/types';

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
      <SheetRows>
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
      </SheetRows>
    </Sheet>
  );
}
