import { DEV_SERVER_SETTINGS } from '../../../dev/server-settings';
import { completeChefSetupContract } from '../../../domain/chefs/contracts';
import { decryptBankDetails } from '../../../functions/src/chefs/bank-encryption';
import { createRecruiter, createUser } from '../../factories/accounts';
import { buildPhoto } from '../../factories/chefs';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

const PASSPORT_ID = '0a000000-0000-4000-8000-000000000001';
const REQUEST = {
  details: { fullName: ' Siobhán  O’Neill ', phone: '+44 (0)7700 900456' },
  experience: { level: 'sous', cuisines: ['French'], skills: ['Grill'] },
  preferences: { postcode: 'e83ph', radiusKm: 10, minRate: '£17', workTypes: ['temp'] },
  rightToWork: { photo: buildPhoto(PASSPORT_ID) },
  bankDetails: { accountName: 'S O’Neill', sortCode: '20-00-00', accountNumber: '1234 5678' },
};

async function completeSetup(overrides = {}) {
  const user = await createUser(server, { id: 'chef', phone: null, hasCompletedSetup: false });
  await server.invokeCallable(completeChefSetupContract, user, { ...REQUEST, ...overrides });
}

test('saves a pending profile from the typed values', async () => {
  await completeSetup();

  expect(await server.getDocument('chefProfiles', 'chef')).toMatchObject({
    fullName: 'Siobhán O’Neill',
    levelRank: 4,
    postcode: 'E8 3PH',
    minRatePence: 1700,
    verification: 'pending',
    rightToWorkDocumentId: PASSPORT_ID,
    bankAccountLastDigits: '5678',
  });
});

test('saves the phone number and marks setup as complete', async () => {
  await completeSetup();

  expect(await server.getDocument('users', 'chef')).toMatchObject({
    phone: '+447700900456',
    hasCompletedSetup: true,
  });
});

test('opens the support thread', async () => {
  await completeSetup();

  expect(await server.getDocument('threads', 'support_chef')).toMatchObject({
    participantNames: { chef: 'Siobhán O’Neill' },
  });
});

test('notifies staff', async () => {
  await createRecruiter(server, { id: 'recruiter' });

  await completeSetup();

  expect(await server.listDocuments('notifications')).toMatchObject([
    { userId: 'recruiter', body: 'Siobhán O’Neill is ready to verify.', subjectUserId: 'chef' },
  ]);
});

test('stores the bank details encrypted under the bankRef', async () => {
  await completeSetup();

  const { bankRef } = await server.getDocument('chefProfiles', 'chef');
  expect(
    decryptBankDetails(
      await server.getDocument('bankAccounts', bankRef),
      DEV_SERVER_SETTINGS.bankEncryptionKey,
    ),
  ).toEqual({
    accountName: 'S O’Neill',
    sortCode: '200000',
    accountNumber: '12345678',
  });
});

test('refuses a postcode that has no position', async () => {
  const preferences = { ...REQUEST.preferences, postcode: 'ZZ9 9ZZ' };

  await expect(completeSetup({ preferences })).rejects.toMatchObject({ reason: 'postcode_not_found' });
});

test('refuses a photo that is not a JPEG', async () => {
  const photo = buildPhoto(PASSPORT_ID, btoa('%PDF-1.7'));

  await expect(completeSetup({ rightToWork: { photo } })).rejects.toMatchObject({
    reason: 'document_not_jpeg',
  });
});

test('does not reset the verification when repeated', async () => {
  await completeSetup();
  await server.db.doc('chefProfiles/chef').update({ verification: 'verified' });

  await server.invokeCallable(completeChefSetupContract, { id: 'chef' }, REQUEST);

  expect(await server.getDocument('chefProfiles', 'chef')).toMatchObject({ verification: 'verified' });
});

test.each([
  ['details', { fullName: 'Siobhán Bright' }],
  ['bankDetails', { sortCode: '400000' }],
])('refuses a repeat with other %s', async (stepName, changes) => {
  await completeSetup();
  const request = { ...REQUEST, [stepName]: { ...REQUEST[stepName], ...changes } };

  await expect(
    server.invokeCallable(completeChefSetupContract, { id: 'chef' }, request),
  ).rejects.toMatchObject({
    reason: 'setup_already_saved',
  });
});

test('does not report the first bank details as a change', async () => {
  await completeSetup();

  expect(await server.getDocument('chefProfiles', 'chef')).not.toHaveProperty('bankDetailsChangedAt');
});

test('adds the chef to the people search', async () => {
  await completeSetup();

  expect((await server.getDocument('people', 'chef')).searchKeys).toEqual(
    expect.arrayContaining(['siobhan', '07700900456']),
  );
});
