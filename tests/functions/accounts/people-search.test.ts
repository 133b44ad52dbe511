import { updateBusinessContract } from '../../../domain/accounts/contracts';
import { getSearchKey } from '../../../domain/accounts/search-keys';
import { updatePersonalDetailsContract } from '../../../domain/chefs/contracts';
import { peopleSearchMigration } from '../../../scripts/migrations/accounts';
import { createChef, createClient } from '../../factories/accounts';
import { buildBusinessValues } from '../../factories/clients';
import { loadFormat1 } from '../../support/format-1';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

async function searchIds(searchText) {
  const query = server.db
    .collection('people')
    .where('searchKeys', 'array-contains', getSearchKey(searchText));
  return (await query.get()).docs.map(({ id }) => id);
}

test.each([
  ['bello', ['chef']],
  ['07700 900789', ['chef']],
  ['okafor', []],
])('after a chef’s edit the search %j finds %j', async (searchText, expectedIds) => {
  const chef = await createChef(server, { id: 'chef' });
  await peopleSearchMigration.run(server);

  await server.invokeCallable(updatePersonalDetailsContract, chef, {
    fullName: 'Amara Bello',
    phone: '07700 900789',
  });

  expect(await searchIds(searchText)).toEqual(expectedIds);
});

test.each(['quince', 'brandreth'])('after a client’s edit the search %j finds them', async (searchText) => {
  await server.invokeCallable(
    updateBusinessContract,
    await createClient(server, { id: 'client' }),
    buildBusinessValues(),
  );

  expect(await searchIds(searchText)).toEqual(['client']);
});

describe('the migration of format 1', () => {
  beforeEach(async () => {
    await loadFormat1(server);
    await peopleSearchMigration.run(server);
  });

  test('makes a stored chef searchable', async () => {
    expect(await searchIds('suilleabhain')).toEqual(['maximilian']);
  });

  test('makes a stored client searchable', async () => {
    expect(await searchIds('priya')).toEqual(['priya']);
  });

  test('changes nothing when repeated', async () => {
    expect(await peopleSearchMigration.run(server)).toBe(0);
  });
});
