import { type ReactElement, useTransition } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { answerMoveOffer } from '@/store/account';
import { showError } from '@/store/messages';

export function MoveGuestScreen(): ReactElement {
  const [isBusy, start] = useTransition();
  const answer = (isAccepted: boolean): void =>
    start(() => answerMoveOffer(isAccepted).catch(showError));
  return (
    <Screen title="One more thing">
      <EmptyState
        icon="account-arrow-left-outline"
        title="Bring your practice along?"
        message="This device has pieces or reps from practice without an account. If they're yours, move them in and keep their XP."
      >
        <Button label="Move them to my account" busy={isBusy} onPress={() => answer(true)} />
        <Button
          kind="secondary"
          label="Leave them here"
          disabled={isBusy}
          onPress={() => answer(false)}
        />
      </EmptyState>
    </Screen>
  );
}
