import { updateAvailabilityContract } from '../../../domain/matching/availability-contracts';
import { updateMatchPreferencesContract } from '../../../domain/matching/contracts';
import { countMatchingChefsContract } from '../../../domain/matching/match-count-contracts';
import { bindCallable } from '../core/callable';
import type { Feature } from '../core/feature';
import { bindWriteTrigger } from '../core/trigger';
import { alertMatchingChefs } from './alert-matching-chefs';
import { countMatchingChefs } from './count-matching-chefs';
import { refreshFeedFields } from './refresh-feed-fields';
import { updateAvailability } from './update-availability';
import { updateMatchPreferences } from './update-match-preferences';

export const matchingFeature: Feature = {
  callables: [
    bindCallable(countMatchingChefsContract, countMatchingChefs),
    bindCallable(updateAvailabilityContract, updateAvailability),
    bindCallable(updateMatchPreferencesContract, updateMatchPreferences),
  ],
  triggers: [bindWriteTrigger('alertMatchingChefs', 'bookings/{bookingId}', alertMatchingChefs)],
  scheduledJobs: [{ name: 'refreshFeedFields', handler: refreshFeedFields }],
};
