import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { buildEmptyReadReceipt, type Thread } from '../../../domain/messages/thread';
import {
  applyMessageToThread,
  formatMessagePreview,
  isThreadClosed,
  SUPPORT_TEAM_NAME,
} from '../../../domain/messages/thread-rules';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { buildNotification, listRecruiterIds } from '../notifications/add-notification';
import { getReadReceiptReference } from './read-receipts';

async function listRecipientIds(thread: Thread, senderId: string, context: ServerContext): Promise<string[]> {
  const isForStaff = thread.kind === 'support' && thread.participantIds.includes(senderId);
  return isForStaff ? listRecruiterIds(context) : thread.participantIds.filter((id) => id !== senderId);
}

/** The notification's id is derived from the message, so its existence marks the message as delivered. */
async function readDeliveryState(
  transaction: Transaction,
  db: Firestore,
  { threadId, messageId, userId }: { threadId: string; messageId: string; userId: string },
) {
  const notificationReference = getCollection(db, 'notifications').doc(`message_${messageId}_${userId}`);
  const receiptReference = getReadReceiptReference(db, userId, threadId);
  const [notification, receipt] = await Promise.all([
    transaction.get(notificationReference),
    transaction.get(receiptReference),
  ]);
  return {
    userId,
    notificationReference,
    receiptReference,
    isDelivered: notification.exists,
    receipt: receipt.data() ?? buildEmptyReadReceipt(threadId),
  };
}

/**
 * Updates the thread's summary, and each recipient's unread count and notifications. It reads the
 * message again, because a retry can run after the sender's account and words have been deleted.
 */
export async function deliverMessage(
  { params: { threadId, messageId } }: { params: Record<string, string> },
  context: ServerContext,
): Promise<void> {
  if (!threadId || !messageId) throw new TypeError('params must contain threadId and messageId');
  const { db, now } = context;
  const threadReference = getCollection(db, 'threads').doc(threadId);
  await db.runTransaction(async (transaction) => {
    const thread = (await transaction.get(threadReference)).data();
    const message = (await transaction.get(getCollection(threadReference, 'messages').doc(messageId))).data();
    if (!thread || isThreadClosed(thread) || !message) return;
    const { senderId, text } = message;
    const sentAt = message.sentAt.toMillis();
    const recipientIds = await listRecipientIds(thread, senderId, context);
    const deliveries = await Promise.all(
      recipientIds.map((userId) => readDeliveryState(transaction, db, { threadId, messageId, userId })),
    );

    transaction.set(threadReference, applyMessageToThread(thread, { ...message, sentAt }));
    for (const { userId, notificationReference, receiptReference, isDelivered, receipt } of deliveries) {
      if (isDelivered) continue;
      // With the thread open, the recipient can read the message before this trigger runs.
      const isRead = sentAt <= receipt.readUntil;
      transaction.set(receiptReference, {
        ...receipt,
        unreadCount: receipt.unreadCount + (isRead ? 0 : 1),
        lastReceivedAt: Math.max(receipt.lastReceivedAt, sentAt),
      });
      const notification = buildNotification(
        {
          id: notificationReference.id,
          userId,
          type: 'message',
          title: thread.participantNames[senderId] ?? SUPPORT_TEAM_NAME,
          body: formatMessagePreview(text),
          payload: { screen: 'thread', threadId },
          subjectUserId: senderId,
        },
        now,
      );
      transaction.create(notificationReference, { ...notification, readAt: isRead ? now : null });
    }
  });
}
