import type { Transaction } from 'firebase-admin/firestore';

import type { Notification } from '../../../domain/notifications/notification';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';

/** `id` is derived from the event, so that a repeat of the event addresses the same document. */
export type NotificationContent = Omit<Notification, 'createdAt' | 'readAt'>;

export function buildNotification(content: NotificationContent, now: number): Notification {
  return { ...content, createdAt: now, readAt: null };
}

/** Writes the notification with the change that it reports. The `pushNotification` trigger sends it. */
export function addNotification(
  transaction: Transaction,
  { db, now }: ServerContext,
  content: NotificationContent,
): void {
  transaction.set(getCollection(db, 'notifications').doc(content.id), buildNotification(content, now));
}

/** Call it before the transaction that passes the result to `addStaffNotifications`. */
export async function listRecruiterIds({ db }: ServerContext): Promise<string[]> {
  const recruiters = await getCollection(db, 'users').where('role', '==', 'recruiter').select().get();
  return recruiters.docs.map((recruiter) => recruiter.id);
}

export function addStaffNotifications(
  transaction: Transaction,
  context: ServerContext,
  recruiterIds: string[],
  content: Omit<NotificationContent, 'userId'>,
): void {
  for (const userId of recruiterIds) {
    addNotification(transaction, context, { ...content, id: `${content.id}_${userId}`, userId });
  }
}
