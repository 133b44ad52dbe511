import { calculateDistanceKm } from '../core/geo';
import { evaluateMatch } from './matching';

const chef = {
  level: 'cdp',
  lat: 51.541,
  lng: -0.058,
  radiusKm: 10,
  workTypes: ['temp'],
  minRatePence: 1700,
};
const job = { level: 'cdp', type: 'temp_shift', lat: 51.511, lng: -0.119, ratePence: 1700 };

test('matches a job that is exactly at the level and minimum rate', () => {
  expect(evaluateMatch(chef, job)).toEqual({
    isMatch: true,
    distanceKm: expect.closeTo(5.38, 2),
    failedCriteria: [],
  });
});

test('matches a job one level below the chef', () => {
  expect(evaluateMatch(chef, { ...job, level: 'demi' }).isMatch).toBe(true);
});

test('fails a job one level above the chef', () => {
  expect(evaluateMatch(chef, { ...job, level: 'sous' }).failedCriteria).toEqual(['level']);
});

test('matches a job exactly on the radius', () => {
  expect(evaluateMatch({ ...chef, radiusKm: calculateDistanceKm(chef, job) }, job).isMatch).toBe(true);
});

test('fails a job one millimetre beyond the radius', () => {
  const radiusKm = calculateDistanceKm(chef, job) - 0.000001;

  expect(evaluateMatch({ ...chef, radiusKm }, job).failedCriteria).toEqual(['distance']);
});

test('fails a job one penny under the minimum rate', () => {
  expect(evaluateMatch(chef, { ...job, ratePence: 1699 }).failedCriteria).toEqual(['rate']);
});

test.each([
  [['temp'], 'temp_shift', []],
  [['temp'], 'long_temp', []],
  [['temp'], 'perm', ['workType']],
  [['perm'], 'temp_shift', ['workType']],
  [['perm'], 'long_temp', ['workType']],
  [['perm'], 'perm', []],
  [['temp', 'perm'], 'perm', []],
])('work types %j against a %s booking fail %j', (workTypes, type, expectedCriteria) => {
  expect(evaluateMatch({ ...chef, workTypes }, { ...job, type }).failedCriteria).toEqual(expectedCriteria);
});

test('reports every failed criterion', () => {
  const otherJob = { level: 'head', type: 'perm', lat: 53.483, lng: -2.231, ratePence: 1200 };

  expect(evaluateMatch(chef, otherJob).failedCriteria).toEqual(['level', 'distance', 'workType', 'rate']);
});
