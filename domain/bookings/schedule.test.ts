import { getLondonDate } from '../core/london-time';
import { calculateScheduledHours } from '../pay/pay';
import { buildShiftSchedule, getWeekStart } from './schedule';

function buildSchedule(overrides) {
  return buildShiftSchedule({
    type: 'temp_shift',
    startDate: '2027-01-16',
    endDate: '2027-01-16',
    shiftStart: '09:00',
    shiftEnd: '17:30',
    endsNextDay: false,
    workingWeekdays: [1, 2, 3, 4, 5, 6, 7],
    ...overrides,
  });
}

test('an overnight shift ends on the next date', () => {
  expect(buildSchedule({ shiftStart: '17:00', shiftEnd: '01:00', endsNextDay: true })).toEqual([
    {
      date: '2027-01-16',
      startsAt: Date.parse('2027-01-16T17:00Z'),
      endsAt: Date.parse('2027-01-17T01:00Z'),
    },
  ]);
});

test.each([
  ['2027-03-27', 6.5],
  ['2027-10-30', 8.5],
])('22:00–06:00 from %s, across a clock change, pays %d hours', (startDate, expectedHours) => {
  const [shift] = buildSchedule({
    startDate,
    endDate: startDate,
    shiftStart: '22:00',
    shiftEnd: '06:00',
    endsNextDay: true,
  });

  expect(calculateScheduledHours(shift, 30)).toBe(expectedHours);
});

test('converts each date with its own UTC offset', () => {
  const shifts = buildSchedule({ type: 'long_temp', startDate: '2027-03-26', endDate: '2027-03-29' });

  expect(shifts.map(({ startsAt }) => new Date(startsAt).toISOString().slice(5, 16))).toEqual([
    '03-26T09:00',
    '03-27T09:00',
    '03-28T08:00',
    '03-29T08:00',
  ]);
});

test('a long booking has shifts on its working weekdays only', () => {
  const shifts = buildSchedule({
    type: 'long_temp',
    startDate: '2027-01-11',
    endDate: '2027-01-18',
    workingWeekdays: [1, 7],
  });

  expect(shifts.map(({ date }) => date)).toEqual(['2027-01-11', '2027-01-17', '2027-01-18']);
});

test('a permanent role has no shifts', () => {
  expect(buildSchedule({ type: 'perm' })).toEqual([]);
});

test.each([
  ['2027-01-17T18:00Z', '2027-01-11'],
  ['2027-06-07T00:30+01:00', '2027-06-07'],
  ['2026-12-31T12:00Z', '2026-12-28'],
  ['2027-01-03T12:00Z', '2026-12-28'],
])('a shift that starts at %s is in the week of %s', (startsAt, expectedWeekStart) => {
  expect(getWeekStart(getLondonDate(Date.parse(startsAt)))).toBe(expectedWeekStart);
});
