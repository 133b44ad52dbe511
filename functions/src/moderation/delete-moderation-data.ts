import { FieldValue } from 'firebase-admin/firestore';

import { deleteInPages, writeInPages } from '../core/batch-writes';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';

/** Deletes the blocks by and of a user, and every report that holds their name or words. */
export async function deleteModerationData(userId: string, { db }: ServerContext): Promise<void> {
  await deleteInPages(getCollection(db, 'blocks').where('blockerId', '==', userId));
  await deleteInPages(getCollection(db, 'blocks').where('blockedId', '==', userId));
  await writeInPages(
    getCollection(db, 'chefProfiles').where('blockedClientIds', 'array-contains', userId),
    (batch, { ref }) => batch.update(ref, { blockedClientIds: FieldValue.arrayRemove(userId) }),
  );
  await deleteInPages(getCollection(db, 'reports').where('userIds', 'array-contains', userId));
}
