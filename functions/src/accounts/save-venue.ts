import type { VenueRequest } from '../../../domain/accounts/contracts';
import { MAX_VENUE_COUNT } from '../../../domain/core/limits';
import type { CallerContext } from '../core/context';
import { getCollection, requireData } from '../core/firestore';
import { RefusalError, requireOwner } from '../core/refusal';
import { resolveVenue } from './resolve-venue';
import { updateVenueCopies } from './update-venue-copies';

/** Creates the venue, or replaces it and updates the documents that hold a copy of it. */
export async function saveVenue(request: VenueRequest, context: CallerContext): Promise<void> {
  const { db, caller } = context;
  const venue = await resolveVenue(request, context);
  const reference = getCollection(db, 'venues').doc(venue.id);
  await db.runTransaction(async (transaction) => {
    requireData(await transaction.get(getCollection(db, 'clients').doc(caller.id)));
    const storedVenue = (await transaction.get(reference)).data();
    if (storedVenue) {
      requireOwner(storedVenue.clientId, caller);
    } else {
      const venues = await transaction.get(
        getCollection(db, 'venues').where('clientId', '==', caller.id).limit(MAX_VENUE_COUNT),
      );
      if (venues.size === MAX_VENUE_COUNT) {
        throw new RefusalError('venue_limit_reached', `Client ${caller.id} has ${MAX_VENUE_COUNT} venues`);
      }
    }
    transaction.set(reference, venue);
  });
  await updateVenueCopies(reference, context);
}
