import { listClockEventsContract } from '../../../domain/callables/shifts';
import { calculateHolidayPayPence } from '../../../domain/pay';
import { createChef, createRecruiter } from '../../factories/accounts';
import { createBooking, createShift } from '../../factories/bookings';
import { createHiredShift, createTimesheet, sendTap } from '../../factories/shifts';
import { setUpTestServer } from '../../support/test-server';

// The default shift is on 2027-01-12, 09:00–17:30.
const server = setUpTestServer();
const getShift = ({ id }) => server.getDocument('shifts', id);
const clockIn = (shift, time = '2027-01-12T09:00Z', options) =>
  sendTap(server, shift, 'clock_in', time, options);
const clockOut = (shift, time = '2027-01-12T17:30Z', options) =>
  sendTap(server, shift, 'clock_out', time, options);

describe('the clock-in window', () => {
  test.each([
    ['2027-01-12T08:30:00Z', null, 'clocked_in'],
    ['2027-01-12T08:29:59Z', 'clock_in_too_early', 'scheduled'],
    ['2027-01-12T17:30:00Z', null, 'clocked_in'],
    ['2027-01-12T17:30:01Z', 'clock_in_too_late', 'scheduled'],
  ])('a tap at %s gives refusal %s and status %s', async (time, refusal, status) => {
    const { shift } = await createHiredShift(server);

    expect(await clockIn(shift, time)).toEqual({ refusal });
    expect(await getShift(shift)).toMatchObject({ status });
  });

  test('applies to the time of the tap and not of its arrival', async () => {
    const { shift } = await createHiredShift(server);

    await clockIn(shift, '2027-01-12T09:00Z', { receivedAt: Date.parse('2027-01-12T18:00Z') });

    expect(await getShift(shift)).toMatchObject({
      clockInAt: Date.parse('2027-01-12T09:00Z'),
      flags: ['late_sync'],
    });
  });
});

describe('flags', () => {
  test.each([
    [51.5017, [], 200],
    [51.5019, ['outside_geofence'], 200],
    [51.518, ['outside_geofence'], 2000],
  ])('latitude %d gives flags %j and distance %d m', async (lat, flags, clockInDistanceM) => {
    const { shift } = await createHiredShift(server, { venue: { lat: 51.5, lng: -0.12 } });

    await clockIn(shift, undefined, { position: { lat, lng: -0.12 } });

    expect(await getShift(shift)).toMatchObject({ status: 'clocked_in', flags, clockInDistanceM });
  });

  test('treats longitude 0 as a position', async () => {
    const { shift } = await createHiredShift(server, { venue: { lat: 51.4779, lng: -0.002 } });

    await clockIn(shift, undefined, { position: { lat: 51.4779, lng: 0 } });

    expect(await getShift(shift)).toMatchObject({ flags: [], clockInDistanceM: 150 });
  });

  test('records a tap without a position', async () => {
    const { shift } = await createHiredShift(server);

    await clockIn(shift, undefined, { position: null });

    expect(await getShift(shift)).toMatchObject({ status: 'clocked_in', flags: ['location_unavailable'] });
  });

  test('keeps the time of a device whose clock is 15 minutes fast', async () => {
    const { shift } = await createHiredShift(server);
    await clockIn(shift);

    await clockOut(shift, '2027-01-12T17:45Z', {
      sentAt: Date.parse('2027-01-12T17:45Z'),
      receivedAt: Date.parse('2027-01-12T17:30Z'),
    });

    expect(await getShift(shift)).toMatchObject({
      clockOutAt: Date.parse('2027-01-12T17:45Z'),
      flags: ['clock_skew'],
    });
  });

  test('flags a tap that is later than its send time', async () => {
    const { shift } = await createHiredShift(server);

    await clockIn(shift, '2027-01-12T09:01Z', { receivedAt: Date.parse('2027-01-12T09:00Z') });

    expect(await getShift(shift)).toMatchObject({ flags: ['clock_skew'] });
  });

  test('caps the hours at 16 and flags the excess', async () => {
    const { shift } = await createHiredShift(server, { booking: { shiftEnd: '23:00' } });
    await clockIn(shift);

    await clockOut(shift, '2027-01-13T02:30Z');

    expect(await getShift(shift)).toMatchObject({ hours: 16, flags: ['max_hours_exceeded'] });
  });
});

describe('hours', () => {
  test.each([
    ['2027-01-12T17:37:00Z', 8],
    ['2027-01-12T17:37:30Z', 8.25],
    ['2027-01-12T17:38:00Z', 8.25],
    ['2027-01-12T09:20:00Z', 0],
  ])('from 09:00 to %s are %d', async (time, hours) => {
    const { shift } = await createHiredShift(server);
    await clockIn(shift);

    await clockOut(shift, time);

    expect(await getShift(shift)).toMatchObject({ status: 'clocked_out', hours });
  });

  test.each([
    ['2027-03-27', '2027-03-27T22:00Z', '2027-03-28T05:00Z', 6.5],
    ['2027-10-30', '2027-10-30T21:00Z', '2027-10-31T06:00Z', 8.5],
  ])('from 22:00 to 06:00 across the clock change after %s', async (startDate, inTime, outTime, hours) => {
    const { shift } = await createHiredShift(server, {
      booking: { startDate, shiftStart: '22:00', shiftEnd: '06:00', endsNextDay: true },
    });
    await clockIn(shift, inTime);

    await clockOut(shift, outTime);

    expect(await getShift(shift)).toMatchObject({ hours });
  });

  test('of an overnight shift span midnight', async () => {
    const { shift } = await createHiredShift(server, {
      booking: {
        startDate: '2027-01-16',
        shiftStart: '17:00',
        shiftEnd: '01:00',
        endsNextDay: true,
        ratePence: 1800,
      },
    });
    await clockIn(shift, '2027-01-16T17:00Z');

    await clockOut(shift, '2027-01-17T01:00Z');

    const { hours, grossPence } = await getShift(shift);
    expect([hours, grossPence, calculateHolidayPayPence(grossPence)]).toEqual([7.5, 13_500, 1629]);
  });

  test('go to the overnight shift and not to the next day’s', async () => {
    const { chef, venue, shift } = await createHiredShift(server, {
      booking: { startDate: '2027-01-16', shiftStart: '18:00', shiftEnd: '02:00', endsNextDay: true },
    });
    const sundayBooking = await createBooking(server, venue, {
      startDate: '2027-01-17',
      shiftStart: '14:00',
      shiftEnd: '20:00',
    });
    const sundayShift = await createShift(server, sundayBooking, chef);
    await clockIn(shift, '2027-01-16T18:00Z');

    await clockOut(shift, '2027-01-17T02:10Z');

    expect(await getShift(shift)).toMatchObject({ hours: 7.75 });
    expect(await getShift(sundayShift)).toMatchObject({ status: 'scheduled' });
  });
});

describe('repeats', () => {
  test('a double tap and a replay give one clock-in and one notification of it', async () => {
    const { shift, client } = await createHiredShift(server);

    await clockIn(shift, '2027-01-12T09:00:00.000Z', { id: 'first' });
    await clockIn(shift, '2027-01-12T09:00:00.500Z');
    await clockIn(shift, '2027-01-12T09:00:00.000Z', {
      id: 'first',
      receivedAt: Date.parse('2027-01-12T09:30Z'),
    });
    await clockOut(shift);

    expect(await getShift(shift)).toMatchObject({
      clockInAt: Date.parse('2027-01-12T09:00Z'),
      hours: 8,
      flags: [],
    });
    const notifications = await server.listDocuments('notifications', { userId: client.id });
    expect(notifications.map(({ title }) => title)).toEqual([
      'Amara O. clocked in at 09:00',
      'Amara O. clocked out at 17:30',
    ]);
  });

  test('a replay of a refused event is refused again', async () => {
    const { shift } = await createHiredShift(server);
    await clockOut(shift, undefined, { id: 'early' });
    await clockIn(shift);

    expect(await clockOut(shift, undefined, { id: 'early' })).toEqual({ refusal: 'not_clocked_in' });
  });
});

test('the first clock-in starts the booking', async () => {
  const { shift, booking } = await createHiredShift(server);

  await clockIn(shift);

  expect(await server.getDocument('bookings', booking.id)).toMatchObject({
    status: 'in_progress',
    firstClockInAt: Date.parse('2027-01-12T09:00Z'),
  });
});

test('refuses a tap on another chef’s shift', async () => {
  const { shift } = await createHiredShift(server);
  const otherChef = await createChef(server);

  await expect(clockIn({ ...shift, chefId: otherChef.id })).rejects.toMatchObject({ reason: 'forbidden' });
});

test('staff read a refused event without its coordinates', async () => {
  const { shift } = await createHiredShift(server);
  await clockIn(shift, '2027-01-12T07:00Z', { id: 'early' });

  const entries = await server.call(listClockEventsContract, await createRecruiter(server), {
    shiftId: shift.id,
  });

  const instant = Date.parse('2027-01-12T07:00Z');
  expect(entries).toEqual([
    {
      id: `${shift.chefId}_early`,
      kind: 'clock_in',
      occurredAt: instant,
      receivedAt: instant,
      distanceM: 0,
      outcome: 'clock_in_too_early',
    },
  ]);
});

test('work on a cancelled shift disputes it and stores both events', async () => {
  const { shift } = await createHiredShift(server, {
    booking: { status: 'cancelled' },
    shift: { status: 'cancelled' },
  });

  await clockIn(shift);
  await clockOut(shift);

  expect(await getShift(shift)).toMatchObject({
    status: 'disputed',
    clockInAt: Date.parse('2027-01-12T09:00Z'),
    clockOutAt: Date.parse('2027-01-12T17:30Z'),
  });
  expect(await server.listDocuments('clockEvents')).toHaveLength(2);
});

test.each([{ status: 'approved' }, { status: 'paid' }, { status: 'disputed', disputeSource: 'client' }])(
  'an event on a shift with %j changes nothing and notifies staff',
  async (shiftOverrides) => {
    const recruiter = await createRecruiter(server);
    const { shift } = await createTimesheet(server, shiftOverrides);

    await clockOut(shift, '2027-01-04T19:00Z');

    expect(await getShift(shift)).toEqual(shift);
    expect(await server.listDocuments('notifications')).toMatchObject([{ userId: recruiter.id }]);
  },
);
