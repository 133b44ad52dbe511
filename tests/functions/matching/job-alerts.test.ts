import { buildChefProfile } from '../../../dev/builders/accounts';
import { saveDocuments } from '../../../dev/seed/writers';
import { countMatchingChefsContract } from '../../../domain/matching/match-count-contracts';
import { alertMatchingChefs } from '../../../functions/src/matching/alert-matching-chefs';
import { createClient, createClientWithVenue } from '../../factories/accounts';
import { createBooking } from '../../factories/bookings';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

function createProfiles(profileCount, overrides = {}) {
  return saveDocuments(
    server,
    'chefProfiles',
    Array.from({ length: profileCount }, () => buildChefProfile(overrides)),
  );
}

async function postBooking(overrides = {}) {
  const { venue } = await createClientWithVenue(server);
  const booking = await createBooking(server, venue, overrides);
  await alertMatchingChefs({ before: undefined, after: booking }, server);
  return booking;
}

async function listAlertedChefIds() {
  return (await server.listDocuments('notifications')).map(({ userId }) => userId).sort();
}

describe('job alerts', () => {
  test('tells a matching chef the role, rate, venue and time', async () => {
    await createProfiles(1, { id: 'amara' });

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

  test('marks an urgent booking', async () => {
    await createProfiles(1);

    await postBooking({ urgent: true });

    expect(await server.listDocuments('notifications')).toMatchObject([
      { type: 'urgent_job_alert', title: 'Urgent: Chef de partie, £16.00 an hour' },
    ]);
  });

  test.each([
    ['is not verified', { verification: 'pending' }],
    ['asked for deletion', { receivesJobAlerts: false }],
    ['is below the level', { level: 'demi' }],
    ['asks a penny more', { minRatePence: 1601 }],
    ['takes only permanent work', { workTypes: ['perm'] }],
    ['has the venue inside the bounding box but outside the radius', { radiusKm: 5 }],
  ])('skips a chef who %s', async (_description, overrides) => {
    await createProfiles(1, overrides);

    await postBooking();

    expect(await listAlertedChefIds()).toEqual([]);
  });

  test('sends nothing for a draft', async () => {
    await createProfiles(1);

    await postBooking({ status: 'draft' });

    expect(await listAlertedChefIds()).toEqual([]);
  });

  test('a repeated trigger leaves the first alert as it is', async () => {
    await createProfiles(1);
    const booking = await postBooking();
    const firstAlerts = await server.listDocuments('notifications');
    server.now += 1000;

    await alertMatchingChefs({ before: undefined, after: booking }, server);

    expect(await server.listDocuments('notifications')).toEqual(firstAlerts);
  });

  test('a raised rate alerts only the chefs who match for the first time', async () => {
    await createProfiles(1, { id: 'amara' });
    await createProfiles(1, { id: 'tomasz', minRatePence: 1800 });
    const before = await postBooking();

    const after = await server.saveDocument('bookings', { ...before, ratePence: 1800 });
    await alertMatchingChefs({ before, after }, server);

    expect(await listAlertedChefIds()).toEqual(['amara', 'tomasz']);
  });

  test('a late trigger sends nothing for a booking that has since been cancelled', async () => {
    const booking = await postBooking();
    await createProfiles(1);
    await server.saveDocument('bookings', { ...booking, status: 'cancelled', acceptsApplications: false });

    await alertMatchingChefs({ before: undefined, after: booking }, server);

    expect(await listAlertedChefIds()).toEqual([]);
  });

  test('alerts and counts chefs beyond the first page', async () => {
    await createProfiles(230);

    const booking = await postBooking();

    expect(await server.listDocuments('notifications')).toHaveLength(230);
    expect(await server.getDocument('bookings', booking.id)).toMatchObject({ alertedChefCount: 230 });
  });

  test('does not store an alerted count under 5', async () => {
    await createProfiles(4);

    const booking = await postBooking();

    expect(await server.getDocument('bookings', booking.id)).toMatchObject({ alertedChefCount: 0 });
  });
});

describe('countMatchingChefs', () => {
  async function countChefs(caller = null) {
    const { client, venue } = await createClientWithVenue(server);
    const request = { venueId: venue.id, level: 'cdp', type: 'temp_shift', rate: '£16' };
    return server.call(countMatchingChefsContract, caller ?? client, request);
  }

  test('counts at the rate and at £1 and £2 more', async () => {
    await createProfiles(5, { minRatePence: 1600 });
    await createProfiles(2, { minRatePence: 1700 });
    await createProfiles(3, { minRatePence: 1800 });
    await createProfiles(1, { minRatePence: 1801 });

    expect(await countChefs()).toEqual([
      { ratePence: 1600, chefCount: 5 },
      { ratePence: 1700, chefCount: 7 },
      { ratePence: 1800, chefCount: 10 },
    ]);
  });

  test('hides a count under 5', async () => {
    await createProfiles(4);

    expect(await countChefs()).toMatchObject([{ chefCount: 0 }, { chefCount: 0 }, { chefCount: 0 }]);
  });

  test('stays exact at the rate when the higher counts exceed 50', async () => {
    await createProfiles(50, { minRatePence: 1600 });
    await createProfiles(100, { minRatePence: 1700 });

    expect(await countChefs()).toMatchObject([{ chefCount: 50 }, { chefCount: 51 }, { chefCount: 51 }]);
  });

  test('refuses another client’s venue', async () => {
    await expect(countChefs(await createClient(server))).rejects.toMatchObject({ reason: 'not_found' });
  });
});
