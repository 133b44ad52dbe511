import { hashKey, useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type * as z from 'zod';

import type { CallableContract } from '../../domain/core/contract';
import { getErrorMessage, getRefusalReason, invokeCallable } from '../../lib/callable-client';
import { useGateways } from '../../lib/gateways/context';
import { showToast } from '../../stores/toast-store';

interface ActionOptions {
  /** Shown as a toast on success. */
  successMessage?: string;
  /** With `inline`, the caller shows `errorMessage`. If it has unmounted by then, a toast is shown. */
  errorDisplay?: 'toast' | 'inline';
}

/**
 * Returns `action`, except that a repeat of the latest request shares its promise while it is pending.
 * The second press of a double tap can arrive before the render that disables the button.
 */
function useDeduplicatedAction<Request, Response>(action: (request: Request) => Promise<Response>) {
  const pendingRef = useRef<{ requestHash: string; promise: Promise<Response> } | null>(null);
  return async (request: Request): Promise<Response> => {
    const requestHash = hashKey([request]);
    if (pendingRef.current?.requestHash === requestHash) return pendingRef.current.promise;
    const promise = action(request);
    pendingRef.current = { requestHash, promise };
    try {
      return await promise;
    } finally {
      if (pendingRef.current?.promise === promise) pendingRef.current = null;
    }
  };
}

/** Returns a TanStack mutation for `action`, with the user text for its failure in `errorMessage`. */
export function useAction<Request, Response>(
  action: (request: Request) => Promise<Response>,
  { successMessage, errorDisplay = 'toast' }: ActionOptions = {},
) {
  const { errors } = useGateways();
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => void (isMountedRef.current = false);
  }, []);
  const mutation = useMutation({
    mutationFn: useDeduplicatedAction(action),
    onSuccess() {
      if (successMessage) showToast(successMessage);
    },
    onError(error) {
      if (getRefusalReason(error) === null) errors.report(error, 'action');
      if (errorDisplay === 'toast' || !isMountedRef.current) showToast(getErrorMessage(error), 'danger');
    },
  });
  return { ...mutation, errorMessage: mutation.error ? getErrorMessage(mutation.error) : null };
}

export function useCallable<Schema extends z.ZodType, Response>(
  contract: CallableContract<Schema, Response>,
  options?: ActionOptions,
) {
  const { functions } = useGateways();
  return useAction((request: z.input<Schema>) => invokeCallable(functions, contract, request), options);
}
