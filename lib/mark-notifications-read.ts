import { getDocsFromServer, writeBatch, type Query } from 'firebase/firestore';

import type { Notification } from '../domain/notifications/notification';

const BATCH_SIZE = 200;

/** Sets `readAt` on every result of `buildUnreadQuery`, which must select only unread notifications. */
export async function markNotificationsRead(
  buildUnreadQuery: (limitCount: number) => Query<Notification, Notification>,
  readAt: number,
): Promise<void> {
  const unread = await getDocsFromServer(buildUnreadQuery(BATCH_SIZE));
  const batch = writeBatch(unread.query.firestore);
  for (const { ref } of unread.docs) batch.update(ref, { readAt });
  await batch.commit();
  if (unread.size === BATCH_SIZE) await markNotificationsRead(buildUnreadQuery, readAt);
}
