import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Unloaded } from '@/app/features/online/Unloaded';
import { useServerQuery } from '@/app/features/online/useServerQuery';
import { type ScreenProps, useStack } from '@/app/navigation/routes';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { SharedPiece } from '@/services/firebase/browse';
import { addPiece } from '@/store/library';
import { showMessage } from '@/store/messages';
import { useSession } from '@/store/session';
import { Player } from './components/Player';
import { ReportButton } from './components/ReportButton';

export function PreviewScreen({ navigation, route }: ScreenProps<'Preview'>): ReactElement {
  const { pieceId } = route.params;
  const piece = useServerQuery(['piece', pieceId], ({ readSharedPiece }) =>
    readSharedPiece(pieceId),
  );
  const isOwn = useSession(({ userId }) => userId === piece.data?.ownerId);
  if (piece.data) {
    return (
      <Screen
        title={piece.data.title}
        scrolls={false}
        onBack={navigation.goBack}
        actions={!isOwn && <ReportButton piece={piece.data} onBlocked={navigation.goBack} />}
        footer={<LibraryButton piece={piece.data} isOwn={isOwn} />}
      >
        <Player piece={piece.data} />
      </Screen>
    );
  }
  return (
    <Screen title="Preview" onBack={navigation.goBack}>
      {piece.isSuccess ? (
        <EmptyState
          icon="lock-outline"
          title="No longer shared"
          message="Its owner has made this piece private, or deleted it."
        >
          <Button label="Go back" onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <Unloaded subject="the piece" queries={[piece]} />
      )}
    </Screen>
  );
}

function LibraryButton({ piece, isOwn }: { piece: SharedPiece; isOwn: boolean }): ReactElement {
  const stack = useStack();
  const adding = useMutation({
    mutationFn: () => addPiece(piece.music, piece.id),
    onSuccess: () => showMessage('Added to your library.'),
  });
  const pieceId = isOwn ? piece.id : adding.data?.id;
  return pieceId ? (
    <Button label="Practice" onPress={() => stack.replace('Practice', { pieceId })} />
  ) : (
    <Button icon="plus" label="Add to library" busy={adding.isPending} onPress={adding.mutate} />
  );
}
