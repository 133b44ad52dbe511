import {
  buildDatesOff,
  buildFeedCriteria,
  buildHeldIntervals,
  buildJob,
} from '../../../tests/factories/matching';
import { evaluateJobs } from './feed';
import { DEFAULT_JOB_FILTERS, dropPastDates, upgradeVersion1Filters } from './filters';
import { describeHiddenJobs, listSheetFilterLabels } from './format-filters';

test('drops the dates before today', () => {
  const filters = { ...DEFAULT_JOB_FILTERS, dates: ['2027-01-10', '2027-01-11', '2027-01-15'] };

  expect(dropPastDates(filters, '2027-01-11').dates).toEqual(['2027-01-11', '2027-01-15']);
});

test('upgrades version 1 filters that have no date', () => {
  const filters = { isMatchesOnly: true, sortKey: 'rate', minRatePence: 1800, workType: 'temp' };

  expect(upgradeVersion1Filters({ ...filters, date: null })).toEqual({
    ...filters,
    isFreeOnly: false,
    dates: [],
    startPeriods: [],
    levels: [],
  });
});

test('labels each active control of the sheet', () => {
  const filters = {
    startPeriods: ['evening'],
    levels: ['sous', 'cdp'],
    workType: 'temp',
    minRatePence: 1850,
    sortKey: 'rate',
  };

  expect(listSheetFilterLabels({ ...DEFAULT_JOB_FILTERS, ...filters })).toEqual([
    'Evenings',
    'CDP, Sous',
    'Temp',
    '£18.50+',
    'Best paid first',
  ]);
});

test.each([
  [[], false, null],
  [['12'], false, '1\u00a0hidden because you’re working'],
  [['13'], false, '1\u00a0hidden because you’re off'],
  [['12', '13'], true, '2+\u00a0hidden because you’re working or off'],
])('describes hidden jobs on %j January, with hasMore %s', (days, hasMore, expectedText) => {
  const chef = {
    heldIntervals: buildHeldIntervals(['2027-01-12']),
    availability: buildDatesOff(['2027-01-13']),
  };
  const jobs = days.map((day) => buildJob(day, { startDate: `2027-01-${day}` }));

  expect(describeHiddenJobs(evaluateJobs(jobs, buildFeedCriteria({}, chef)), hasMore)).toBe(expectedText);
});
