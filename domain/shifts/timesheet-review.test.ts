import { buildChefProfile, buildVenue } from '../../dev/builders/accounts';
import { buildBooking, buildShift } from '../../dev/builders/bookings';
import { formatHoursDifference, needsIndividualReview } from './timesheet-review';

/** Booked for 09:00–17:30 with a 30-minute break. */
function buildTimesheet(clockOutTime, overrides = {}) {
  return buildShift(buildBooking(buildVenue(), 0, { startDate: '2027-01-12' }), buildChefProfile(), {
    status: 'clocked_out',
    clockInAt: Date.parse('2027-01-12T09:00Z'),
    clockOutAt: Date.parse(`2027-01-12T${clockOutTime}Z`),
    ...overrides,
  });
}

test.each([
  ['17:32', null],
  ['18:00', '30 min over'],
  ['18:30', '1 h over'],
  ['16:15', '1 h 15 min under'],
])('a clock-out at %s has the difference %s', (clockOutTime, expectedText) => {
  expect(formatHoursDifference(buildTimesheet(clockOutTime))).toBe(expectedText);
});

test.each([
  ['17:45', {}, false],
  ['17:15', {}, false],
  ['18:00', {}, true],
  ['17:00', {}, true],
  ['17:30', { flags: ['late_sync'] }, true],
  ['09:10', { endsAt: Date.parse('2027-01-12T09:45Z') }, true],
])('a clock-out at %s with %j needs individual review: %s', (clockOutTime, overrides, expected) => {
  expect(needsIndividualReview(buildTimesheet(clockOutTime, overrides))).toBe(expected);
});
