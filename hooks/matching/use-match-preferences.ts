import { useMemo } from 'react';

import type { ChefProfile } from '../../domain/chefs/chef-profile';
import { parsePostcode } from '../../domain/core/postcode';
import {
  matchPreferencesSchema,
  updateMatchPreferencesContract,
  type MatchPreferenceValues,
} from '../../domain/matching/contracts';
import type { MatchPreferences } from '../../domain/matching/matching';
import { useCallable } from '../core/use-callable';
import { usePostcodePosition } from '../core/use-postcode-position';

export function useUpdateMatchPreferences(errorDisplay: 'toast' | 'inline') {
  return useCallable(updateMatchPreferencesContract, { successMessage: 'Preferences saved', errorDisplay });
}

/** Returns the preferences that saving `values` would give: null while they are invalid or not yet geocoded. */
export function useDraftPreferences(profile: ChefProfile, values: MatchPreferenceValues) {
  const isPostcodeChanged = parsePostcode(values.postcode) !== profile.postcode;
  const geocoding = usePostcodePosition(isPostcodeChanged ? values.postcode : '');
  const position = isPostcodeChanged ? geocoding.position : profile;
  const preferences = useMemo((): MatchPreferences | null => {
    const { data } = matchPreferencesSchema.safeParse(values);
    if (!data || !position) return null;
    const { radiusKm, workTypes, minRate } = data;
    return {
      level: profile.level,
      lat: position.lat,
      lng: position.lng,
      radiusKm,
      workTypes,
      minRatePence: minRate,
    };
  }, [values, position, profile.level]);
  return { preferences, postcodeErrorMessage: geocoding.errorMessage };
}
