import type { Firestore } from 'firebase-admin/firestore';

import { getCollection } from '../core/firestore';

export function getReadReceiptReference(db: Firestore, userId: string, threadId: string) {
  return getCollection(getCollection(db, 'users').doc(userId), 'threadReadReceipts').doc(threadId);
}
