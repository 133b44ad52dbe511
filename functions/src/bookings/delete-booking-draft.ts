import type { CallerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { refuseAsPosted } from './drafts';

/** For a missing booking, and equally for another client's, it succeeds and changes nothing. */
export function deleteBookingDraft(
  { bookingId }: { bookingId: string },
  { db, caller }: CallerContext,
): Promise<void> {
  const reference = getCollection(db, 'bookings').doc(bookingId);
  return db.runTransaction(async (transaction) => {
    const booking = (await transaction.get(reference)).data();
    if (booking?.clientId !== caller.id) return;
    if (booking.status !== 'draft') refuseAsPosted(booking);
    transaction.delete(reference);
  });
}
