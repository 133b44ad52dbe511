import { getDocsFromServer, type Firestore, type Query } from 'firebase/firestore';

import type { Notification } from '../domain/notifications/notification';
import { buildUnreadPayloadQuery } from './queries/notifications';
import { writeToServer } from './server-write';

const BATCH_SIZE = 200;

/** Sets `readAt` on every result of `buildUnreadQuery`, which must select only unread notifications. */
export async function markNotificationsRead(
  buildUnreadQuery: (limitCount: number) => Query<Notification, Notification>,
  readAt: number,
): Promise<void> {
  const { docs, query } = await getDocsFromServer(buildUnreadQuery(BATCH_SIZE));
  if (docs.length === 0) return;
  await writeToServer(query.firestore, (transaction) => {
    for (const { ref } of docs) transaction.update(ref, { readAt });
  });
  if (docs.length === BATCH_SIZE) await markNotificationsRead(buildUnreadQuery, readAt);
}

/** Marks the user's notifications that open the screen of `payload`. */
export function markPayloadRead(
  db: Firestore,
  filter: Pick<Notification, 'userId' | 'payload'>,
  readAt: number,
): Promise<void> {
  return markNotificationsRead((limitCount) => buildUnreadPayloadQuery(db, filter, limitCount), readAt);
}
