import type { CallerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { deleteDocument } from './document-store';
import { readProfile } from './profile-store';

/** Does nothing unless `documentId` is the caller's current food hygiene certificate. */
export async function removeCertificate(
  { documentId }: { documentId: string },
  context: CallerContext,
): Promise<void> {
  const { db, caller } = context;
  await db.runTransaction(async (transaction) => {
    const profile = await readProfile(transaction, context, caller.id);
    if (profile.foodHygieneDocumentId !== documentId) return;
    deleteDocument(transaction, context, documentId);
    transaction.update(getCollection(db, 'chefProfiles').doc(caller.id), { foodHygieneDocumentId: null });
  });
}
