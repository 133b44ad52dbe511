import { calculateBookingInterval } from '../bookings/booking-state';
import { ALL_WEEKDAYS } from '../core/calendar';
import { formatTimeToStart } from './unfilled';

const NOW = Date.parse('2027-01-11T14:20:00Z');

test.each([
  [{ startDate: '2027-01-11' }, 'Starts in 3 h 40 min'],
  [{ startDate: '2027-01-14' }, 'Starts in 3 days'],
  [{ startDate: '2027-01-11', shiftStart: '14:00' }, 'Started 20 min ago'],
  [{ type: 'long_temp', startDate: '2027-01-04', endDate: '2027-01-20' }, 'Starts in 3 h 40 min'],
  [{ type: 'perm', startDate: '2027-01-04' }, 'Start now'],
])('formats the time to the start of %j as %s', (overrides, expectedText) => {
  const terms = {
    type: 'temp_shift',
    shiftStart: '18:00',
    shiftEnd: '23:00',
    endsNextDay: false,
    workingWeekdays: ALL_WEEKDAYS,
    ...overrides,
  };

  expect(formatTimeToStart({ ...terms, ...calculateBookingInterval(terms, NOW) }, NOW)).toBe(expectedText);
});
