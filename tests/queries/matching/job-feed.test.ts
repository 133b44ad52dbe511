import fc from 'fast-check';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, terminate } from 'firebase/firestore';

import { getSortValue, listJobsByBruteForce } from '../../../dev/brute-force-jobs';
import { buildVenue } from '../../../dev/builders/accounts';
import { buildRandomBooking } from '../../../dev/builders/marketplace';
import { getPortOffset, getPorts, LOOPBACK_HOST } from '../../../dev/environment';
import { SeededRandom } from '../../../dev/random';
import { saveDocuments } from '../../../dev/seed/writers';
import { addDays } from '../../../domain/core/calendar';
import { DAY_MS } from '../../../domain/core/durations';
import { CHEF_LEVELS } from '../../../domain/core/levels';
import { JOB_SORT_KEYS } from '../../../domain/matching/feed/filters';
import { collectJobs } from '../../../domain/matching/feed/paging';
import { fetchFeedWindow } from '../../../lib/queries/matching';
import { buildFeedCriteria, buildJob, FEED_NOW } from '../../factories/matching';
import { setUpTestServer } from '../../support/test-server';

const SEED = 20270111;
const RADII_KM = [1, 7, 25, 100];
const ONE_MILLIMETRE_KM = 0.000001;
const HOMES = {
  'on the Greenwich meridian': { lat: 51.4779, lng: 0 },
  'just west of the meridian': { lat: 51.541, lng: -0.005 },
  'in Shetland': { lat: 60.8, lng: -0.85 },
};

const server = setUpTestServer();
const app = initializeApp({ projectId: server.projectId }, server.projectId);
const db = getFirestore(app);
connectFirestoreEmulator(db, LOOPBACK_HOST, getPorts(getPortOffset()).firestore, {
  mockUserToken: { sub: 'chef', role: 'chef' },
});

afterAll(async () => {
  await terminate(db);
  await deleteApp(app);
});

const fetchJobs = (criteria, requiredCount = Infinity) =>
  collectJobs(criteria, requiredCount, (windowSize) => fetchFeedWindow(db, criteria, windowSize));
const listIds = (jobs) => jobs.map(({ id }) => id).sort();

/** Follows a great circle from `home`, with the spherical destination formula. */
function calculateDestination(home, bearingDegrees, distanceKm) {
  const [lat, bearing] = [home.lat, bearingDegrees].map((degrees) => (degrees * Math.PI) / 180);
  const arc = distanceKm / 6371;
  const sinLat = Math.sin(lat) * Math.cos(arc) + Math.cos(lat) * Math.sin(arc) * Math.cos(bearing);
  const lngOffset = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(lat),
    Math.cos(arc) - Math.sin(lat) * sinLat,
  );
  return { lat: (Math.asin(sinLat) * 180) / Math.PI, lng: home.lng + (lngOffset * 180) / Math.PI };
}

/** Bookings at random distances from `home`, posted up to 10 days ago. Some have ended and some are filled. */
function buildScatteredBookings(home) {
  const random = new SeededRandom(SEED);
  return Array.from({ length: 120 }, (_, index) => {
    const distanceKm = random.pickItem(RADII_KM) * 1.4 * random.nextFraction();
    const venue = buildVenue(calculateDestination(home, random.nextInteger(0, 359), distanceKm));
    const postedAt = FEED_NOW - random.nextInteger(0, 10) * DAY_MS;
    return buildRandomBooking(random, venue, postedAt, {
      id: `job-${index}`,
      hiredCount: random.pickItem([0, 0, 0, 1]),
    });
  });
}

const criteriaArbitrary = fc.record({
  chef: fc.record({
    level: fc.constantFrom(...CHEF_LEVELS),
    radiusKm: fc.constantFrom(...RADII_KM),
    workTypes: fc.constantFrom(['temp'], ['perm'], ['temp', 'perm']),
    minRatePence: fc.constantFrom(1000, 1500, 1800),
  }),
  filters: fc.record({
    isMatchesOnly: fc.boolean(),
    sortKey: fc.constantFrom(...JOB_SORT_KEYS),
    date: fc.option(
      fc.nat(20).map((dayCount) => addDays('2027-01-11', dayCount)),
      { freq: 2 },
    ),
    minRatePence: fc.constantFrom(null, null, 1600, 2000),
    workType: fc.constantFrom(null, null, 'temp', 'perm'),
  }),
});

describe.each(Object.entries(HOMES))('for a chef %s', (_name, home) => {
  test('the feed equals brute force, in order', async () => {
    const bookings = buildScatteredBookings(home);
    await saveDocuments(server, 'bookings', bookings);

    const property = fc.asyncProperty(criteriaArbitrary, async ({ chef, filters }) => {
      const criteria = buildFeedCriteria(filters, { ...chef, ...home });
      const listSortValues = (jobs) => jobs.map((job) => getSortValue(job, criteria));
      const expectedJobs = listJobsByBruteForce(bookings, criteria);

      const jobs = await fetchJobs(criteria);

      expect(listIds(jobs)).toEqual(listIds(expectedJobs));
      expect(listSortValues(jobs)).toEqual(listSortValues(expectedJobs));
    });
    await fc.assert(property, { seed: SEED, numRuns: 25 });
  });

  test.each([1, 100])('a %d km radius is exact to a millimetre on every bearing', async (radiusKm) => {
    // Bearings just short of east and west reach the greatest longitudes.
    const bearings = [0, 45, 88.5, 90, 135, 180, 225, 270, 271.5, 315];
    const buildRing = (name, distanceKm) =>
      bearings.map((bearing) =>
        buildJob(`${name}-${bearing}`, calculateDestination(home, bearing, distanceKm)),
      );
    const insideJobs = buildRing('inside', radiusKm - ONE_MILLIMETRE_KM);
    await saveDocuments(server, 'bookings', [
      ...insideJobs,
      ...buildRing('outside', radiusKm + ONE_MILLIMETRE_KM),
    ]);

    const jobs = await fetchJobs(buildFeedCriteria({}, { ...home, radiusKm }));

    expect(listIds(jobs)).toEqual(listIds(insideJobs));
  });
});

test.each(JOB_SORT_KEYS)('the first page by %s is the start of the whole feed', async (sortKey) => {
  const home = HOMES['on the Greenwich meridian'];
  await saveDocuments(server, 'bookings', buildScatteredBookings(home));
  const criteria = buildFeedCriteria({ sortKey }, { ...home, level: 'head', radiusKm: 100 });

  const firstPage = await fetchJobs(criteria, 20);
  const allJobs = await fetchJobs(criteria);

  expect(firstPage.length).toBeLessThan(allJobs.length);
  expect(firstPage).toEqual(allJobs.slice(0, Math.max(20, firstPage.length)));
});

test('the date filter finds a permanent role that starts after its listing expires', async () => {
  await saveDocuments(server, 'bookings', [buildJob('summer', { type: 'perm', startDate: '2027-07-01' })]);

  expect(listIds(await fetchJobs(buildFeedCriteria({ date: '2027-07-01' })))).toEqual(['summer']);
});

test('the date filter does not read a temp job that ends before that date', async () => {
  await saveDocuments(server, 'bookings', [
    buildJob('earlier', { startDate: '2027-01-12' }),
    buildJob('on-date', { startDate: '2027-01-20' }),
  ]);

  const bookings = await fetchFeedWindow(db, buildFeedCriteria({ date: '2027-01-20' }), 30);

  expect(listIds(bookings)).toEqual(['on-date']);
});

test('the feed is empty when the filter excludes the chef’s only work type', async () => {
  await saveDocuments(server, 'bookings', [buildJob('permanent', { type: 'perm' })]);

  expect(await fetchJobs(buildFeedCriteria({ isMatchesOnly: true, workType: 'perm' }))).toEqual([]);
});
