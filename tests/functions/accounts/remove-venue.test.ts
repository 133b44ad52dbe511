import { removeVenueContract } from '../../../domain/accounts/contracts';
import { postBookingContract } from '../../../domain/bookings/contracts';
import { createClient, createClientWithVenue, createVenue } from '../../factories/accounts';
import { buildBookingRequest } from '../../factories/booking-requests';
import { createBooking } from '../../factories/bookings';
import { expectRefusal } from '../../factories/hiring';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
let client;
let venue;

beforeEach(async () => {
  ({ client, venue } = await createClientWithVenue(server, { id: 'venue' }));
});

const removeVenue = (caller = client) =>
  server.invokeCallable(removeVenueContract, caller, { venueId: 'venue' });

test('removes a venue while another venue has an open booking', async () => {
  await createBooking(server, await createVenue(server, client, { id: 'other-venue' }));

  await removeVenue();

  expect(await server.listDocuments('venues')).toMatchObject([{ id: 'other-venue' }]);
});

test.each(['completed', 'cancelled'])('keeps the venue copy of a %s booking', async (status) => {
  await createBooking(server, venue, { status });

  await removeVenue();

  expect(await server.listDocuments('bookings')).toMatchObject([{ venueName: 'The Copper Larder' }]);
});

test.each([
  ['open', 'venue_has_bookings'],
  ['filled', 'venue_has_bookings'],
  ['in_progress', 'venue_has_bookings'],
  ['draft', 'venue_has_drafts'],
])('refuses a venue whose booking has status %s with %s', async (status, reason) => {
  await createBooking(server, venue, { status });

  await expectRefusal(removeVenue(), reason);
});

test('answers for another client’s venue as for a missing one, and keeps it', async () => {
  await removeVenue(await createClient(server));

  expect(await server.listDocuments('venues')).toMatchObject([{ id: 'venue' }]);
});

test('succeeds when repeated', async () => {
  await removeVenue();

  await expect(removeVenue()).resolves.toBeUndefined();
});

test('allows only one of a removal and a simultaneous post', async () => {
  const results = await Promise.allSettled([
    removeVenue(),
    server.invokeCallable(postBookingContract, client, buildBookingRequest()),
  ]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});
