import { buildChefProfile, buildVenue } from '../../dev/builders/accounts';
import { buildBooking, buildShift } from '../../dev/builders/bookings';
import { EMPTY_CLOCK_QUEUE } from './clock-queue-format';
import { buildLocalShift } from './local-shift';

const shift = buildShift(buildBooking(buildVenue(), 0, { startDate: '2027-01-12' }), buildChefProfile());
const clockIn = { id: 'in', shiftId: shift.id, kind: 'clock_in', occurredAt: shift.startsAt };
const clockOut = { id: 'out', shiftId: shift.id, kind: 'clock_out', occurredAt: shift.endsAt };

test('shows an accepted clock-in that the cached shift lacks', () => {
  const localShift = buildLocalShift(shift, { ...EMPTY_CLOCK_QUEUE, accepted: [clockIn] });

  expect(localShift).toMatchObject({ status: 'clocked_in', isWaitingToSync: false });
});

test('shows the hours of an unsent clock-out', () => {
  const localShift = buildLocalShift(shift, {
    ...EMPTY_CLOCK_QUEUE,
    accepted: [clockIn],
    pending: [clockOut],
  });

  expect(localShift).toMatchObject({ status: 'clocked_out', hours: 8, isWaitingToSync: true });
});

test('ignores the events of another shift', () => {
  const localShift = buildLocalShift(shift, {
    ...EMPTY_CLOCK_QUEUE,
    pending: [{ ...clockIn, shiftId: 'other' }],
  });

  expect(localShift).toMatchObject({ status: 'scheduled', isWaitingToSync: false });
});

test('shows a shift as cancelled when staff cancelled it after its events were accepted', () => {
  const localShift = buildLocalShift(
    { ...shift, status: 'cancelled' },
    { ...EMPTY_CLOCK_QUEUE, accepted: [clockIn] },
  );

  expect(localShift.status).toBe('cancelled');
});
