import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

import type { RefusalReason } from '../../../domain/core/refusals';

const ERROR_CODES: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  signed_out: 'unauthenticated',
  forbidden: 'permission-denied',
  invalid_request: 'invalid-argument',
  not_found: 'not-found',
};

/** An expected rejection of a request. The app shows the text for `reason`; `message` is for logs. */
export class RefusalError extends HttpsError {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason, message: string) {
    super(ERROR_CODES[reason] ?? 'failed-precondition', message, { reason });
    this.reason = reason;
  }
}

/** Refuses with `forbidden` unless `ownerId` is the caller's uid. */
export function requireOwner(ownerId: string, caller: { id: string }): void {
  if (ownerId !== caller.id) {
    throw new RefusalError('forbidden', `Caller ${caller.id} does not own the document`);
  }
}
