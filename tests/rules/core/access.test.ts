import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { setUpRules } from '../../support/test-rules';

const { saveDocuments, listAllowedActors } = setUpRules();

const SHARED = { chefId: 'chef', clientId: 'client' };
const OPEN_BOOKING = { clientId: 'client', status: 'open', acceptsApplications: true };

/** Documents that only the server writes, with everyone who can read each. */
const SERVER_DOCUMENTS = [
  ['people/chef', { name: 'Amara Okafor' }, ['recruiter']],
  ['chefProfiles/chef', { verification: 'pending' }, ['chef', 'recruiter']],
  ['publicChefProfiles/chef', { ratingAvg: 4 }, ['chef', 'client', 'otherClient', 'recruiter']],
  ['documents/passport', { chefId: 'chef' }, ['chef', 'recruiter']],
  ['documents/passport/files/photo', { chefId: 'chef' }, ['chef', 'recruiter']],
  ['clients/client', { ownerUserId: 'client' }, ['client', 'recruiter']],
  ['venues/venue', { clientId: 'client' }, ['client', 'recruiter']],
  ['bookings/open', OPEN_BOOKING, ['chef', 'otherChef', 'client', 'recruiter']],
  [
    'bookings/filled',
    { ...OPEN_BOOKING, status: 'filled', acceptsApplications: false },
    ['chef', 'otherChef', 'client', 'recruiter'],
  ],
  [
    'bookings/draft',
    { ...OPEN_BOOKING, status: 'draft', acceptsApplications: false },
    ['client', 'recruiter'],
  ],
  ['applications/open_chef', SHARED, ['chef', 'client', 'recruiter']],
  ['interviews/open_chef', SHARED, ['client', 'recruiter']],
  ['invitations/from-client', { ...SHARED, isFromClient: true }, ['chef', 'client', 'recruiter']],
  ['invitations/from-staff', { ...SHARED, isFromClient: false }, ['chef', 'recruiter']],
  ['alertRuns/open', { alertedCount: 14 }, ['recruiter']],
  ['unfilledNotices/open', { isSent: false }, []],
  ['shifts/shift', SHARED, ['chef', 'client', 'recruiter']],
  ['ratings/shift', SHARED, ['chef', 'client', 'recruiter']],
  ['payStatements/statement', { chefId: 'chef' }, ['chef', 'recruiter']],
  ['invoices/invoice', { clientId: 'client' }, ['client', 'recruiter']],
  ['bookingFees/open', { clientId: 'client' }, ['client', 'recruiter']],
  ['adjustments/id_chef', { ...SHARED, partyId: 'chef' }, ['chef', 'recruiter']],
  ['adjustments/id_client', { ...SHARED, partyId: 'client' }, ['client', 'recruiter']],
  ['payRunBatches/run_0', { payRunId: 'run' }, []],
  ['payRuns/run', { weekStart: '2027-01-04' }, ['recruiter']],
  ['auditLog/entry', { actorId: 'recruiter' }, ['recruiter']],
  ['signInCodes/code', { codeHash: 'hash' }, []],
  ['bankAccounts/account', { chefId: 'chef' }, []],
  ['clockEvents/event', SHARED, []],
  ['counters/invoices', { value: 1 }, []],
];

describe.each(SERVER_DOCUMENTS)('%s', (path, data, expectedReaders) => {
  test(`is readable by exactly: ${expectedReaders.join(', ') || 'nobody'}`, async () => {
    await saveDocuments({ [path]: data });

    expect(await listAllowedActors((db) => getDocFromServer(doc(db, path)))).toEqual(expectedReaders);
  });

  test('cannot be created', async () => {
    expect(await listAllowedActors((db) => setDoc(doc(db, path), data))).toEqual([]);
  });

  test('cannot be updated', async () => {
    await saveDocuments({ [path]: data });

    expect(
      await listAllowedActors((db) => updateDoc(doc(db, path), { status: 'paid', verification: 'verified' })),
    ).toEqual([]);
  });

  test('cannot be deleted', async () => {
    await saveDocuments({ [path]: data });

    expect(await listAllowedActors((db) => deleteDoc(doc(db, path)))).toEqual([]);
  });
});

test.each([
  'users',
  'people',
  'chefProfiles',
  'publicChefProfiles',
  'documents',
  'clients',
  'venues',
  'bookings',
  'applications',
  'interviews',
  'shifts',
  'ratings',
  'payStatements',
  'invoices',
])('only staff can list all of %s', async (name) => {
  expect(await listAllowedActors((db) => getDocsFromServer(collection(db, name)))).toEqual(['recruiter']);
});

test.each([
  ['bookings', 'acceptsApplications', true, ['chef', 'otherChef', 'recruiter']],
  ['bookings', 'clientId', 'client', ['client', 'recruiter']],
  ['applications', 'chefId', 'chef', ['chef', 'recruiter']],
  ['applications', 'bookingId', 'open', ['recruiter']],
  ['interviews', 'chefId', 'chef', ['recruiter']],
  ['shifts', 'clientId', 'client', ['client', 'recruiter']],
  ['notifications', 'userId', 'chef', ['chef']],
])('%s where %s is %s can be listed by exactly %j', async (name, field, value, expectedReaders) => {
  const listMatches = (db) => getDocsFromServer(query(collection(db, name), where(field, '==', value)));

  expect(await listAllowedActors(listMatches)).toEqual(expectedReaders);
});
