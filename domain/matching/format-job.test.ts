import { buildDatesOff, buildHeldIntervals, buildJob, FEED_NOW } from '../../tests/factories/matching';
import { listDates } from '../core/calendar';
import { evaluateAvailability } from './availability';
import {
  describeClosure,
  formatJobDates,
  formatLevelAndArea,
  listAvailabilityWarnings,
  summarizeConflict,
} from './format-job';

const LONG_JOB = buildJob('long', { type: 'long_temp', startDate: '2027-01-12', endDate: '2027-01-22' });
const replaceNoBreakSpaces = (text) => text && text.replaceAll('\u00a0', ' ');
const evaluateLongJob = (calendar) => evaluateAvailability(calendar, LONG_JOB, FEED_NOW);

test.each([
  [{ startDate: '2027-01-12' }, 'Tomorrow'],
  [{ type: 'long_temp', startDate: '2026-12-20', endDate: '2027-01-20' }, '11–20 Jan'],
  [{ type: 'long_temp', startDate: '2026-12-20', endDate: '2027-01-11' }, 'Today'],
  [{ type: 'perm', startDate: '2027-01-11' }, 'From 11 Jan'],
  [{ type: 'perm', startDate: '2027-01-10' }, 'Start now'],
])('on 11 January the dates of %j are %s', (overrides, expectedText) => {
  expect(formatJobDates(buildJob('job', overrides), FEED_NOW)).toBe(expectedText);
});

test.each([
  [{ closeReason: 'cancelled_by_client' }, 'The venue cancelled it.'],
  [{ hiredCount: 1 }, 'It has been filled.'],
  [{ startDate: '2027-01-10' }, 'It has ended.'],
  [{ acceptsApplications: false }, undefined],
])('describes the closure of %j as %s', (overrides, expectedText) => {
  expect(describeClosure(buildJob('job', overrides), FEED_NOW)).toBe(expectedText);
});

test.each([
  ['Soho', 'Chef de partie · Soho'],
  ['Covent Garden', 'CDP · Covent Garden'],
])('describes a job in %s as %s', (venueTown, expectedText) => {
  expect(formatLevelAndArea(buildJob('job', { venueTown }))).toBe(expectedText);
});

describe('a card’s conflict', () => {
  test.each([
    [{}, null],
    [{ heldIntervals: buildHeldIntervals(['2027-01-13']) }, 'Clashes with your shift on Wed 13 Jan'],
    [
      { heldIntervals: buildHeldIntervals(['2027-01-13', '2027-01-15']) },
      'Clashes on Wed 13 Jan and 1 more day',
    ],
    [{ availability: buildDatesOff(['2027-01-14']) }, 'You’re off on Thu 14 Jan'],
  ])('for the calendar %j is %s', (calendar, expectedText) => {
    expect(replaceNoBreakSpaces(summarizeConflict(evaluateLongJob(calendar)))).toBe(expectedText);
  });
});

describe('Job detail’s warnings', () => {
  const listDescriptions = (calendar) =>
    listAvailabilityWarnings(evaluateLongJob(calendar)).map(({ description }) =>
      replaceNoBreakSpaces(description),
    );

  test('give the times of a single clash', () => {
    expect(listDescriptions({ heldIntervals: buildHeldIntervals(['2027-01-13'], '12:00', '20:00') })).toEqual(
      ['You’re working Wed 13 Jan, 12:00–20:00.'],
    );
  });

  test('name the first five dates that clash', () => {
    expect(
      listDescriptions({ heldIntervals: buildHeldIntervals(listDates('2027-01-12', '2027-01-18')) }),
    ).toEqual(['You’re working Tue 12 Jan, Wed 13 Jan, Thu 14 Jan, Fri 15 Jan, Sat 16 Jan and 2 more days.']);
  });

  test('name the days off', () => {
    expect(listDescriptions({ availability: buildDatesOff(['2027-01-14', '2027-01-17']) })).toEqual([
      'You’re off on Thu 14 Jan and Sun 17 Jan. You can still apply.',
    ]);
  });

  test('name the date that leaves under 11 hours’ rest', () => {
    expect(listDescriptions({ heldIntervals: buildHeldIntervals(['2027-01-11'], '17:00', '22:01') })).toEqual(
      ['You have another shift close to this job on Tue 12 Jan.'],
    );
  });

  test('allow exactly 11 hours’ rest', () => {
    expect(listDescriptions({ heldIntervals: buildHeldIntervals(['2027-01-11'], '17:00', '22:00') })).toEqual(
      [],
    );
  });
});
