import type { Transaction } from 'firebase-admin/firestore';

import type { BookingStatus } from '../../../domain/bookings/booking';
import { ACTIVE_BOOKING_STATUSES } from '../../../domain/bookings/booking-state';
import type { CallerContext, ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { RefusalError } from '../core/refusal';

async function hasBooking(
  transaction: Transaction,
  { db }: ServerContext,
  venueId: string,
  statuses: BookingStatus[],
): Promise<boolean> {
  const query = getCollection(db, 'bookings')
    .where('venueId', '==', venueId)
    .where('status', 'in', statuses)
    .limit(1);
  return !(await transaction.get(query)).empty;
}

/** Finished bookings and shifts keep their copy of the venue. A missing or foreign `venueId` is a no-op. */
export function removeVenue({ venueId }: { venueId: string }, context: CallerContext): Promise<void> {
  const reference = getCollection(context.db, 'venues').doc(venueId);
  return context.db.runTransaction(async (transaction) => {
    const venue = (await transaction.get(reference)).data();
    if (venue?.clientId !== context.caller.id) return;
    if (await hasBooking(transaction, context, venueId, ACTIVE_BOOKING_STATUSES)) {
      throw new RefusalError('venue_has_bookings', `Venue ${venueId} has an active booking`);
    }
    if (await hasBooking(transaction, context, venueId, ['draft'])) {
      throw new RefusalError('venue_has_drafts', `Venue ${venueId} has a draft booking`);
    }
    transaction.delete(reference);
  });
}
