import type { ReactElement } from 'react';
import { useStack } from '@/app/navigation/routes';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { HAS_ACCOUNTS } from '@/config/firebase';
import { useSession } from '@/store/session';

export function GuestCard(): ReactElement {
  const stack = useStack();
  const isUnder13 = useSession(({ isGuestUnder13 }) => isGuestUnder13);
  const aboutAccounts = isUnder13
    ? 'Accounts are for ages 13 and up.'
    : 'Sign in to back them up, join your line and score for your state.';
  return (
    <Card title="Playing as a guest">
      <Text tone="textMuted">
        Your pieces, reps and XP are on this device only. {HAS_ACCOUNTS && aboutAccounts}
      </Text>
      {HAS_ACCOUNTS && (
        <Button
          kind={isUnder13 ? 'quiet' : 'primary'}
          label="Sign in"
          onPress={() => stack.navigate('SignIn')}
        />
      )}
    </Card>
  );
}
