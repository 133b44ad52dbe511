import { buildFeedCriteria, buildJob } from '../../../tests/factories/matching';
import { selectJobs } from './feed';
import { describeNoOpenJobs, describeSuggestion } from './format-suggestion';
import { suggestFeedChange } from './suggestion';

function suggestChange(jobs, filters = {}) {
  const criteria = buildFeedCriteria({ isMatchesOnly: true, ...filters });
  return suggestFeedChange(criteria, async (candidate) => selectJobs(jobs, candidate));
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
  expect((await suggestChange([buildJob('permanent', { type: 'perm' })])).chef.workTypes).toEqual([
    'temp',
    'perm',
  ]);
});

test('removes only the filter that is the cause', async () => {
  const { filters } = await suggestChange([buildJob('tuesday')], {
    date: '2027-01-13',
    minRatePence: 1600,
    sortKey: 'distance',
  });

  expect(filters).toMatchObject({ date: null, minRatePence: 1600, sortKey: 'distance' });
});

test('prefers removing a filter to changing the profile', async () => {
  const jobs = [buildJob('near'), buildJob('far', { distanceKm: 12, ratePence: 2000 })];

  expect((await suggestChange(jobs, { minRatePence: 2000 })).relaxations).toEqual(['rateFilter']);
});

test('prefers one change to two', async () => {
  const jobs = [buildJob('near', { type: 'perm', ratePence: 1400 }), buildJob('far', { distanceKm: 60 })];

  expect((await suggestChange(jobs)).relaxations).toEqual(['radius']);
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

describe('when no change would help', () => {
  test('promises an alert and does not advise a wider radius', () => {
    expect(describeNoOpenJobs({ verification: 'verified', receivesJobAlerts: true })).toEqual({
      title: 'No jobs match yet',
      description:
        'Nothing is open at your level within 100 km. We’ll alert you as soon as a match is posted.',
    });
  });

  test('promises no alert to a chef whose alerts have stopped', () => {
    expect(describeNoOpenJobs({ verification: 'verified', receivesJobAlerts: false }).description).toBe(
      'Nothing is open at your level within 100 km.',
    );
  });
});
