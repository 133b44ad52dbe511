import { buildChefProfile, buildClient, buildUser, buildVenue } from '../../dev/builders/accounts';
import { saveAccount } from '../../dev/builders/save-account';
import { buildSupportThread } from '../../domain/messages/thread';

export async function createUser(server, overrides = {}) {
  const user = buildUser(overrides);
  await saveAccount(server, user);
  return user;
}

export function createRecruiter(server, overrides = {}) {
  return createUser(server, { role: 'recruiter', ...overrides });
}

/** Returns the profile. Its `id` is the uid. */
export async function createChef(server, overrides = {}, userOverrides = {}) {
  const profile = buildChefProfile(overrides);
  await createUser(server, { id: profile.id, role: 'chef', ...userOverrides });
  await server.saveDocument(
    'threads',
    buildSupportThread({ id: profile.id, role: 'chef', name: profile.fullName }, server.now),
  );
  return server.saveDocument('chefProfiles', profile);
}

/** Returns the client, without a venue. Its `id` is the uid. */
export async function createClient(server, overrides = {}, userOverrides = {}) {
  const client = buildClient(overrides);
  await createUser(server, { id: client.id, role: 'client', ...userOverrides });
  await server.saveDocument(
    'threads',
    buildSupportThread({ id: client.id, role: 'client', name: client.businessName }, server.now),
  );
  return server.saveDocument('clients', client);
}

export function createVenue(server, client, overrides = {}) {
  return server.saveDocument('venues', buildVenue({ clientId: client.id, ...overrides }));
}

export async function createClientWithVenue(server, venueOverrides = {}) {
  const client = await createClient(server);
  return { client, venue: await createVenue(server, client, venueOverrides) };
}
