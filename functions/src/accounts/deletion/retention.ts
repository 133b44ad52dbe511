import type { DocumentReference, Query } from 'firebase-admin/firestore';

import { calculateRetainUntil, PAY_RECORD_RETENTION_YEARS } from '../../../../domain/accounts/deletion';
import type { Shift } from '../../../../domain/shifts/shift';
import type { ServerContext } from '../../core/context';
import { getCollection, iteratePages } from '../../core/firestore';

/** Skips a record that has expired, or that has an earlier date from the other party's deletion. */
async function setRetainUntil(references: DocumentReference[], retainUntil: Date, { db }: ServerContext) {
  if (references.length === 0) return;
  const batch = db.batch();
  for (const record of await db.getAll(...references)) {
    if (record.exists && record.get('retainUntil') === undefined) batch.update(record.ref, { retainUntil });
  }
  await batch.commit();
}

/** Sets `retainUntil` on every statement and invoice with a line for one of `sources`: each names both parties. */
export async function retainPayRecords(
  sources: Query<Pick<Shift, 'statementId' | 'invoiceId'>>,
  deletedAt: number,
  context: ServerContext,
): Promise<void> {
  const { db } = context;
  const retainUntil = calculateRetainUntil(deletedAt, PAY_RECORD_RETENTION_YEARS);
  for await (const page of iteratePages(sources)) {
    const statementIds = new Set(page.flatMap((source) => source.data().statementId ?? []));
    const invoiceIds = new Set(page.flatMap((source) => source.data().invoiceId ?? []));
    const references = [
      ...[...statementIds].map((id) => getCollection(db, 'payStatements').doc(id)),
      ...[...invoiceIds].map((id) => getCollection(db, 'invoices').doc(id)),
    ];
    await setRetainUntil(references, retainUntil, context);
  }
}
