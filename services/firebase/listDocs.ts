import { collection, getDocs, query, type QueryConstraint } from 'firebase/firestore/lite';
import type { WithId } from '@/core/cloud/format';
import { firestore } from './client';
import { inTime } from './sync/context';

export async function listDocs<Doc>(
  path: string,
  ...constraints: QueryConstraint[]
): Promise<WithId<Doc>[]> {
  const { docs } = await inTime(getDocs(query(collection(firestore, path), ...constraints)));
  return docs.map((each) => ({ ...(each.data() as Doc), id: each.id }));
}
