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

export function useUpdateMatchPreferences() {
  return useCallable(updateMatchPreferencesContract, {
    successMessage: 'Preferences saved',
    errorDisplay: 'inline',
  });
}

/** Returns the preferences that saving `values` would give: null while they are invalid or not yet geocoded. */
export function useDraftPreferences(profile: ChefProfile, values: MatchPreferenceValues) {
  const isPostcodeChanged = parsePostcode(values.postcode) !== profile.postcode;
  const geocoding = usePostcodePosition(isPostcodeChanged ? values.postcode : '');
  const position = isPostcodeChanged ? geocoding.position : profile;
  const { data: request } = matchPreferencesSchema.safeParse(values);
  const preferences: MatchPreferences | null =
    request && position
      ? {
          level: profile.level,
          lat: position.lat,
          lng: position.lng,
          radiusKm: request.radiusKm,
          workTypes: request.workTypes,
          minRatePence: request.minRate,
        }
      : null;
  return { preferences, postcodeErrorMessage: geocoding.errorMessage };
}
