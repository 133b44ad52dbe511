import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { getCollection } from '../../core/firestore';

/** Reads a counter. `setValue` writes in the same transaction, so a rollback leaves no gap in the sequence. */
export async function readCounter(transaction: Transaction, db: Firestore, name: 'payRuns' | 'invoices') {
  const reference = getCollection(db, 'counters').doc(name);
  const counter = (await transaction.get(reference)).data();
  return {
    value: counter?.value ?? 0,
    setValue: (value: number) => void transaction.set(reference, { value }),
  };
}
