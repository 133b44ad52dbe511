import { geocodePostcodeContract } from '../../../domain/core/postcode-contracts';
import { bindCallable } from '../core/callable';
import type { Feature } from '../core/feature';
import { geocodePostcode } from './geocode-postcode';

export const postcodesFeature: Feature = {
  callables: [bindCallable(geocodePostcodeContract, geocodePostcode)],
};
