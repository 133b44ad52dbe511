export const DOCUMENT_KINDS = ['right_to_work', 'food_hygiene'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const DOCUMENT_KIND_LABELS: Record<DocumentKind, string> = {
  right_to_work: 'Right to work',
  food_hygiene: 'Food hygiene certificate',
};

/** The profile field that names the chef's current document of each kind. */
export const DOCUMENT_ID_FIELDS = {
  right_to_work: 'rightToWorkDocumentId',
  food_hygiene: 'foodHygieneDocumentId',
} as const;

/** `documents/{id}` */
export interface ChefDocument {
  id: string;
  chefId: string;
  kind: DocumentKind;
  /** The Firestore path of the photo: `documents/{id}/files/photo`. */
  fileUrl: string;
  uploadedAt: number;
  /** The record of the right-to-work check. Absent until staff approve the chef on this document. */
  approval?: { recruiterId: string; approvedAt: number; expiresOn?: string | null };
}

/** `documents/{id}/files/photo`. `ByteArray` is the SDK's representation of Firestore bytes. */
export interface DocumentFile<ByteArray = Uint8Array> {
  chefId: string;
  jpegBytes: ByteArray;
}

export function getDocumentPhotoPath(documentId: string): string {
  return `documents/${documentId}/files/photo`;
}
