import { deriveFeedFields } from '../../../domain/matching/feed/feed-fields';
import { writeInPages } from '../core/batch-writes';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';

/** Advances `nextStartsAt` on each listed booking whose `feedRefreshAt` has passed. */
export function refreshFeedFields({ db, now }: ServerContext): Promise<void> {
  const dueBookings = getCollection(db, 'bookings')
    .where('acceptsApplications', '==', true)
    .where('feedRefreshAt', '<=', now)
    .orderBy('feedRefreshAt');
  return writeInPages(dueBookings, (batch, document) =>
    batch.update(document.ref, { ...deriveFeedFields(document.data(), now) }),
  );
}
