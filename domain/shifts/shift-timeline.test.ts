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

test('a clock-in that synced after the cancellation precedes it', () => {
  const history = [
    {
      kind: 'cancelled',
      cause: 'booking_cancelled',
      reason: null,
      occurredAt: Date.parse('2027-01-12T11:00Z'),
    },
    {
      kind: 'disputed',
      source: 'cancelled_shift',
      reason: null,
      occurredAt: Date.parse('2027-01-12T18:00Z'),
    },
  ];
  const clockTimes = {
    clockInAt: Date.parse('2027-01-12T08:55Z'),
    clockOutAt: Date.parse('2027-01-12T17:30Z'),
  };

  expect(listTitles({ status: 'disputed', history, ...clockTimes })).toEqual([
    'Booked',
    'Clock-in',
    'Cancelled by the venue',
    'Clock-out',
    'Reopened by a clock time',
    'Approval',
    'Pay run',
  ]);
});

test('a shift stored without a history shows the client’s reason and then staff’s', () => {
  const correction = { clockInAt: shift.startsAt, clockOutAt: shift.endsAt, breakMins: 30 };
  const notes = { disputeSource: 'client', disputeNote: 'Left early', resolutionNote: 'Agreed' };

  const steps = listTimelineSteps(
    { ...shift, ...notes, status: 'approved', hours: 8, approvedAt: 1, correction },
    0,
  );

  expect(steps.flatMap(({ reason }) => reason ?? [])).toEqual(['Left early', 'Agreed']);
});

test('an adjustment follows the pay run', () => {
  const history = [
    { kind: 'approved', hours: 8, reason: null, occurredAt: 1 },
    { kind: 'adjusted', hours: 9, reason: 'Stayed late', occurredAt: 2 },
  ];

  expect(listTitles({ status: 'paid', history })).toEqual([
    'Booked',
    'Approved for 8.00 h',
    'Pay run',
    'Adjusted to 9.00 h by Hotpass',
  ]);
});
