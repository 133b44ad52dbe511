import { serializeWithinLimit } from './query-cache';

jest.mock('@react-native-async-storage/async-storage', () => ({}));

/** Two of these fit in the limit, and three do not. */
function buildLargeQuery(name, dataUpdatedAt, persistPriority = 'normal') {
  return { queryKey: [name], meta: { persistPriority }, state: { dataUpdatedAt, data: 'x'.repeat(300_000) } };
}

function listPersistedNames(queries) {
  const serialized = serializeWithinLimit({
    timestamp: 0,
    buster: '1',
    clientState: { mutations: [], queries },
  });
  return JSON.parse(serialized).clientState.queries.map(({ queryKey }) => queryKey[0]);
}

test('drops the least recently updated query when the cache is too large', () => {
  const queries = [buildLargeQuery('old', 1), buildLargeQuery('new', 3), buildLargeQuery('middle', 2)];

  expect(listPersistedNames(queries)).toEqual(['new', 'middle']);
});

test('keeps an essential query however old it is', () => {
  const queries = [
    buildLargeQuery('shifts', 1, 'essential'),
    buildLargeQuery('new', 3),
    buildLargeQuery('middle', 2),
  ];

  expect(listPersistedNames(queries)).toEqual(['shifts', 'new']);
});
