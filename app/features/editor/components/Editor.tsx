import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStack } from '@/app/navigation/routes';
import { useLeaveGuard } from '@/app/navigation/useLeaveGuard';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { newMusic } from '@/core/music/edits/parts';
import type { Piece } from '@/core/music/types';
import { deletePiece } from '@/store/library';
import { ask, showError } from '@/store/messages';
import { useSession } from '@/store/session';
import { space } from '@/theme';
import { useDraft } from '../hooks/useDraft';
import { useKeyboardShown } from '../hooks/useKeyboardShown';
import { useSaving } from '../hooks/useSaving';
import { Keypad } from './Keypad';
import { MeasurePanel } from './MeasurePanel';
import { PartsCard } from './PartsCard';
import { PieceCard } from './PieceCard';

/** Edits a piece of the library or, with none, a new one. */
export function Editor({ piece }: { piece?: Piece }): ReactElement {
  const stack = useStack();
  const primaryDrum = useSession(({ profile }) => profile.primaryDrum);
  const editing = useDraft(piece ?? newMusic(primaryDrum));
  const { pieceId, hasUnsavedWork, isSaved, isSaving, save } = useSaving(editing.draft, piece);
  const [isDeleted, setIsDeleted] = useState(false);
  const isKeyboardShown = useKeyboardShown();

  useLeaveGuard(hasUnsavedWork && !isDeleted);
  useEffect(() => {
    if (isDeleted) stack.popToTop();
  }, [isDeleted, stack]);

  const saveAndPractice = async (): Promise<void> => {
    const savedId = await save();
    if (savedId) stack.navigate('Practice', { pieceId: savedId });
  };
  const confirmAndDelete = async (id: string): Promise<void> => {
    const isConfirmed = await ask({
      title: 'Delete this piece?',
      message: 'It leaves your library, your line and Browse. Copies that others made remain.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) await deletePiece(id).then(() => setIsDeleted(true), showError);
  };

  return (
    <Screen
      title="Editor"
      onBack={stack.goBack}
      scrolls={false}
      actions={
        <>
          <Button kind="quiet" label="Practice" disabled={isSaving} onPress={saveAndPractice} />
          <Button
            kind={isSaved ? 'secondary' : 'primary'}
            label={isSaved ? 'Saved' : 'Save'}
            disabled={isSaving}
            onPress={save}
          />
        </>
      }
    >
      <ScrollView keyboardShouldPersistTaps="handled">
        <MeasurePanel {...editing} />
        <View style={styles.cards}>
          <PieceCard {...editing} />
          <PartsCard {...editing} />
          {pieceId !== undefined && (
            <Button kind="danger" label="Delete piece" onPress={() => confirmAndDelete(pieceId)} />
          )}
        </View>
      </ScrollView>
      {!isKeyboardShown && <Keypad {...editing} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { gap: space.md, padding: space.md } });
