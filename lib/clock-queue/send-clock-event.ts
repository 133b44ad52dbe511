import type { Functions } from 'firebase/functions';

import { REFUSAL_MESSAGES } from '../../domain/core/refusals';
import { recordClockEventContract, type ClockRequest } from '../../domain/shifts/contracts';
import { getRefusalReason, invokeCallable } from '../callable-client';

/**
 * Resolves with the user text of a refusal, or null if the server accepted the event.
 * `signed_out` and `forbidden` reject, so that the event is sent again: they concern the request's
 * token, which the SDK omits when it cannot be refreshed, and not the event. So does `rate_limited`.
 */
export async function sendClockEvent(functions: Functions, request: ClockRequest): Promise<string | null> {
  try {
    const { refusal } = await invokeCallable(functions, recordClockEventContract, request);
    return refusal && REFUSAL_MESSAGES[refusal];
  } catch (error) {
    const reason = getRefusalReason(error);
    if (reason === 'not_found' || reason === 'invalid_request') return REFUSAL_MESSAGES[reason];
    throw error;
  }
}
