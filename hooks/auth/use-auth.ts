import { randomUUID } from 'expo-crypto';
import { signInWithCustomToken, signOut } from 'firebase/auth';
import { useState } from 'react';

import { discardUnfinishedAccountContract } from '../../domain/accounts/contracts';
import { requestCodeContract, verifyCodeContract, type VerifyCodeRequest } from '../../domain/auth/contracts';
import { SECOND_MS } from '../../domain/core/durations';
import { invokeCallable } from '../../lib/callable-client';
import { listDeviceTokens, saveDeviceToken } from '../../lib/device-tokens';
import { useGateways } from '../../lib/gateways/context';
import { waitWithTimeout } from '../../lib/timeout';
import { useSessionStore } from '../../stores/session-store';
import { useAction } from '../core/use-callable';

const SIGN_IN_TIMEOUT_MS = 15 * SECOND_MS;

export function useRequestCode() {
  const { functions } = useGateways();
  return useAction(
    async ({ email }: { email: string }) =>
      invokeCallable(functions, requestCodeContract, { email, deviceTokens: await listDeviceTokens() }),
    { errorDisplay: 'inline' },
  );
}

function waitForSession(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = useSessionStore.subscribe(({ user }) => {
      if (!user) return;
      unsubscribe();
      resolve();
    });
  });
}

/** One timeout covers the code check, the sign-in and the session's load. The route guards then leave the screen. */
export function useSignIn() {
  const { auth, functions } = useGateways();
  const [requestId] = useState(() => randomUUID());
  async function signIn(request: VerifyCodeRequest) {
    const deviceTokens = await listDeviceTokens();
    const { token, deviceToken } = await invokeCallable(functions, verifyCodeContract, {
      ...request,
      requestId,
      deviceTokens,
    });
    // `deviceToken` is saved only after the sign-in: a retry that sent it would be checked against another code.
    await Promise.all([
      signInWithCustomToken(auth, token).then(() => saveDeviceToken(deviceToken)),
      waitForSession(),
    ]);
  }
  return useAction((request: VerifyCodeRequest) => waitWithTimeout(signIn(request), SIGN_IN_TIMEOUT_MS), {
    errorDisplay: 'inline',
  });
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
