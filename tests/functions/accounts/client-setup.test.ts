import { completeClientSetupContract, updateBusinessContract } from '../../../domain/accounts/contracts';
import { createClient, createClientWithVenue, createUser } from '../../factories/accounts';
import { buildBusinessValues, buildVenueValues } from '../../factories/clients';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

function createNewClient() {
  return createUser(server, { id: 'zofia', role: 'client', phone: null, hasCompletedSetup: false });
}

function completeSetup(user, { business = {}, venues = [buildVenueValues()] } = {}) {
  return server.invokeCallable(completeClientSetupContract, user, {
    business: buildBusinessValues(business),
    venues,
  });
}

describe('completeClientSetup', () => {
  test('stores the business in its normalised form', async () => {
    await completeSetup(await createNewClient(), { business: { billingEmail: ' Ledger@Quince.example ' } });

    expect(await server.getDocument('clients', 'zofia')).toEqual({
      id: 'zofia',
      ownerUserId: 'zofia',
      businessName: 'Quince Tree Ltd',
      contactName: 'Zofia Brandreth',
      billingEmail: 'ledger@quince.example',
      billingAddress: '7 Counting House Yard',
      billingTown: 'Manchester',
      billingPostcode: 'M1 1AE',
    });
  });

  test('stores the phone number and marks setup as complete', async () => {
    await completeSetup(await createNewClient());

    expect(await server.getDocument('users', 'zofia')).toMatchObject({
      phone: '+447700900456',
      hasCompletedSetup: true,
    });
  });

  test('opens the support thread', async () => {
    await completeSetup(await createNewClient());

    expect(await server.getDocument('threads', 'support_zofia')).toMatchObject({
      participantNames: { zofia: 'Quince Tree Ltd' },
    });
  });

  test('creates every venue', async () => {
    const venues = [buildVenueValues(), buildVenueValues({ postcode: 'E8 3PH' })];

    await completeSetup(await createNewClient(), { venues });

    const storedVenues = await server.listDocuments('venues', { clientId: 'zofia' });
    expect(storedVenues.map(({ postcode }) => postcode).sort()).toEqual(['E8 3PH', 'WC2R 0EZ']);
  });

  test('requires a venue', async () => {
    await expect(completeSetup(await createNewClient(), { venues: [] })).rejects.toMatchObject({
      reason: 'invalid_request',
    });
  });

  test('refuses a venue id that is not a UUID', async () => {
    await expect(
      completeSetup(await createNewClient(), { venues: [buildVenueValues({ id: 'support' })] }),
    ).rejects.toMatchObject({ reason: 'invalid_request' });
  });

  test('accepts a repeat with the same values', async () => {
    const user = await createNewClient();
    const venues = [buildVenueValues()];
    await completeSetup(user, { venues });

    await expect(completeSetup(user, { venues })).resolves.toBeUndefined();
  });

  test('refuses a repeat with another venue', async () => {
    const user = await createNewClient();
    await completeSetup(user);

    await expect(completeSetup(user)).rejects.toMatchObject({ reason: 'setup_already_saved' });
  });

  test('refuses the id of another client’s venue', async () => {
    const { venue } = await createClientWithVenue(server);

    await expect(
      completeSetup(await createNewClient(), { venues: [buildVenueValues({ id: venue.id })] }),
    ).rejects.toMatchObject({ reason: 'not_found' });
  });
});

describe('updateBusiness', () => {
  test('replaces the business details and the phone number', async () => {
    const client = await createClient(server);

    await server.invokeCallable(updateBusinessContract, client, buildBusinessValues());

    expect(await server.getDocument('clients', client.id)).toMatchObject({ contactName: 'Zofia Brandreth' });
    expect(await server.getDocument('users', client.id)).toMatchObject({ phone: '+447700900456' });
  });

  test('renames the support thread', async () => {
    const client = await createClient(server, { id: 'zofia' });

    await server.invokeCallable(updateBusinessContract, client, buildBusinessValues());

    expect((await server.getDocument('threads', 'support_zofia')).participantNames).toEqual({
      zofia: 'Quince Tree Ltd',
    });
  });

  test('refuses before setup', async () => {
    await expect(
      server.invokeCallable(updateBusinessContract, await createNewClient(), buildBusinessValues()),
    ).rejects.toMatchObject({ reason: 'not_found' });
  });
});
