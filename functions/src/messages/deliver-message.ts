import { MINUTE_MS } from '../../../domain/core/durations';
import {
  buildEmptyReadReceipt,
  type Message,
  type Thread,
  type ThreadReadReceipt,
} from '../../../domain/messages/thread';
import {
  applyMessageToThread,
  countSentMessage,
  formatMessagePreview,
  isThreadClosed,
  SUPPORT_TEAM_NAME,
} from '../../../domain/messages/thread-rules';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import {
  buildNotification,
  listRecruiterIds,
  type NotificationContent,
} from '../notifications/add-notification';
import { getReadReceiptReference } from './read-receipts';

const NOTIFICATION_WINDOW_MS = 5 * MINUTE_MS;

async function listRecipientIds(thread: Thread, senderId: string, context: ServerContext): Promise<string[]> {
  const isForStaff = thread.kind === 'support' && thread.participantIds.includes(senderId);
  return isForStaff ? listRecruiterIds(context) : thread.participantIds.filter((id) => id !== senderId);
}

/** Unread messages in one window share an id, so later ones update the notification and send no push. */
function buildMessageNotification(
  thread: Thread,
  { senderId, text, sentAt }: Message<number>,
  userId: string,
  { readUntil }: ThreadReadReceipt,
): NotificationContent {
  return {
    id: `message_${thread.id}_${userId}_${readUntil}_${Math.floor(sentAt / NOTIFICATION_WINDOW_MS)}`,
    userId,
    type: 'message',
    title: thread.participantNames[senderId] ?? SUPPORT_TEAM_NAME,
    body: formatMessagePreview(text),
    payload: { screen: 'thread', threadId: thread.id },
    subjectUserId: senderId,
  };
}

/**
 * Updates the thread's summary, and each recipient's unread count and notification. It reads the
 * message again, because a retry can run after the sender's account and words have been deleted.
 */
export async function deliverMessage(
  { params }: { params: Record<string, string> },
  context: ServerContext,
): Promise<void> {
  const { threadId, messageId } = params;
  if (!threadId || !messageId) {
    throw new TypeError(`params must contain threadId and messageId, got ${JSON.stringify(params)}`);
  }
  const { db, now } = context;
  const threadReference = getCollection(db, 'threads').doc(threadId);
  const messageReference = getCollection(threadReference, 'messages').doc(messageId);
  await db.runTransaction(async (transaction) => {
    const thread = (await transaction.get(threadReference)).data();
    const storedMessage = (await transaction.get(messageReference)).data();
    if (!thread || isThreadClosed(thread) || !storedMessage || storedMessage.isDelivered) return;
    const message = { ...storedMessage, sentAt: storedMessage.sentAt.toMillis() };
    const recipients = await Promise.all(
      (await listRecipientIds(thread, message.senderId, context)).map(async (userId) => {
        const snapshot = await transaction.get(getReadReceiptReference(db, userId, threadId));
        return { userId, receipt: snapshot.data() ?? buildEmptyReadReceipt(threadId) };
      }),
    );

    transaction.update(messageReference, { isDelivered: true });
    transaction.set(threadReference, countSentMessage(applyMessageToThread(thread, message), message));
    for (const { userId, receipt } of recipients) {
      // With the thread open, the recipient can read the message before this trigger runs.
      if (message.sentAt <= receipt.readUntil) continue;
      transaction.set(getReadReceiptReference(db, userId, threadId), {
        ...receipt,
        unreadCount: receipt.unreadCount + 1,
        lastReceivedAt: Math.max(receipt.lastReceivedAt, message.sentAt),
      });
      // Triggers run in any order, and the notification keeps the latest message.
      if (message.sentAt < receipt.lastReceivedAt) continue;
      const notification = buildNotification(buildMessageNotification(thread, message, userId, receipt), now);
      transaction.set(getCollection(db, 'notifications').doc(notification.id), notification, { merge: true });
    }
  });
}
