import { calculateBookingInterval } from '../bookings/booking-state';
import { ALL_WEEKDAYS } from '../core/calendar';
import { findClashingShift } from './shift-clash';

const NOW = Date.parse('2027-01-11T08:00:00Z');
const FRIDAY_NIGHT_SHIFT = {
  startsAt: Date.parse('2027-01-15T22:00:00Z'),
  endsAt: Date.parse('2027-01-16T04:00:00Z'),
};

function buildJob(overrides) {
  const terms = {
    type: 'temp_shift',
    startDate: '2027-01-15',
    endDate: '2027-01-15',
    shiftStart: '17:00',
    shiftEnd: '23:00',
    endsNextDay: false,
    workingWeekdays: ALL_WEEKDAYS,
    ...overrides,
  };
  return { ...terms, ...calculateBookingInterval(terms, NOW) };
}

test('finds a held shift that overlaps one date of a long booking', () => {
  const job = buildJob({ type: 'long_temp', startDate: '2027-01-11', endDate: '2027-01-24' });

  expect(findClashingShift(job, [FRIDAY_NIGHT_SHIFT], NOW)).toBe(FRIDAY_NIGHT_SHIFT);
});

test('ignores a held shift on a weekday that the booking does not work', () => {
  const job = buildJob({
    type: 'long_temp',
    startDate: '2027-01-11',
    endDate: '2027-01-24',
    workingWeekdays: [1, 2, 3, 4],
  });

  expect(findClashingShift(job, [FRIDAY_NIGHT_SHIFT], NOW)).toBeUndefined();
});

test('allows a job that ends as the held shift starts', () => {
  expect(findClashingShift(buildJob({ shiftEnd: '22:00' }), [FRIDAY_NIGHT_SHIFT], NOW)).toBeUndefined();
});

test('ignores a held shift that has ended', () => {
  const job = buildJob({ startDate: '2027-01-16', shiftStart: '02:00', shiftEnd: '10:00' });

  expect(findClashingShift(job, [FRIDAY_NIGHT_SHIFT], Date.parse('2027-01-16T04:00:00Z'))).toBeUndefined();
});

test('finds no clash for a permanent role', () => {
  expect(findClashingShift(buildJob({ type: 'perm' }), [FRIDAY_NIGHT_SHIFT], NOW)).toBeUndefined();
});
