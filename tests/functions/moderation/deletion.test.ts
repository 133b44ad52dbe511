import { completeDeletionContract, requestDeletionContract } from '../../../domain/accounts/contracts';
import { blockUserContract } from '../../../domain/moderation/contracts';
import { createChef, createClient, createRecruiter } from '../../factories/accounts';
import { submitReport } from '../../factories/moderation';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer({ usesAuth: true });

async function deleteAccount(userId) {
  await server.invokeCallable(requestDeletionContract, { id: userId });
  await server.invokeCallable(completeDeletionContract, await createRecruiter(server), { userId });
}

beforeEach(async () => {
  const chef = await createChef(server, { id: 'chef' });
  const client = await createClient(server, { id: 'client' });
  for (const [caller, other] of [
    [chef, client],
    [client, chef],
  ]) {
    await server.invokeCallable(blockUserContract, caller, { userId: other.id });
    await submitReport(server, caller, { kind: 'person', userId: other.id });
  }
});

describe.each(['chef', 'client'])('deleting the %s', (userId) => {
  test.each(['blocks', 'reports'])('deletes the %s by and of them', async (collectionName) => {
    await deleteAccount(userId);

    expect(await server.listDocuments(collectionName)).toEqual([]);
  });
});

test('deleting the client removes them from the chef’s profile', async () => {
  await deleteAccount('client');

  expect((await server.getDocument('chefProfiles', 'chef')).blockedClientIds).toEqual([]);
});
