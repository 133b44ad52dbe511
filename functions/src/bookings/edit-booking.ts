import type { Transaction } from 'firebase-admin/firestore';

import type { Booking } from '../../../domain/bookings/booking';
import { canRaiseRate, isBookingActive } from '../../../domain/bookings/booking-state';
import type { EditBookingRequest } from '../../../domain/bookings/contracts';
import { formatBookingSummary } from '../../../domain/bookings/format-booking';
import { formatPence } from '../../../domain/core/money';
import { buildApplicationJob, PENDING_APPLICATION_STATUSES } from '../../../domain/hiring/application';
import type { CallerContext } from '../core/context';
import { getCollection, requireData } from '../core/firestore';
import { RefusalError, requireOwner } from '../core/refusal';
import { listBookingApplications } from '../hiring/reads';
import { addNotification } from '../notifications/add-notification';

const DETAIL_FIELDS = ['duties', 'dressCode', 'notes'] as const;
const DETAIL_LABELS = { duties: 'duties', dressCode: 'dress code', notes: 'notes' };

function requireEditable(booking: Booking, ratePence: number): void {
  if (!isBookingActive(booking)) {
    throw new RefusalError('booking_not_editable', `Booking ${booking.id} has status ${booking.status}`);
  }
  if (ratePence < booking.ratePence) {
    throw new RefusalError('rate_decreased', `ratePence ${ratePence} is below ${booking.ratePence}`);
  }
  if (ratePence > booking.ratePence && !canRaiseRate(booking)) {
    throw new RefusalError('rate_locked', `Booking ${booking.id} has hiredCount ${booking.hiredCount}`);
  }
}

/**
 * Copies the new rate of `booking` to its pending applications, and tells those chefs. `isMatch` keeps
 * its value, because a change would reveal the chef's `minRatePence` to the client.
 */
async function applyRateToApplicants(transaction: Transaction, context: CallerContext, booking: Booking) {
  const { db, now } = context;
  const applications = await listBookingApplications(
    transaction,
    context,
    booking.id,
    PENDING_APPLICATION_STATUSES,
  );
  for (const { id: applicationId, chefId } of applications) {
    transaction.update(getCollection(db, 'applications').doc(applicationId), {
      job: buildApplicationJob(booking),
      updatedAt: now,
    });
    addNotification(transaction, context, {
      id: `rate-raised_${applicationId}_${booking.ratePence}`,
      userId: chefId,
      type: 'booking_change',
      title: `The rate is now ${formatPence(booking.ratePence)} an hour`,
      body: `You applied for ${formatBookingSummary(booking)}.`,
      payload: { screen: 'job', bookingId: booking.id },
      subjectUserId: booking.clientId,
    });
  }
}

async function notifyHiredChefs(
  transaction: Transaction,
  context: CallerContext,
  booking: Booking,
  changedLabels: string[],
) {
  for (const { id, chefId } of await listBookingApplications(transaction, context, booking.id, ['hired'])) {
    addNotification(transaction, context, {
      id: `booking-edited_${id}_${context.now}`,
      userId: chefId,
      type: 'booking_change',
      title: 'Your booking has new details',
      body: `${formatBookingSummary(booking)}. Changed: ${changedLabels.join(', ')}.`,
      payload: { screen: 'job', bookingId: booking.id },
      subjectUserId: booking.clientId,
    });
  }
}

export function editBooking(
  { bookingId, rate: ratePence, ...details }: EditBookingRequest,
  context: CallerContext,
): Promise<void> {
  const reference = getCollection(context.db, 'bookings').doc(bookingId);
  return context.db.runTransaction(async (transaction) => {
    const booking = requireData(await transaction.get(reference));
    requireOwner(booking.clientId, context.caller);
    requireEditable(booking, ratePence);
    const changedLabels = DETAIL_FIELDS.filter((field) => details[field] !== booking[field]).map(
      (field) => DETAIL_LABELS[field],
    );
    // The rate rises only while nobody is hired, so at most one branch has recipients.
    if (ratePence > booking.ratePence) {
      await applyRateToApplicants(transaction, context, { ...booking, ratePence });
    } else if (changedLabels.length > 0) {
      await notifyHiredChefs(transaction, context, booking, changedLabels);
    }
    transaction.update(reference, { ...details, ratePence });
  });
}
