import type { Query, UpdateData } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { getCollection, iteratePages } from '../core/firestore';

/** Sets the chef's display name on every application, shift and thread of theirs. It is safe to repeat. */
export async function replaceChefNameCopies(
  { db }: Pick<ServerContext, 'db'>,
  chefId: string,
  chefName: string,
): Promise<void> {
  async function updateAll<Data>(query: Query<Data>, fields: UpdateData<Record<string, string>>) {
    for await (const page of iteratePages(query)) {
      const batch = db.batch();
      for (const { ref } of page) batch.update(ref, fields);
      await batch.commit();
    }
  }
  await Promise.all([
    updateAll(getCollection(db, 'applications').where('chefId', '==', chefId), { chefName }),
    updateAll(getCollection(db, 'shifts').where('chefId', '==', chefId), { chefName }),
    updateAll(getCollection(db, 'threads').where('participantIds', 'array-contains', chefId), {
      [`participantNames.${chefId}`]: chefName,
    }),
  ]);
}
