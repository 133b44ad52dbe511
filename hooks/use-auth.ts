import { signInWithCustomToken, signOut } from 'firebase/auth';
import type * as z from 'zod';

import { discardUnfinishedAccountContract } from '../domain/callables/accounts';
import { requestCodeContract, verifyCodeContract } from '../domain/callables/auth';
import { SECOND_MS } from '../domain/durations';
import { invokeCallable } from '../lib/callable-client';
import { useGateways } from '../lib/gateways/context';
import { deletePushToken } from '../lib/push-token';
import { useAction, useCallable } from './use-callable';
import { useIsOnline } from './use-connectivity';
import { useUser } from './use-session';

const TOKEN_REMOVAL_TIMEOUT_MS = 3 * SECOND_MS;

export function useRequestCode() {
  return useCallable(requestCodeContract, { errorDisplay: 'inline' });
}

/** On success the session loads and the route guards leave the sign-in screens. */
export function useSignIn() {
  const { auth, functions } = useGateways();
  return useAction(
    async (request: z.input<typeof verifyCodeContract.schema>) => {
      const { token } = await invokeCallable(functions, verifyCodeContract, request);
      await signInWithCustomToken(auth, token);
    },
    { errorDisplay: 'inline' },
  );
}

/** An account without completed setup has no push token, so this signs out without `useSignOut`. */
export function useDiscardUnfinishedAccount() {
  const { auth, functions } = useGateways();
  return useAction<void, void>(
    async () => {
      await invokeCallable(functions, discardUnfinishedAccountContract, {});
      await signOut(auth);
    },
    { errorDisplay: 'inline' },
  );
}

function waitWithTimeout(promise: Promise<unknown>, timeoutMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs);
    void promise.then(() => resolve(clearTimeout(timer)));
  });
}

/**
 * Stops this device's pushes and signs out, which clears the user's cache. Signing out must work
 * without a connection, so the token is both deleted and invalidated, and neither step can block it.
 */
export function useSignOut() {
  const gateways = useGateways();
  const userId = useUser().id;
  const isOnline = useIsOnline();
  return useAction<void, void>(async () => {
    const removals = [gateways.push.unregister(), ...(isOnline ? [deletePushToken(gateways, userId)] : [])];
    await waitWithTimeout(Promise.allSettled(removals), TOKEN_REMOVAL_TIMEOUT_MS);
    await signOut(gateways.auth);
  });
}
