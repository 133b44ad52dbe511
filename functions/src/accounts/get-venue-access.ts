import type { VenueAccess } from '../../../domain/accounts/venue';
import { canReadVenueAccess } from '../../../domain/accounts/venue-access';
import type { CallerContext } from '../core/context';
import { getCollection, requireData } from '../core/firestore';
import { RefusalError, requireOwner } from '../core/refusal';

/** The only way in which a chef reads a venue's access details: the rules deny chefs `venues`. */
export async function getVenueAccess(
  { shiftId }: { shiftId: string },
  { db, caller, now }: CallerContext,
): Promise<VenueAccess | null> {
  const shift = requireData(await getCollection(db, 'shifts').doc(shiftId).get());
  requireOwner(shift.chefId, caller);
  if (!canReadVenueAccess(shift, now)) {
    throw new RefusalError(
      'venue_access_ended',
      `Shift ${shiftId} has status ${shift.status} and endsAt ${shift.endsAt}`,
    );
  }
  const venue = (await getCollection(db, 'venues').doc(shift.venueId).get()).data();
  return venue?.access ?? null;
}
