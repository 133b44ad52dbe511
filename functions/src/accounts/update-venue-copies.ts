import type { DocumentReference } from 'firebase-admin/firestore';

import { buildVenueCopy, formatVenueAddress, type Venue } from '../../../domain/accounts/venue';
import type { Booking } from '../../../domain/bookings/booking';
import { ACTIVE_BOOKING_STATUSES } from '../../../domain/bookings/booking-state';
import { formatBookingSummary } from '../../../domain/bookings/format-booking';
import { buildApplicationJob } from '../../../domain/hiring/application';
import type { ServerContext } from '../core/context';
import { getCollection, iteratePages, listData, requireData } from '../core/firestore';
import { addNotification } from '../notifications/add-notification';

/** Updates the booking, its applications and its threads, and tells hired chefs and pending applicants of a new address. */
function updateBookingCopies(
  venueReference: DocumentReference<Venue>,
  bookingId: string,
  context: ServerContext,
): Promise<void> {
  const { db, now } = context;
  const bookingReference = getCollection(db, 'bookings').doc(bookingId);
  return db.runTransaction(async (transaction) => {
    const venueCopy = buildVenueCopy(requireData(await transaction.get(venueReference)));
    const storedBooking = (await transaction.get(bookingReference)).data();
    // A draft can be deleted, or moved to another venue, after the query that found it.
    if (storedBooking?.venueId !== venueCopy.venueId) return;
    const booking: Booking = { ...storedBooking, ...venueCopy };
    const [applications, threads] = await Promise.all([
      transaction.get(getCollection(db, 'applications').where('bookingId', '==', bookingId)),
      transaction.get(getCollection(db, 'threads').where('bookingId', '==', bookingId)),
    ]);

    transaction.set(bookingReference, booking);
    // Recomputing `distanceKm` or `isMatch` for each new position would let the client locate the chef.
    const hasMoved = booking.lat !== storedBooking.lat || booking.lng !== storedBooking.lng;
    for (const { ref } of applications.docs) {
      transaction.update(ref, {
        job: buildApplicationJob(booking),
        ...(hasMoved && { distanceKm: null, isMatch: false }),
      });
    }
    for (const { ref } of threads.docs) {
      transaction.update(ref, {
        [`participantNames.${booking.clientId}`]: booking.venueName,
        venueType: booking.venueType,
      });
    }

    if (formatVenueAddress(booking) === formatVenueAddress(storedBooking)) return;
    for (const { id, chefId } of listData(applications).filter(({ closeReason }) => closeReason === null)) {
      addNotification(transaction, context, {
        id: `venue-address_${id}_${now}`,
        userId: chefId,
        type: 'booking_change',
        title: `${booking.venueName} has a new address`,
        body: `${formatBookingSummary(booking)}. It’s now at ${formatVenueAddress(booking)}.`,
        payload: { screen: 'job', bookingId },
        subjectUserId: booking.clientId,
      });
    }
  });
}

/**
 * Copies the venue to its unfinished bookings, then to its `scheduled` shifts. A hire copies from the
 * booking, so in this order a concurrent hire is covered by one step or the other. Each transaction
 * reads the venue again, so concurrent edits converge on the last one.
 */
export async function updateVenueCopies(
  venueReference: DocumentReference<Venue>,
  context: ServerContext,
): Promise<void> {
  const { db } = context;
  const unfinishedBookings = getCollection(db, 'bookings')
    .where('venueId', '==', venueReference.id)
    .where('status', 'in', ['draft', ...ACTIVE_BOOKING_STATUSES]);
  for await (const page of iteratePages(unfinishedBookings)) {
    await Promise.all(page.map(({ id }) => updateBookingCopies(venueReference, id, context)));
  }

  const scheduledShifts = getCollection(db, 'shifts')
    .where('venueId', '==', venueReference.id)
    .where('status', '==', 'scheduled');
  for await (const page of iteratePages(scheduledShifts)) {
    await db.runTransaction(async (transaction) => {
      const venueCopy = buildVenueCopy(requireData(await transaction.get(venueReference)));
      const shifts = await transaction.getAll(...page.map(({ ref }) => ref));
      for (const shift of shifts) {
        if (shift.data()?.status === 'scheduled') transaction.update(shift.ref, { ...venueCopy });
      }
    });
  }
}
