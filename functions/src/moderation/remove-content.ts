import { isBookingActive } from '../../../domain/bookings/booking-state';
import type { ReportTarget } from '../../../domain/moderation/report';
import { refreshPublicChefProfile } from '../chefs/public-profile';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { closeBookingEarly } from '../hiring/close-booking-early';
import { removeMessage } from '../messages/remove-message';

function removeJob(bookingId: string, context: ServerContext): Promise<void> {
  const reference = getCollection(context.db, 'bookings').doc(bookingId);
  return context.db.runTransaction(async (transaction) => {
    const booking = (await transaction.get(reference)).data();
    if (!booking) return;
    if (isBookingActive(booking)) await closeBookingEarly(transaction, context, booking);
    transaction.update(reference, { duties: '', dressCode: '', notes: '' });
  });
}

async function removeReview(shiftId: string, context: ServerContext): Promise<void> {
  const reference = getCollection(context.db, 'ratings').doc(shiftId);
  const rating = (await reference.get()).data();
  if (!rating) return;
  await reference.update({ comment: '' });
  await refreshPublicChefProfile(context, rating.chefId);
}

/** It is safe to repeat, and does nothing for a person or for content that no longer exists. */
export async function removeContent(target: ReportTarget, context: ServerContext): Promise<void> {
  if (target.kind === 'message') await removeMessage(target, context);
  if (target.kind === 'job') await removeJob(target.bookingId, context);
  if (target.kind === 'review') await removeReview(target.shiftId, context);
}
