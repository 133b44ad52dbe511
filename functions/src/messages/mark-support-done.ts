import type { MarkSupportDoneRequest } from '../../../domain/messages/contracts';
import { writeInPages } from '../core/batch-writes';
import type { CallerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { RefusalError } from '../core/refusal';
import { listRecruiterIds } from '../notifications/add-notification';
import { getReadReceiptReference } from './read-receipts';

/** Removes a support thread from the queue without a reply, and clears it for every recruiter. */
export async function markSupportDone(
  { threadId, seenUpdatedAt }: MarkSupportDoneRequest,
  context: CallerContext,
): Promise<void> {
  const { db, now } = context;
  const reference = getCollection(db, 'threads').doc(threadId);
  const recruiterIds = await listRecruiterIds(context);
  await db.runTransaction(async (transaction) => {
    const thread = (await transaction.get(reference)).data();
    if (thread?.kind !== 'support') {
      throw new RefusalError('not_found', `Thread ${threadId} is not a support thread`);
    }
    if (thread.supportStatus !== 'unanswered') return;
    const { updatedAt } = thread;
    if (updatedAt > seenUpdatedAt) {
      throw new RefusalError(
        'thread_changed',
        `Thread ${threadId} has updatedAt ${updatedAt}, not ${seenUpdatedAt}`,
      );
    }
    transaction.update(reference, { supportStatus: 'answered' });
    const receipt = { id: threadId, unreadCount: 0, lastReceivedAt: updatedAt, readUntil: updatedAt };
    for (const id of recruiterIds) transaction.set(getReadReceiptReference(db, id, threadId), receipt);
  });

  const unreadNotifications = getCollection(db, 'notifications')
    .where('payload.threadId', '==', threadId)
    .where('readAt', '==', null);
  await writeInPages(unreadNotifications, (batch, notification) => {
    if (recruiterIds.includes(notification.data().userId)) batch.update(notification.ref, { readAt: now });
  });
}
