import type { ReactElement } from 'react';
import { useLines } from '@/app/features/lines/hooks/useLines';
import { reasonOf } from '@/app/features/online/request';
import { useStack } from '@/app/navigation/routes';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import type { PieceSummary, Visibility } from '@/core/music/types';
import { setSharing } from '@/store/library';
import { ask, type Question, showError } from '@/store/messages';
import { AudienceRow } from './AudienceRow';

const LINE_ICON = 'account-group-outline';

const GO_PUBLIC: Question = {
  title: 'Make this piece public?',
  message:
    'Share only music that you wrote or have permission to share. Copies that others make stay theirs.',
  confirmLabel: 'Make public',
};

export function Audiences({ piece }: { piece: PieceSummary }): ReactElement {
  const stack = useStack();
  const lines = useLines();
  const knownLines = lines.data ?? (piece.lineId ? [{ id: piece.lineId, name: 'Your line' }] : []);

  async function choose(visibility: Visibility, lineId: string | null = null): Promise<void> {
    if (visibility === 'public' && !(await ask(GO_PUBLIC))) return;
    await setSharing(piece.id, visibility, lineId).catch(showError);
  }

  return (
    <Card flush title="Who can see it">
      <AudienceRow
        icon="lock-outline"
        title="Private"
        subtitle="Only you"
        isChosen={piece.visibility === 'private'}
        onChoose={() => choose('private')}
      />
      <AudienceRow
        icon="earth"
        title="Public"
        subtitle="Anyone can find it in Browse, with your name, and copy it"
        isChosen={piece.visibility === 'public'}
        onChoose={() => choose('public')}
      />
      {knownLines.map(({ id, name }) => (
        <AudienceRow
          key={id}
          icon={LINE_ICON}
          title={name}
          subtitle="Its members get it, and your edits"
          isChosen={piece.lineId === id}
          onChoose={() => choose('line', id)}
        />
      ))}
      {lines.isPending && <Row icon={LINE_ICON} title="Loading your lines" />}
      {lines.isError && (
        <Row
          icon="refresh"
          title="Couldn't load your lines"
          subtitle={reasonOf(lines.error)}
          onPress={lines.refetch}
        />
      )}
      {lines.isSuccess && knownLines.length === 0 && (
        <Row
          icon={LINE_ICON}
          title="A line"
          subtitle="Join or create one first"
          onPress={() => stack.popTo('Tabs', { screen: 'Lines' })}
        />
      )}
    </Card>
  );
}
