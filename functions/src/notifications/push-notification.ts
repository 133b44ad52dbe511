import * as logger from 'firebase-functions/logger';

import { truncateText } from '../../../domain/core/text/truncate-text';
import { isPushSilenced } from '../../../domain/matching/job-alert';
import type { Notification } from '../../../domain/notifications/notification';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';

/** APNs and FCM allow 4 KB. At 4 bytes a code point, the text takes at most 2 KB of it. */
const MAX_TITLE_LENGTH = 100;
const MAX_BODY_LENGTH = 400;

/** Sets `pushedAt` and returns the current notification. Returns null if it is deleted, read or already pushed. */
function claimPush(notificationId: string, { db, now }: ServerContext): Promise<Notification | null> {
  const reference = getCollection(db, 'notifications').doc(notificationId);
  return db.runTransaction(async (transaction) => {
    const notification = (await transaction.get(reference)).data();
    if (!notification || notification.readAt !== null || notification.pushedAt !== undefined) return null;
    transaction.update(reference, { pushedAt: now });
    return notification;
  });
}

/** A failed send is not retried: a late push misleads, and the document stays in the notifications centre. */
export async function pushNotification(
  { data: { id, userId, type } }: { data: Notification },
  context: ServerContext,
): Promise<void> {
  const { db, gateways, now } = context;
  if (isPushSilenced(type, now)) return;
  const recipient = (await getCollection(db, 'users').doc(userId).get()).data();
  if (!recipient?.notificationsEnabled) return;
  const notification = await claimPush(id, context);
  if (!notification) return;

  const title = truncateText(notification.title, MAX_TITLE_LENGTH);
  const body = truncateText(notification.body, MAX_BODY_LENGTH);
  try {
    const result = await gateways.push.send(userId, title, body, notification.payload);
    if (result === 'not_configured')
      logger.info(`Notification ${id} was not pushed: no provider is configured`);
  } catch (error) {
    logger.error(`PushGateway.send failed for notification ${id}`, error);
  }
}
