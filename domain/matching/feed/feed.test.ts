import { buildFeedCriteria, buildJob, FEED_NOW } from '../../../tests/factories/matching';
import { estimateJobPay } from '../job-pay';
import { buildFeedBounds, selectJobs } from './feed';
import { dropPastDate } from './filters';

const selectIds = (jobs, filters = {}) => selectJobs(jobs, buildFeedCriteria(filters)).map(({ id }) => id);

describe('modes', () => {
  const jobs = [
    buildJob('match'),
    buildJob('underRate', { ratePence: 1499 }),
    buildJob('permanent', { type: 'perm' }),
    buildJob('tooSenior', { level: 'head' }),
    buildJob('tooFar', { distanceKm: 10.001 }),
  ];

  test('Show all lists every job within the level and radius', () => {
    expect(selectIds(jobs)).toEqual(['match', 'underRate', 'permanent']);
  });

  test('Matches only hides the jobs that miss a preference', () => {
    expect(selectIds(jobs, { isMatchesOnly: true })).toEqual(['match']);
  });

  test('hides a job that has ended but still has acceptsApplications set', () => {
    expect(selectIds([buildJob('ended', { endsAt: FEED_NOW, acceptsApplications: true })])).toEqual([]);
  });
});

describe('filters', () => {
  const datedJobs = [
    buildJob('shift', { startDate: '2027-01-13' }),
    buildJob('weekdays', { type: 'long_temp', endDate: '2027-01-22', workingWeekdays: [2, 3] }),
    buildJob('permanent', { type: 'perm', startDate: '2027-01-14' }),
    buildJob('overnight', {
      startDate: '2027-01-14',
      shiftStart: '18:00',
      shiftEnd: '02:00',
      endsNextDay: true,
    }),
  ];

  test.each([
    ['2027-01-13', ['weekdays', 'shift']],
    ['2027-01-14', ['permanent', 'overnight']],
    ['2027-01-15', []],
    ['2027-01-19', ['weekdays']],
  ])('the date %s keeps %j', (date, expectedIds) => {
    expect(selectIds(datedJobs, { date })).toEqual(expectedIds);
  });

  test.each([
    ['temp', ['weekdays', 'shift', 'overnight']],
    ['perm', ['permanent']],
  ])('the work type %s keeps %j', (workType, expectedIds) => {
    expect(selectIds(datedJobs, { workType })).toEqual(expectedIds);
  });

  test('the rate is an inclusive minimum', () => {
    const jobs = [buildJob('at', { ratePence: 1800 }), buildJob('under', { ratePence: 1799 })];

    expect(selectIds(jobs, { minRatePence: 1800 })).toEqual(['at']);
  });

  test('filters combine', () => {
    expect(selectIds(datedJobs, { date: '2027-01-14', workType: 'temp', minRatePence: 1600 })).toEqual([
      'overnight',
    ]);
  });

  test.each([
    ['2027-01-10', null],
    ['2027-01-11', '2027-01-11'],
  ])('on 11 January a saved date of %s becomes %s', (date, expectedDate) => {
    expect(dropPastDate(buildFeedCriteria({ date }).filters, '2027-01-11').date).toBe(expectedDate);
  });
});

test.each([
  ['startTime', ['soon', 'near', 'wellPaid']],
  ['distance', ['near', 'wellPaid', 'soon']],
  ['rate', ['wellPaid', 'soon', 'near']],
])('sorts by %s', (sortKey, expectedIds) => {
  const jobs = [
    buildJob('wellPaid', { startDate: '2027-01-14', distanceKm: 2, ratePence: 2000 }),
    buildJob('near', { startDate: '2027-01-13', distanceKm: 1, ratePence: 1600 }),
    buildJob('soon', { startDate: '2027-01-12', distanceKm: 3, ratePence: 1800 }),
  ];

  expect(selectIds(jobs, { sortKey })).toEqual(expectedIds);
});

test('the query’s time bound is the start of the day', () => {
  expect(buildFeedBounds(buildFeedCriteria(), 10).endsAfter).toBe(Date.parse('2027-01-11T00:00:00Z'));
});

describe('estimated pay', () => {
  test('covers only the shifts that have not ended', () => {
    const job = buildJob('started', { type: 'long_temp', startDate: '2027-01-09', endDate: '2027-01-12' });

    expect(estimateJobPay(job, FEED_NOW)).toEqual({ shiftCount: 2, hoursPerShift: 8, grossPence: 25_600 });
  });

  test('is one day’s pay for a permanent role', () => {
    expect(estimateJobPay(buildJob('permanent', { type: 'perm' }), FEED_NOW).grossPence).toBe(12_800);
  });
});
