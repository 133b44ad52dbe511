import type { Booking } from '../../../domain/bookings/booking';
import type { Application } from '../../../domain/hiring/application';
import type { ServerContext } from '../core/context';
import { getCollection, listData } from '../core/firestore';

/** Returns the chef whose absence `booking` covers, and the applicants who fail `canOfferAgain`. */
export async function listExcludedChefIds(
  booking: Booking,
  canOfferAgain: (application: Application) => boolean,
  { db }: Pick<ServerContext, 'db'>,
): Promise<Set<string>> {
  const applications = listData(
    await getCollection(db, 'applications').where('bookingId', '==', booking.id).get(),
  );
  const coveredShifts = booking.isCover
    ? listData(await getCollection(db, 'shifts').where('coverBookingId', '==', booking.id).get())
    : [];
  const excludedApplications = applications.filter((application) => !canOfferAgain(application));
  return new Set([...excludedApplications, ...coveredShifts].map(({ chefId }) => chefId));
}
