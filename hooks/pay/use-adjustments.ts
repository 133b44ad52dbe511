import { adjustPaidShiftContract, writeOffAdjustmentContract } from '../../domain/pay/contracts';
import { useGateways } from '../../lib/gateways/context';
import { buildOpenAdjustmentsQuery, buildShiftAdjustmentsQuery } from '../../lib/queries/pay';
import { useCallable } from '../core/use-callable';
import { useLiveQuery } from '../core/use-live-query';

const MAX_ADJUSTMENT_COUNT = 50;

/** Returns the open adjustments of one chef or client, oldest first. */
export function useOpenAdjustments(partyId: string) {
  const { db } = useGateways();
  return useLiveQuery(
    ['openAdjustments', partyId],
    buildOpenAdjustmentsQuery(db, partyId, MAX_ADJUSTMENT_COUNT),
  );
}

/** Returns both parties' adjustments to a shift, newest first. The rules allow it only to staff. */
export function useShiftAdjustments(shiftId: string) {
  const { db } = useGateways();
  return useLiveQuery(
    ['shiftAdjustments', shiftId],
    buildShiftAdjustmentsQuery(db, shiftId, MAX_ADJUSTMENT_COUNT),
  );
}

export function useAdjustPaidShift() {
  return useCallable(adjustPaidShiftContract, { successMessage: 'Hours corrected', errorDisplay: 'inline' });
}

export function useWriteOffAdjustment() {
  return useCallable(writeOffAdjustmentContract, { successMessage: 'Written off', errorDisplay: 'inline' });
}
