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
