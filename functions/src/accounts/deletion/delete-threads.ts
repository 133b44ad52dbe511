import type { DocumentReference, Query } from 'firebase-admin/firestore';

import type { Application } from '../../../../domain/hiring/application';
import { getBookingThreadId, getSupportThreadId, type Thread } from '../../../../domain/messages/thread';
import { deleteInPages } from '../../core/batch-writes';
import type { ServerContext } from '../../core/context';
import { getCollection, iteratePages } from '../../core/firestore';
import { getReadReceiptReference } from '../../messages/read-receipts';
import { listRecruiterIds } from '../../notifications/add-notification';

interface DeletedParticipant {
  userId: string;
  /** The name that the other participant sees from now on. */
  replacementName: string;
}

/** Closing comes first, because the rules and the delivery trigger then refuse further messages. */
async function closeAndEmptyThread(
  reference: DocumentReference<Thread>,
  { userId, replacementName }: DeletedParticipant,
  { db }: ServerContext,
): Promise<void> {
  const hasThread = await db.runTransaction(async (transaction) => {
    const thread = (await transaction.get(reference)).data();
    if (!thread) return false;
    const participantIds = thread.participantIds.filter((id) => id !== userId);
    const participantNames = { ...thread.participantNames, [userId]: replacementName };
    transaction.set(reference, { ...thread, participantIds, participantNames, lastMessage: null });
    for (const id of participantIds) transaction.delete(getReadReceiptReference(db, id, thread.id));
    return true;
  });
  if (hasThread) await deleteInPages(getCollection(reference, 'messages'));
}

/**
 * Deletes both sides' messages, since either can contain the user's details. The threads are found first
 * through `applications`, because a closed thread no longer lists the user and a repeat must find it.
 */
export async function emptyBookingThreads(
  applications: Query<Application>,
  participant: DeletedParticipant,
  context: ServerContext,
): Promise<void> {
  for await (const page of iteratePages(applications)) {
    await Promise.all(
      page.map((application) => {
        const { bookingId, chefId } = application.data();
        const reference = getCollection(context.db, 'threads').doc(getBookingThreadId(bookingId, chefId));
        return closeAndEmptyThread(reference, participant, context);
      }),
    );
  }

  // The other participant's earlier deletion can have removed the application. It also deleted the messages.
  const remainingThreads = getCollection(context.db, 'threads')
    .where('kind', '==', 'booking')
    .where('participantIds', 'array-contains', participant.userId);
  for await (const page of iteratePages(remainingThreads)) {
    await Promise.all(page.map(({ ref }) => closeAndEmptyThread(ref, participant, context)));
  }
}

export async function deleteSupportThread(userId: string, context: ServerContext): Promise<void> {
  const { db } = context;
  const reference = getCollection(db, 'threads').doc(getSupportThreadId(userId));
  const batch = db.batch().delete(reference);
  for (const id of await listRecruiterIds(context))
    batch.delete(getReadReceiptReference(db, id, reference.id));
  await batch.commit();
  await deleteInPages(getCollection(reference, 'messages'));
  await deleteInPages(getCollection(db, 'notifications').where('payload.threadId', '==', reference.id));
}
