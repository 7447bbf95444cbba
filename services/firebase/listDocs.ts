import {
  collection,
  type Firestore,
  getDocs,
  query,
  type QueryConstraint,
} from 'firebase/firestore/lite';
import type { WithId } from '@/core/cloud/format';
import { inTime } from './inTime';

export async function listDocs<Doc>(
  firestore: Firestore,
  path: string,
  ...constraints: QueryConstraint[]
): Promise<WithId<Doc>[]> {
  const { docs } = await inTime(getDocs(query(collection(firestore, path), ...constraints)));
  return docs.map((each) => ({ ...(each.data() as Doc), id: each.id }));
}
