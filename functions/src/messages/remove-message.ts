import { REMOVED_MESSAGE_TEXT } from '../../../domain/messages/thread-rules';
import { deleteInPages } from '../core/batch-writes';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';

/** Replaces a message's text, and the copies of it in the thread's summary and in notifications. */
export async function removeMessage(
  { threadId, messageId }: { threadId: string; messageId: string },
  { db }: ServerContext,
): Promise<void> {
  const threadReference = getCollection(db, 'threads').doc(threadId);
  const messageReference = getCollection(threadReference, 'messages').doc(messageId);
  const senderId = await db.runTransaction(async (transaction) => {
    const thread = (await transaction.get(threadReference)).data();
    const message = (await transaction.get(messageReference)).data();
    if (!thread || !message) return null;
    transaction.update(messageReference, { text: REMOVED_MESSAGE_TEXT, isRemoved: true });
    if (thread.lastMessage && thread.updatedAt === message.sentAt.toMillis()) {
      transaction.update(threadReference, { 'lastMessage.text': REMOVED_MESSAGE_TEXT });
    }
    return message.senderId;
  });
  if (senderId === null) return;
  await deleteInPages(
    getCollection(db, 'notifications')
      .where('payload.threadId', '==', threadId)
      .where('subjectUserId', '==', senderId),
  );
}
