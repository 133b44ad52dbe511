import { listClockEventsContract } from '../../../domain/shifts/contracts';
import { createChef, createRecruiter } from '../../factories/accounts';
import { createClockSteps, createHiredShift, createTimesheet } from '../../factories/shifts';
import { setUpTestServer } from '../../support/test-server';

const EVENT_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';

const server = setUpTestServer();
const { getShift, clockIn, clockOut } = createClockSteps(server);

describe('the clock-in window', () => {
  test.each([
    ['2027-01-12T08:30:00Z', null, 'clocked_in'],
    ['2027-01-12T08:29:59Z', 'clock_in_too_early', 'scheduled'],
    ['2027-01-12T17:30:00Z', null, 'clocked_in'],
    ['2027-01-12T17:30:01Z', 'clock_in_too_late', 'scheduled'],
  ])('an event at %s gives refusal %s and status %s', async (time, refusal, status) => {
    const { shift } = await createHiredShift(server);

    expect(await clockIn(shift, time)).toEqual({ refusal });
    expect(await getShift(shift)).toMatchObject({ status });
  });

  test('applies to the time of the event and not of its arrival', async () => {
    const { shift } = await createHiredShift(server);

    await clockIn(shift, '2027-01-12T09:00Z', { receivedAt: Date.parse('2027-01-12T18:00Z') });

    expect(await getShift(shift)).toMatchObject({
      clockInAt: Date.parse('2027-01-12T09:00Z'),
      flags: ['late_sync'],
    });
  });
});

describe('repeats', () => {
  test('a double tap and a replay give one clock-in and one notification of it', async () => {
    const { shift, client } = await createHiredShift(server);

    await clockIn(shift, '2027-01-12T09:00:00.000Z', { id: EVENT_ID });
    await clockIn(shift, '2027-01-12T09:00:00.500Z');
    await clockIn(shift, '2027-01-12T09:00:00.000Z', {
      id: EVENT_ID,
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
    await clockOut(shift, undefined, { id: EVENT_ID });
    await clockIn(shift);

    expect(await clockOut(shift, undefined, { id: EVENT_ID })).toEqual({ refusal: 'not_clocked_in' });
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

test('refuses an event on another chef’s shift', async () => {
  const { shift } = await createHiredShift(server);
  const otherChef = await createChef(server);

  await expect(clockIn({ ...shift, chefId: otherChef.id })).rejects.toMatchObject({ reason: 'not_found' });
});

test('staff read a refused event without its coordinates', async () => {
  const { shift } = await createHiredShift(server);
  await clockIn(shift, '2027-01-12T07:00Z', { id: EVENT_ID });

  const entries = await server.invokeCallable(listClockEventsContract, await createRecruiter(server), {
    shiftId: shift.id,
  });

  const instant = Date.parse('2027-01-12T07:00Z');
  expect(entries).toEqual([
    {
      id: `${shift.chefId}_${EVENT_ID}`,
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

test('50 events on an approved shift make one notification', async () => {
  await createRecruiter(server);
  const { shift } = await createTimesheet(server, { status: 'approved' });

  for (let index = 0; index < 50; index += 1) {
    await clockOut(shift, '2027-01-04T19:00Z', { receivedAt: server.now + 1000 });
  }

  expect(await server.listDocuments('notifications')).toHaveLength(1);
});

describe('an event dated ahead of the server', () => {
  test('is stored and not applied when over an hour ahead', async () => {
    const { shift } = await createHiredShift(server);

    const response = await clockIn(shift, '2027-01-12T09:00Z', {
      receivedAt: Date.parse('2027-01-12T07:59Z'),
    });

    expect(response).toEqual({ refusal: 'clock_event_in_future' });
    expect(await getShift(shift)).toEqual(shift);
    expect(await server.listDocuments('clockEvents')).toMatchObject([{ outcome: 'clock_event_in_future' }]);
  });

  test('is applied when an hour ahead', async () => {
    const { shift } = await createHiredShift(server);

    await clockIn(shift, '2027-01-12T09:00Z', { receivedAt: Date.parse('2027-01-12T08:00Z') });

    expect(await getShift(shift)).toMatchObject({ status: 'clocked_in', flags: ['clock_skew'] });
  });
});

test('50 simultaneous events on an approved shift make one notification', async () => {
  await createRecruiter(server);
  const { shift } = await createTimesheet(server, { status: 'approved' });

  await Promise.all(
    Array.from({ length: 50 }, () => clockOut(shift, '2027-01-04T19:00Z', { receivedAt: server.now + 1000 })),
  );

  expect(await server.listDocuments('notifications')).toHaveLength(1);
});

test('refuses an event whose id is not a UUID', async () => {
  const { shift } = await createHiredShift(server);

  await expect(clockIn(shift, undefined, { id: 'first' })).rejects.toMatchObject({
    reason: 'invalid_request',
  });
});
