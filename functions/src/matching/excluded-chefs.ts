import type { Booking } from '../../../domain/bookings/booking';
import type { ServerContext } from '../core/context';
import { getCollection, listData } from '../core/firestore';

/** Returns the chefs who have applied to `booking`. Hiring tells those of them who can apply again. */
export async function listExcludedChefIds(booking: Booking, { db }: ServerContext): Promise<Set<string>> {
  const applications = await getCollection(db, 'applications').where('bookingId', '==', booking.id).get();
  return new Set(listData(applications).map(({ chefId }) => chefId));
}
