import type { Booking } from '../../../domain/bookings/booking';
import type { ServerContext } from '../core/context';
import { getCollection, listData } from '../core/firestore';

/**
 * Returns the chefs who are not offered `booking`: its applicants, who get their own notification when it
 * reopens, and the chef whose absence it covers.
 */
export async function listExcludedChefIds(booking: Booking, { db }: Pick<ServerContext, 'db'>): Promise<Set<string>> {
  const applications = listData(
    await getCollection(db, 'applications').where('bookingId', '==', booking.id).get(),
  );
  const coveredShifts = booking.isCover
    ? listData(await getCollection(db, 'shifts').where('coverBookingId', '==', booking.id).get())
    : [];
  return new Set([...applications, ...coveredShifts].map(({ chefId }) => chefId));
}
