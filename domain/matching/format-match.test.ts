import { buildFeedCriteria, buildJob } from '../../tests/factories/matching';
import { describeCriteria, formatJobCount, formatJobDistance, listDifferences } from './format-match';
import { evaluateMatch } from './matching';

const { chef } = buildFeedCriteria();

test.each([
  [2.14, '2.1 km'],
  [9.96, '10.0 km'],
  [10, '10.0 km'],
  [10.001, '10.1 km'],
  [12.34, '12.3 km'],
])('shows %d km against a 10 km radius as %s', (distanceKm, expectedText) => {
  expect(formatJobDistance(distanceKm, 10)).toBe(expectedText);
});

test.each([
  [1, '1 job'],
  [50, '50 jobs'],
  [51, '50+ jobs'],
])('shows a count of %d as %s', (count, expectedText) => {
  expect(formatJobCount(count)).toBe(expectedText);
});

test('explains the criteria that are met', () => {
  const job = buildJob('match', { ratePence: 1750 });

  expect(describeCriteria(chef, job, evaluateMatch(chef, job))).toEqual({
    level: 'Needs a CDP. You’re a sous chef',
    distance: '2.0 km, inside your 10 km',
    workType: 'Temporary, as you asked',
    rate: '£2.50 over your £15 minimum',
  });
});

test('explains the criteria that are not met', () => {
  const job = buildJob('other', { level: 'head', distanceKm: 10.02, type: 'perm', ratePence: 1350 });

  expect(describeCriteria(chef, job, evaluateMatch(chef, job))).toEqual({
    level: 'Needs a head chef. You’re a sous chef',
    distance: '10.1 km, outside your 10 km',
    workType: 'Permanent. You asked for temp',
    rate: '£1.50 under your £15 minimum',
  });
});

test('lists each preference that a card’s job misses', () => {
  const job = buildJob('other', { type: 'perm', ratePence: 1350 });

  expect(listDifferences(chef, job, evaluateMatch(chef, job))).toEqual([
    '£1.50 under your rate',
    'Permanent, not temp',
  ]);
});

test.each([
  [{ ratePence: 1450 }, '50p under your rate'],
  [{ distanceKm: 30 }, 'Outside your 10 km'],
  [{ level: 'head' }, 'Above your level'],
])('labels a job with %j as %s', (overrides, expectedLabel) => {
  const job = buildJob('other', overrides);

  expect(listDifferences(chef, job, evaluateMatch(chef, job))).toEqual([expectedLabel]);
});
