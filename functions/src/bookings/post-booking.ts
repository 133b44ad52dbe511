import type { SaveBookingRequest } from '../../../domain/bookings/contracts';
import type { CallerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { RefusalError } from '../core/refusal';
import { saveBookingFee } from '../pay/booking-fees';
import { buildDraft, isBookingPosted } from './drafts';

/** A repeat for a posted `bookingId` succeeds and changes nothing. A trigger sends the job alerts. */
export function postBooking(request: SaveBookingRequest, context: CallerContext): Promise<void> {
  const { db, now, caller } = context;
  return db.runTransaction(async (transaction) => {
    if (await isBookingPosted(transaction, request.bookingId, context)) return;
    if (caller.deletionRequestedAt !== null) {
      throw new RefusalError('deletion_requested', `Client ${caller.id} has an open deletion request`);
    }
    const draft = await buildDraft(transaction, request, context);
    transaction.set(getCollection(db, 'bookings').doc(draft.id), {
      ...draft,
      status: 'open',
      acceptsApplications: true,
      postedAt: now,
    });
    saveBookingFee(transaction, context, draft);
  });
}
