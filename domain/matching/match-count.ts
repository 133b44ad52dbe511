import { formatPence } from '../core/money';
import type { MatchCount } from './match-count-contracts';

/** A smaller count could let a client locate a chef's home by moving a venue's pin. */
const MIN_DISCLOSED_CHEF_COUNT = 5;
/** Counting stops above this, which bounds the documents read. */
export const MAX_EXACT_COUNT = 50;

/** Returns what a client may know of `chefCount`: every count under 5 becomes 0. */
export function maskChefCount(chefCount: number): number {
  return chefCount < MIN_DISCLOSED_CHEF_COUNT ? 0 : chefCount;
}

/** Returns `23`, or `50+` for a count above 50. */
export function formatCappedCount(count: number): string {
  return count > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : String(count);
}

/** Returns `fewer than 5`, `23` or `50+`. */
export function formatChefCount(chefCount: number): string {
  return chefCount < MIN_DISCLOSED_CHEF_COUNT
    ? `fewer than ${MIN_DISCLOSED_CHEF_COUNT}`
    : formatCappedCount(chefCount);
}

/** Returns `7 at £17.00 · 10 at £18.00`, for the rates in `counts` that reach more chefs than the one before. */
export function describeHigherRates(counts: MatchCount[]): string {
  const increases = counts.filter(
    ({ chefCount }, index) => chefCount > (counts[index - 1]?.chefCount ?? Infinity),
  );
  if (increases.length === 0) return 'It’s the same at £1 and £2 more.';
  return increases
    .map(({ chefCount, ratePence }) => `${formatChefCount(chefCount)} at ${formatPence(ratePence)}`)
    .join(' · ');
}
