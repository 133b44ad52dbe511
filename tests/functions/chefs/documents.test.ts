import { SAMPLE_JPEG_BASE64 } from '../../../dev/stand-ins/sample-jpeg';
import {
  approveChefContract,
  removeCertificateContract,
  uploadDocumentContract,
} from '../../../domain/chefs/contracts';
import { pickReviewedProfile } from '../../../domain/chefs/verification';
import { createChef, createRecruiter } from '../../factories/accounts';
import { buildPhoto, createPendingChef } from '../../factories/chefs';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

const uploadDocument = (chef, kind, photo = buildPhoto('new')) =>
  server.call(uploadDocumentContract, chef, { kind, photo });
const getProfile = (chef) => server.getDocument('chefProfiles', chef.id);
const getPhoto = async (documentId) =>
  (await server.db.doc(`documents/${documentId}/files/photo`).get()).data();

function buildJpegBase64(byteCount) {
  return Buffer.concat([
    Buffer.from('ffd8ff', 'hex'),
    Buffer.alloc(byteCount - 5),
    Buffer.from('ffd9', 'hex'),
  ]).toString('base64');
}

test('stores a photo of 900,000 bytes', async () => {
  await uploadDocument(await createChef(server), 'food_hygiene', buildPhoto('new', buildJpegBase64(900_000)));

  expect((await getPhoto('new')).jpegBytes.length).toBe(900_000);
});

test.each([
  ['a photo of 900,001 bytes', buildJpegBase64(900_001), 'invalid_request'],
  ['a PNG', 'iVBORw0KGgoAAAANSUhEUg==', 'document_not_jpeg'],
  ['a truncated JPEG', SAMPLE_JPEG_BASE64.slice(0, 100), 'document_not_jpeg'],
])('refuses %s', async (_description, jpegBase64, reason) => {
  const chef = await createChef(server);

  await expect(uploadDocument(chef, 'food_hygiene', buildPhoto('new', jpegBase64))).rejects.toMatchObject({
    reason,
  });
});

test('returns a verified chef to pending when the right-to-work document is replaced', async () => {
  const chef = await createChef(server);

  await uploadDocument(chef, 'right_to_work');

  expect(await getProfile(chef)).toMatchObject({ rightToWorkDocumentId: 'new', verification: 'pending' });
});

test('keeps a chef verified when a certificate is added', async () => {
  const chef = await createChef(server);

  await uploadDocument(chef, 'food_hygiene');

  expect(await getProfile(chef)).toMatchObject({ foodHygieneDocumentId: 'new', verification: 'verified' });
});

test('deletes a replaced document that was never approved', async () => {
  const chef = await createPendingChef(server, { rightToWorkDocumentId: 'old' });

  await uploadDocument(chef, 'right_to_work');

  expect(await server.listDocuments('documents')).toMatchObject([{ id: 'new' }]);
  expect(await getPhoto('old')).toBeUndefined();
});

test('keeps a replaced document that was approved', async () => {
  const chef = await createPendingChef(server, { rightToWorkDocumentId: 'old' });
  await server.call(approveChefContract, await createRecruiter(server), {
    chefId: chef.id,
    reviewed: pickReviewedProfile(chef),
  });

  await uploadDocument(chef, 'right_to_work');

  expect(await getPhoto('old')).toMatchObject({ chefId: chef.id });
});

test('keeps the photo when an upload is repeated', async () => {
  const chef = await createChef(server);
  await uploadDocument(chef, 'food_hygiene');

  await uploadDocument(chef, 'food_hygiene');

  expect(await getPhoto('new')).toMatchObject({ chefId: chef.id });
});

test('refuses the id of another chef’s document', async () => {
  await createPendingChef(server, { rightToWorkDocumentId: 'other' });

  await expect(
    uploadDocument(await createChef(server), 'right_to_work', buildPhoto('other')),
  ).rejects.toMatchObject({ reason: 'not_found' });
});

test('removes a certificate with its photo', async () => {
  const chef = await createChef(server);
  await uploadDocument(chef, 'food_hygiene');

  await server.call(removeCertificateContract, chef, { documentId: 'new' });

  expect(await getProfile(chef)).toMatchObject({ foodHygieneDocumentId: null });
  expect(await getPhoto('new')).toBeUndefined();
});

test('does not remove a document that is not the caller’s certificate', async () => {
  const owner = await createPendingChef(server, { rightToWorkDocumentId: 'other' });

  await server.call(removeCertificateContract, await createChef(server), { documentId: 'other' });

  expect(await getPhoto('other')).toMatchObject({ chefId: owner.id });
});
