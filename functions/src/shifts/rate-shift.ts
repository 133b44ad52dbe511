import { MAX_RATING_SCORE, type RatingRequest } from '../../../domain/shifts/contracts';
import { calculateRatingScore, calculateRatingTotals, getRatingRefusal } from '../../../domain/shifts/rating';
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
    const refusal = getRatingRefusal(shift);
    if (refusal)
      throw new RefusalError(refusal, `Shift ${id} has status ${status} and isRated ${shift.isRated}`);
    const profileReference = getCollection(db, 'chefProfiles').doc(chefId);
    const profile = requireData(await transaction.get(profileReference));
    const score = calculateRatingScore(request);

    transaction.create(getCollection(db, 'ratings').doc(id), {
      ...request,
      id,
      chefId,
      clientId,
      createdAt: now,
    });
    transaction.update(profileReference, calculateRatingTotals(profile, score, 1));
    shiftTransaction.update({ isRated: true });
    shiftTransaction.notifyChef({
      event: 'rated',
      type: 'rating',
      title: 'You have a new rating',
      body: `You scored ${score} out of ${MAX_RATING_SCORE}.`,
    });
  });
}
