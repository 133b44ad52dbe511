import { DEV_SERVER_SETTINGS } from '../../../dev/server-settings';
import { completeChefSetupContract } from '../../../domain/chefs/contracts';
import { decryptBankDetails } from '../../../functions/src/chefs/bank-encryption';
import { createChef, createRecruiter, createUser } from '../../factories/accounts';
import { buildPhoto } from '../../factories/chefs';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

const REQUEST = {
  details: { fullName: ' Siobhán  O’Neill ', phone: '+44 (0)7700 900456' },
  experience: { level: 'sous', cuisines: ['French'], skills: ['Grill'] },
  preferences: { postcode: 'e83ph', radiusKm: 10, minRate: '£17', workTypes: ['temp'] },
  rightToWork: { photo: buildPhoto('passport') },
  bankDetails: { accountName: 'S O’Neill', sortCode: '20-00-00', accountNumber: '1234 5678' },
};

async function completeSetup(overrides = {}) {
  const user = await createUser(server, { id: 'chef', phone: null, hasCompletedSetup: false });
  await server.call(completeChefSetupContract, user, { ...REQUEST, ...overrides });
}

test('saves a pending profile from the typed values', async () => {
  await completeSetup();

  expect(await server.getDocument('chefProfiles', 'chef')).toMatchObject({
    fullName: 'Siobhán O’Neill',
    levelRank: 4,
    postcode: 'E8 3PH',
    minRatePence: 1700,
    verification: 'pending',
    rightToWorkDocumentId: 'passport',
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
  const photo = buildPhoto('passport', btoa('%PDF-1.7'));

  await expect(completeSetup({ rightToWork: { photo } })).rejects.toMatchObject({
    reason: 'document_not_jpeg',
  });
});

test('leaves an existing profile unchanged', async () => {
  const chef = await createChef(server, { ratingCount: 12 });

  await server.call(completeChefSetupContract, chef, REQUEST);

  expect(await server.getDocument('chefProfiles', chef.id)).toEqual(chef);
});
