import { type ReactElement, useState } from 'react';
import { SignInPrompt } from '@/app/features/account/SignInPrompt';
import { Unloaded } from '@/app/features/online/Unloaded';
import { useStack } from '@/app/navigation/routes';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { plural } from '@/core/plural';
import { useSession } from '@/store/session';
import { type LineForm, LineSheet } from './components/LineSheet';
import { useLines } from './hooks/useLines';

const ICON = 'account-group-outline';

export function LinesScreen(): ReactElement {
  const isGuest = useSession((session) => session.isGuest);
  if (!isGuest) return <OwnLines />;
  return (
    <Screen title="Lines">
      <SignInPrompt icon={ICON} message="Sign in to join your line and get its music." />
    </Screen>
  );
}

function OwnLines(): ReactElement {
  const stack = useStack();
  const lines = useLines();
  const [openForm, setOpenForm] = useState<LineForm | null>(null);
  const hasLines = lines.isSuccess && lines.data.length > 0;
  const waysIn = (
    <>
      <Button icon="login" label="Join a line" onPress={() => setOpenForm('join')} />
      <Button
        kind="secondary"
        icon="plus"
        label="Create a line"
        onPress={() => setOpenForm('create')}
      />
    </>
  );
  return (
    <Screen title="Lines" footer={hasLines && waysIn}>
      {!lines.isSuccess && <Unloaded subject="your lines" queries={[lines]} />}
      {lines.isSuccess && !hasLines && (
        <EmptyState
          icon={ICON}
          title="No line yet"
          message="Join with your section leader's code, or create a line and share your music with it."
        >
          {waysIn}
        </EmptyState>
      )}
      {hasLines && (
        <Card flush>
          {lines.data.map(({ id, name, members }) => (
            <Row
              key={id}
              icon={ICON}
              title={name}
              subtitle={plural(members.length, 'member')}
              onPress={() => stack.navigate('Line', { lineId: id })}
            />
          ))}
        </Card>
      )}
      <LineSheet form="join" isOpen={openForm === 'join'} onClose={() => setOpenForm(null)} />
      <LineSheet form="create" isOpen={openForm === 'create'} onClose={() => setOpenForm(null)} />
    </Screen>
  );
}
