import type { Transaction } from 'firebase-admin/firestore';

import type { Booking } from '../../../domain/bookings/booking';
import { canEditBooking } from '../../../domain/bookings/booking-changes';
import { canRaiseRate } from '../../../domain/bookings/booking-state';
import type { EditBookingRequest } from '../../../domain/bookings/contracts';
import { formatBookingSummary } from '../../../domain/bookings/format-booking';
import { formatPence } from '../../../domain/core/money';
import {
  buildApplicationJob,
  isApplicationPending,
  PENDING_APPLICATION_STATUSES,
  type Application,
} from '../../../domain/hiring/application';
import type { CallerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { RefusalError, requireOwner } from '../core/refusal';
import { listBookingApplications, readBooking } from '../hiring/reads';
import { listEarlierApplications, notifyEarlierApplicants } from '../hiring/reopening';
import { closeApplication, updateBooking } from '../hiring/writes';
import { addNotification } from '../notifications/add-notification';
import { readHeadcountChanges } from './change-headcount';

const DETAIL_FIELDS = ['duties', 'dressCode', 'notes'] as const;
const DETAIL_LABELS = { duties: 'duties', dressCode: 'dress code', notes: 'notes' };

interface BookingEdit {
  previous: Booking;
  booking: Booking;
}

function requireEditable(booking: Booking, ratePence: number): void {
  if (!canEditBooking(booking)) {
    throw new RefusalError(
      'booking_not_editable',
      `Booking ${booking.id} has status ${booking.status} and isRemoved ${booking.isRemoved}`,
    );
  }
  if (ratePence < booking.ratePence) {
    throw new RefusalError('rate_decreased', `ratePence ${ratePence} is below ${booking.ratePence}`);
  }
  if (ratePence > booking.ratePence && !canRaiseRate(booking)) {
    throw new RefusalError('rate_locked', `Booking ${booking.id} has hiredCount ${booking.hiredCount}`);
  }
}

/** `isMatch` keeps its value, because a change would reveal the chef's `minRatePence` to the client. */
function updateApplicant(
  transaction: Transaction,
  context: CallerContext,
  { previous, booking }: BookingEdit,
  { id, chefId }: Application,
): void {
  const hasRateRisen = booking.ratePence > previous.ratePence;
  if (!hasRateRisen && booking.urgent === previous.urgent) return;
  transaction.update(getCollection(context.db, 'applications').doc(id), {
    job: buildApplicationJob(booking),
    updatedAt: context.now,
  });
  if (!hasRateRisen) return;
  addNotification(transaction, context, {
    id: `rate-raised_${id}_${booking.ratePence}`,
    userId: chefId,
    type: 'booking_change',
    title: `The rate is now ${formatPence(booking.ratePence)} an hour`,
    body: `You applied for ${formatBookingSummary(booking)}.`,
    payload: { screen: 'job', bookingId: booking.id },
    subjectUserId: booking.clientId,
  });
}

function notifyHiredChef(
  transaction: Transaction,
  context: CallerContext,
  { previous, booking }: BookingEdit,
  { id, chefId }: Application,
): void {
  const changedFields = DETAIL_FIELDS.filter((field) => booking[field] !== previous[field]);
  if (changedFields.length === 0) return;
  addNotification(transaction, context, {
    id: `booking-edited_${id}_${context.now}`,
    userId: chefId,
    type: 'booking_change',
    title: 'Your booking has new details',
    body: `${formatBookingSummary(booking)}. Changed: ${changedFields.map((field) => DETAIL_LABELS[field]).join(', ')}.`,
    payload: { screen: 'job', bookingId: booking.id },
    subjectUserId: booking.clientId,
  });
}

/** A trigger alerts matching chefs to a higher rate, a higher headcount or `urgent`. */
export function editBooking(
  { bookingId, rate: ratePence, chefsNeeded, urgent, ...details }: EditBookingRequest,
  context: CallerContext,
): Promise<void> {
  return context.db.runTransaction(async (transaction) => {
    const previous = await readBooking(transaction, context, bookingId);
    requireOwner(previous.clientId, context.caller);
    requireEditable(previous, ratePence);
    const headcount = chefsNeeded ?? previous.chefsNeeded;
    const isFilled = headcount <= previous.hiredCount;
    const headcountChanges = await readHeadcountChanges(transaction, context, previous, headcount);
    const statuses = [...PENDING_APPLICATION_STATUSES, 'hired' as const];
    const applications = await listBookingApplications(transaction, context, bookingId, statuses);
    const earlierApplications =
      headcount > previous.chefsNeeded ? await listEarlierApplications(transaction, context, previous) : [];

    const booking = updateBooking(transaction, context, previous, {
      ...details,
      ...headcountChanges,
      ...(isFilled && { pendingApplicantCount: 0 }),
      ratePence,
      urgent: urgent ?? previous.urgent,
    });
    const edit = { previous, booking };
    for (const application of applications) {
      if (!isApplicationPending(application)) notifyHiredChef(transaction, context, edit, application);
      else if (isFilled) closeApplication(transaction, context, application, 'booking_filled');
      else updateApplicant(transaction, context, edit, application);
    }
    notifyEarlierApplicants(transaction, context, booking, earlierApplications);
  });
}
