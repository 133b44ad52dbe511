import { DELETED_CHEF_NAME } from '../accounts/deletion';
import type { Shift } from './shift';

/** `ratings/{shiftId}` */
export interface Rating {
  id: string;
  shiftId: string;
  chefId: string;
  clientId: string;
  performance: number;
  punctuality: number;
  /** Empty when the client wrote none. */
  comment: string;
  createdAt: number;
}

export function calculateRatingScore({
  performance,
  punctuality,
}: Pick<Rating, 'performance' | 'punctuality'>): number {
  return (performance + punctuality) / 2;
}

/** Returns a chef's totals after a rating of `score` is added (`sign` 1) or removed (`sign` -1). */
export function calculateRatingTotals(
  totals: { ratingCount: number; ratingScoreTotal: number },
  score: number,
  sign: 1 | -1,
) {
  const ratingCount = totals.ratingCount + sign;
  const ratingScoreTotal = totals.ratingScoreTotal + sign * score;
  return { ratingCount, ratingScoreTotal, ratingAvg: ratingCount === 0 ? 0 : ratingScoreTotal / ratingCount };
}

/** Returns why `shift` cannot be rated, or null if it can. */
export function getRatingRefusal({ isRated, status, chefName }: Shift) {
  if (isRated) return 'already_rated';
  if (status !== 'approved' && status !== 'paid') return 'shift_not_approved';
  return chefName === DELETED_CHEF_NAME ? 'shift_account_deleted' : null;
}
