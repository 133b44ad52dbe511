import { limit, orderBy, query, where, type Firestore } from 'firebase/firestore';

import { getCollection } from './collections';

/** Within the 30 values of the `in` filter that reads the invited bookings. */
const MAX_CHEF_INVITATION_COUNT = 20;

/** The chef's invitations to bookings that end after `endsAfter`, soonest end first. */
export function buildChefInvitationsQuery(db: Firestore, chefId: string, endsAfter: number) {
  return query(
    getCollection(db, 'invitations'),
    where('chefId', '==', chefId),
    where('endsAt', '>', endsAfter),
    orderBy('endsAt'),
    limit(MAX_CHEF_INVITATION_COUNT),
  );
}

const MAX_BOOKING_INVITATION_COUNT = 100;

export function buildClientInvitationsQuery(db: Firestore, clientId: string, bookingId: string) {
  return query(
    getCollection(db, 'invitations'),
    where('clientId', '==', clientId),
    where('bookingId', '==', bookingId),
    where('isFromClient', '==', true),
    limit(MAX_BOOKING_INVITATION_COUNT),
  );
}

export function buildStaffInvitationsQuery(db: Firestore, bookingId: string) {
  return query(
    getCollection(db, 'invitations'),
    where('bookingId', '==', bookingId),
    limit(MAX_BOOKING_INVITATION_COUNT),
  );
}
