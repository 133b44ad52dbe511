import { signOut } from 'firebase/auth';

import { SECOND_MS } from '../../domain/core/durations';
import { useGateways } from '../../lib/gateways/context';
import { waitWithTimeout } from '../../lib/timeout';
import { useAction } from '../core/use-callable';

const UNREGISTER_TIMEOUT_MS = 3 * SECOND_MS;

/** Signing out works offline, where `unregister` can fail. `usePushTokenSync` removes the stored token. */
export function useSignOut() {
  const { auth, push } = useGateways();
  return useAction<void, void>(async () => {
    await Promise.allSettled([waitWithTimeout(push.unregister(), UNREGISTER_TIMEOUT_MS)]);
    await signOut(auth);
  });
}
