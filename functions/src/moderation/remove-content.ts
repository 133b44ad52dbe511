import type { ReportTarget } from '../../../domain/moderation/report';
import { refreshPublicChefProfile } from '../chefs/public-profile';
import type { ServerContext } from '../core/context';
import { getCollection, requireData } from '../core/firestore';
import { closeVacancy } from '../hiring/suspension';
import { removeMessage } from '../messages/remove-message';
import { removeRating } from '../shifts/remove-rating';

/** Hired chefs keep their shifts. */
async function removeJob(bookingId: string, context: ServerContext): Promise<void> {
  await closeVacancy(context, bookingId);
  await getCollection(context.db, 'bookings').doc(bookingId).update({ duties: '', dressCode: '', notes: '' });
}

async function removeReview(shiftId: string, context: ServerContext): Promise<void> {
  const { db } = context;
  const reference = getCollection(db, 'shifts').doc(shiftId);
  const chefId = await db.runTransaction(async (transaction) => {
    const shift = requireData(await transaction.get(reference));
    await removeRating(transaction, db, shift);
    // `isRated` stays as it was, so that the author cannot post the review again.
    transaction.update(reference, { isRated: shift.isRated });
    return shift.chefId;
  });
  await refreshPublicChefProfile(context, chefId);
}

/** It is safe to repeat, and does nothing for a person. */
export async function removeContent(target: ReportTarget, context: ServerContext): Promise<void> {
  if (target.kind === 'message') await removeMessage(target, context);
  if (target.kind === 'job') await removeJob(target.bookingId, context);
  if (target.kind === 'review') await removeReview(target.shiftId, context);
}
