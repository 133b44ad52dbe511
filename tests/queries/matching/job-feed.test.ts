import fc from 'fast-check';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getDocs, getFirestore, terminate } from 'firebase/firestore';

import { getSortValue, listJobsByBruteForce } from '../../../dev/brute-force-jobs';
import { buildAgedBooking, buildRandomCalendar } from '../../../dev/builders/aged-marketplace';
import { getPortOffset, getPorts, LOOPBACK_HOST } from '../../../dev/environment';
import { SeededRandom } from '../../../dev/random';
import { saveDocuments } from '../../../dev/seed/writers/document-writers';
import { listDates } from '../../../domain/core/calendar';
import { DAY_MS } from '../../../domain/core/durations';
import { CHEF_LEVELS } from '../../../domain/core/levels';
import { selectJobs } from '../../../domain/matching/feed/feed';
import { collectJobs } from '../../../domain/matching/feed/feed-window';
import { JOB_SORT_KEYS, START_PERIODS } from '../../../domain/matching/feed/filters';
import { buildOpenBookingsQuery, createWindowFetcher } from '../../../lib/queries/matching';
import { buildFeedCriteria, buildJob, FEED_NOW } from '../../factories/matching';
import { FORMAT_1_NOW, loadMigratedFormat1 } from '../../support/format-1';
import { setUpTestServer } from '../../support/test-server';

const SEED = 20270111;
const BOOKING_COUNT = 200;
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

const fetchWindow = createWindowFetcher(db);
const fetchJobs = (criteria, requiredCount = BOOKING_COUNT) =>
  collectJobs(criteria, requiredCount, fetchWindow);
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

/** An aged marketplace around `home`. Some bookings are filled, and the scheduled jobs last ran up to 5 days ago. */
function buildScatteredBookings(home) {
  const random = new SeededRandom(SEED);
  return Array.from({ length: BOOKING_COUNT }, (_, index) => {
    const distanceKm = random.pickItem(RADII_KM) * 1.4 * random.nextFraction();
    const position = calculateDestination(home, random.nextInteger(0, 359), distanceKm);
    const lastJobRunAt = FEED_NOW - random.pickItem([0, 0, 1, 5]) * DAY_MS;
    return buildAgedBooking(random, position, lastJobRunAt, {
      id: `job-${index}`,
      clientId: `client-${index % 10}`,
      hiredCount: random.pickItem([0, 0, 0, 1]),
    });
  });
}

/** Half of the values turn the filter off, so that most combinations list some jobs. */
const buildSelectionArbitrary = (options) =>
  fc.oneof(fc.constant([]), fc.subarray([...options], { minLength: 1 }));

const feedArbitrary = fc.record({
  chef: fc.record({
    level: fc.constantFrom(...CHEF_LEVELS.slice(1)),
    radiusKm: fc.constantFrom(...RADII_KM),
    workTypes: fc.constantFrom(['temp'], ['perm'], ['temp', 'perm']),
    minRatePence: fc.constantFrom(1000, 1500, 1800),
    blockedClientIds: fc.constantFrom([], ['client-3']),
  }),
  calendar: fc
    .integer({ min: 1, max: 1_000_000 })
    .map((seed) => buildRandomCalendar(new SeededRandom(seed), FEED_NOW)),
  filters: fc.record({
    isMatchesOnly: fc.boolean(),
    isFreeOnly: fc.boolean(),
    sortKey: fc.constantFrom(...JOB_SORT_KEYS),
    dates: buildSelectionArbitrary(listDates('2027-01-11', '2027-01-24')),
    startPeriods: buildSelectionArbitrary(START_PERIODS),
    levels: buildSelectionArbitrary(CHEF_LEVELS),
    minRatePence: fc.constantFrom(null, null, null, 1600, 2000),
    workType: fc.constantFrom(null, null, null, 'temp', 'perm'),
  }),
  /** A small count ends paging at a window that does not cover the whole feed. */
  requiredCount: fc.constantFrom(1, 3, 8, BOOKING_COUNT),
});

describe.each(Object.entries(HOMES))('for a chef %s', (_name, home) => {
  test('the feed equals brute force, in order', async () => {
    const bookings = buildScatteredBookings(home);
    await saveDocuments(server, 'bookings', bookings);

    const property = fc.asyncProperty(feedArbitrary, async ({ chef, calendar, filters, requiredCount }) => {
      const criteria = buildFeedCriteria(filters, { ...chef, ...calendar, ...home });
      const listSortValues = (jobs) => jobs.map((job) => getSortValue(job, criteria));
      const expectedJobs = listJobsByBruteForce(bookings, criteria);

      const jobs = await fetchJobs(criteria, requiredCount);

      const expectedPage = expectedJobs.slice(0, Math.max(requiredCount, jobs.length));
      expect(listSortValues(jobs)).toEqual(listSortValues(expectedPage));
      expect(listIds(jobs)).toEqual(listIds(expectedJobs).filter((id) => listIds(jobs).includes(id)));
    });
    await fc.assert(property, { seed: SEED, numRuns: 60 });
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

  expect(listIds(await fetchJobs(buildFeedCriteria({ dates: ['2027-07-01'] })))).toEqual(['summer']);
});

test('the date filter does not read a temp job that ends before that date', async () => {
  await saveDocuments(server, 'bookings', [
    buildJob('earlier', { startDate: '2027-01-12' }),
    buildJob('on-date', { startDate: '2027-01-20' }),
  ]);

  const bookings = await fetchWindow(buildFeedCriteria({ dates: ['2027-01-20'] }), 30);

  expect(listIds(bookings)).toEqual(['on-date']);
});

test('the query’s order equals the feed’s, down to the id', async () => {
  const jobs = ['b', 'a', 'B'].flatMap((id) =>
    [1700, 1600].flatMap((ratePence) =>
      ['sous', 'demi'].map((level) => buildJob(`${id}-${level}-${ratePence}`, { level, ratePence })),
    ),
  );
  await saveDocuments(server, 'bookings', jobs);
  const criteria = buildFeedCriteria();

  const bookings = await fetchWindow(criteria, 30);

  expect(bookings.map(({ id }) => id)).toEqual(selectJobs(jobs, criteria).map(({ id }) => id));
});

test('a chef can list the open bookings of their invitations', async () => {
  await saveDocuments(server, 'bookings', [buildJob('open'), buildJob('filled', { hiredCount: 1 })]);

  const { docs } = await getDocs(buildOpenBookingsQuery(db, ['open', 'filled']));

  expect(listIds(docs)).toEqual(['open']);
});

test('the feed lists format 1 bookings after data:migrate', async () => {
  await loadMigratedFormat1(server);

  const jobs = await fetchJobs({ ...buildFeedCriteria({}, { level: 'head' }), now: FORMAT_1_NOW });

  expect(jobs.map(({ id }) => id)).toEqual([
    'booking-open',
    'booking-long-term',
    'hiring-applied',
    'hiring-shortlisted',
    'hiring-withdrawn',
    'booking-permanent',
  ]);
});

test('the feed is empty when the filter excludes the chef’s only work type', async () => {
  await saveDocuments(server, 'bookings', [buildJob('permanent', { type: 'perm' })]);

  expect(await fetchJobs(buildFeedCriteria({ isMatchesOnly: true, workType: 'perm' }))).toEqual([]);
});
