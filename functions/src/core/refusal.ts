import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

import type { RefusalReason } from '../../../domain/core/refusals';

const ERROR_CODES: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  signed_out: 'unauthenticated',
  forbidden: 'permission-denied',
  invalid_request: 'invalid-argument',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',
};

/** An expected rejection of a request. The app shows the text for `reason`; `message` is for logs. */
export class RefusalError extends HttpsError {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason, message: string) {
    super(ERROR_CODES[reason] ?? 'failed-precondition', message, { reason });
    this.reason = reason;
  }

  /** The response omits `message`, which can name another user's data or reveal that a document exists. */
  override toJSON() {
    return { ...super.toJSON(), message: this.reason };
  }
}

/** Refuses another user's document with `not_found`, so that the caller cannot tell it from a missing one. */
export function requireOwner(ownerId: string, caller: { id: string }): void {
  if (ownerId !== caller.id) {
    throw new RefusalError('not_found', `The document has owner ${ownerId}, not caller ${caller.id}`);
  }
}
