import { buildChefProfile, buildVenue } from '../../dev/builders/accounts';
import { buildBooking, buildShift } from '../../dev/builders/bookings';
import { listTimelineSteps } from './shift-timeline';

const shift = buildShift(buildBooking(buildVenue(), 0, { startDate: '2027-01-12' }), buildChefProfile());
const listTitles = (overrides) => listTimelineSteps({ ...shift, ...overrides }, 0).map(({ title }) => title);

test('a scheduled shift lists every step up to the pay run', () => {
  expect(listTitles({})).toEqual(['Booked', 'Clock-in', 'Clock-out', 'Approval', 'Pay run']);
});

test('a cancelled shift ends with Cancelled, after the steps that happened', () => {
  expect(listTitles({ status: 'cancelled', clockInAt: shift.startsAt })).toEqual([
    'Booked',
    'Clock-in',
    'Cancelled',
  ]);
});

test('a corrected shift describes its missing clock-out as not recorded', () => {
  const correction = { clockInAt: shift.startsAt, clockOutAt: shift.endsAt, breakMins: 30 };

  const steps = listTimelineSteps({ ...shift, status: 'approved', correction }, 0);

  expect(steps).toContainEqual({ title: 'Clock-out', description: 'Not recorded', state: 'incomplete' });
});
