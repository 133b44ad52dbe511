import { createClockSteps, createHiredShift } from '../../factories/shifts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
const { getShift, clockIn, clockOut } = createClockSteps(server);

test.each([
  [51.5017, [], 200],
  [51.5019, ['outside_geofence'], 200],
  [51.518, ['outside_geofence'], 2000],
])('latitude %d gives flags %j and distance %d m', async (lat, flags, clockInDistanceM) => {
  const { shift } = await createHiredShift(server, { venue: { lat: 51.5, lng: -0.12 } });

  await clockIn(shift, undefined, { position: { lat, lng: -0.12 } });

  expect(await getShift(shift)).toMatchObject({ status: 'clocked_in', flags, clockInDistanceM });
});

test.each([
  ['2 km away, accurate to 3 km', 51.518, 3000, ['location_unavailable'], null],
  ['at the venue, accurate to 3 km', 51.5, 3000, ['location_unavailable'], null],
  ['20 km away, accurate to 3 km', 51.68, 3000, ['outside_geofence'], 20_000],
  ['300 m away, accurate to 100 m', 51.5027, 100, ['location_unavailable'], null],
  ['300 m away, accurate to 20 m', 51.5027, 20, ['outside_geofence'], 300],
  ['100 m away, accurate to 200 m', 51.5009, 200, [], 100],
])('a position %s', async (_, lat, accuracyM, flags, clockInDistanceM) => {
  const { shift } = await createHiredShift(server, { venue: { lat: 51.5, lng: -0.12 } });

  await clockIn(shift, undefined, { position: { lat, lng: -0.12, accuracyM } });

  expect(await getShift(shift)).toMatchObject({ status: 'clocked_in', flags, clockInDistanceM });
});

test('treats longitude 0 as a position', async () => {
  const { shift } = await createHiredShift(server, { venue: { lat: 51.4779, lng: -0.002 } });

  await clockIn(shift, undefined, { position: { lat: 51.4779, lng: 0 } });

  expect(await getShift(shift)).toMatchObject({ flags: [], clockInDistanceM: 150 });
});

test('records an event without a position', async () => {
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

test('flags an event that is later than its send time', async () => {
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
