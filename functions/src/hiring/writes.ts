import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { Booking } from '../../../domain/bookings/booking';
import { deriveBookingState } from '../../../domain/bookings/booking-state';
import type { Application, ApplicationCloseReason } from '../../../domain/hiring/application';
import { deriveFeedFields } from '../../../domain/matching/feed/feed-fields';
import type { Shift } from '../../../domain/shifts/shift';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { updateHeldIntervals } from '../matching/held-intervals';
import { addNotification } from '../notifications/add-notification';
import { buildChefNotification } from './notifications';

const CLOSED_STATUSES: Record<ApplicationCloseReason, 'declined' | 'withdrawn'> = {
  booking_filled: 'declined',
  booking_closed: 'declined',
  booking_cancelled: 'declined',
  declined_by_client: 'declined',
  released_by_client: 'declined',
  shift_clash: 'withdrawn',
  withdrawn_by_chef: 'withdrawn',
};

type BookingChanges = Partial<
  Pick<
    Booking,
    'status' | 'closeReason' | 'hiredCount' | 'pendingApplicantCount' | 'endsAt' | 'endDate' | 'shiftCount'
  >
>;

/** Writes `changes` with the `status`, `acceptsApplications` and feed fields that follow from them. */
export function updateBooking(
  transaction: Transaction,
  { db, now }: ServerContext,
  booking: Booking,
  changes: BookingChanges,
): void {
  const updatedBooking = { ...booking, ...changes };
  const state = { ...deriveBookingState(updatedBooking, now), ...deriveFeedFields(updatedBooking, now) };
  transaction.update(getCollection(db, 'bookings').doc(booking.id), { ...changes, ...state });
}

/** Closes the application, and notifies its chef unless the chef closed it. The caller updates the booking's counts. */
export function closeApplication(
  transaction: Transaction,
  context: ServerContext,
  application: Application,
  closeReason: ApplicationCloseReason,
): void {
  transaction.update(getCollection(context.db, 'applications').doc(application.id), {
    status: CLOSED_STATUSES[closeReason],
    closeReason,
    updatedAt: context.now,
  });
  if (closeReason !== 'withdrawn_by_chef') {
    addNotification(transaction, context, buildChefNotification(closeReason, application));
  }
}

/** Closes one pending application and subtracts it from its booking's count, without reading the booking. */
export function removeApplicant(
  transaction: Transaction,
  context: ServerContext,
  application: Application,
  closeReason: ApplicationCloseReason,
): void {
  closeApplication(transaction, context, application, closeReason);
  transaction.update(getCollection(context.db, 'bookings').doc(application.bookingId), {
    pendingApplicantCount: FieldValue.increment(-1),
  });
}

export function cancelShifts(transaction: Transaction, context: ServerContext, shifts: Shift[]): void {
  for (const { id } of shifts)
    transaction.update(getCollection(context.db, 'shifts').doc(id), { status: 'cancelled' });
  updateHeldIntervals(transaction, context, shifts, 'cancelled');
}
