import { useQuery } from '@tanstack/react-query';

import { clearSignInLockContract, getSignInLockContract } from '../../domain/auth/contracts';
import { invokeCallable } from '../../lib/callable-client';
import { useGateways } from '../../lib/gateways/context';
import { useAction } from '../core/use-callable';

/** For staff: whether wrong codes have locked `userId` out, and the mutation that clears the lock. */
export function useSignInLock(userId: string) {
  const { functions } = useGateways();
  const lockQuery = useQuery({
    queryKey: ['signInLock', userId],
    queryFn: () => invokeCallable(functions, getSignInLockContract, { userId }),
    staleTime: 0,
  });
  const clearLockMutation = useAction<void, void>(
    async () => {
      await invokeCallable(functions, clearSignInLockContract, { userId });
      await lockQuery.refetch();
    },
    { successMessage: 'Sign-in unlocked' },
  );
  return { isLocked: lockQuery.data?.isLocked ?? false, clearLockMutation };
}
