import { approveChefContract, rejectChefContract } from '../../domain/chefs/contracts';
import { MAX_BADGE_COUNT } from '../../domain/core/limits';
import { useGateways } from '../../lib/gateways/context';
import { buildVerificationQueueQuery } from '../../lib/queries/chefs';
import { useCallable } from '../core/use-callable';
import { useLiveQuery, usePagedQuery } from '../core/use-live-query';

/** Returns the pending chefs, oldest first. */
export function useVerificationQueue() {
  const { db } = useGateways();
  return usePagedQuery(['verificationQueue'], (limitCount) => buildVerificationQueueQuery(db, limitCount));
}

export function usePendingChefCount(): number {
  const { db } = useGateways();
  return (
    useLiveQuery(['pendingChefCount'], buildVerificationQueueQuery(db, MAX_BADGE_COUNT + 1)).data?.length ?? 0
  );
}

export function useApproveChef() {
  return useCallable(approveChefContract, { successMessage: 'Chef approved', errorDisplay: 'inline' });
}

export function useRejectChef() {
  return useCallable(rejectChefContract, { successMessage: 'Chef rejected', errorDisplay: 'inline' });
}
