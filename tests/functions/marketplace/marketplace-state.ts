import { dirname } from 'node:path/posix';

import { WriteBatch } from 'firebase-admin/firestore';

import { createClient, createRecruiter, createVenue } from '../../factories/accounts';
import { createChefWithBank } from '../../factories/pay';
import { listCollection, readDocuments } from '../../support/database-dump';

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

/** Starts recording the documents that are written. Transactions also write through a `WriteBatch`. */
export function spyOnWrites() {
  const spies = ['create', 'set', 'update', 'delete'].map((name) => jest.spyOn(WriteBatch.prototype, name));

  /** Returns the path of each document that a write has named since the previous call. */
  return function takeWrittenPaths() {
    const paths = spies.flatMap(({ mock }) => mock.calls.map(([reference]) => reference.path));
    for (const spy of spies) spy.mockClear();
    return [...new Set(paths)];
  };
}

const isInState = (path) => COLLECTION_NAMES.includes(dirname(path));

/** Returns `documents` with `writtenPaths` read again. The order of creation is kept, because `findCover` ids are random. */
async function refreshDocuments(db, documents, writtenPaths) {
  const paths = writtenPaths.filter(isInState).sort();
  if (paths.length === 0) return documents;
  const refreshedDocuments = { ...documents };
  for (const snapshot of await db.getAll(...paths.map((path) => db.doc(path)))) {
    if (snapshot.exists) refreshedDocuments[snapshot.ref.path] = snapshot.data();
    else delete refreshedDocuments[snapshot.ref.path];
  }
  return refreshedDocuments;
}

/** Returns the documents of each name in `COLLECTION_NAMES`, from `documents`, which has them by path. */
function groupByCollection(documents) {
  return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, listCollection(documents, name)]));
}

/** Returns the documents by collection name, with the time and `acceptedCalls`, the calls that succeeded. */
export async function readMarketplaceState(server, writtenPaths, acceptedCalls, previousState) {
  const documents = await refreshDocuments(server.db, previousState?.documents ?? {}, writtenPaths);
  return { ...groupByCollection(documents), documents, now: server.now, acceptedCalls: [...acceptedCalls] };
}

/** Fails if `spyOnWrites` missed a write, which would have hidden it from the invariants. */
export async function expectCurrentState(server, state) {
  const entries = Object.entries(await readDocuments(server.db));
  expect(state.documents).toEqual(Object.fromEntries(entries.filter(([path]) => isInState(path))));
}

/** Lists the requests of the accepted calls of `callableName`, oldest first. */
export function listAcceptedRequests({ acceptedCalls }, callableName) {
  return acceptedCalls.filter(({ name }) => name === callableName).map(({ request }) => request);
}
