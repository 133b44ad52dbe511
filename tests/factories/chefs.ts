import { SAMPLE_JPEG_BASE64 } from '../../dev/stand-ins/sample-jpeg';
import { addDocument } from '../../functions/src/chefs/document-store';
import { createChef } from './accounts';

export function buildPhoto(documentId, jpegBase64 = SAMPLE_JPEG_BASE64) {
  return { documentId, jpegBase64 };
}

/** Returns a pending chef whose right-to-work document and photo exist. */
export async function createPendingChef(server, overrides = {}) {
  const chef = await createChef(server, { verification: 'pending', ...overrides });
  await server.db.runTransaction(async (transaction) =>
    addDocument(transaction, server, {
      id: chef.rightToWorkDocumentId,
      chefId: chef.id,
      kind: 'right_to_work',
      jpegBytes: Buffer.from(SAMPLE_JPEG_BASE64, 'base64'),
    }),
  );
  return chef;
}

export function createRating(server, chef, overrides = {}) {
  const { id = 'shift' } = overrides;
  return server.saveDocument('ratings', {
    id,
    shiftId: id,
    chefId: chef.id,
    clientId: 'client',
    performance: 5,
    punctuality: 4,
    comment: 'Calm on the pass.',
    createdAt: server.now,
    ...overrides,
  });
}
