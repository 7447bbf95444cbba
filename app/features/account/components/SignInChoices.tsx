import { type ReactElement, useEffect } from 'react';
import { Platform } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/store/session';
import { emailSignInLink, prepareSignIn, signInWith } from '@/store/signIn';
import { OneFieldForm } from './OneFieldForm';

const emailSchema = z
  .string()
  .trim()
  .pipe(z.email('Enter your email address, like name@example.com.'));

export function SignInChoices(): ReactElement {
  const account = useSession((session) => session.account);
  useEffect(() => prepareSignIn(), []);
  return (
    <>
      <Text role="heading" variant="headlineSmall">
        {account ? 'Sign in again' : 'Sign in or sign up'}
      </Text>
      <OneFieldForm
        label="Email"
        inputMode="email"
        autoComplete="email"
        defaultValue={account?.email ?? ''}
        schema={emailSchema}
        submitLabel="Email me a link"
        onSubmit={emailSignInLink}
      />
      <Button
        kind="secondary"
        icon="google"
        label="Continue with Google"
        onPress={() => signInWith('Google')}
      />
      {Platform.OS !== 'android' && (
        <Button
          kind="secondary"
          icon="apple"
          label="Continue with Apple"
          onPress={() => signInWith('Apple')}
        />
      )}
    </>
  );
}
