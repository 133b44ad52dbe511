import { BulkWriter } from 'firebase-admin/firestore';

import { buildScheduledShift } from '../../../domain/bookings/schedule';
import { alertMatchingChefs } from '../../../functions/src/matching/alert-matching-chefs';
import { pushNotification } from '../../../functions/src/notifications/push-notification';
import { createChef, createClientWithVenue } from '../../factories/accounts';
import { createProfiles, DAY_OFF, triggerAlerts } from '../../factories/alerts';
import { createBooking, createShift } from '../../factories/bookings';
import { createApplicant, updateDocument } from '../../factories/hiring';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

const FILLED = { hiredCount: 1, status: 'filled', acceptsApplications: false };
const REOPENED = { hiredCount: 0, status: 'open', acceptsApplications: true };
const OVERLAPPING_SHIFT = buildScheduledShift('2027-01-12', { shiftStart: '17:00', shiftEnd: '23:00' });

afterEach(() => jest.restoreAllMocks());

async function createOpenBooking(overrides = {}) {
  const { venue } = await createClientWithVenue(server);
  return createBooking(server, venue, { clientId: 'client', ...overrides });
}

async function postBooking(overrides = {}) {
  const booking = await createOpenBooking(overrides);
  await alertMatchingChefs({ before: undefined, after: booking }, server);
  return booking;
}

function changeBooking({ id }, changes) {
  return triggerAlerts(server, id, () => updateDocument(server, 'bookings', id, changes));
}

async function listAlertedChefIds() {
  const notifications = await server.listDocuments('notifications');
  return notifications
    .filter(({ type }) => type.endsWith('job_alert'))
    .map(({ userId }) => userId)
    .sort();
}

describe('a posted booking', () => {
  test('tells a matching chef the role, rate, venue and time', async () => {
    await createProfiles(server, 1, { id: 'amara' });

    const booking = await postBooking();

    expect(await server.listDocuments('notifications')).toMatchObject([
      {
        userId: 'amara',
        type: 'job_alert',
        title: 'Chef de partie, £16.00 an hour',
        body: 'The Copper Larder · Tue 12 Jan · 09:00–17:30',
        payload: { screen: 'job', bookingId: booking.id },
      },
    ]);
  });

  test('marks the alert of an urgent booking', async () => {
    await createProfiles(server, 1);

    await postBooking({ urgent: true });

    expect(await server.listDocuments('notifications')).toMatchObject([
      { type: 'urgent_job_alert', title: 'Urgent: Chef de partie, £16.00 an hour' },
    ]);
  });

  test.each([
    ['a day after the job ends', '2027-01-12', '2027-01-13T17:30:00.000Z'],
    ['after 30 days, for a later job', '2027-06-01', '2027-02-10T08:00:00.000Z'],
  ])('sets the alert to expire %s', async (_description, startDate, expectedExpiry) => {
    await createProfiles(server, 1);

    await postBooking({ startDate });

    const [alert] = await server.listDocuments('notifications');
    expect(alert.retainUntil.toDate().toISOString()).toBe(expectedExpiry);
  });

  test.each([
    ['is not verified', { verification: 'pending' }],
    ['is suspended', { isSuspended: true, receivesJobAlerts: false }],
    ['is below the level', { level: 'demi' }],
    ['asks a penny more', { minRatePence: 1601 }],
    ['takes only permanent work', { workTypes: ['perm'] }],
    ['has the venue inside the bounding box but outside the radius', { radiusKm: 5 }],
    ['has the day off', DAY_OFF],
    [
      'holds an overlapping shift',
      { heldIntervals: { shift: { bookingId: 'other', ...OVERLAPPING_SHIFT } } },
    ],
    ['has a block with the client', { blockedClientIds: ['client'] }],
    ['has a right to work that expires the day before', { rightToWorkExpiresOn: '2027-01-11' }],
    ['is a sous chef and chose their own level', { alertPreference: 'own_level' }],
    ['chose urgent jobs only', { alertPreference: 'urgent_only' }],
  ])('skips a chef who %s', async (_description, overrides) => {
    await createProfiles(server, 1, overrides);

    await postBooking();

    expect(await listAlertedChefIds()).toEqual([]);
  });

  test.each([
    ['own_level', { level: 'sous' }],
    ['urgent_only', { urgent: true }],
  ])('alerts a chef who chose %s to a booking with %j', async (alertPreference, overrides) => {
    await createProfiles(server, 1, { id: 'amara', alertPreference });

    await postBooking(overrides);

    expect(await listAlertedChefIds()).toEqual(['amara']);
  });

  test('skips the chef whose shift it covers', async () => {
    const chef = await createChef(server);
    await createShift(server, await createOpenBooking(), chef, {
      status: 'cancelled',
      coverBookingId: 'cover',
    });

    await postBooking({ id: 'cover', isCover: true });

    expect(await listAlertedChefIds()).toEqual([]);
  });
});

test('a draft alerts nobody', async () => {
  await createProfiles(server, 1);

  await postBooking({ status: 'draft' });

  expect(await listAlertedChefIds()).toEqual([]);
});

describe('a changed booking', () => {
  beforeEach(() => createProfiles(server, 1, { id: 'amara' }));

  test('with a higher rate alerts only the chefs who match for the first time', async () => {
    await createProfiles(server, 1, { id: 'tomasz', minRatePence: 1800 });

    await changeBooking(await postBooking(), { ratePence: 1800 });

    expect(await listAlertedChefIds()).toEqual(['amara', 'tomasz']);
  });

  test.each([
    ['a higher headcount', { chefsNeeded: 2 }],
    ['urgent turned on', { urgent: true }],
  ])('with %s alerts a chef again', async (_description, changes) => {
    await changeBooking(await postBooking(), changes);

    expect(await listAlertedChefIds()).toEqual(['amara', 'amara']);
  });

  test.each([
    ['a hire', { hiredCount: 1 }],
    ['a lower headcount', { chefsNeeded: 1 }],
    ['new duties', { duties: 'Pastry' }],
  ])('with %s sends no further alert', async (_description, changes) => {
    await changeBooking(await postBooking({ chefsNeeded: 2 }), changes);

    expect(await listAlertedChefIds()).toEqual(['amara']);
  });

  test('alerts a chef once for each reopening', async () => {
    const booking = await postBooking();

    for (const changes of [FILLED, REOPENED, FILLED, REOPENED]) await changeBooking(booking, changes);

    expect(await listAlertedChefIds()).toEqual(['amara', 'amara', 'amara']);
  });

  test('does not alert its own applicant when it reopens', async () => {
    const booking = await postBooking();
    await createApplicant(server, booking, { id: 'tomasz' });

    for (const changes of [FILLED, REOPENED]) await changeBooking(booking, changes);

    expect(await listAlertedChefIds()).not.toContain('tomasz');
  });

  test('alerts an applicant whose application closed over a clash that has gone', async () => {
    const booking = await postBooking();
    const { applicationId } = await createApplicant(server, booking, { id: 'tomasz' });
    await updateDocument(server, 'applications', applicationId, {
      status: 'withdrawn',
      closeReason: 'shift_clash',
    });

    for (const changes of [FILLED, REOPENED]) await changeBooking(booking, changes);

    expect(await listAlertedChefIds()).toContain('tomasz');
  });

  test('posted in format 1 does not repeat its first alert after a rate rise', async () => {
    const booking = await postBooking();
    await server.db.collection('alertRuns').doc(booking.id).delete();

    await changeBooking(booking, { ratePence: 1700 });

    expect(await listAlertedChefIds()).toEqual(['amara']);
  });
});

describe('event delivery', () => {
  /** Makes the `pageNumber`th page of alerts fail before it writes anything. */
  function failAlertPage(pageNumber) {
    const createWriter = server.db.bulkWriter.bind(server.db);
    const spy = jest.spyOn(server.db, 'bulkWriter');
    for (let index = 1; index < pageNumber; index += 1) spy.mockImplementationOnce(createWriter);
    spy.mockImplementationOnce(() => {
      throw new Error('Deadline exceeded');
    });
  }

  test('a repeated reopening event sends no further alert', async () => {
    await createProfiles(server, 1, { id: 'amara' });
    const booking = await postBooking();
    await changeBooking(booking, FILLED);
    const event = await changeBooking(booking, REOPENED);

    await alertMatchingChefs(event, server);

    expect(await listAlertedChefIds()).toEqual(['amara', 'amara']);
  });

  test('a late event sends nothing for a booking that has since been cancelled', async () => {
    await createProfiles(server, 1);
    const booking = await createOpenBooking();
    await updateDocument(server, 'bookings', booking.id, { status: 'cancelled', acceptsApplications: false });

    await alertMatchingChefs({ before: undefined, after: booking }, server);

    expect(await listAlertedChefIds()).toEqual([]);
  });

  test('an interrupted fan-out resumes after its last complete page', async () => {
    await createProfiles(server, 230);
    const event = { before: undefined, after: await createOpenBooking() };
    failAlertPage(2);
    await expect(alertMatchingChefs(event, server)).rejects.toThrow('Deadline exceeded');
    const createSpy = jest.spyOn(BulkWriter.prototype, 'create');

    await alertMatchingChefs(event, server);

    expect(createSpy).toHaveBeenCalledTimes(30);
    expect(await listAlertedChefIds()).toHaveLength(230);
    expect(await server.getDocument('bookings', event.after.id)).toMatchObject({ alertedChefCount: 230 });
  });
});

describe('the alerted count', () => {
  test('is exact for staff', async () => {
    await createProfiles(server, 14);

    const booking = await postBooking();

    expect(await server.getDocument('alertRuns', booking.id)).toMatchObject({ alertedCount: 14, pass: null });
  });

  test.each([
    [4, 0],
    [14, 10],
  ])('of %i chefs is %i on the booking', async (chefCount, alertedChefCount) => {
    await createProfiles(server, chefCount);

    const booking = await postBooking();

    expect(await server.getDocument('bookings', booking.id)).toMatchObject({ alertedChefCount });
  });

  test('does not change on the booking when the client blocks the chef who decides a step', async () => {
    await createProfiles(server, 4, DAY_OFF);
    await createProfiles(server, 1, { blockedClientIds: ['client'] });

    const booking = await postBooking();

    expect(await server.getDocument('bookings', booking.id)).toMatchObject({ alertedChefCount: 5 });
  });

  test('is 0 when every matching chef has the day off', async () => {
    await createProfiles(server, 9, DAY_OFF);

    const booking = await postBooking();

    expect(await server.getDocument('bookings', booking.id)).toMatchObject({ alertedChefCount: 0 });
  });
});

describe('quiet hours', () => {
  test.each([
    ['2027-01-11T21:59Z', false, 1],
    ['2027-01-11T22:00Z', false, 0],
    ['2027-01-12T06:59Z', false, 0],
    ['2027-01-12T07:00Z', false, 1],
    ['2027-07-12T21:00Z', false, 0],
    ['2027-01-11T23:00Z', true, 1],
  ])('at %s an alert with urgent %s makes %i pushes', async (time, urgent, expectedPushCount) => {
    server.now = Date.parse(time);
    await createChef(server);
    await postBooking({ urgent });
    const [alert] = await server.listDocuments('notifications');

    await pushNotification({ data: alert }, server);

    expect(server.gateways.push.sentPushes).toHaveLength(expectedPushCount);
  });
});
