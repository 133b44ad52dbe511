import {
  deleteBookingDraftContract,
  postBookingContract,
  saveBookingDraftContract,
} from '../../../domain/bookings/contracts';
import { createClient, createClientWithVenue, createVenue } from '../../factories/accounts';
import { BOOKING_ID, buildBookingRequest } from '../../factories/booking-requests';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
let client;

beforeEach(async () => {
  ({ client } = await createClientWithVenue(server, { id: 'venue' }));
});

const postBooking = (overrides, caller = client) =>
  server.invokeCallable(postBookingContract, caller, buildBookingRequest(overrides));
const saveDraft = (overrides, caller = client) =>
  server.invokeCallable(saveBookingDraftContract, caller, buildBookingRequest(overrides));
const deleteDraft = (caller = client) =>
  server.invokeCallable(deleteBookingDraftContract, caller, { bookingId: BOOKING_ID });
const getBooking = () => server.getDocument('bookings', BOOKING_ID);

describe('postBooking', () => {
  test('stores an open booking with its venue and query fields', async () => {
    await postBooking();

    expect(await getBooking()).toMatchObject({
      clientId: client.id,
      status: 'open',
      acceptsApplications: true,
      venueName: 'The Copper Larder',
      lat: 51.511,
      levelRank: 3,
      ratePence: 1800,
      shiftCount: 1,
      startsAt: Date.parse('2027-01-12T09:00Z'),
      endsAt: Date.parse('2027-01-12T17:30Z'),
      postedAt: Date.parse('2027-01-11T08:00Z'),
    });
  });

  test('ignores the last day of a single shift', async () => {
    await postBooking({ schedule: { endDate: '2027-02-01' } });

    expect(await getBooking()).toMatchObject({ endDate: '2027-01-12', shiftCount: 1 });
  });

  test('counts only the working weekdays of a long-term booking', async () => {
    await postBooking({ schedule: { type: 'long_temp', endDate: '2027-01-24', workingWeekdays: [5, 2] } });

    expect(await getBooking()).toMatchObject({
      shiftCount: 4,
      workingWeekdays: [2, 5],
      endDate: '2027-01-22',
    });
  });

  test('starts a long-term booking at its first shift that has not ended', async () => {
    await postBooking({ schedule: { type: 'long_temp', startDate: '2027-01-09', endDate: '2027-01-13' } });

    expect(await getBooking()).toMatchObject({ startDate: '2027-01-11', shiftCount: 3 });
  });

  test('lists a permanent role for 90 days, without shifts', async () => {
    await postBooking({ schedule: { type: 'perm' } });

    expect(await getBooking()).toMatchObject({ shiftCount: 0, endsAt: Date.parse('2027-04-11T08:00Z') });
  });

  test('changes nothing when it is repeated', async () => {
    await postBooking();
    const postedBooking = await getBooking();
    server.now += 1000;

    await postBooking();

    expect(await getBooking()).toEqual(postedBooking);
  });

  test('accepts a repeat after the first shift of a long-term booking has ended', async () => {
    const schedule = { type: 'long_temp', endDate: '2027-01-24' };
    await postBooking({ schedule });
    server.now = Date.parse('2027-01-13T08:00Z');

    await expect(postBooking({ schedule })).resolves.toBeUndefined();
  });

  test.each([{ rate: '25' }, { schedule: { startDate: '2027-01-13' } }, { urgent: true }])(
    'refuses a repeat that changes %j',
    async (overrides) => {
      await postBooking();

      await expect(postBooking(overrides)).rejects.toMatchObject({ reason: 'booking_already_posted' });
    },
  );

  test.each(['support', 'a'.repeat(165)])('refuses the new id %j', async (bookingId) => {
    await expect(postBooking({ bookingId })).rejects.toMatchObject({ reason: 'invalid_request' });
  });

  test('refuses a booking without a rate', async () => {
    await expect(postBooking({ rate: '' })).rejects.toMatchObject({ reason: 'invalid_request' });
  });

  test('refuses a suspended client', async () => {
    await server.db.doc(`users/${client.id}`).update({ suspension: { reason: 'Unpaid', suspendedAt: 1 } });

    await expect(postBooking()).rejects.toMatchObject({ reason: 'account_suspended' });
  });

  test.each([
    ['invalid_request', { shiftEnd: '08:00' }],
    ['booking_in_past', { startDate: '2027-01-10' }],
    ['booking_too_far_ahead', { startDate: '2028-01-12' }],
    ['role_start_in_past', { type: 'perm', startDate: '2027-01-10' }],
  ])('refuses with %s for the schedule %j', async (reason, schedule) => {
    await expect(postBooking({ schedule })).rejects.toMatchObject({ reason });
  });

  test('refuses while a deletion request is open', async () => {
    const leavingClient = await createClient(server, {}, { deletionRequestedAt: server.now });
    const venue = await createVenue(server, leavingClient);

    await expect(postBooking({ venueId: venue.id }, leavingClient)).rejects.toMatchObject({
      reason: 'deletion_requested',
    });
  });

  test('refuses a venue that does not exist', async () => {
    await expect(postBooking({ venueId: 'missing' })).rejects.toMatchObject({ reason: 'not_found' });
  });
});

describe('drafts', () => {
  test('a draft accepts no applications', async () => {
    await saveDraft();

    expect(await getBooking()).toMatchObject({ status: 'draft', acceptsApplications: false, postedAt: null });
  });

  test('a draft needs no rate', async () => {
    await saveDraft({ rate: '' });

    expect(await getBooking()).toMatchObject({ status: 'draft', ratePence: 0 });
  });

  test('saving again replaces the draft', async () => {
    await saveDraft();

    await saveDraft({ level: 'head' });

    expect(await server.listDocuments('bookings')).toMatchObject([{ level: 'head', levelRank: 5 }]);
  });

  test('posting a draft opens it with the posted values', async () => {
    await saveDraft();

    await postBooking({ rate: '19,50' });

    expect(await server.listDocuments('bookings')).toMatchObject([{ status: 'open', ratePence: 1950 }]);
  });

  test('deleting removes the draft', async () => {
    await saveDraft();

    await deleteDraft();

    expect(await getBooking()).toBeUndefined();
  });

  test('deleting a draft that no longer exists succeeds', async () => {
    await expect(deleteDraft()).resolves.toBeUndefined();
  });

  test('a posted booking cannot be saved as a draft', async () => {
    await postBooking();

    await expect(saveDraft()).rejects.toMatchObject({ reason: 'booking_already_posted' });
  });

  test('a posted booking cannot be deleted', async () => {
    await postBooking();

    await expect(deleteDraft()).rejects.toMatchObject({ reason: 'booking_already_posted' });
  });
});

describe('another client', () => {
  let otherClient;

  beforeEach(async () => {
    ({ client: otherClient } = await createClientWithVenue(server, { id: 'other-venue' }));
  });

  test('deletes nothing, and gets the answer for a missing draft', async () => {
    await saveDraft();

    await deleteDraft(otherClient);

    expect(await getBooking()).toMatchObject({ status: 'draft' });
  });

  test('cannot post at the venue', async () => {
    await expect(postBooking({}, otherClient)).rejects.toMatchObject({ reason: 'not_found' });
  });

  test.each([
    ['post', () => postBooking({ venueId: 'other-venue' }, otherClient)],
    ['replace', () => saveDraft({ venueId: 'other-venue' }, otherClient)],
  ])('cannot %s the draft', async (_name, sendRequest) => {
    await saveDraft();

    await expect(sendRequest()).rejects.toMatchObject({ reason: 'not_found' });
  });
});
