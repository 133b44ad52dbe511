export const DOCUMENT_KINDS = ['right_to_work', 'food_hygiene'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

/** `documents/{id}` */
export interface ChefDocument {
  id: string;
  chefId: string;
  kind: DocumentKind;
  /** The Firestore path of the photo: `documents/{id}/files/photo`. */
  fileUrl: string;
  uploadedAt: number;
}

/** `documents/{id}/files/photo`. `ByteArray` is the SDK's representation of Firestore bytes. */
export interface DocumentFile<ByteArray = Uint8Array> {
  chefId: string;
  jpegBytes: ByteArray;
}
