import { DELETED_VENUE_NAME } from '../../../domain/accounts/deletion';
import { ACTIVE_BOOKING_STATUSES, isBookingActive } from '../../../domain/bookings/booking-state';
import { PENDING_APPLICATION_STATUSES } from '../../../domain/hiring/application';
import type { ServerContext } from '../core/context';
import { getCollection, iteratePages } from '../core/firestore';
import { addNotification } from '../notifications/add-notification';
import { buildExpiryNotification } from './notifications';
import { hasClockedInChef, listBookingApplications, readBooking, readUser } from './reads';
import { closeApplication, updateBooking } from './writes';

/** The bookings of one page are closed concurrently. */
const PAGE_SIZE = 20;

/** Completes or expires one active booking, whatever its `endsAt`. */
export function closeEndedBooking(context: ServerContext, bookingId: string): Promise<void> {
  return context.db.runTransaction(async (transaction) => {
    const booking = await readBooking(transaction, context, bookingId);
    if (!isBookingActive(booking)) return;
    const [pendingApplications, isChefClockedIn, clientUser] = await Promise.all([
      listBookingApplications(transaction, context, bookingId, PENDING_APPLICATION_STATUSES),
      hasClockedInChef(transaction, context, bookingId),
      readUser(transaction, context, booking.clientId),
    ]);

    // Deletion removes every notification that names the client's venue.
    const venueName = clientUser?.deletionStartedAt ? DELETED_VENUE_NAME : booking.venueName;
    for (const application of pendingApplications) {
      const job = { ...application.job, venueName };
      closeApplication(transaction, context, { ...application, job }, 'booking_closed');
    }
    // A booking that was worked has not expired, even if its chef has since withdrawn.
    const hasExpired = booking.hiredCount === 0 && booking.firstClockInAt === null;
    if (hasExpired) {
      updateBooking(transaction, context, booking, {
        status: 'cancelled',
        closeReason: 'expired',
        pendingApplicantCount: 0,
      });
      addNotification(transaction, context, buildExpiryNotification(booking));
    } else {
      const status = isChefClockedIn ? booking.status : 'completed';
      updateBooking(transaction, context, booking, { status, pendingApplicantCount: 0 });
    }
  });
}

/** Completes or expires each active booking whose `endsAt` has passed. One with a chef clocked in only stops accepting applications. */
export async function closeEndedBookings(context: ServerContext): Promise<void> {
  const dueBookings = getCollection(context.db, 'bookings')
    .where('status', 'in', ACTIVE_BOOKING_STATUSES)
    .where('endsAt', '<=', context.now)
    .orderBy('endsAt');
  for await (const page of iteratePages(dueBookings, PAGE_SIZE)) {
    await Promise.all(page.map(({ id }) => closeEndedBooking(context, id)));
  }
}
