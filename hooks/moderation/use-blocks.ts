import { blockUserContract, unblockUserContract } from '../../domain/moderation/contracts';
import { useGateways } from '../../lib/gateways/context';
import { buildBlocksQuery, buildOwnBlockQuery } from '../../lib/queries/moderation';
import { useUser } from '../auth/use-session';
import { useCallable } from '../core/use-callable';
import { useLiveQuery, usePagedQuery } from '../core/use-live-query';

export function useBlocks() {
  const { db } = useGateways();
  const blockerId = useUser().id;
  return usePagedQuery(['blocks', blockerId], (limitCount) => buildBlocksQuery(db, blockerId, limitCount));
}

/** True if the signed-in user has blocked `userId`. A block by the other party is not readable. */
export function useHasBlocked(userId: string): boolean {
  const { db } = useGateways();
  const blockerId = useUser().id;
  const { data } = useLiveQuery(['ownBlock', blockerId, userId], buildOwnBlockQuery(db, blockerId, userId));
  return Boolean(data?.length);
}

export function useBlockUser(name: string) {
  return useCallable(blockUserContract, { successMessage: `${name} is blocked`, errorDisplay: 'inline' });
}

export function useUnblockUser(name: string) {
  return useCallable(unblockUserContract, { successMessage: `${name} is unblocked`, errorDisplay: 'inline' });
}
