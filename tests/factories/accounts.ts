import { buildChefProfile, buildClient, buildUser, buildVenue } from '../../dev/builders/accounts';
import { saveAccount } from '../../dev/builders/save-account';
import { buildSupportThread } from '../../domain/messages/thread';
import { buildBatch, writeDocuments } from '../support/database-dump';

function saveUser(server, user, documentsByPath = {}) {
  if (server.auth) return saveAccount(server, user, buildBatch(server.db, documentsByPath));
  return writeDocuments(server.db, { ...documentsByPath, [`users/${user.id}`]: user });
}

export async function createUser(server, overrides = {}) {
  const user = buildUser(overrides);
  await saveUser(server, user);
  return user;
}

export function createRecruiter(server, overrides = {}) {
  return createUser(server, { role: 'recruiter', ...overrides });
}

/** Writes the account, its support thread and `documentsByPath` in one commit, which is faster than three. */
function saveMember(server, user, name, documentsByPath) {
  const thread = buildSupportThread({ id: user.id, role: user.role, name }, server.now);
  return saveUser(server, user, { [`threads/${thread.id}`]: thread, ...documentsByPath });
}

/** Returns the profile. Its `id` is the uid. */
export async function createChef(server, overrides = {}, userOverrides = {}) {
  const profile = buildChefProfile(overrides);
  const user = buildUser({ id: profile.id, role: 'chef', ...userOverrides });
  await saveMember(server, user, profile.fullName, { [`chefProfiles/${profile.id}`]: profile });
  return profile;
}

/** Returns the client, without a venue. Its `id` is the uid. */
export async function createClient(server, overrides = {}, userOverrides = {}) {
  const client = buildClient(overrides);
  const user = buildUser({ id: client.id, role: 'client', ...userOverrides });
  await saveMember(server, user, client.businessName, { [`clients/${client.id}`]: client });
  return client;
}

export function createVenue(server, client, overrides = {}) {
  return server.saveDocument('venues', buildVenue({ clientId: client.id, ...overrides }));
}

export async function createClientWithVenue(server, venueOverrides = {}) {
  const client = await createClient(server);
  return { client, venue: await createVenue(server, client, venueOverrides) };
}
