import { updateMatchPreferencesContract } from '../../../domain/matching/contracts';
import { createChef, createUser } from '../../factories/accounts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

function savePreferences(chef, overrides = {}) {
  const values = { postcode: 'm11ae', radiusKm: 25, minRate: '£18,50', workTypes: ['perm', 'temp'] };
  return server.invokeCallable(updateMatchPreferencesContract, chef, { ...values, ...overrides });
}

test('stores typed preferences in their normal form', async () => {
  const chef = await createChef(server);

  await savePreferences(chef);

  expect(await server.getDocument('chefProfiles', chef.id)).toMatchObject({
    postcode: 'M1 1AE',
    radiusKm: 25,
    minRatePence: 1850,
    workTypes: ['temp', 'perm'],
  });
});

test('moves the position and the bounding box that job alerts query', async () => {
  const chef = await createChef(server);

  await savePreferences(chef);

  expect(await server.getDocument('chefProfiles', chef.id)).toMatchObject({
    lat: expect.closeTo(53.48, 1),
    minLat: expect.closeTo(53.26, 1),
    maxLat: expect.closeTo(53.71, 1),
    minLng: expect.closeTo(-2.61, 1),
    maxLng: expect.closeTo(-1.85, 1),
  });
});

test('ignores fields that are not preferences', async () => {
  const chef = await createChef(server, { level: 'cdp', verification: 'pending' });

  await savePreferences(chef, { level: 'head', verification: 'verified' });

  expect(await server.getDocument('chefProfiles', chef.id)).toMatchObject({
    level: 'cdp',
    verification: 'pending',
  });
});

test.each([
  { radiusKm: 0 },
  { radiusKm: 101 },
  { minRate: '9.99' },
  { minRate: '200.01' },
  { workTypes: [] },
])('refuses %j', async (overrides) => {
  const chef = await createChef(server);

  await expect(savePreferences(chef, overrides)).rejects.toMatchObject({ reason: 'invalid_request' });
});

test('refuses a postcode that has no position', async () => {
  const chef = await createChef(server);

  await expect(savePreferences(chef, { postcode: 'QQ1 1AA' })).rejects.toMatchObject({
    reason: 'postcode_not_found',
  });
});

test('refuses a chef who has no profile', async () => {
  const user = await createUser(server, { role: 'chef', hasCompletedSetup: false });

  await expect(savePreferences(user)).rejects.toMatchObject({ reason: 'not_found' });
});
