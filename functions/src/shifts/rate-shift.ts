import { MAX_RATING_SCORE, type RatingRequest } from '../../../domain/shifts/contracts';
import { calculateRatingScore } from '../../../domain/shifts/rating';
import type { CallerContext } from '../core/context';
import { getCollection, requireData } from '../core/firestore';
import { RefusalError, requireOwner } from '../core/refusal';
import { runShiftTransaction } from './shift-transaction';

export function rateShift(request: RatingRequest, context: CallerContext): Promise<void> {
  const { db, caller, now } = context;
  return runShiftTransaction(context, request.shiftId, async (shiftTransaction) => {
    const { transaction, shift } = shiftTransaction;
    const { id, chefId, clientId, status } = shift;
    requireOwner(clientId, caller);
    if (shift.isRated) throw new RefusalError('already_rated', `Shift ${id} has a rating`);
    if (status !== 'approved' && status !== 'paid') {
      throw new RefusalError('shift_not_approved', `Shift ${id} has status ${status}`);
    }
    const profileReference = getCollection(db, 'chefProfiles').doc(chefId);
    const profile = requireData(await transaction.get(profileReference));
    const score = calculateRatingScore(request);
    const ratingCount = profile.ratingCount + 1;
    const ratingScoreTotal = profile.ratingScoreTotal + score;

    transaction.create(getCollection(db, 'ratings').doc(id), {
      ...request,
      id,
      chefId,
      clientId,
      createdAt: now,
    });
    transaction.update(profileReference, {
      ratingCount,
      ratingScoreTotal,
      ratingAvg: ratingScoreTotal / ratingCount,
    });
    shiftTransaction.update({ isRated: true });
    shiftTransaction.notifyChef({
      event: 'rated',
      type: 'rating',
      title: 'You have a new rating',
      body: `You scored ${score} out of ${MAX_RATING_SCORE}.`,
    });
  });
}
