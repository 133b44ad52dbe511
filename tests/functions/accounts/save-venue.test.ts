import { buildVenue } from '../../../dev/builders/accounts';
import { buildApplication } from '../../../dev/builders/applications';
import { buildBooking, buildShift } from '../../../dev/builders/bookings';
import { saveDocuments } from '../../../dev/seed/writers/document-writers';
import { saveHire } from '../../../dev/seed/writers/hire-writer';
import { saveVenueContract } from '../../../domain/accounts/contracts';
import { consumeRateLimit } from '../../../functions/src/core/rate-limit';
import { createChef, createClient, createClientWithVenue } from '../../factories/accounts';
import { createBooking } from '../../factories/bookings';
import { buildVenueValues } from '../../factories/clients';
import { readDocuments } from '../../support/database-dump';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
const VENUE_ID = '0a000000-0000-4000-8000-000000000001';

function saveVenue(client, overrides = {}) {
  return server.invokeCallable(saveVenueContract, client, buildVenueValues({ id: VENUE_ID, ...overrides }));
}

function setPostcodePosition(precision) {
  server.gateways.postcodes = {
    findPosition: async (postcode) => ({ postcode, lat: 54.6, lng: -5.93, precision }),
  };
}

describe('position', () => {
  test('is the postcode’s when there is no pin', async () => {
    setPostcodePosition('unit');

    await saveVenue(await createClient(server));

    expect(await server.getDocument('venues', VENUE_ID)).toMatchObject({ lat: 54.6, lng: -5.93 });
  });

  test('is the pin when there is one', async () => {
    setPostcodePosition('district');

    await saveVenue(await createClient(server), { pin: { lat: 54.61, lng: -5.92 } });

    expect(await server.getDocument('venues', VENUE_ID)).toMatchObject({ lat: 54.61, lng: -5.92 });
  });

  test.each(['district', 'area'])('needs a pin at %s precision', async (precision) => {
    setPostcodePosition(precision);

    await expect(saveVenue(await createClient(server))).rejects.toMatchObject({
      reason: 'venue_pin_unconfirmed',
    });
  });

  test('cannot be outside the UK', async () => {
    await expect(
      saveVenue(await createClient(server), { pin: { lat: 40.4, lng: -3.7 } }),
    ).rejects.toMatchObject({
      reason: 'invalid_request',
    });
  });

  test('needs a known postcode', async () => {
    server.gateways.postcodes = { findPosition: async () => null };

    await expect(saveVenue(await createClient(server))).rejects.toMatchObject({
      reason: 'postcode_not_found',
    });
  });
});

test('refuses another client’s venue', async () => {
  await createClientWithVenue(server, { id: VENUE_ID });

  await expect(saveVenue(await createClient(server))).rejects.toMatchObject({ reason: 'not_found' });
});

test('refuses a new venue whose id is not a UUID', async () => {
  await expect(saveVenue(await createClient(server), { id: 'support' })).rejects.toMatchObject({
    reason: 'not_found',
  });
});

test('stores the access details in their normalised form', async () => {
  const access = { contactName: ' Dev ', contactPhone: '020 7946 0321', entryInstructions: 'Ring twice. ' };

  await saveVenue(await createClient(server), { access });

  expect((await server.getDocument('venues', VENUE_ID)).access).toEqual({
    contactName: 'Dev',
    contactPhone: '+442079460321',
    entryInstructions: 'Ring twice.',
  });
});

test('writes nothing for an unchanged venue', async () => {
  const { client, venue } = await createClientWithVenue(server);
  await createBooking(server, venue);
  const storedDocuments = await readDocuments(server.db);

  await saveVenue(client, { ...venue, pin: { lat: venue.lat, lng: venue.lng } });

  expect(await readDocuments(server.db)).toEqual(storedDocuments);
});

test('resumes an interrupted update of the copies when repeated', async () => {
  const { client, venue } = await createClientWithVenue(server);
  const booking = await createBooking(server, venue);
  const editedVenue = await server.saveDocument('venues', { ...venue, name: 'Quince', hasStaleCopies: true });

  await saveVenue(client, { ...editedVenue, pin: { lat: venue.lat, lng: venue.lng } });

  expect((await server.getDocument('bookings', booking.id)).venueName).toBe('Quince');
});

test('refuses the 61st change in an hour', async () => {
  const client = await createClient(server);
  for (let index = 0; index < 60; index++) {
    await consumeRateLimit(server, { name: 'saveVenue', maxCallsPerHour: 60 }, client.id);
  }

  await expect(saveVenue(client)).rejects.toMatchObject({ reason: 'rate_limited' });
});

describe('with 50 venues', () => {
  async function createClientAtLimit() {
    const client = await createClient(server);
    const venues = Array.from({ length: 50 }, (_, index) =>
      buildVenue({ id: `venue-${index}`, clientId: client.id }),
    );
    await saveDocuments(server, 'venues', venues);
    return client;
  }

  test('refuses another', async () => {
    await expect(saveVenue(await createClientAtLimit())).rejects.toMatchObject({
      reason: 'venue_limit_reached',
    });
  });

  test('edits a stored venue whose id is not a UUID', async () => {
    await saveVenue(await createClientAtLimit(), { id: 'venue-7' });

    expect(await server.getDocument('venues', 'venue-7')).toMatchObject({ name: 'The Medlar Room' });
  });
});

describe('an edit', () => {
  /** Hires a chef at `venue`, with one shift for each of `shiftStatuses`, whose id is its index. */
  async function createHire(shiftStatuses = ['scheduled']) {
    const { client, venue } = await createClientWithVenue(server, { id: VENUE_ID });
    const chef = await createChef(server, { id: 'chef' });
    const booking = buildBooking(venue, server.now, { id: 'booking', hiredCount: 1 });
    const shifts = shiftStatuses.map((status, index) =>
      buildShift(booking, chef, { id: String(index), status }),
    );
    await saveHire(server, booking, chef, shifts);
    return { client, venue };
  }

  test.each([
    ['draft', 'The Medlar Room'],
    ['open', 'The Medlar Room'],
    ['filled', 'The Medlar Room'],
    ['in_progress', 'The Medlar Room'],
    ['completed', 'The Copper Larder'],
    ['cancelled', 'The Copper Larder'],
  ])('gives a %s booking the venueName %s', async (status, expectedName) => {
    const { client, venue } = await createClientWithVenue(server, { id: VENUE_ID });
    const booking = await createBooking(server, venue, { status });

    await saveVenue(client);

    expect((await server.getDocument('bookings', booking.id)).venueName).toBe(expectedName);
  });

  test('updates the job on applications', async () => {
    await saveVenue((await createHire()).client);

    expect((await server.getDocument('applications', 'booking_chef')).job).toMatchObject({
      venueName: 'The Medlar Room',
      venueType: 'bistro',
    });
  });

  test('renames the venue in threads', async () => {
    const { client } = await createHire();

    await saveVenue(client);

    expect(await server.getDocument('threads', 'booking_chef')).toMatchObject({
      participantNames: { chef: 'Amara O.', [client.id]: 'The Medlar Room' },
      venueType: 'bistro',
    });
  });

  test('moves the geofence of scheduled shifts only', async () => {
    const { client } = await createHire(['scheduled', 'clocked_in', 'paid']);

    await saveVenue(client, { pin: { lat: 51.512, lng: -0.12 } });

    expect((await server.listDocuments('shifts')).map(({ lat }) => lat)).toEqual([51.512, 51.511, 51.511]);
  });

  test('updates more shifts than one page holds', async () => {
    const { client } = await createHire(Array(205).fill('scheduled'));

    await saveVenue(client);

    expect(await server.listDocuments('shifts', { venueName: 'The Medlar Room' })).toHaveLength(205);
  });

  test('notifies a hired chef of a new address once', async () => {
    const { client } = await createHire();

    await saveVenue(client);
    server.now += 1000;
    await saveVenue(client);

    expect(await server.listDocuments('notifications')).toMatchObject([
      {
        userId: 'chef',
        body: expect.stringMatching(
          /^Chef de partie at The Medlar Room, .* It’s now at 9 Orchard Passage, Covent Garden, WC2R 0EZ\.$/,
        ),
      },
    ]);
  });

  test.each([
    ['applied', null, 1],
    ['withdrawn', 'withdrawn_by_chef', 0],
  ])(
    'an application with status %s and closeReason %s gets %i address notifications',
    async (status, closeReason, count) => {
      const { client, venue } = await createClientWithVenue(server, { id: VENUE_ID });
      const booking = await server.saveDocument('bookings', buildBooking(venue, server.now));
      const chef = await createChef(server);
      await server.saveDocument('applications', buildApplication(booking, chef, { status, closeReason }));

      await saveVenue(client);

      expect(await server.listDocuments('notifications')).toHaveLength(count);
    },
  );

  test('sends no notification when only the name changes', async () => {
    const { client, venue } = await createHire();

    await saveVenue(client, { address: venue.address });

    expect(await server.listDocuments('notifications')).toEqual([]);
  });
});
