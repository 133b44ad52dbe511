import {
  inviteChefContract,
  listEarlierChefsContract,
  listFreeChefsContract,
} from '../../../domain/hiring/invitation-contracts';
import { createChef, createClient, createRecruiter } from '../../factories/accounts';
import { createProfiles, DAY_OFF } from '../../factories/alerts';
import { createBooking, createShift } from '../../factories/bookings';
import {
  createApplicant,
  createHiredChef,
  createPostedBooking,
  expectRefusal,
  listNotificationTitles,
  submitApplication,
  updateDocument,
} from '../../factories/hiring';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

const KM_PER_LAT_DEGREE = 111.195;

/** Profile overrides for a chef who has worked six shifts for `client`. */
const buildWorkHistory = (client) => ({ shiftCountsByClient: { [client.id]: 6 } });

function inviteChef(caller, booking, chef) {
  return server.invokeCallable(inviteChefContract, caller, { bookingId: booking.id, chefId: chef.id });
}

async function createBookingWithFormerChef(chefOverrides = {}, bookingOverrides = {}) {
  const { client, booking } = await createPostedBooking(server, bookingOverrides);
  return {
    client,
    booking,
    chef: await createChef(server, { ...buildWorkHistory(client), ...chefOverrides }),
  };
}

describe('inviteChef', () => {
  test('notifies a chef who has worked for the client, even outside their radius', async () => {
    const { client, booking, chef } = await createBookingWithFormerChef({ radiusKm: 1 });

    await inviteChef(client, booking, chef);

    expect(await server.listDocuments('notifications')).toMatchObject([
      {
        userId: chef.id,
        type: 'invitation',
        title: 'The Copper Larder would like you back',
        body: 'Chef de partie at The Copper Larder, Tue 12 Jan, 09:00–17:30. Apply if you’re free.',
        payload: { screen: 'job', bookingId: booking.id },
      },
    ]);
  });

  test('does not apply for the chef', async () => {
    const { client, booking, chef } = await createBookingWithFormerChef();

    await inviteChef(client, booking, chef);

    expect(await server.listDocuments('applications')).toEqual([]);
  });

  test('a repeat changes nothing', async () => {
    const { client, booking, chef } = await createBookingWithFormerChef();
    await inviteChef(client, booking, chef);
    const notifications = await server.listDocuments('notifications');
    server.now += 1000;

    await inviteChef(client, booking, chef);

    expect(await server.listDocuments('notifications')).toEqual(notifications);
  });

  test('succeeds for a chef who has the day off, so that the client does not learn of it', async () => {
    const { client, booking, chef } = await createBookingWithFormerChef(DAY_OFF);

    await inviteChef(client, booking, chef);

    expect(await server.listDocuments('invitations')).toMatchObject([
      { chefId: chef.id, isFromClient: true },
    ]);
  });

  test.each([
    ['has not worked for the client', { shiftCountsByClient: { other: 3 } }],
    ['is suspended', { isSuspended: true, receivesJobAlerts: false }],
    ['is not verified', { verification: 'pending' }],
    ['has a right to work that expires first', { rightToWorkExpiresOn: '2027-01-11' }],
  ])('refuses a chef who %s', async (_description, overrides) => {
    const { client, booking, chef } = await createBookingWithFormerChef(overrides);

    await expectRefusal(inviteChef(client, booking, chef), 'invitee_unavailable');
  });

  test('refuses a blocked pair, for staff too', async () => {
    const { client, booking } = await createPostedBooking(server);
    const chef = await createChef(server, { blockedClientIds: [client.id] });

    await expectRefusal(inviteChef(await createRecruiter(server), booking, chef), 'invitee_unavailable');
  });

  test('refuses a chef who has applied', async () => {
    const { client, booking, chef } = await createBookingWithFormerChef();
    await submitApplication(server, booking, chef);

    await expectRefusal(inviteChef(client, booking, chef), 'invitee_applied');
  });

  test('refuses a filled booking', async () => {
    const { client, booking, chef } = await createBookingWithFormerChef({}, { hiredCount: 1 });

    await expectRefusal(inviteChef(client, booking, chef), 'job_closed');
  });

  test('refuses another client’s booking', async () => {
    const { booking, chef } = await createBookingWithFormerChef();

    await expectRefusal(inviteChef(await createClient(server), booking, chef), 'not_found');
  });

  test('lets staff invite a chef who has not worked for the client', async () => {
    const { booking } = await createPostedBooking(server, { urgent: true });

    await inviteChef(await createRecruiter(server), booking, await createChef(server));

    expect(await server.listDocuments('notifications')).toMatchObject([
      { type: 'urgent_invitation', title: 'Our team picked you for a job' },
    ]);
  });

  test('after staff, records the client’s invitation without a second notification', async () => {
    const { client, booking, chef } = await createBookingWithFormerChef();
    await inviteChef(await createRecruiter(server), booking, chef);

    await inviteChef(client, booking, chef);

    expect(await server.listDocuments('invitations')).toMatchObject([{ isFromClient: true }]);
    expect(await listNotificationTitles(server, chef)).toEqual(['Our team picked you for a job']);
  });
});

describe('listEarlierChefs', () => {
  async function createRepeatBooking(chefOverrides = {}) {
    const { client, venue, booking: earlierBooking } = await createPostedBooking(server);
    await createHiredChef(server, earlierBooking, {
      id: 'amara',
      ...buildWorkHistory(client),
      ...chefOverrides,
    });
    const booking = await createBooking(server, venue, { startDate: '2027-01-19' });
    return { client, request: { bookingId: booking.id, earlierBookingId: earlierBooking.id } };
  }

  test('lists a chef of the earlier booking by short name', async () => {
    const { client, request } = await createRepeatBooking();

    expect(await server.invokeCallable(listEarlierChefsContract, client, request)).toEqual([
      { id: 'amara', chefName: 'Amara O.', level: 'sous', clientShiftCount: 6 },
    ]);
  });

  test('omits a chef whom inviteChef would refuse', async () => {
    const { client, request } = await createRepeatBooking({ shiftCountsByClient: {} });

    expect(await server.invokeCallable(listEarlierChefsContract, client, request)).toEqual([]);
  });

  test('lists nobody from another client’s earlier booking', async () => {
    const { request } = await createRepeatBooking();
    const { client, booking } = await createPostedBooking(server);
    await updateDocument(server, 'chefProfiles', 'amara', buildWorkHistory(client));

    expect(
      await server.invokeCallable(listEarlierChefsContract, client, { ...request, bookingId: booking.id }),
    ).toEqual([]);
  });
});

describe('listFreeChefs', () => {
  const getPosition = ({ lat, lng }, distanceKm) => ({ lat: lat + distanceKm / KM_PER_LAT_DEGREE, lng });

  async function listFreeChefs(booking) {
    return server.invokeCallable(listFreeChefsContract, await createRecruiter(server), {
      bookingId: booking.id,
    });
  }

  const listFreeChefIds = async (booking) => (await listFreeChefs(booking)).map(({ id }) => id);

  test('lists chefs who worked for the client first, then the nearest', async () => {
    const { client, booking } = await createPostedBooking(server);
    await createProfiles(server, 1, { id: 'far', ...getPosition(booking, 70), radiusKm: 70.5 });
    await createProfiles(server, 1, { id: 'near', ...getPosition(booking, 0.5), radiusKm: 1 });
    await createProfiles(server, 1, {
      id: 'former',
      ...getPosition(booking, 9),
      ...buildWorkHistory(client),
    });

    expect(await listFreeChefIds(booking)).toEqual(['former', 'near', 'far']);
  });

  test('puts a recent hire ahead of 20 nearer chefs', async () => {
    const { client, venue, booking } = await createPostedBooking(server);
    await createProfiles(server, 25, getPosition(booking, 0.5));
    const otherBooking = await createBooking(server, venue, { startDate: '2027-01-19' });
    await createHiredChef(server, otherBooking, { id: 'former', ...buildWorkHistory(client) });

    const chefIds = await listFreeChefIds(booking);

    expect(chefIds).toHaveLength(20);
    expect(chefIds[0]).toBe('former');
  });

  test.each([
    ['has the day off', DAY_OFF],
    ['is outside their radius', { radiusKm: 5 }],
    ['has a right to work that expires first', { rightToWorkExpiresOn: '2027-01-11' }],
  ])('omits a chef who %s', async (_description, overrides) => {
    const { booking } = await createPostedBooking(server);
    await createProfiles(server, 1, overrides);

    expect(await listFreeChefIds(booking)).toEqual([]);
  });

  test('omits an applicant', async () => {
    const { booking } = await createPostedBooking(server);
    await createApplicant(server, booking);

    expect(await listFreeChefIds(booking)).toEqual([]);
  });

  test('counts a chef’s no-shows', async () => {
    const { venue, booking } = await createPostedBooking(server);
    const pastBooking = await createBooking(server, venue, { startDate: '2027-01-04' });
    await createShift(server, pastBooking, await createChef(server), {
      status: 'cancelled',
      absenceKind: 'no_show',
    });

    expect(await listFreeChefs(booking)).toMatchObject([{ fullName: 'Amara Okafor', noShowCount: 1 }]);
  });
});
