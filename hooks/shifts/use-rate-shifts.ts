import { useState } from 'react';

import { rateShiftContract, type RatingRequest } from '../../domain/shifts/contracts';
import { getRefusalReason, invokeCallable } from '../../lib/callable-client';
import { useGateways } from '../../lib/gateways/context';
import { useAction } from '../core/use-callable';

/** Sends ratings in order and stops at a failure. `ratedShiftIds` lists those that a retry must omit. */
export function useRateShifts() {
  const { functions } = useGateways();
  const [ratedShiftIds, setRatedShiftIds] = useState<string[]>([]);

  async function sendRatings(requests: RatingRequest[]): Promise<void> {
    for (const [index, request] of requests.entries()) {
      try {
        await invokeCallable(functions, rateShiftContract, request);
      } catch (error) {
        const ratedCount = getRefusalReason(error) === 'already_rated' ? index + 1 : index;
        setRatedShiftIds((ids) => [...ids, ...requests.slice(0, ratedCount).map(({ shiftId }) => shiftId)]);
        throw error;
      }
    }
  }

  return {
    ...useAction(sendRatings, { successMessage: 'Thanks for rating', errorDisplay: 'inline' }),
    ratedShiftIds,
  };
}
