import type { Transaction } from 'firebase-admin/firestore';

import {
  getDocumentPhotoPath,
  type ChefDocument,
  type DocumentFile,
} from '../../../domain/chefs/chef-document';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { RefusalError } from '../core/refusal';

const JPEG_START_MARKER = 'ffd8ff';
const JPEG_END_MARKER = 'ffd9';

/** Refuses another format, and a JPEG that was truncated. The request's schema bounds the size. */
export function decodeJpeg(jpegBase64: string): Buffer {
  const bytes = Buffer.from(jpegBase64, 'base64');
  const hasStartMarker = bytes.subarray(0, 3).toString('hex') === JPEG_START_MARKER;
  const hasEndMarker = bytes.subarray(-2).toString('hex') === JPEG_END_MARKER;
  if (!hasStartMarker || !hasEndMarker) {
    throw new RefusalError('document_not_jpeg', 'jpegBase64 lacks the JPEG start or end marker');
  }
  return bytes;
}

/** The transaction fails if a document with this `id` exists. */
export function addDocument(
  transaction: Transaction,
  { db, now }: Pick<ServerContext, 'db' | 'now'>,
  { jpegBytes, ...document }: Pick<ChefDocument, 'id' | 'kind'> & DocumentFile,
): void {
  const fileUrl = getDocumentPhotoPath(document.id);
  const file: DocumentFile = { chefId: document.chefId, jpegBytes };
  transaction.create(getCollection(db, 'documents').doc(document.id), {
    ...document,
    fileUrl,
    uploadedAt: now,
  });
  transaction.create(db.doc(fileUrl), file);
}

export function deleteDocument(transaction: Transaction, { db }: ServerContext, documentId: string): void {
  transaction.delete(getCollection(db, 'documents').doc(documentId));
  transaction.delete(db.doc(getDocumentPhotoPath(documentId)));
}

export async function hasPhoto(
  transaction: Transaction,
  { db }: ServerContext,
  documentId: string,
  jpegBytes: Buffer,
): Promise<boolean> {
  const file = (await transaction.get(db.doc(getDocumentPhotoPath(documentId)))).data() as
    DocumentFile | undefined;
  return file !== undefined && jpegBytes.equals(file.jpegBytes);
}
