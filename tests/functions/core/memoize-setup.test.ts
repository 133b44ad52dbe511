import { createChef } from '../../factories/accounts';
import { memoizeSetup } from '../../support/memoize-setup';
import { readState } from '../../support/server-state';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer({ usesAuth: true });

test('a repeated setup leaves the result and state of the first, including its random ids', async () => {
  const createMemoizedChef = memoizeSetup(createChef);
  const firstChef = await createMemoizedChef(server);
  const firstState = await readState(server);
  await server.clearProject();

  const secondChef = await createMemoizedChef(server);

  expect([secondChef, await readState(server)]).toEqual([firstChef, firstState]);
});

test('a setup runs again on other documents', async () => {
  const createMemoizedChef = memoizeSetup(createChef);
  await createMemoizedChef(server);

  await createMemoizedChef(server);

  expect(await server.listDocuments('chefProfiles')).toHaveLength(2);
});

test('a setup runs again with other arguments', async () => {
  const createMemoizedChef = memoizeSetup(createChef);
  await createMemoizedChef(server, { level: 'sous' });
  await server.clearProject();

  await createMemoizedChef(server, { level: 'head' });

  expect(await server.listDocuments('chefProfiles')).toMatchObject([{ level: 'head' }]);
});
