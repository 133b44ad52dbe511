import { countMatchingChefsContract } from '../../../domain/callables/match-count';
import { bindCallable } from '../core/callable';
import type { Feature } from '../core/feature';
import { bindWriteTrigger } from '../core/trigger';
import { alertMatchingChefs } from './alert-matching-chefs';
import { countMatchingChefs } from './count-matching-chefs';

export const matchingFeature: Feature = {
  callables: [bindCallable(countMatchingChefsContract, countMatchingChefs)],
  triggers: [bindWriteTrigger('alertMatchingChefs', 'bookings/{bookingId}', alertMatchingChefs)],
};
