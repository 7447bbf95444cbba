import { where } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';
import type { CallableInput, CallableName, CallableOutputs } from '@/core/cloud/callables';
import type { WithId } from '@/core/cloud/format';
import type { LineDoc } from '@/core/cloud/lines';
import { collections } from '@/core/cloud/paths';
import type { PieceDoc } from '@/core/cloud/pieces';
import { firestore, functions } from './client';
import { listDocs } from './listDocs';

export async function callFunction<Name extends CallableName>(
  name: Name,
  input: CallableInput<Name>,
): Promise<CallableOutputs[Name]> {
  const call = httpsCallable<CallableInput<Name>, CallableOutputs[Name]>(functions, name);
  return (await call(input)).data;
}

export async function listLines(userId: string): Promise<WithId<LineDoc>[]> {
  const lines = await listDocs<LineDoc>(
    firestore,
    collections.lines,
    where('memberIds', 'array-contains', userId),
  );
  return lines.sort((a, b) => a.name.localeCompare(b.name));
}

export async function listLinePieces(lineId: string): Promise<WithId<PieceDoc>[]> {
  const pieces = await listDocs<PieceDoc>(
    firestore,
    collections.pieces,
    where('lineId', '==', lineId),
  );
  return pieces.sort((a, b) => a.title.localeCompare(b.title));
}
