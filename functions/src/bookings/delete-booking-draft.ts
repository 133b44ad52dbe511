import type { CallerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { requireUnposted } from './drafts';

/** Deleting a draft that no longer exists succeeds. */
export function deleteBookingDraft(
  { bookingId }: { bookingId: string },
  context: CallerContext,
): Promise<void> {
  return context.db.runTransaction(async (transaction) => {
    await requireUnposted(transaction, bookingId, context);
    transaction.delete(getCollection(context.db, 'bookings').doc(bookingId));
  });
}
