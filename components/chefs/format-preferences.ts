import type { ChefProfile } from '../../domain/chefs/chef-profile';
import { formatPence } from '../../domain/core/money';
import { WORK_TYPE_LABELS } from '../../domain/core/work-types';

/** Returns `15 km from E8 3PH`. */
export function formatTravelArea({ radiusKm, postcode }: ChefProfile): string {
  return `${radiusKm} km from ${postcode}`;
}

/** Returns `Temp or permanent, from £17.00 an hour`. */
export function formatWorkTerms({ workTypes, minRatePence }: ChefProfile): string {
  const labels = workTypes.map((workType, index) =>
    index === 0 ? WORK_TYPE_LABELS[workType] : WORK_TYPE_LABELS[workType].toLowerCase(),
  );
  return `${labels.join(' or ')}, from ${formatPence(minRatePence)} an hour`;
}
