import type { VenueRequest } from '../../../domain/accounts/contracts';
import { DEFAULT_GEOFENCE_M, type Venue } from '../../../domain/accounts/venue';
import type { CallerContext } from '../core/context';
import { RefusalError } from '../core/refusal';
import { geocodePostcode } from '../core/postcodes/geocode-postcode';

/** Builds the caller's venue. A postcode that resolves only to a district or area requires `pin`. */
export async function resolveVenue({ pin, ...fields }: VenueRequest, context: CallerContext): Promise<Venue> {
  const postcodePosition = await geocodePostcode(fields, context);
  if (pin === null && postcodePosition.precision !== 'unit') {
    throw new RefusalError(
      'venue_pin_unconfirmed',
      `pin is null and postcode ${fields.postcode} has ${postcodePosition.precision} precision`,
    );
  }
  const { lat, lng } = pin ?? postcodePosition;
  return { ...fields, clientId: context.caller.id, lat, lng, geofenceM: DEFAULT_GEOFENCE_M };
}
