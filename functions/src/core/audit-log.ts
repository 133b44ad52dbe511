import type { Transaction } from 'firebase-admin/firestore';

import type { AuditEntry } from '../../../domain/core/audit-entry';
import type { ServerContext } from './context';
import { getCollection } from './firestore';

export function addAuditEntry(
  transaction: Transaction,
  { db, now }: Pick<ServerContext, 'db' | 'now'>,
  entry: Omit<AuditEntry, 'id' | 'createdAt'>,
): void {
  const reference = getCollection(db, 'auditLog').doc();
  transaction.create(reference, { ...entry, id: reference.id, createdAt: now });
}
