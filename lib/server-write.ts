import { runTransaction, type Firestore, type Transaction } from 'firebase/firestore';

import { SECOND_MS } from '../domain/core/durations';
import { waitWithTimeout } from './timeout';

const WRITE_TIMEOUT_MS = 15 * SECOND_MS;

/**
 * Resolves once the server has the writes that `addWrites` adds. It uses a transaction, because listeners
 * show a `setDoc` or `updateDoc` at once, and the SDK then keeps it in a queue that a restart loses.
 */
export async function writeToServer(
  db: Firestore,
  addWrites: (transaction: Transaction) => unknown,
): Promise<void> {
  // When an expired ID token cannot be refreshed, the SDK's retry throws an uncaught assertion error.
  const commit = runTransaction(db, async (transaction) => await addWrites(transaction), { maxAttempts: 1 });
  await waitWithTimeout(commit, WRITE_TIMEOUT_MS);
}
