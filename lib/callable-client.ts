import { onlineManager } from '@tanstack/react-query';
import { FunctionsError, httpsCallable, type Functions } from 'firebase/functions';
import type * as z from 'zod';

import type { CallableContract } from '../domain/core/contract';
import { SECOND_MS } from '../domain/core/durations';
import { REFUSAL_MESSAGES, type RefusalReason } from '../domain/core/refusals';
import { TimeoutError } from './timeout';

const DEFAULT_TIMEOUT_SECONDS = 15;

export async function invokeCallable<Schema extends z.ZodType, Response>(
  functions: Functions,
  { name, timeoutSeconds = DEFAULT_TIMEOUT_SECONDS }: CallableContract<Schema, Response>,
  request: z.input<Schema>,
): Promise<Response> {
  const callable = httpsCallable<z.input<Schema>, Response>(functions, name, {
    timeout: timeoutSeconds * SECOND_MS,
  });
  return (await callable(request)).data;
}

/** Returns the server's reason code, or null if the request failed without being refused. */
export function getRefusalReason(error: unknown): RefusalReason | null {
  if (!(error instanceof FunctionsError)) return null;
  return (error.details as { reason?: RefusalReason } | undefined)?.reason ?? null;
}

function isTimeout(error: unknown): boolean {
  return error instanceof FunctionsError
    ? error.code === 'functions/deadline-exceeded'
    : error instanceof TimeoutError;
}

/** Returns the user text for any failed request. */
export function getErrorMessage(error: unknown): string {
  const reason = getRefusalReason(error);
  if (reason && reason in REFUSAL_MESSAGES) return REFUSAL_MESSAGES[reason];
  // A network failure arrives as `functions/internal`, so connectivity is what identifies it.
  if (!onlineManager.isOnline()) return 'You’re offline. Reconnect and try again.';
  if (isTimeout(error)) return 'That took too long. Check your signal and try again.';
  return 'Something went wrong. Please try again.';
}
