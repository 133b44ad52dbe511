import { doc, runTransaction, type Firestore } from 'firebase/firestore';

import { buildEmptyReadReceipt } from '../domain/messages/thread';
import { getCollection } from './queries/collections';

/**
 * Records that the user has seen the thread up to `readUntil`. A queued write could arrive after a
 * later message and clear its count; a transaction is never queued, and checks for such a message.
 */
export function saveReadReceipt(
  db: Firestore,
  { userId, threadId, readUntil }: { userId: string; threadId: string; readUntil: number },
): Promise<void> {
  const reference = doc(getCollection(db, 'threadReadReceipts', `users/${userId}`), threadId);
  return runTransaction(db, async (transaction) => {
    const receipt = (await transaction.get(reference)).data() ?? buildEmptyReadReceipt(threadId);
    if (readUntil <= receipt.readUntil || readUntil < receipt.lastReceivedAt) return;
    transaction.set(reference, { ...receipt, unreadCount: 0, readUntil });
  });
}
