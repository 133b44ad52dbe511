import type { SaveBookingRequest } from '../../../domain/bookings/contracts';
import type { CallerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { buildDraft, findPostedBooking, refuseAsPosted } from './drafts';

/** Creates the draft, or replaces the one that has the same `bookingId`. */
export function saveBookingDraft(request: SaveBookingRequest, context: CallerContext): Promise<void> {
  return context.db.runTransaction(async (transaction) => {
    const postedBooking = await findPostedBooking(transaction, request.bookingId, context);
    if (postedBooking) refuseAsPosted(postedBooking);
    const draft = await buildDraft(transaction, request, context);
    transaction.set(getCollection(context.db, 'bookings').doc(draft.id), draft);
  });
}
