import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { buildBlankValues } from '../../../domain/bookings/booking-form-values';
import { getGridCell } from '../../../domain/matching/chef-privacy';
import { countMatchingChefsContract } from '../../../domain/matching/match-count-contracts';
import { createClient, createClientWithVenue } from '../../factories/accounts';
import { createProfiles, DAY_OFF, triggerAlerts } from '../../factories/alerts';
import { createBooking } from '../../factories/bookings';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

/** Returns the counts at `rate`, and at £1 and £2 more, for a shift on `startDate`. */
async function countChefs(
  venue,
  { caller = { id: venue.clientId }, rate = '£16', startDate = '2027-01-12' } = {},
) {
  const schedule = { ...buildBlankValues({}, server.now).schedule, startDate };
  const request = { venueId: venue.id, level: 'cdp', schedule, rate };
  const counts = await server.invokeCallable(countMatchingChefsContract, caller, request);
  return counts.map(({ chefCount }) => chefCount);
}

async function createVenue() {
  return (await createClientWithVenue(server)).venue;
}

test('counts in fives, at the rate and at £1 and £2 more', async () => {
  await createProfiles(server, 7, { minRatePence: 1600 });
  await createProfiles(server, 4, { minRatePence: 1700 });
  await createProfiles(server, 4, { minRatePence: 1800 });
  await createProfiles(server, 5, { minRatePence: 1801 });

  expect(await countChefs(await createVenue())).toEqual([5, 10, 15]);
});

test('hides a count under 5', async () => {
  await createProfiles(server, 4);

  expect(await countChefs(await createVenue())).toEqual([0, 0, 0]);
});

test('stays complete at the rate when the higher counts exceed 50', async () => {
  await createProfiles(server, 50, { minRatePence: 1600 });
  await createProfiles(server, 100, { minRatePence: 1700 });

  expect(await countChefs(await createVenue())).toEqual([50, 55, 55]);
});

test.each([
  ['2027-01-12', 10],
  ['2027-01-13', 20],
])('counts only the chefs who are free on %s', async (startDate, expectedCount) => {
  await createProfiles(server, 10);
  await createProfiles(server, 10, DAY_OFF);

  expect(await countChefs(await createVenue(), { startDate })).toEqual(Array(3).fill(expectedCount));
});

test('does not reveal one chef’s day off at a rounding boundary', async () => {
  await createProfiles(server, 4);
  await createProfiles(server, 1, DAY_OFF);

  expect(await countChefs(await createVenue())).toEqual([5, 5, 5]);
});

test('does not change when the client blocks the chef who decides a step', async () => {
  const venue = await createVenue();
  await createProfiles(server, 4, DAY_OFF);
  await createProfiles(server, 1, { blockedClientIds: [venue.clientId] });

  expect(await countChefs(venue)).toEqual([5, 5, 5]);
});

test('refuses another client’s venue', async () => {
  const request = countChefs(await createVenue(), { caller: await createClient(server) });

  await expect(request).rejects.toMatchObject({ reason: 'not_found' });
});

test('no number changes when the deciding chef moves within a cell and a pound', async () => {
  const venue = await createVenue();
  const cell = getGridCell({ lat: 51.541, lng: -0.058 });
  // With four other chefs, the fifth decides between a count of 0 and 5.
  await createProfiles(server, 4);
  const fraction = fc.noBias(fc.integer({ min: 1, max: 999 })).map((step) => step / 1000);
  const privateValues = fc.record({
    lat: fraction.map((value) => cell.minLat + (cell.maxLat - cell.minLat) * value),
    lng: fraction.map((value) => cell.minLng + (cell.maxLng - cell.minLng) * value),
    minRatePence: fc.noBias(fc.integer({ min: 1501, max: 1600 })),
  });
  // The cell's corners are about 4 to 7 km from the venue.
  const terms = fc.record({
    radiusKm: fc.noBias(fc.integer({ min: 4, max: 8 })),
    ratePence: fc.noBias(fc.integer({ min: 1500, max: 1650 })),
  });

  async function readClientNumbers(values, { radiusKm, ratePence }) {
    await createProfiles(server, 1, { id: 'fifth', radiusKm, ...values });
    const id = randomUUID();
    await triggerAlerts(server, id, () => createBooking(server, venue, { id, ratePence }));
    const { alertedChefCount } = await server.getDocument('bookings', id);
    return [alertedChefCount, ...(await countChefs(venue, { rate: (ratePence / 100).toFixed(2) }))];
  }

  await fc.assert(
    fc.asyncProperty(privateValues, privateValues, terms, async (firstValues, secondValues, sharedTerms) => {
      expect(await readClientNumbers(firstValues, sharedTerms)).toEqual(
        await readClientNumbers(secondValues, sharedTerms),
      );
    }),
    { seed: 1, numRuns: 25 },
  );
}, 120_000);
