import type { BusinessRequest, VenueRequest } from '../../../domain/accounts/contracts';
import { buildSupportThread } from '../../../domain/messages/thread';
import type { CallerContext } from '../core/context';
import { getCollection, requireData } from '../core/firestore';
import { RefusalError } from '../core/refusal';
import { resolveVenue } from './resolve-venue';

/** A repeat after setup has completed changes nothing. */
export async function completeClientSetup(
  request: { business: BusinessRequest; venues: VenueRequest[] },
  context: CallerContext,
): Promise<void> {
  const { db, now } = context;
  const { id } = context.caller;
  const { phone, ...business } = request.business;
  const venues = await Promise.all(request.venues.map((venue) => resolveVenue(venue, context)));
  const userReference = getCollection(db, 'users').doc(id);
  const getVenueReference = (venue: { id: string }) => getCollection(db, 'venues').doc(venue.id);
  const thread = buildSupportThread({ id, role: 'client', name: business.businessName }, now);

  await db.runTransaction(async (transaction) => {
    if (requireData(await transaction.get(userReference)).hasCompletedSetup) return;
    const storedVenues = await transaction.getAll(...venues.map(getVenueReference));
    if (storedVenues.some((snapshot) => snapshot.exists)) {
      throw new RefusalError('forbidden', 'A venue id in the request belongs to another client');
    }
    transaction.set(getCollection(db, 'clients').doc(id), { id, ownerUserId: id, ...business });
    for (const venue of venues) transaction.set(getVenueReference(venue), venue);
    transaction.set(getCollection(db, 'threads').doc(thread.id), thread);
    transaction.update(userReference, { phone, hasCompletedSetup: true });
  });
}
