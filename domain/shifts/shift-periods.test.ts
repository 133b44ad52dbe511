import { buildChefProfile, buildVenue } from '../../dev/builders/accounts';
import { buildBooking, buildShift } from '../../dev/builders/bookings';
import { getShiftPeriod, selectStatusShift } from './shift-periods';

function buildSaturdayShift(shiftStart, shiftEnd, overrides = {}) {
  const terms = { startDate: '2027-01-16', shiftStart, shiftEnd, endsNextDay: shiftEnd < shiftStart };
  return buildShift(buildBooking(buildVenue(), 0, terms), buildChefProfile(), overrides);
}

test.each([
  ['18:00', '02:00', '2027-01-15T23:59Z', 'upcoming'],
  ['18:00', '02:00', '2027-01-16T00:00Z', 'today'],
  ['18:00', '02:00', '2027-01-17T01:00Z', 'today'],
  ['18:00', '02:00', '2027-01-18T00:00Z', 'past'],
  ['09:00', '17:00', '2027-01-17T00:00Z', 'past'],
  ['00:15', '06:00', '2027-01-15T23:45Z', 'today'],
])('a Saturday shift from %s to %s is, at %s, %s', (shiftStart, shiftEnd, time, period) => {
  expect(getShiftPeriod(buildSaturdayShift(shiftStart, shiftEnd), Date.parse(time))).toBe(period);
});

test('a shift that overruns past midnight stays under Today', () => {
  const shift = buildSaturdayShift('17:00', '23:30', { status: 'clocked_in', clockInAt: 1 });

  expect(getShiftPeriod(shift, Date.parse('2027-01-17T00:20Z'))).toBe('today');
});

test.each([
  ['2027-01-17T01:00Z', '2027-01-16'],
  ['2027-01-17T18:05Z', '2027-01-17'],
])('the clock status at %s describes the overnight shift of %s', (time, date) => {
  const shifts = ['2027-01-16', '2027-01-17'].map((shiftDate) =>
    buildSaturdayShift('18:00', '02:00', { date: shiftDate }),
  );

  expect(selectStatusShift(shifts, Date.parse(time)).date).toBe(date);
});
