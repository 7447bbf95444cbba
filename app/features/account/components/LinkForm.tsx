import type { ReactElement } from 'react';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { codeInText } from '@/services/firebase/auth/code';
import { showError } from '@/store/messages';
import { updateAccess } from '@/store/session';
import { cancelSignIn, signInWithCode } from '@/store/signIn';
import { OneFieldForm } from './OneFieldForm';

const codeSchema = z
  .string()
  .transform(codeInText)
  .pipe(z.string('Copy the whole link from the email, and paste it here.'));

function startOver(): void {
  cancelSignIn();
  updateAccess({ linkEmail: null }).catch(showError);
}

export function LinkForm({ email }: { email: string }): ReactElement {
  return (
    <>
      <Text role="heading" variant="headlineSmall">
        Check your email
      </Text>
      <Text tone="textMuted">
        {`We sent a link to ${email}. Open it on this device, or paste it here.`}
      </Text>
      <OneFieldForm
        label="Link or code"
        schema={codeSchema}
        submitLabel="Finish signing in"
        onSubmit={(code) => signInWithCode(email, code)}
      />
      <Button kind="secondary" label="Get a new link" onPress={startOver} />
    </>
  );
}
