import { deriveBookingState } from './booking-state';

const NOW = 1000;
const OPEN_BOOKING = { status: 'open', hiredCount: 0, chefsNeeded: 2, firstClockInAt: null, endsAt: NOW + 1 };

test.each([
  ['a vacancy', { hiredCount: 1 }, 'open', true],
  ['no vacancy', { hiredCount: 2 }, 'filled', false],
  ['a reopened vacancy', { status: 'filled', hiredCount: 1 }, 'open', true],
  ['a clock-in and a vacancy', { hiredCount: 1, firstClockInAt: NOW }, 'in_progress', true],
  ['a clock-in and no vacancy', { hiredCount: 2, firstClockInAt: NOW }, 'in_progress', false],
  ['an end that has been reached', { endsAt: NOW }, 'open', false],
  ['the status draft', { status: 'draft' }, 'draft', false],
  ['the status cancelled', { status: 'cancelled' }, 'cancelled', false],
])('derives the state of a booking with %s', (_name, overrides, status, acceptsApplications) => {
  expect(deriveBookingState({ ...OPEN_BOOKING, ...overrides }, NOW)).toEqual({ status, acceptsApplications });
});
