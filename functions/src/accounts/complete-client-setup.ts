import type { BusinessRequest, VenueRequest } from '../../../domain/accounts/contracts';
import { buildSupportThread } from '../../../domain/messages/thread';
import type { CallerContext } from '../core/context';
import { getCollection, requireData } from '../core/firestore';
import { hasFields } from '../core/has-fields';
import { RefusalError } from '../core/refusal';
import { savePerson } from './people/save-person';
import { resolveVenue } from './resolve-venue';

/** A repeat changes nothing, and is refused if its values differ from the stored ones. */
export async function completeClientSetup(
  request: { business: BusinessRequest; venues: VenueRequest[] },
  context: CallerContext,
): Promise<void> {
  const { db, now } = context;
  const { id } = context.caller;
  const { phone, ...business } = request.business;
  const client = { id, ownerUserId: id, ...business };
  const venues = await Promise.all(request.venues.map((venue) => resolveVenue(venue, context)));
  const userReference = getCollection(db, 'users').doc(id);
  const clientReference = getCollection(db, 'clients').doc(id);
  const getVenueReference = (venue: { id: string }) => getCollection(db, 'venues').doc(venue.id);
  const thread = buildSupportThread({ id, role: 'client', name: business.businessName }, now);

  await db.runTransaction(async (transaction) => {
    const user = requireData(await transaction.get(userReference));
    const storedVenues = await transaction.getAll(...venues.map(getVenueReference));
    if (user.hasCompletedSetup) {
      const isRepeat =
        user.phone === phone &&
        hasFields((await transaction.get(clientReference)).data(), client) &&
        venues.every((venue, index) => hasFields(storedVenues[index]?.data(), venue));
      if (isRepeat) return;
      throw new RefusalError('setup_already_saved', `Client ${id} completed setup with other values`);
    }
    if (storedVenues.some((snapshot) => snapshot.exists)) {
      throw new RefusalError('not_found', `A venue id in the request of client ${id} has another owner`);
    }
    transaction.set(clientReference, client);
    for (const venue of venues) transaction.set(getVenueReference(venue), venue);
    transaction.set(getCollection(db, 'threads').doc(thread.id), thread);
    transaction.update(userReference, { phone, hasCompletedSetup: true });
    savePerson(transaction, context, { ...user, phone }, client);
  });
}
