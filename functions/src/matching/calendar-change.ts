import { isDeepStrictEqual } from 'node:util';

import type { ChefProfile } from '../../../domain/chefs/chef-profile';
import type { DocumentChange } from '../core/trigger';

function omitCalendarFields(profile: ChefProfile): ChefProfile {
  return {
    ...profile,
    heldIntervals: undefined,
    lastWorkedUntil: undefined,
    availability: undefined,
    alertPreference: undefined,
  };
}

/** True when a write changed only fields that no other document copies, so a profile trigger has no work. */
export function isCalendarOnlyChange({ before, after }: DocumentChange<ChefProfile>): boolean {
  if (!before || !after) return false;
  return isDeepStrictEqual(omitCalendarFields(before), omitCalendarFields(after));
}
