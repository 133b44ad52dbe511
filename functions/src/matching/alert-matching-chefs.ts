import { GrpcStatus } from 'firebase-admin/firestore';

import type { Booking } from '../../../domain/bookings/booking';
import { formatBookingDates, formatBookingTimes } from '../../../domain/bookings/format-booking';
import { LEVEL_LABELS } from '../../../domain/core/levels';
import { formatPence } from '../../../domain/core/money';
import { maskChefCount } from '../../../domain/matching/match-count';
import type { Notification } from '../../../domain/notifications/notification';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import type { DocumentChange } from '../core/trigger';
import { buildNotification } from '../notifications/add-notification';
import { iterateMatchingChefs } from './matching-chefs';

function isPostedOrRaised(before: Booking | undefined, after: Booking): boolean {
  return (
    after.acceptsApplications && (!before || before.status === 'draft' || after.ratePence > before.ratePence)
  );
}

function buildJobAlert(booking: Booking, chefId: string, now: number): Notification {
  const summary = `${LEVEL_LABELS[booking.level]}, ${formatPence(booking.ratePence)} an hour`;
  return buildNotification(
    {
      id: `job_${booking.id}_${chefId}`,
      userId: chefId,
      type: booking.urgent ? 'urgent_job_alert' : 'job_alert',
      title: booking.urgent ? `Urgent: ${summary}` : summary,
      body: `${booking.venueName} · ${formatBookingDates(booking)} · ${formatBookingTimes(booking)}`,
      payload: { screen: 'job', bookingId: booking.id },
      subjectUserId: booking.clientId,
    },
    now,
  );
}

/** An alert that exists is from an earlier run or a lower rate: that chef is not alerted again. */
function ignoreExistingAlert(error: Error & { code: GrpcStatus }): void {
  if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
}

/** Returns the number of matching chefs. */
async function createAlerts(booking: Booking, { db, now }: ServerContext): Promise<number> {
  const writer = db.bulkWriter();
  let chefCount = 0;
  for await (const chefs of iterateMatchingChefs(db, booking)) {
    const writes = chefs.map((chef) => {
      const alert = buildJobAlert(booking, chef.id, now);
      return writer
        .create(getCollection(db, 'notifications').doc(alert.id), alert)
        .catch(ignoreExistingAlert);
    });
    await Promise.all([writer.flush(), ...writes]);
    chefCount += chefs.length;
  }
  await writer.close();
  return chefCount;
}

export async function alertMatchingChefs(
  { before, after }: DocumentChange<Booking>,
  context: ServerContext,
): Promise<void> {
  if (!after || !isPostedOrRaised(before, after)) return;
  const reference = getCollection(context.db, 'bookings').doc(after.id);
  // The event can arrive late, so the current document decides.
  const booking = (await reference.get()).data();
  if (!booking?.acceptsApplications) return;

  const alertedChefCount = maskChefCount(await createAlerts(booking, context));
  await context.db.runTransaction(async (transaction) => {
    const current = (await transaction.get(reference)).data();
    if (current && alertedChefCount > current.alertedChefCount)
      transaction.update(reference, { alertedChefCount });
  });
}
