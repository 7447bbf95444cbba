import type { ReactElement } from 'react';
import { SignInPrompt } from '@/app/features/account/SignInPrompt';
import type { ScreenProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { PieceSummary, Visibility } from '@/core/music/types';
import { useLibrary } from '@/store/library';
import { useSession } from '@/store/session';
import { useSync } from '@/store/sync';
import { Audiences } from './components/Audiences';

const CONFIRMED: Record<Visibility, string> = {
  private: 'This piece is private.',
  line: 'This piece is shared with the line.',
  public: 'This piece is public.',
};

export function ShareScreen({ navigation, route }: ScreenProps<'Share'>): ReactElement {
  return (
    <Screen title="Share settings" onBack={navigation.goBack}>
      <Settings pieceId={route.params.pieceId} />
    </Screen>
  );
}

function Settings({ pieceId }: { pieceId: string }): ReactElement {
  const isGuest = useSession((session) => session.isGuest);
  const piece = useLibrary(({ pieces }) => pieces.find(({ id }) => id === pieceId));
  if (isGuest) {
    return (
      <SignInPrompt
        icon="share-variant-outline"
        message="Sign in to share your music with your line, or with everyone."
      />
    );
  }
  if (!piece) {
    return (
      <EmptyState
        icon="music-note-off-outline"
        title="This piece was deleted"
        message="Go back to your library and choose another."
      />
    );
  }
  return (
    <>
      <Text variant="titleMedium" tone="textMuted">
        {piece.title}
      </Text>
      <Audiences piece={piece} />
      <Status piece={piece} />
    </>
  );
}

function Status({ piece: { id, visibility } }: { piece: PieceSummary }): ReactElement {
  const isStillShared = useLibrary(({ stillSharedIds }) => stillSharedIds.includes(id));
  const isUnsent = useSync(({ unsentPieces }) => unsentPieces > 0);
  if (isStillShared)
    return <Notice kind="caution" message="Still shared as before, until this device syncs." />;
  if (isUnsent && visibility !== 'private')
    return (
      <Notice icon="cloud-sync-outline" message="Others get your changes when this device syncs." />
    );
  return <Notice kind="good" message={CONFIRMED[visibility]} />;
}
