import type * as z from 'zod';

import { DOCUMENT_ID_FIELDS } from '../../../domain/chefs/chef-document';
import type { uploadDocumentContract } from '../../../domain/chefs/contracts';
import type { CallerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { RefusalError, requireOwner } from '../core/refusal';
import { listRecruiterIds } from '../notifications/add-notification';
import { addDocument, decodeJpeg, deleteDocument, hasPhoto } from './document-store';
import { readProfile, saveProfileChanges } from './profile-store';

/** Deletes the replaced document unless it has an `approval`, which makes it right-to-work evidence. */
export async function uploadDocument(
  { kind, photo: { documentId, jpegBase64 } }: z.output<typeof uploadDocumentContract.schema>,
  context: CallerContext,
): Promise<void> {
  const { db, caller } = context;
  const documents = getCollection(db, 'documents');
  const idFieldName = DOCUMENT_ID_FIELDS[kind];
  const jpegBytes = decodeJpeg(jpegBase64);
  const recruiterIds = await listRecruiterIds(context);

  await db.runTransaction(async (transaction) => {
    const existingDocument = (await transaction.get(documents.doc(documentId))).data();
    if (existingDocument) {
      requireOwner(existingDocument.chefId, caller);
      if (existingDocument.kind === kind && (await hasPhoto(transaction, context, documentId, jpegBytes)))
        return;
      throw new RefusalError('document_already_uploaded', `Document ${documentId} has another kind or photo`);
    }

    const profile = await readProfile(transaction, context, caller.id);
    const replacedId = profile[idFieldName];
    if (replacedId !== null) {
      const replacedDocument = (await transaction.get(documents.doc(replacedId))).data();
      if (!replacedDocument?.approval) deleteDocument(transaction, context, replacedId);
    }
    addDocument(transaction, context, { id: documentId, chefId: caller.id, kind, jpegBytes });
    saveProfileChanges(transaction, context, profile, { [idFieldName]: documentId }, recruiterIds);
  });
}
