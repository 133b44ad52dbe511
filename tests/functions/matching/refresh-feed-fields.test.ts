import { refreshFeedFields } from '../../../functions/src/matching/refresh-feed-fields';
import { buildJob } from '../../factories/matching';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

/** Its shifts are 09:00–17:30 on 12, 13 and 14 January. */
const createLongJob = (overrides = {}) =>
  server.saveDocument(
    'bookings',
    buildJob('long', { type: 'long_temp', endDate: '2027-01-14', ...overrides }),
  );

async function refreshFieldsAt(time) {
  server.now = Date.parse(time);
  await refreshFeedFields(server);
  return server.getDocument('bookings', 'long');
}

test('advances nextStartsAt when a shift ends', async () => {
  await createLongJob();

  expect(await refreshFieldsAt('2027-01-12T17:30Z')).toMatchObject({
    nextStartsAt: Date.parse('2027-01-13T09:00Z'),
    feedRefreshAt: Date.parse('2027-01-13T17:30Z'),
  });
});

test('skips every shift that ended since the last run', async () => {
  await createLongJob();

  expect(await refreshFieldsAt('2027-01-13T20:00Z')).toMatchObject({
    nextStartsAt: Date.parse('2027-01-14T09:00Z'),
    feedRefreshAt: null,
  });
});

test.each([
  ['is not due', { feedRefreshAt: Date.parse('2027-01-14T00:00Z') }],
  ['has no feedRefreshAt', { feedRefreshAt: null }],
  ['is filled', { hiredCount: 1 }],
])('does not select a booking that %s', async (_name, overrides) => {
  await createLongJob({ ...overrides, nextStartsAt: 1 });

  expect((await refreshFieldsAt('2027-01-13T20:00Z')).nextStartsAt).toBe(1);
});
