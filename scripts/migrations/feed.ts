import { deriveFeedFields } from '../../domain/matching/feed/feed-fields';
import { getCollection } from '../../functions/src/core/firestore';
import { migrateDocuments, type Migration } from './migration';

/** The feed's query omits a booking that lacks these fields. */
export const feedFieldsMigration: Migration = {
  name: 'Feed query fields on bookings',
  run: ({ db, now }) =>
    migrateDocuments(getCollection(db, 'bookings'), (booking) => deriveFeedFields(booking, now)),
};
