import type { Transaction } from 'firebase-admin/firestore';

import type { Booking } from '../../../domain/bookings/booking';
import { truncateSchedule } from '../../../domain/bookings/booking-state';
import { PENDING_APPLICATION_STATUSES, type Application } from '../../../domain/hiring/application';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { addNotification } from '../notifications/add-notification';
import { buildChefNotification } from './notifications';
import { hasClockedInChef, listBookingApplications, listUnstartedShifts } from './reads';
import { cancelShifts, closeApplication, updateBooking } from './writes';

interface BookingStaffing {
  pendingApplications: Application[];
  hiredApplications: Application[];
  isChefClockedIn: boolean;
}

function writeCancellation(
  transaction: Transaction,
  context: ServerContext,
  booking: Booking,
  staffing: BookingStaffing,
): void {
  updateBooking(transaction, context, booking, {
    status: 'cancelled',
    closeReason: 'cancelled_by_client',
    hiredCount: 0,
    pendingApplicantCount: 0,
  });
  for (const application of [...staffing.hiredApplications, ...staffing.pendingApplications]) {
    closeApplication(transaction, context, application, 'booking_cancelled');
  }
}

/** Ends the schedule now. While a chef is clocked in, completion is left to `closeEndedBookings`. */
function writeEarlyEnd(
  transaction: Transaction,
  context: ServerContext,
  booking: Booking,
  staffing: BookingStaffing,
): void {
  const { db, now } = context;
  const scheduleEnd = truncateSchedule(booking, now);
  updateBooking(transaction, context, booking, {
    ...scheduleEnd,
    status: staffing.isChefClockedIn ? 'in_progress' : 'completed',
    closeReason: 'ended_early',
    pendingApplicantCount: 0,
  });
  for (const application of staffing.pendingApplications) {
    closeApplication(transaction, context, application, 'booking_closed');
  }
  for (const application of staffing.hiredApplications) {
    transaction.update(getCollection(db, 'applications').doc(application.id), {
      job: { ...application.job, ...scheduleEnd },
      updatedAt: now,
    });
    addNotification(transaction, context, buildChefNotification('booking_ended', application));
  }
}

/** Cancels an active booking before its first clock-in, and ends it afterwards. It reads, so call it before any write. */
export async function closeBookingEarly(
  transaction: Transaction,
  context: ServerContext,
  booking: Booking,
): Promise<void> {
  const [pendingApplications, hiredApplications, isChefClockedIn] = await Promise.all([
    listBookingApplications(transaction, context, booking.id, PENDING_APPLICATION_STATUSES),
    listBookingApplications(transaction, context, booking.id, ['hired']),
    hasClockedInChef(transaction, context, booking.id),
  ]);
  const shiftsByHire = await Promise.all(
    hiredApplications.map((application) => listUnstartedShifts(transaction, context, application)),
  );

  cancelShifts(transaction, context, shiftsByHire.flat());
  const staffing = { pendingApplications, hiredApplications, isChefClockedIn };
  if (booking.firstClockInAt === null) writeCancellation(transaction, context, booking, staffing);
  else writeEarlyEnd(transaction, context, booking, staffing);
}
