import { geocodePostcodeContract } from '../../../../domain/core/postcode-contracts';
import { bindCallable } from '../callable';
import type { Feature } from '../feature';
import { geocodePostcode } from './geocode-postcode';

export const postcodesFeature: Feature = {
  callables: [bindCallable(geocodePostcodeContract, geocodePostcode)],
};
