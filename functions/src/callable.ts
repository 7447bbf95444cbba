import { HttpsError, onCall, type CallableFunction } from 'firebase-functions/https';
import {
  CALLABLE_INPUTS,
  type CallableInput,
  type CallableName,
  type CallableOutputs,
} from '@/core/cloud/callables';

/** A callable function for signed-in users, with its input checked. Players read its errors. */
export function callable<Name extends CallableName>(
  name: Name,
  handle: (userId: string, input: CallableInput<Name>) => Promise<CallableOutputs[Name]>,
): CallableFunction<unknown, Promise<CallableOutputs[Name]>> {
  return onCall(async ({ auth, data }) => {
    if (!auth) throw new HttpsError('unauthenticated', 'Sign in first.');
    const input = CALLABLE_INPUTS[name].safeParse(data);
    if (!input.success) throw new HttpsError('invalid-argument', input.error.issues[0].message);
    return handle(auth.uid, input.data as CallableInput<Name>);
  });
}
