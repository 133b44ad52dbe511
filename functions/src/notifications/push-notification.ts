import * as logger from 'firebase-functions/logger';

import { isPushSilenced } from '../../../domain/matching/job-alert';
import type { Notification } from '../../../domain/notifications/notification';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';

/** A failed send is not retried: a late push misleads, and the document stays in the notifications centre. */
export async function pushNotification(
  { data: notification }: { data: Notification },
  { db, gateways, now }: ServerContext,
): Promise<void> {
  if (isPushSilenced(notification.type, now)) return;
  const { id, userId, title, body, payload } = notification;
  const recipient = (await getCollection(db, 'users').doc(userId).get()).data();
  if (!recipient?.notificationsEnabled) return;
  try {
    const result = await gateways.push.send(userId, title, body, payload);
    if (result === 'not_configured')
      logger.info(`Notification ${id} was not pushed: no provider is configured`);
  } catch (error) {
    logger.error(`PushGateway.send failed for notification ${id}`, error);
  }
}
