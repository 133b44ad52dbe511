/** The effects of a suspension on hiring. Each function is idempotent, and runs its own transactions. */
import { canEndHire } from '../../../domain/bookings/booking-changes';
import { buildVacancyClosure } from '../../../domain/bookings/booking-state';
import { PENDING_APPLICATION_STATUSES } from '../../../domain/hiring/application';
import type { ServerContext } from '../core/context';
import { getCollection, iteratePages } from '../core/firestore';
import { addNotification } from '../notifications/add-notification';
import { clearPostedCover, readCoveredShift } from './cover/covered-shift';
import { describeHireEnd, endHire } from './end-hire';
import { buildClientNotification } from './notifications';
import { listBookingApplications, listHireShifts, readBooking } from './reads';
import { closeApplication, updateBooking } from './writes';

/** The client is not told why the chef is unavailable. */
function cancelHire(context: ServerContext, applicationId: string): Promise<void> {
  const { db, now } = context;
  return db.runTransaction(async (transaction) => {
    const application = (await transaction.get(getCollection(db, 'applications').doc(applicationId))).data();
    if (!application) return;
    const shifts = await listHireShifts(transaction, context, application);
    if (!canEndHire(application, shifts, now)) return;

    const cancellation = { cause: 'cancelled_by_staff', reason: null } as const;
    const isReopened = await endHire(transaction, context, { application, shifts }, cancellation);
    const notification = buildClientNotification('cancelled_by_staff', application, {
      type: 'booking_change',
      title: `${application.chefName} is no longer available`,
      body: describeHireEnd(isReopened, 'We’re sorry: message us if you need help finding cover.'),
    });
    addNotification(transaction, context, notification);
  });
}

/** Ends each hire of the chef that has unstarted work, which reopens its vacancy. The caller notifies the chef. */
export async function cancelChefHires(context: ServerContext, chefId: string): Promise<void> {
  const query = getCollection(context.db, 'applications')
    .where('chefId', '==', chefId)
    .where('status', '==', 'hired');
  for await (const page of iteratePages(query)) {
    const unfinishedHires = page.filter((hire) => {
      const { startsAt, endsAt } = hire.data().job;
      return Math.max(startsAt, endsAt) > context.now;
    });
    // Sequential, because each transaction writes the chef's `heldIntervals`.
    for (const { id } of unfinishedHires) await cancelHire(context, id);
  }
}

export function closeVacancy(context: ServerContext, bookingId: string): Promise<void> {
  return context.db.runTransaction(async (transaction) => {
    const booking = await readBooking(transaction, context, bookingId);
    if (!booking.acceptsApplications) return;
    const applications = await listBookingApplications(
      transaction,
      context,
      bookingId,
      PENDING_APPLICATION_STATUSES,
    );

    const coveredShift = await readCoveredShift(transaction, context, booking);
    for (const application of applications)
      closeApplication(transaction, context, application, 'booking_closed');
    const { status } = updateBooking(transaction, context, booking, {
      ...buildVacancyClosure(booking, context.now),
      pendingApplicantCount: 0,
    });
    if (coveredShift && status === 'cancelled') clearPostedCover(transaction, context, coveredShift);
  });
}

/** Closes each booking of the client that accepts applications. Hired chefs keep their shifts. */
export async function closeClientVacancies(context: ServerContext, clientId: string): Promise<void> {
  const query = getCollection(context.db, 'bookings')
    .where('clientId', '==', clientId)
    .where('acceptsApplications', '==', true);
  for await (const page of iteratePages(query)) {
    for (const { id } of page) await closeVacancy(context, id);
  }
}
