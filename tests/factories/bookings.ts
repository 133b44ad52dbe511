import { buildBooking, buildShift } from '../../dev/builders/bookings';
import { HELD_SHIFT_STATUSES } from '../../domain/hiring/shift-clash';
import { addHeldIntervals } from '../../functions/src/matching/held-intervals';

export function createBooking(server, venue, overrides = {}) {
  return server.saveDocument('bookings', buildBooking(venue, server.now, overrides));
}

/** Also records a held shift on the chef's profile, if that exists. */
export async function createShift(server, booking, chef, overrides = {}) {
  const shift = await server.saveDocument('shifts', buildShift(booking, chef, overrides));
  if (HELD_SHIFT_STATUSES.includes(shift.status) && (await server.getDocument('chefProfiles', chef.id))) {
    await server.db.runTransaction(async (transaction) => addHeldIntervals(transaction, server, [shift]));
  }
  return shift;
}
