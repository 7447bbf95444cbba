import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Loading } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { showError } from '@/store/messages';
import { useSession } from '@/store/session';
import { cancelSignIn, practiceAsGuest, useSignIn } from '@/store/signIn';
import { AgeForm } from './AgeForm';
import { LinkForm } from './LinkForm';
import { SignInChoices } from './SignInChoices';
import { WelcomeLayout } from './WelcomeLayout';

const ACCOUNT_AGE = 13;

interface Props {
  why?: string;
  onBack?: () => void;
}

/** The age question, then the ways to sign in. Nobody under 13 is asked for an email. */
export function SignInFlow({ why, onBack }: Props): ReactElement {
  const { isGuest, isGuestUnder13, hasChosenGuest, linkEmail } = useSession();
  const { waiting, reason } = useSignIn();
  const isKnownToBe13 =
    !isGuest || linkEmail !== null || (hasChosenGuest && isGuestUnder13 === false);
  const [isUnder13, setUnder13] = useState(isKnownToBe13 ? false : null);
  useEffect(() => cancelSignIn, []);

  const practice = (): void => void practiceAsGuest(isUnder13 === true).then(onBack, showError);

  function step(): ReactElement {
    if (isUnder13 === null) return <AgeForm onAnswer={(age) => setUnder13(age < ACCOUNT_AGE)} />;
    if (isUnder13) {
      return (
        <>
          <Text role="heading" variant="headlineSmall">
            Grab your sticks
          </Text>
          <Text tone="textMuted">
            Accounts are for ages 13 and up. You get the whole book, scoring and XP, and it all
            stays on this device.
          </Text>
          <Button label="Practice without an account" onPress={practice} />
        </>
      );
    }
    return (
      <>
        {linkEmail ? <LinkForm email={linkEmail} /> : <SignInChoices />}
        {!onBack && <Button kind="quiet" label="Practice without an account" onPress={practice} />}
      </>
    );
  }

  return (
    <WelcomeLayout onBack={onBack}>
      {waiting && (
        <Loading label={waiting.label}>
          <Button kind="secondary" label="Cancel" onPress={cancelSignIn} />
        </Loading>
      )}
      {reason ? <Notice kind="bad" message={reason} /> : why && <Notice message={why} />}
      {/* Only hidden while waiting, so that what was typed is still there after a failure. */}
      <View style={waiting ? styles.hidden : styles.step}>{step()}</View>
    </WelcomeLayout>
  );
}

const styles = StyleSheet.create({ step: { gap: 12 }, hidden: { display: 'none' } });
