import { formatPence } from '../core/money';
import type { MatchCount } from './match-count-contracts';

/** A client's counts are multiples of this. */
export const CHEF_COUNT_STEP = 5;
/** Counting stops above this, which bounds the documents read. */
export const MAX_SHOWN_CHEF_COUNT = 50;

export interface ChefTally {
  /** Chefs for whom `isDisclosedMatch` holds. */
  matchingCount: number;
  /** Those among them who cannot take the job, for any reason. */
  unavailableCount: number;
}

function roundDownToStep(count: number): number {
  return count - (count % CHEF_COUNT_STEP);
}

/**
 * Returns the number of free chefs that a client may see. Unavailable chefs are subtracted only in whole
 * steps, so fewer than five of them change nothing. The result is within 4 of the difference of the two
 * counts, and is 0 when that difference is 0.
 */
export function maskChefCount({ matchingCount, unavailableCount }: ChefTally): number {
  return roundDownToStep(matchingCount) - roundDownToStep(unavailableCount);
}

/** Returns `about 20` or `over 50`, and null for a count under 5. It rounds the exact counts of format 1. */
export function formatChefCount(chefCount: number): string | null {
  const roundedCount = roundDownToStep(chefCount);
  if (roundedCount === 0) return null;
  return roundedCount > MAX_SHOWN_CHEF_COUNT ? `over ${MAX_SHOWN_CHEF_COUNT}` : `about ${roundedCount}`;
}

/**
 * Returns `about 10 at £17.00 · about 15 at £18.00`, for the rates whose count exceeds that of every lower
 * rate. It returns null when there is none: equal masked counts do not imply equal true counts.
 */
export function describeHigherRates(counts: MatchCount[]): string | null {
  const increases = counts.filter(
    ({ chefCount }, index) =>
      index > 0 && counts.slice(0, index).every((lower) => chefCount > lower.chefCount),
  );
  if (increases.length === 0) return null;
  return increases
    .map(({ chefCount, ratePence }) => `${formatChefCount(chefCount)} at ${formatPence(ratePence)}`)
    .join(' · ');
}
