import { type ReactElement, useEffect } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { useSession } from '@/store/session';
import { SignInFlow } from './components/SignInFlow';

/** Sign-in from inside the app: for a guest, or an account that must prove itself again. */
export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  useEffect(
    () =>
      useSession.subscribe((now, before) => {
        // A change of player starts the whole app afresh instead.
        if (now.isOpen && now.account?.signedInAt !== before.account?.signedInAt)
          navigation.goBack();
      }),
    [navigation],
  );
  return <SignInFlow why={route.params?.why} onBack={navigation.goBack} />;
}
