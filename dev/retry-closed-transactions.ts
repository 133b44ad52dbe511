import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';

function rethrowAsAborted(error: unknown): never {
  const message = String(error);
  if (!message.includes('Transaction is invalid or closed')) throw error;
  throw Object.assign(new Error(message, { cause: error }), { code: GrpcStatus.ABORTED });
}

/**
 * Makes `db` retry a transaction that the emulator has closed under contention. The SDK retries only
 * the live service's errors for this: `ABORTED`, or a message with "transaction has expired".
 */
export function retryClosedTransactions(db: Firestore): void {
  const runTransaction = db.runTransaction.bind(db);
  db.runTransaction = (update, options) =>
    runTransaction((transaction) => update(transaction).catch(rethrowAsAborted), options);
}
