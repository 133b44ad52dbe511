import { DEV_SERVER_SETTINGS } from '../../../dev/server-settings';
import {
  resubmitProfileContract,
  updateBankDetailsContract,
  updateExperienceContract,
  updatePersonalDetailsContract,
} from '../../../domain/chefs/contracts';
import { decryptBankDetails } from '../../../functions/src/chefs/bank-encryption';
import { createChef, createRecruiter } from '../../factories/accounts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

const getProfile = (chef) => server.getDocument('chefProfiles', chef.id);
const updateDetails = (chef, fullName) =>
  server.invokeCallable(updatePersonalDetailsContract, chef, { fullName, phone: '07700 900789' });
const updateLevel = (chef, level) =>
  server.invokeCallable(updateExperienceContract, chef, { level, cuisines: ['French'], skills: ['Fish'] });

test('returns a verified chef to pending when the name changes', async () => {
  const chef = await createChef(server);

  await updateDetails(chef, 'Amara Bello');

  expect(await getProfile(chef)).toMatchObject({
    fullName: 'Amara Bello',
    verification: 'pending',
    submittedAt: server.now,
  });
});

test('refuses a name change while a deletion request is open', async () => {
  const chef = await createChef(server, {}, { deletionRequestedAt: server.now });

  await expect(updateDetails(chef, 'Amara Bello')).rejects.toMatchObject({ reason: 'deletion_requested' });
});

test('keeps a chef verified when only the phone number changes', async () => {
  const chef = await createChef(server);

  await updateDetails(chef, ' Amara  Okafor');

  expect(await getProfile(chef)).toMatchObject({ verification: 'verified' });
});

test('stores a changed phone number', async () => {
  const chef = await createChef(server);

  await updateDetails(chef, 'Amara Okafor');

  expect(await server.getDocument('users', chef.id)).toMatchObject({ phone: '+447700900789' });
});

test.each([
  ['head', 5, 'pending'],
  ['sous', 4, 'verified'],
  ['cdp', 3, 'verified'],
])('saves a verified sous chef at level %s with rank %i as %s', async (level, levelRank, verification) => {
  const chef = await createChef(server, { level: 'sous' });

  await updateLevel(chef, level);

  expect(await getProfile(chef)).toMatchObject({ level, levelRank, verification, skills: ['Fish'] });
});

test('notifies staff once when an edit is repeated', async () => {
  const recruiter = await createRecruiter(server);
  const chef = await createChef(server);
  await updateLevel(chef, 'head');
  server.now += 1000;

  await updateLevel(chef, 'head');

  expect(await server.listDocuments('notifications')).toMatchObject([{ userId: recruiter.id }]);
});

test('keeps the queue position of a pending chef who edits', async () => {
  const chef = await createChef(server, { verification: 'pending', submittedAt: 1000 });

  await updateDetails(chef, 'Amara Bello');

  expect(await getProfile(chef)).toMatchObject({ submittedAt: 1000 });
});

test('replaces the bank account', async () => {
  const chef = await createChef(server);
  const details = { accountName: 'A Okafor', sortCode: '400000', accountNumber: '00004321' };

  await server.invokeCallable(updateBankDetailsContract, chef, details);

  const account = await server.getDocument('bankAccounts', chef.bankRef);
  expect(decryptBankDetails(account, DEV_SERVER_SETTINGS.bankEncryptionKey)).toEqual(details);
  expect(await getProfile(chef)).toMatchObject({ bankAccountLastDigits: '4321' });
});

test('returns a rejected chef to pending on resubmission', async () => {
  const chef = await createChef(server, { verification: 'rejected', rejectReason: 'Blurred' });

  await server.invokeCallable(resubmitProfileContract, chef);

  expect(await getProfile(chef)).toMatchObject({ verification: 'pending', rejectReason: null });
});

test('ignores a resubmission from a verified chef', async () => {
  const chef = await createChef(server);

  await server.invokeCallable(resubmitProfileContract, chef);

  expect(await getProfile(chef)).toMatchObject({ verification: 'verified' });
});
