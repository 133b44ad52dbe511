import type { Transaction } from 'firebase-admin/firestore';

import type { Booking } from '../../../domain/bookings/booking';
import { truncateSchedule } from '../../../domain/bookings/booking-state';
import { PENDING_APPLICATION_STATUSES, type Application } from '../../../domain/hiring/application';
import { canCancelShift } from '../../../domain/hiring/cover';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { addNotification } from '../notifications/add-notification';
import { clearPostedCover, readCoveredShift } from './cover/covered-shift';
import type { Hire } from './end-hire';
import { buildChefNotification } from './notifications';
import {
  hasClockedInChef,
  listBookingApplications,
  listHireShifts,
  listShiftsOnFillableDates,
} from './reads';
import { cancelShifts, clearCoverOffers, closeApplication, closeHire, updateBooking } from './writes';

interface BookingStaffing {
  pendingApplications: Application[];
  hires: Hire[];
  isChefClockedIn: boolean;
}

/** Closes `cancelledHires`, and returns the booking's counts without them. */
function cancelHires(
  transaction: Transaction,
  context: ServerContext,
  booking: Booking,
  cancelledHires: Hire[],
) {
  for (const hire of cancelledHires) {
    closeHire(transaction, context, hire, { cause: 'booking_cancelled', reason: null });
  }
  return {
    hiredCount: booking.hiredCount - cancelledHires.length,
    endedHireCount: (booking.endedHireCount ?? 0) + cancelledHires.length,
    pendingApplicantCount: 0,
  };
}

function writeCancellation(
  transaction: Transaction,
  context: ServerContext,
  booking: Booking,
  { hires, pendingApplications }: BookingStaffing,
): void {
  updateBooking(transaction, context, booking, {
    ...cancelHires(transaction, context, booking, hires),
    status: 'cancelled',
    closeReason: 'cancelled_by_client',
  });
  for (const application of pendingApplications) {
    closeApplication(transaction, context, application, 'booking_cancelled');
  }
}

/** Ends the schedule now. While a chef is clocked in, `closeEndedBookings` completes the booking later. */
function writeEarlyEnd(
  transaction: Transaction,
  context: ServerContext,
  booking: Booking,
  { hires, pendingApplications, isChefClockedIn }: BookingStaffing,
): void {
  const { db, now } = context;
  const scheduleEnd = truncateSchedule(booking, now);
  const hasRetainedShift = ({ shifts }: Hire) =>
    shifts.some((shift) => shift.status !== 'cancelled' && !canCancelShift(shift, now));
  updateBooking(transaction, context, booking, {
    ...cancelHires(
      transaction,
      context,
      booking,
      hires.filter((hire) => !hasRetainedShift(hire)),
    ),
    ...scheduleEnd,
    status: isChefClockedIn ? 'in_progress' : 'completed',
    closeReason: 'ended_early',
  });
  for (const application of pendingApplications) {
    closeApplication(transaction, context, application, 'booking_closed');
  }
  for (const { application } of hires.filter(hasRetainedShift)) {
    transaction.update(getCollection(db, 'applications').doc(application.id), {
      job: { ...application.job, ...scheduleEnd },
      updatedAt: now,
    });
    addNotification(transaction, context, buildChefNotification('booking_ended', application));
  }
}

/**
 * Cancels an active booking before its first clock-in, and ends it afterwards. Returns the chefs who
 * were hired for it. It reads, so call it before any write.
 */
export async function closeBookingEarly(
  transaction: Transaction,
  context: ServerContext,
  booking: Booking,
): Promise<string[]> {
  const [pendingApplications, hiredApplications, isChefClockedIn] = await Promise.all([
    listBookingApplications(transaction, context, booking.id, PENDING_APPLICATION_STATUSES),
    listBookingApplications(transaction, context, booking.id, ['hired']),
    hasClockedInChef(transaction, context, booking.id),
  ]);
  const hires = await Promise.all(
    hiredApplications.map(async (application) => ({
      application,
      shifts: await listHireShifts(transaction, context, application),
    })),
  );

  const fillableDateShifts = await listShiftsOnFillableDates(transaction, context, booking.id);
  const hasStarted = booking.firstClockInAt !== null;
  const coveredShift = hasStarted ? null : await readCoveredShift(transaction, context, booking);

  const cause = hasStarted ? 'booking_ended_early' : 'booking_cancelled';
  for (const { shifts } of hires) {
    const unstartedShifts = shifts.filter((shift) => canCancelShift(shift, context.now));
    cancelShifts(transaction, context, unstartedShifts, { cause, reason: null });
  }
  clearCoverOffers(transaction, context, fillableDateShifts);
  if (coveredShift) clearPostedCover(transaction, context, coveredShift);
  const staffing = { pendingApplications, hires, isChefClockedIn };
  if (hasStarted) writeEarlyEnd(transaction, context, booking, staffing);
  else writeCancellation(transaction, context, booking, staffing);
  return hiredApplications.map(({ chefId }) => chefId);
}
