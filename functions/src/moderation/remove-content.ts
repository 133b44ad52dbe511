import type { ReportTarget } from '../../../domain/moderation/report';
import { calculateRatingScore, calculateRatingTotals } from '../../../domain/shifts/rating';
import { refreshPublicChefProfile } from '../chefs/public-profile';
import type { ServerContext } from '../core/context';
import { getCollection, requireData } from '../core/firestore';
import { listShiftsOnFillableDates } from '../hiring/reads';
import { closeVacancy } from '../hiring/suspension';
import { clearCoverOffers } from '../hiring/writes';
import { removeMessage } from '../messages/remove-message';

/** Hired chefs keep their shifts. `isRemoved` is set first, so that nothing reopens the vacancy after it closes. */
async function removeJob(bookingId: string, context: ServerContext): Promise<void> {
  await context.db.runTransaction(async (transaction) => {
    clearCoverOffers(transaction, context, await listShiftsOnFillableDates(transaction, context, bookingId));
    const reference = getCollection(context.db, 'bookings').doc(bookingId);
    transaction.update(reference, { isRemoved: true, duties: '', dressCode: '', notes: '' });
  });
  await closeVacancy(context, bookingId);
}

/** The shift keeps `isRated`, so that the author cannot post the review again. */
async function removeReview(shiftId: string, context: ServerContext): Promise<void> {
  const { db } = context;
  const reference = getCollection(db, 'ratings').doc(shiftId);
  const chefId = await db.runTransaction(async (transaction) => {
    const rating = (await transaction.get(reference)).data();
    if (!rating) return null;
    const profileReference = getCollection(db, 'chefProfiles').doc(rating.chefId);
    const profile = requireData(await transaction.get(profileReference));
    transaction.delete(reference);
    transaction.update(profileReference, calculateRatingTotals(profile, calculateRatingScore(rating), -1));
    return rating.chefId;
  });
  if (chefId !== null) await refreshPublicChefProfile(context, chefId);
}

/** It is safe to repeat, and does nothing for a person. */
export async function removeContent(target: ReportTarget, context: ServerContext): Promise<void> {
  if (target.kind === 'message') await removeMessage(target, context);
  if (target.kind === 'job') await removeJob(target.bookingId, context);
  if (target.kind === 'review') await removeReview(target.shiftId, context);
}
