import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { calculateRatingScore, calculateRatingTotals } from '../../../domain/shifts/rating';
import type { Shift } from '../../../domain/shifts/shift';
import { getCollection } from '../core/firestore';

/** Deletes the shift's rating and subtracts it from the chef's average. It reads, so it precedes other writes. */
export async function removeRating(transaction: Transaction, db: Firestore, shift: Shift): Promise<void> {
  const ratingReference = getCollection(db, 'ratings').doc(shift.id);
  const profileReference = getCollection(db, 'chefProfiles').doc(shift.chefId);
  const rating = (await transaction.get(ratingReference)).data();
  const profile = (await transaction.get(profileReference)).data();
  transaction.delete(ratingReference);
  transaction.update(getCollection(db, 'shifts').doc(shift.id), { isRated: false });
  if (rating && profile) {
    transaction.update(profileReference, calculateRatingTotals(profile, calculateRatingScore(rating), -1));
  }
}
