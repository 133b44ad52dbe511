import {
  buildDailyJobs,
  buildDatesOff,
  buildFeedCriteria,
  buildJob,
  FEED_NOW,
} from '../../../tests/factories/matching';
import { selectJobs } from './feed';
import { describeNoOpenJobs, describeSuggestion } from './format-suggestion';
import { isSuggestionCurrent, suggestFeedChange } from './suggestion';

/** Stands in for the query: it returns the listed jobs in order, up to the limit. */
const createFetcher = (jobs) =>
  jest.fn(async (criteria, limitCount) => selectJobs(jobs, criteria).slice(0, limitCount));

function suggestChange(jobs, filters = {}, chef = {}) {
  return suggestFeedChange(
    buildFeedCriteria({ isMatchesOnly: true, ...filters }, chef),
    'filtersAndPreferences',
    createFetcher(jobs),
  );
}

async function getDescription(jobs, filters = {}) {
  return describeSuggestion(await suggestChange(jobs, filters)).description;
}

test('offers the first radius step that has a job', async () => {
  const jobs = [16, 24, 40].map((distanceKm) => buildJob(`at-${distanceKm}`, { distanceKm }));

  expect(describeSuggestion(await suggestChange(jobs))).toEqual({
    title: 'No jobs match yet –\nwiden your radius',
    description: '2 jobs would match within 25 km.',
    actionLabel: 'Widen to 25 km',
  });
});

test('lowers the minimum rate only as far as the best-paid job', async () => {
  const jobs = [buildJob('better', { ratePence: 1450 }), buildJob('worse', { ratePence: 1300 })];

  expect(await getDescription(jobs)).toBe('1 job would match at £14.50 an hour.');
});

test('offers the other work type when that is the cause', async () => {
  expect((await suggestChange([buildJob('permanent', { type: 'perm' })])).criteria.chef.workTypes).toEqual([
    'temp',
    'perm',
  ]);
});

test('removes only the filter that is the cause', async () => {
  const { criteria } = await suggestChange([buildJob('tuesday')], {
    dates: ['2027-01-13'],
    minRatePence: 1600,
    sortKey: 'distance',
  });

  expect(criteria.filters).toMatchObject({ dates: [], minRatePence: 1600, sortKey: 'distance' });
});

test('prefers removing a filter to changing the profile', async () => {
  const jobs = [buildJob('near'), buildJob('far', { distanceKm: 12, ratePence: 2000 })];

  expect((await suggestChange(jobs, { minRatePence: 2000 })).relaxations).toEqual(['rateFilter']);
});

test('prefers one change to two', async () => {
  const jobs = [buildJob('near', { type: 'perm', ratePence: 1400 }), buildJob('far', { distanceKm: 60 })];

  expect((await suggestChange(jobs)).relaxations).toEqual(['distance']);
});

test('combines changes when no single one finds a job', async () => {
  const jobs = [buildJob('far', { distanceKm: 12, ratePence: 1400 })];

  expect(await getDescription(jobs)).toBe('1 job would match at £14 an hour and within 15 km.');
});

test('does not call a job a match when Show all would only list it', async () => {
  const jobs = [buildJob('far', { distanceKm: 12, ratePence: 1400 })];

  expect(await getDescription(jobs, { isMatchesOnly: false })).toBe('1 job would show within 15 km.');
});

test('suggests nothing when every job is too senior or too far', async () => {
  expect(
    await suggestChange([buildJob('head', { level: 'head' }), buildJob('far', { distanceKm: 101 })]),
  ).toBeNull();
});

test.each([
  [{ startPeriods: ['evening'] }, '1 job would match at other times of day.'],
  [{ levels: ['sous'] }, '1 job would match at other levels.'],
  [{ workType: 'perm' }, '1 job would match without the temp or permanent filter.'],
])('offers to remove the filter %j', async (filters, expectedText) => {
  expect(await getDescription([buildJob('morning')], filters)).toBe(expectedText);
});

test('offers to turn off I’m free when it hides every job', async () => {
  const suggestion = await suggestChange(
    [buildJob('tuesday')],
    { isFreeOnly: true },
    { availability: buildDatesOff(['2027-01-12']) },
  );

  expect(suggestion.criteria.filters.isFreeOnly).toBe(false);
});

test('keeps the filters when the scope is preferences', async () => {
  const criteria = buildFeedCriteria({ isMatchesOnly: true, workType: 'perm' });
  const jobs = [buildJob('temp'), buildJob('permanent', { type: 'perm' })];

  expect((await suggestFeedChange(criteria, 'preferences', createFetcher(jobs))).relaxations).toEqual([
    'workType',
  ]);
});

test('offers no job of a blocked client', async () => {
  const jobs = [buildJob('blocked', { distanceKm: 12, clientId: 'client-a' })];

  expect(await suggestChange(jobs, {}, { blockedClientIds: ['client-a'] })).toBeNull();
});

test('suggests nothing when the criteria already list a job', async () => {
  expect(await suggestChange([buildJob('match')])).toBeNull();
});

test('gives a lower bound when the count reaches its limit', async () => {
  expect(await getDescription(buildDailyJobs(70, { distanceKm: 12 }))).toBe(
    'At least 60 jobs would match within 15 km.',
  );
});

test('runs four queries of 60 documents when every filter and preference must change', async () => {
  const fetchWindow = createFetcher([buildJob('far', { distanceKm: 90, type: 'perm', ratePence: 1200 })]);
  const filters = {
    dates: ['2027-01-20'],
    startPeriods: ['evening'],
    levels: ['sous'],
    workType: 'temp',
    minRatePence: 3000,
  };

  await suggestFeedChange(
    buildFeedCriteria({ isMatchesOnly: true, ...filters }),
    'filtersAndPreferences',
    fetchWindow,
  );

  expect(fetchWindow.mock.calls.map(([, limitCount]) => limitCount)).toEqual([60, 60, 60, 60]);
});

describe('checking a suggestion again', () => {
  const jobs = [buildJob('underRate', { ratePence: 1400 })];

  test('confirms it while its job is open', async () => {
    expect(await isSuggestionCurrent(await suggestChange(jobs), FEED_NOW, createFetcher(jobs))).toBe(true);
  });

  test('rejects it once its job has closed', async () => {
    expect(await isSuggestionCurrent(await suggestChange(jobs), FEED_NOW, createFetcher([]))).toBe(false);
  });
});

describe('when no change would help', () => {
  test('promises an alert and does not advise a wider radius', () => {
    expect(describeNoOpenJobs({ verification: 'verified', receivesJobAlerts: true })).toEqual({
      title: 'No jobs match yet',
      description:
        'Nothing is open at your level within 100 km. We’ll alert you as soon as a match is posted.',
    });
  });

  test('promises no alert to a chef who chose only urgent ones', () => {
    const profile = { verification: 'verified', receivesJobAlerts: true, alertPreference: 'urgent_only' };

    expect(describeNoOpenJobs(profile).description).toBe('Nothing is open at your level within 100 km.');
  });

  test('promises no alert to a chef whose alerts have stopped', () => {
    expect(describeNoOpenJobs({ verification: 'verified', receivesJobAlerts: false }).description).toBe(
      'Nothing is open at your level within 100 km.',
    );
  });
});
