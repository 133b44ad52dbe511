import { isDeepStrictEqual } from 'node:util';

import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import type { VenueRequest } from '../../../domain/accounts/contracts';
import { buildVenueCopy, EMPTY_VENUE_ACCESS, type Venue } from '../../../domain/accounts/venue';
import { uuidField } from '../../../domain/core/fields';
import { MAX_VENUE_COUNT } from '../../../domain/core/limits';
import type { CallerContext } from '../core/context';
import { getCollection, requireData } from '../core/firestore';
import { hasFields } from '../core/has-fields';
import { consumeRateLimit } from '../core/rate-limit';
import { RefusalError, requireOwner } from '../core/refusal';
import { resolveVenue } from './resolve-venue';
import { updateVenueCopies } from './update-venue-copies';

/** The handler applies this limit, because the contract's `maxCallsPerHour` would also count an unchanged save. */
const VENUE_SAVE_LIMIT = { name: 'saveVenue', maxCallsPerHour: 60 };

function hasSameCopy(first: Venue, second: Venue): boolean {
  return isDeepStrictEqual(buildVenueCopy(first), buildVenueCopy(second));
}

function isAlreadySaved(storedVenue: Venue | undefined, venue: Venue): boolean {
  if (!storedVenue || storedVenue.hasStaleCopies) return false;
  return hasFields<Venue>({ access: EMPTY_VENUE_ACCESS, ...storedVenue }, venue);
}

async function checkNewVenue(transaction: Transaction, { db, caller }: CallerContext, id: string) {
  // The refusal is that of another client's venue, so that it does not reveal which ids exist.
  if (!uuidField.safeParse(id).success) {
    throw new RefusalError('not_found', `Venue ${id} does not exist, and its id is not a UUID`);
  }
  const venues = await transaction.get(
    getCollection(db, 'venues').where('clientId', '==', caller.id).limit(MAX_VENUE_COUNT),
  );
  if (venues.size === MAX_VENUE_COUNT) {
    throw new RefusalError('venue_limit_reached', `Client ${caller.id} has ${MAX_VENUE_COUNT} venues`);
  }
}

/** Leaves `hasStaleCopies` set if a later edit has replaced `venue`: that edit clears it. */
function markCopiesCurrent(reference: DocumentReference<Venue>, venue: Venue): Promise<void> {
  return reference.firestore.runTransaction(async (transaction) => {
    const storedVenue = (await transaction.get(reference)).data();
    if (storedVenue && hasSameCopy(storedVenue, venue)) {
      transaction.update(reference, { hasStaleCopies: false });
    }
  });
}

/** Creates the venue, or replaces it and updates the documents that hold a copy of it. */
export async function saveVenue(request: VenueRequest, context: CallerContext): Promise<void> {
  const { db, caller } = context;
  const venue = await resolveVenue(request, context);
  const reference = getCollection(db, 'venues').doc(venue.id);
  if (isAlreadySaved((await reference.get()).data(), venue)) return;
  await consumeRateLimit(context, VENUE_SAVE_LIMIT, caller.id);

  const hasStaleCopies = await db.runTransaction(async (transaction) => {
    requireData(await transaction.get(getCollection(db, 'clients').doc(caller.id)));
    const storedVenue = (await transaction.get(reference)).data();
    if (storedVenue) requireOwner(storedVenue.clientId, caller);
    else await checkNewVenue(transaction, context, venue.id);
    const isStale = Boolean(storedVenue && (storedVenue.hasStaleCopies || !hasSameCopy(storedVenue, venue)));
    transaction.set(reference, { ...venue, hasStaleCopies: isStale });
    return isStale;
  });
  if (!hasStaleCopies) return;
  await updateVenueCopies(reference, context);
  await markCopiesCurrent(reference, venue);
}
