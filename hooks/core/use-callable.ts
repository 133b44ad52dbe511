import { useMutation } from '@tanstack/react-query';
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
    mutationFn: (request: Request) => action(request),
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
