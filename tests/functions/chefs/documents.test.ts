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
const NEW_ID = '0a000000-0000-4000-8000-000000000001';
const OTHER_ID = '0a000000-0000-4000-8000-000000000002';

const uploadDocument = (chef, kind, photo = buildPhoto(NEW_ID)) =>
  server.invokeCallable(uploadDocumentContract, chef, { kind, photo });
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
  await uploadDocument(
    await createChef(server),
    'food_hygiene',
    buildPhoto(NEW_ID, buildJpegBase64(900_000)),
  );

  expect((await getPhoto(NEW_ID)).jpegBytes.length).toBe(900_000);
});

test.each([
  ['a photo of 900,001 bytes', buildJpegBase64(900_001), 'invalid_request'],
  ['a PNG', 'iVBORw0KGgoAAAANSUhEUg==', 'document_not_jpeg'],
  ['a truncated JPEG', SAMPLE_JPEG_BASE64.slice(0, 100), 'document_not_jpeg'],
])('refuses %s', async (_description, jpegBase64, reason) => {
  const chef = await createChef(server);

  await expect(uploadDocument(chef, 'food_hygiene', buildPhoto(NEW_ID, jpegBase64))).rejects.toMatchObject({
    reason,
  });
});

test('returns a verified chef to pending when the right-to-work document is replaced', async () => {
  const chef = await createChef(server);

  await uploadDocument(chef, 'right_to_work');

  expect(await getProfile(chef)).toMatchObject({ rightToWorkDocumentId: NEW_ID, verification: 'pending' });
});

test('keeps a chef verified when a certificate is added', async () => {
  const chef = await createChef(server);

  await uploadDocument(chef, 'food_hygiene');

  expect(await getProfile(chef)).toMatchObject({ foodHygieneDocumentId: NEW_ID, verification: 'verified' });
});

test('deletes a replaced document that was never approved', async () => {
  const chef = await createPendingChef(server, { rightToWorkDocumentId: 'old' });

  await uploadDocument(chef, 'right_to_work');

  expect(await server.listDocuments('documents')).toMatchObject([{ id: NEW_ID }]);
  expect(await getPhoto('old')).toBeUndefined();
});

test('keeps a replaced document that was approved', async () => {
  const chef = await createPendingChef(server, { rightToWorkDocumentId: 'old' });
  await server.invokeCallable(approveChefContract, await createRecruiter(server), {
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

  expect(await getPhoto(NEW_ID)).toMatchObject({ chefId: chef.id });
});

test('refuses a repeat with another photo', async () => {
  const chef = await createChef(server);
  await uploadDocument(chef, 'food_hygiene');

  await expect(
    uploadDocument(chef, 'food_hygiene', buildPhoto(NEW_ID, buildJpegBase64(100))),
  ).rejects.toMatchObject({ reason: 'document_already_uploaded' });
});

test('refuses a document id that is not a UUID', async () => {
  await expect(
    uploadDocument(await createChef(server), 'food_hygiene', buildPhoto('passport')),
  ).rejects.toMatchObject({ reason: 'invalid_request' });
});

test('refuses the id of another chef’s document', async () => {
  await createPendingChef(server, { rightToWorkDocumentId: OTHER_ID });

  await expect(
    uploadDocument(await createChef(server), 'right_to_work', buildPhoto(OTHER_ID)),
  ).rejects.toMatchObject({ reason: 'not_found' });
});

test('removes a certificate with its photo', async () => {
  const chef = await createChef(server);
  await uploadDocument(chef, 'food_hygiene');

  await server.invokeCallable(removeCertificateContract, chef, { documentId: NEW_ID });

  expect(await getProfile(chef)).toMatchObject({ foodHygieneDocumentId: null });
  expect(await getPhoto(NEW_ID)).toBeUndefined();
});

test('does not remove a document that is not the caller’s certificate', async () => {
  const owner = await createPendingChef(server, { rightToWorkDocumentId: OTHER_ID });

  await server.invokeCallable(removeCertificateContract, await createChef(server), { documentId: OTHER_ID });

  expect(await getPhoto(OTHER_ID)).toMatchObject({ chefId: owner.id });
});
