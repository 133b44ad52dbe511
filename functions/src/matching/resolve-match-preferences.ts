import { calculateBoundingBox } from '../../../domain/core/geo';
import { WORK_TYPES } from '../../../domain/core/work-types';
import type { MatchPreferenceRequest } from '../../../domain/matching/contracts';
import type { ServerContext } from '../core/context';
import { geocodePostcode } from '../core/postcodes/geocode-postcode';

/** Geocodes the postcode and returns the chef profile's match fields, except `level` and `levelRank`. */
export async function resolveMatchPreferences(
  { postcode, radiusKm, minRate, workTypes }: MatchPreferenceRequest,
  context: ServerContext,
) {
  const { lat, lng } = await geocodePostcode({ postcode }, context);
  return {
    postcode,
    lat,
    lng,
    radiusKm,
    ...calculateBoundingBox({ lat, lng }, radiusKm),
    minRatePence: minRate,
    workTypes: WORK_TYPES.filter((workType) => workTypes.includes(workType)),
  };
}
