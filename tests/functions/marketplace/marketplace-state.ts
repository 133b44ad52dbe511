import { createClient, createRecruiter, createVenue } from '../../factories/accounts';
import { createChefWithBank } from '../../factories/pay';

export const CHEF_IDS = ['chef1', 'chef2', 'chef3'];
export const CLIENT_IDS = ['client1', 'client2'];
export const RECRUITER_ID = 'recruiter';

const COLLECTION_NAMES = [
  'users',
  'chefProfiles',
  'bookings',
  'applications',
  'shifts',
  'adjustments',
  'payStatements',
  'invoices',
];

/** Each client's venue has the client's id. */
export function createParticipants(server) {
  return Promise.all([
    createRecruiter(server, { id: RECRUITER_ID }),
    ...CHEF_IDS.map((id) => createChefWithBank(server, { id })),
    ...CLIENT_IDS.map(async (id) => createVenue(server, await createClient(server, { id }), { id })),
  ]);
}

/** `findCover` generates random ids, so only the order of creation is the same in every run of a seed. */
function sortByCreation(documents, previousDocuments = []) {
  const ids = [...previousDocuments, ...documents].map(({ id }) => id);
  return documents.sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id));
}

/** Returns the documents by collection name, with the time and `acceptedCalls`, the calls that succeeded. */
export async function readMarketplaceState(server, acceptedCalls, previousState = {}) {
  const entries = await Promise.all(
    COLLECTION_NAMES.map(async (name) => [
      name,
      sortByCreation(await server.listDocuments(name), previousState[name]),
    ]),
  );
  return { ...Object.fromEntries(entries), now: server.now, acceptedCalls: [...acceptedCalls] };
}

/** Lists the requests of the accepted calls of `callableName`, oldest first. */
export function listAcceptedRequests({ acceptedCalls }, callableName) {
  return acceptedCalls.filter(({ name }) => name === callableName).map(({ request }) => request);
}
