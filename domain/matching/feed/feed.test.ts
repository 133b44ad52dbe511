import {
  buildDatesOff,
  buildFeedCriteria,
  buildHeldIntervals,
  buildJob,
  FEED_NOW,
} from '../../../tests/factories/matching';
import { evaluateJobs, isJobHiddenAsBusy, selectJobs } from './feed';

const listIds = (jobs) => jobs.map(({ id }) => id);
const selectIds = (jobs, filters = {}, chef = {}) =>
  listIds(selectJobs(jobs, buildFeedCriteria(filters, chef)));

describe('modes', () => {
  const jobs = [
    buildJob('match'),
    buildJob('underRate', { ratePence: 1499, shiftStart: '10:00' }),
    buildJob('permanent', { type: 'perm', shiftStart: '11:00' }),
    buildJob('tooSenior', { level: 'head' }),
    buildJob('tooFar', { distanceKm: 10.001 }),
  ];

  test('Show all lists every job within the level and radius', () => {
    expect(selectIds(jobs)).toEqual(['match', 'underRate', 'permanent']);
  });

  test('Matches hides the jobs that miss a preference', () => {
    expect(selectIds(jobs, { isMatchesOnly: true })).toEqual(['match']);
  });

  test('hides a job that has ended but still has acceptsApplications set', () => {
    expect(selectIds([buildJob('ended', { endsAt: FEED_NOW, acceptsApplications: true })])).toEqual([]);
  });

  test('hides the jobs of a blocked client', () => {
    const clientJobs = [
      buildJob('blocked', { clientId: 'client-a' }),
      buildJob('other', { clientId: 'client-b' }),
    ];

    expect(selectIds(clientJobs, {}, { blockedClientIds: ['client-a'] })).toEqual(['other']);
  });
});

describe('an invited job', () => {
  const jobs = [buildJob('near'), buildJob('invited', { distanceKm: 40, startDate: '2027-01-20' })];
  const selectInvitedIds = (filters) =>
    listIds(selectJobs(jobs, { ...buildFeedCriteria(filters), invitedBookingIds: ['invited'] }));

  test('is listed first, even outside the radius', () => {
    expect(selectInvitedIds({})).toEqual(['invited', 'near']);
  });

  test('is not listed under Matches unless it matches', () => {
    expect(selectInvitedIds({ isMatchesOnly: true })).toEqual(['near']);
  });

  test('is subject to the filters', () => {
    expect(selectInvitedIds({ dates: ['2027-01-12'] })).toEqual(['near']);
  });

  test('is listed once when two queries return it', () => {
    expect(selectIds([jobs[0], jobs[0]])).toEqual(['near']);
  });
});

describe('I’m free', () => {
  const jobs = [
    buildJob('clash', { startDate: '2027-01-12' }),
    buildJob('dayOff', { startDate: '2027-01-13' }),
    buildJob('free', { startDate: '2027-01-14' }),
  ];
  const chef = {
    heldIntervals: buildHeldIntervals(['2027-01-12']),
    availability: buildDatesOff(['2027-01-13']),
  };

  test('hides nothing by default', () => {
    expect(selectIds(jobs, {}, chef)).toEqual(['clash', 'dayOff', 'free']);
  });

  test('hides jobs that clash or start on a day off', () => {
    expect(selectIds(jobs, { isFreeOnly: true }, chef)).toEqual(['free']);
  });

  test('does not count a job as hidden when another filter excludes it', () => {
    const criteria = buildFeedCriteria({ isFreeOnly: true, dates: ['2027-01-12', '2027-01-14'] }, chef);

    expect(listIds(evaluateJobs(jobs, criteria).filter(isJobHiddenAsBusy))).toEqual(['clash']);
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
    expect(selectIds(datedJobs, { dates: [date] })).toEqual(expectedIds);
  });

  test('several dates keep the jobs of each, and none from the days between', () => {
    const jobs = ['12', '13', '14'].map((day) => buildJob(day, { startDate: `2027-01-${day}` }));

    expect(selectIds(jobs, { dates: ['2027-01-12', '2027-01-14'] })).toEqual(['12', '14']);
  });

  test('a date ignores a shift that has ended', () => {
    const terms = { startDate: '2027-01-11', endDate: '2027-01-12', shiftStart: '04:00', shiftEnd: '08:00' };

    expect(
      selectIds([buildJob('early', { type: 'long_temp', ...terms })], { dates: ['2027-01-11'] }),
    ).toEqual([]);
  });

  test.each([
    [['morning'], ['10:59']],
    [['midday'], ['11:00', '14:59']],
    [['evening'], ['15:00']],
    [
      ['evening', 'morning'],
      ['10:59', '15:00'],
    ],
  ])('the start periods %j keep %j', (startPeriods, expectedIds) => {
    const jobs = ['10:59', '11:00', '14:59', '15:00'].map((shiftStart) =>
      buildJob(shiftStart, { shiftStart }),
    );

    expect(selectIds(jobs, { startPeriods })).toEqual(expectedIds);
  });

  test('levels keep only the selected ones', () => {
    const jobs = ['commis', 'cdp', 'sous'].map((level) => buildJob(level, { level }));

    expect(selectIds(jobs, { levels: ['commis', 'sous'] })).toEqual(['commis', 'sous']);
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
    expect(selectIds(datedJobs, { dates: ['2027-01-14'], workType: 'temp', minRatePence: 1600 })).toEqual([
      'overnight',
    ]);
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

test('Soonest uses the next shift that can be worked, whatever is stored', () => {
  const postedAt = Date.parse('2026-12-01T12:00:00Z');
  const jobs = [
    buildJob('startedRole', { type: 'perm', startDate: '2026-12-07' }, postedAt),
    buildJob(
      'weekends',
      { type: 'long_temp', startDate: '2026-12-05', endDate: '2027-01-31', workingWeekdays: [6, 7] },
      postedAt,
    ),
    buildJob('tomorrow'),
    buildJob('february', { startDate: '2027-02-01' }),
  ];

  expect(selectIds(jobs)).toEqual(['tomorrow', 'weekends', 'february', 'startedRole']);
});
