import { doc, type Firestore } from 'firebase/firestore';

import { buildEmptyReadReceipt } from '../domain/messages/thread';
import { getCollection } from './queries/collections';
import { writeToServer } from './server-write';

/** Records that the user has seen the thread up to `readUntil`, unless the server has counted a later message. */
export function saveReadReceipt(
  db: Firestore,
  { userId, threadId, readUntil }: { userId: string; threadId: string; readUntil: number },
): Promise<void> {
  const reference = doc(getCollection(db, 'threadReadReceipts', `users/${userId}`), threadId);
  return writeToServer(db, async (transaction) => {
    const receipt = (await transaction.get(reference)).data() ?? buildEmptyReadReceipt(threadId);
    if (readUntil <= receipt.readUntil || readUntil < receipt.lastReceivedAt) return;
    transaction.set(reference, { ...receipt, unreadCount: 0, readUntil });
  });
}
