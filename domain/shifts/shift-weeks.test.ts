import { buildChefProfile, buildVenue } from '../../dev/builders/accounts';
import { buildBooking, buildShift } from '../../dev/builders/bookings';
import { formatWeekTitle, groupShiftsByWeek } from './shift-weeks';

const buildDatedShift = (date, status = 'scheduled') =>
  buildShift(buildBooking(buildVenue(), 0), buildChefProfile(), { date, status });

test('totals the booked hours and pay of each week from Monday to Sunday', () => {
  const shifts = ['2027-01-11', '2027-01-17', '2027-01-18'].map((date) => buildDatedShift(date));

  expect(groupShiftsByWeek(shifts)).toMatchObject([
    { id: '2027-01-11', hours: 16, grossPence: 25_600 },
    { id: '2027-01-18', hours: 8, grossPence: 12_800 },
  ]);
});

test('lists a cancelled shift apart, without hours or pay', () => {
  const shift = buildDatedShift('2027-01-12', 'cancelled');

  expect(groupShiftsByWeek([shift])).toEqual([
    { id: '2027-01-11', shifts: [], cancelledShifts: [shift], hours: 0, grossPence: 0 },
  ]);
});

test.each([
  ['2027-01-11', 'This week'],
  ['2027-01-18', '18–24 January'],
])('on 13 January, the week of %s has the title %s', (weekStart, expectedTitle) => {
  expect(formatWeekTitle(weekStart, '2027-01-13')).toBe(expectedTitle);
});
