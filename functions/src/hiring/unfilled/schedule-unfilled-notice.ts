import { isDeepStrictEqual } from 'node:util';

import type { Booking } from '../../../../domain/bookings/booking';
import { isWaitingForApplicant, planUnfilledNotice } from '../../../../domain/hiring/unfilled';
import type { ServerContext } from '../../core/context';
import { getCollection } from '../../core/firestore';
import type { DocumentChange } from '../../core/trigger';

/** Plans the notice from the stored booking, and returns whether the plan changed. */
export function syncUnfilledNotice(
  bookingId: string,
  { db, now }: Pick<ServerContext, 'db' | 'now'>,
): Promise<boolean> {
  const reference = getCollection(db, 'unfilledNotices').doc(bookingId);
  return db.runTransaction(async (transaction) => {
    const booking = (await transaction.get(getCollection(db, 'bookings').doc(bookingId))).data();
    const previous = (await transaction.get(reference)).data();
    const notice = booking && planUnfilledNotice(booking, previous, now);
    if (!notice || isDeepStrictEqual(notice, previous)) return false;
    transaction.set(reference, notice);
    return true;
  });
}

/** Returns the fields that the notice depends on, or null for a booking that needs no notice. */
function pickNoticeInputs(booking: Booking | undefined) {
  if (!booking || !isWaitingForApplicant(booking)) return null;
  return { urgent: booking.urgent, nextStartsAt: booking.nextStartsAt };
}

export async function scheduleUnfilledNotice(
  { before, after }: DocumentChange<Booking>,
  context: ServerContext,
): Promise<void> {
  if (after && !isDeepStrictEqual(pickNoticeInputs(before), pickNoticeInputs(after))) {
    await syncUnfilledNotice(after.id, context);
  }
}
