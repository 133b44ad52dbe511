import { randomUUID } from 'node:crypto';

import { buildIntervalTerms } from '../../dev/seed/writers/shift-writer';
import { HOUR_MS, MINUTE_MS } from '../../domain/core/durations';
import { recordClockEventContract } from '../../domain/shifts/contracts';
import { createChef, createClientWithVenue } from './accounts';
import { createBooking, createShift } from './bookings';

/** Defaults to a `scheduled` shift tomorrow, 09:00–17:30, with a 30-minute break at £16. */
export async function createHiredShift(
  server,
  { booking: bookingOverrides, shift: shiftOverrides, venue: venueOverrides } = {},
) {
  const [chef, { client, venue }] = await Promise.all([
    createChef(server),
    createClientWithVenue(server, venueOverrides),
  ]);
  const booking = await createBooking(server, venue, {
    status: 'filled',
    hiredCount: 1,
    ...bookingOverrides,
  });
  const shift = await createShift(server, booking, chef, shiftOverrides);
  return { chef, client, venue, booking, shift };
}

/** An eight-hour shift that starts `offsetMins` after the current minute. */
export function createShiftStartingIn(server, offsetMins, shiftOverrides = {}) {
  const startsAt = (Math.floor(server.now / MINUTE_MS) + offsetMins) * MINUTE_MS;
  const interval = { startsAt, endsAt: startsAt + 8 * HOUR_MS };
  return createHiredShift(server, {
    booking: buildIntervalTerms(interval),
    shift: { ...interval, ...shiftOverrides },
  });
}

/** A shift on Monday 4 January 2027, clocked 09:00–17:30 and waiting for approval. */
export function createTimesheet(server, shiftOverrides = {}) {
  return createHiredShift(server, {
    booking: { startDate: '2027-01-04', status: 'completed' },
    shift: {
      status: 'clocked_out',
      clockInAt: Date.parse('2027-01-04T09:00Z'),
      clockOutAt: Date.parse('2027-01-04T17:30Z'),
      hours: 8,
      grossPence: 12_800,
      ...shiftOverrides,
    },
  });
}

/** Sends an event recorded at the venue at `time`, an ISO instant. By default it arrives at once, and moves `server.now`. */
export function sendClockEvent(
  server,
  shift,
  kind,
  time,
  { receivedAt = Date.parse(time), ...overrides } = {},
) {
  server.now = receivedAt;
  return server.invokeCallable(
    recordClockEventContract,
    { id: shift.chefId },
    {
      id: randomUUID(),
      shiftId: shift.id,
      kind,
      occurredAt: Date.parse(time),
      sentAt: receivedAt,
      position: { lat: shift.lat, lng: shift.lng },
      ...overrides,
    },
  );
}

/** The events default to the booked times of `createHiredShift`: 2027-01-12, 09:00–17:30. */
export function createClockSteps(server) {
  return {
    getShift: ({ id }) => server.getDocument('shifts', id),
    clockIn: (shift, time = '2027-01-12T09:00Z', options) =>
      sendClockEvent(server, shift, 'clock_in', time, options),
    clockOut: (shift, time = '2027-01-12T17:30Z', options) =>
      sendClockEvent(server, shift, 'clock_out', time, options),
  };
}
