import type { Transaction } from 'firebase-admin/firestore';

import type { Booking } from '../../../domain/bookings/booking';
import type { Application } from '../../../domain/hiring/application';
import { findEligibilityRefusal } from '../../../domain/hiring/eligibility';
import { evaluateAvailability } from '../../../domain/matching/availability';
import { calculateAlertRetainUntil } from '../../../domain/matching/job-alert';
import type { ServerContext } from '../core/context';
import { getCollection, listData } from '../core/firestore';
import { addNotification } from '../notifications/add-notification';
import { buildChefNotification } from './notifications';

/** Lists the applications that closed when `booking` filled, of eligible, free chefs. Empty unless it is full. */
export async function listEarlierApplications(
  transaction: Transaction,
  { db, now }: ServerContext,
  booking: Booking,
): Promise<Application[]> {
  if (booking.acceptsApplications) return [];
  const query = getCollection(db, 'applications')
    .where('bookingId', '==', booking.id)
    .where('closeReason', '==', 'booking_filled');
  const applications = listData(await transaction.get(query));
  const profiles = await Promise.all(
    applications.map(({ chefId }) => transaction.get(getCollection(db, 'chefProfiles').doc(chefId))),
  );
  return applications.filter((_, index) => {
    const chef = profiles[index]?.data();
    return (
      chef &&
      findEligibilityRefusal({ chef, booking }, now) === null &&
      evaluateAvailability(chef, booking, now).isFree
    );
  });
}

/** `reopenedBooking` is the result of `updateBooking`. Its counts give each reopening its own notification ids. */
export function notifyEarlierApplicants(
  transaction: Transaction,
  context: ServerContext,
  reopenedBooking: Booking,
  applications: Application[],
): void {
  const { endedHireCount = 0, chefsNeeded, urgent, endsAt } = reopenedBooking;
  for (const application of applications) {
    const notification = buildChefNotification('vacancy_reopened', application);
    addNotification(transaction, context, {
      ...notification,
      // These types observe quiet hours, and show when the job has closed again.
      type: urgent ? 'urgent_invitation' : 'invitation',
      id: `${notification.id}_${endedHireCount}_${chefsNeeded}`,
      retainUntil: calculateAlertRetainUntil(endsAt, context.now),
    });
  }
}
