import { deriveFeedFields } from '../../../domain/matching/feed/feed-fields';
import type { ServerContext } from '../core/context';
import { getCollection, iteratePages } from '../core/firestore';

/** The bookings of one page are refreshed concurrently. */
const PAGE_SIZE = 50;

/** A transaction, because a concurrent hire or withdrawal can change the booking's `filledDates`. */
function refreshBooking({ db, now }: ServerContext, bookingId: string): Promise<void> {
  const reference = getCollection(db, 'bookings').doc(bookingId);
  return db.runTransaction(async (transaction) => {
    const booking = (await transaction.get(reference)).data();
    if (booking) transaction.update(reference, { ...deriveFeedFields(booking, now) });
  });
}

/** Advances `nextStartsAt` on each listed booking whose `feedRefreshAt` has passed. */
export async function refreshFeedFields(context: ServerContext): Promise<void> {
  const dueBookings = getCollection(context.db, 'bookings')
    .where('acceptsApplications', '==', true)
    .where('feedRefreshAt', '<=', context.now)
    .orderBy('feedRefreshAt');
  for await (const page of iteratePages(dueBookings, PAGE_SIZE)) {
    await Promise.all(page.map(({ id }) => refreshBooking(context, id)));
  }
}
