import type { Transaction } from 'firebase-admin/firestore';

import { hasRemainingWork } from '../../../domain/bookings/booking-changes';
import type { Application } from '../../../domain/hiring/application';
import type { ServerContext } from '../core/context';
import { getCollection, listData } from '../core/firestore';
import { RefusalError } from '../core/refusal';
import { addNotification } from '../notifications/add-notification';
import { buildVacancyNotification } from './notifications';
import { listUnstartedShifts, readBooking } from './reads';
import { cancelShifts, closeApplication, updateBooking } from './writes';

/** Lists the applications that closed when the booking filled, of chefs who still receive job alerts. */
async function listReactivatableApplications(
  transaction: Transaction,
  { db }: ServerContext,
  bookingId: string,
): Promise<Application[]> {
  const query = getCollection(db, 'applications')
    .where('bookingId', '==', bookingId)
    .where('closeReason', '==', 'booking_filled');
  const applications = listData(await transaction.get(query));
  const profiles = await Promise.all(
    applications.map(({ chefId }) => transaction.get(getCollection(db, 'chefProfiles').doc(chefId))),
  );
  return applications.filter((_, index) => profiles[index]?.data()?.receivesJobAlerts);
}

/** Closes a hired application, cancels its unstarted shifts and reopens the vacancy. */
export async function endHire(
  transaction: Transaction,
  context: ServerContext,
  application: Application,
  closeReason: 'withdrawn_by_chef' | 'released_by_client',
): Promise<void> {
  if (application.status !== 'hired') {
    throw new RefusalError(
      'hire_not_active',
      `Application ${application.id} has status ${application.status}`,
    );
  }
  const booking = await readBooking(transaction, context, application.bookingId);
  if (!hasRemainingWork(booking, context.now)) {
    throw new RefusalError('booking_finished', `Booking ${booking.id} has no remaining work`);
  }
  const shifts = await listUnstartedShifts(transaction, context, application);
  const reactivatableApplications = booking.acceptsApplications
    ? []
    : await listReactivatableApplications(transaction, context, booking.id);

  closeApplication(transaction, context, application, closeReason);
  cancelShifts(transaction, context, shifts);
  updateBooking(transaction, context, booking, { hiredCount: booking.hiredCount - 1 });
  for (const other of reactivatableApplications) {
    addNotification(transaction, context, buildVacancyNotification(other, application));
  }
}
