import { buildDailyJobs, buildFeedCriteria, buildJob } from '../../../tests/factories/matching';
import { collectJobs, evaluateWindow, listClosedJobIds } from './feed-window';

const listIds = (jobs) => jobs.map(({ id }) => id);

describe('collectJobs', () => {
  async function listRequestedWindowSizes(criteria, jobs) {
    const fetchWindow = jest.fn(async (_criteria, size) => jobs.slice(0, size));
    await collectJobs(criteria, 20, fetchWindow);
    return fetchWindow.mock.calls.map(([, size]) => size);
  }

  test('stops at the first window that has enough jobs', async () => {
    expect(await listRequestedWindowSizes(buildFeedCriteria(), buildDailyJobs(70))).toEqual([30]);
  });

  test('doubles the limit until a window is not full', async () => {
    const distantJobs = buildDailyJobs(70, { distanceKm: 11 });

    expect(await listRequestedWindowSizes(buildFeedCriteria(), distantJobs)).toEqual([30, 60, 120]);
  });

  test('doubles the radius up to the chef’s own', async () => {
    expect(await listRequestedWindowSizes(buildFeedCriteria({ sortKey: 'distance' }), [])).toEqual([
      1, 2, 4, 8, 10,
    ]);
  });
});

describe('evaluateWindow', () => {
  const staleTerms = {
    type: 'long_temp',
    startDate: '2027-01-09',
    endDate: '2027-01-31',
    workingWeekdays: [6],
  };
  const staleJob = buildJob('stale', staleTerms, Date.parse('2027-01-08T12:00:00Z'));

  test('omits a job beyond the radius of a distance window', () => {
    const bookings = [buildJob('inside', { distanceKm: 1.9 }), buildJob('beyond', { distanceKm: 2.1 })];

    expect(
      listIds(evaluateWindow({ bookings, size: 2 }, buildFeedCriteria({ sortKey: 'distance' }))),
    ).toEqual(['inside']);
  });

  test('omits a job with a stale nextStartsAt that now sorts after a full window', () => {
    const bookings = [staleJob, buildJob('tuesday')];

    expect(listIds(evaluateWindow({ bookings, size: 2 }, buildFeedCriteria()))).toEqual(['tuesday']);
  });

  test('moves a job with a stale nextStartsAt to its true position', () => {
    const bookings = [staleJob, buildJob('tuesday'), buildJob('sunday', { startDate: '2027-01-17' })];

    expect(listIds(evaluateWindow({ bookings, size: 3 }, buildFeedCriteria()))).toEqual([
      'tuesday',
      'stale',
      'sunday',
    ]);
  });

  test('includes an invited job that sorts after a full window', () => {
    const criteria = { ...buildFeedCriteria(), invitedBookingIds: ['invited'] };
    const invitedBookings = [buildJob('invited', { startDate: '2027-03-01' })];

    const jobs = evaluateWindow({ bookings: [buildJob('tuesday')], size: 1 }, criteria, invitedBookings);

    expect(listIds(jobs)).toEqual(['invited', 'tuesday']);
  });
});

describe('listClosedJobIds', () => {
  const cachedJobs = buildDailyJobs(47);

  test('lists a cached job that is missing from the range of the window', () => {
    const bookings = cachedJobs.filter(({ id }) => id !== 'job-3').slice(0, 30);

    expect(listClosedJobIds(cachedJobs, { bookings, size: 30 }, buildFeedCriteria())).toEqual(['job-3']);
  });

  test('omits the cached jobs that sort after a full window', () => {
    expect(
      listClosedJobIds(cachedJobs, { bookings: cachedJobs.slice(0, 30), size: 30 }, buildFeedCriteria()),
    ).toEqual([]);
  });

  test('omits the cached jobs that a filter excludes', () => {
    const criteria = buildFeedCriteria({ dates: ['2027-01-13'] });

    expect(listClosedJobIds(cachedJobs, { bookings: [cachedJobs[0]], size: 30 }, criteria)).toEqual([]);
  });

  test('omits an invited job outside the radius', () => {
    const criteria = { ...buildFeedCriteria(), invitedBookingIds: ['far'] };

    expect(
      listClosedJobIds([buildJob('far', { distanceKm: 40 })], { bookings: [], size: 30 }, criteria),
    ).toEqual([]);
  });
});
