import { saveDocuments } from '../../../dev/seed/writers/document-writers';
import { getSignInCodeReference } from '../../../functions/src/auth/sign-in-codes';
import { refreshPublicChefProfile } from '../../../functions/src/chefs/public-profile';
import { syncChefName } from '../../../functions/src/chefs/sync-chef-name';
import { alertMatchingChefs } from '../../../functions/src/matching/alert-matching-chefs';
import { deliverMessage } from '../../../functions/src/messages/deliver-message';
import {
  BOOKING_IDS,
  CHEF,
  CLIENT,
  PASSPORT_ID,
  requestDeletionAfterSupportChat,
} from '../../factories/full-history';
import { listCollection } from '../../support/database-dump';
import { readState } from '../../support/server-state';
import { setUpTestServer } from '../../support/test-server';
import { completeDeletion, getRecordedDeletion, restoreState } from './recorded-deletion';

const server = setUpTestServer({ usesAuth: true });
/** Each has its own project, so that interrupted deletions can be repeated concurrently. */
const workerServers = Array.from({ length: 6 }, () =>
  setUpTestServer({ isClearedBeforeEach: false, usesAuth: true }),
);
let deletion;

function selectDeletion(user) {
  beforeEach(async () => {
    deletion = await getRecordedDeletion(server, user);
  });
}

const omitCollections = ({ documents }, ...collectionIds) =>
  Object.entries(documents).filter(([path]) => !collectionIds.includes(path.split('/')[0]));
const formatRetainUntil = ({ retainUntil }) => retainUntil.toDate().toISOString();

/** Returns, for each search term, the top-level collections in which any document contains it. */
function searchDocuments({ documents }, terms) {
  const findCollections = (term) =>
    Object.entries(documents)
      .filter((document) => JSON.stringify(document).includes(term))
      .map(([path]) => path.split('/')[0]);
  return Object.fromEntries(terms.map((term) => [term, [...new Set(findCollections(term))].sort()]));
}

/** Each term must be stored before the deletion, so that an empty result shows that it was removed. */
function expectRemainingTerms(expectedCollections) {
  const terms = Object.keys(expectedCollections);
  expect(Object.values(searchDocuments(deletion.before, terms))).not.toContainEqual([]);
  expect(searchDocuments(deletion.after, terms)).toEqual(expectedCollections);
}

describe('a deleted chef', () => {
  selectDeletion(CHEF);

  test('appears only by name, and only in pay records', () => {
    const { lat, lng } = deletion.before.documents['chefProfiles/chef'];

    expectRemainingTerms({
      Ysolde: ['invoices', 'payStatements'],
      Quennell: ['payStatements'],
      'ysolde.q@example.com': [],
      900987: [],
      'E8 3PH': [],
      [lat]: [],
      [lng]: [],
      51.511234: [],
      'chef-token': [],
      ciphertext: [],
    });
  });

  test('is referred to only by retained and anonymised records', () => {
    expectRemainingTerms({
      '"chefId":"chef"': ['applications', 'documents', 'payStatements', 'shifts'],
      '"userId":"chef"': [],
      'users/chef': [],
      'Profiles/chef': [],
      support_chef: [],
    });
  });

  test('keeps only right-to-work evidence, for 2 years', () => {
    const documents = Object.entries(deletion.after.documents).filter(([path]) =>
      path.startsWith('documents/'),
    );

    expect(Object.fromEntries(documents.map(([path, data]) => [path, formatRetainUntil(data)]))).toEqual({
      [`documents/${PASSPORT_ID}`]: '2029-01-11T23:00:00.000Z',
      [`documents/${PASSPORT_ID}/files/photo`]: '2029-01-11T23:00:00.000Z',
    });
  });

  test('no longer counts as an applicant', () => {
    expect(deletion.after.documents[`bookings/${BOOKING_IDS.pending}`]).toMatchObject({
      status: 'open',
      pendingApplicantCount: 0,
    });
  });

  test('leaves the client a closed thread', () => {
    expect(deletion.after.documents[`threads/${BOOKING_IDS.worked}_chef`]).toMatchObject({
      participantIds: ['client'],
      participantNames: { chef: 'Former chef', client: 'The Medlar Room' },
    });
  });

  test('loses more notifications than one page holds', async () => {
    await restoreState(server, deletion.before);
    const notifications = Array.from({ length: 205 }, (_, index) => ({
      id: `alert-${index}`,
      userId: 'chef',
    }));
    await saveDocuments(server, 'notifications', notifications);

    await completeDeletion(server, CHEF);

    expect(await server.listDocuments('notifications', { userId: 'chef' })).toEqual([]);
  });
});

describe('a deleted client', () => {
  selectDeletion(CLIENT);

  test('appears only in pay records and in the address of past work', () => {
    expectRemainingTerms({
      Zofia: [],
      Brandreth: [],
      'zofia.b@example.com': [],
      'ledger@quincetree.example': [],
      900456: [],
      'client-token': [],
      'Quince Tree': ['invoices'],
      'M1 1AE': ['invoices'],
      Medlar: ['invoices', 'payStatements'],
      'Orchard Passage': ['bookings', 'shifts'],
      51.5111: ['bookings', 'shifts'],
    });
  });

  test('has no draft and no active booking', () => {
    expect(listCollection(deletion.after.documents, 'bookings')).toMatchObject([
      { id: BOOKING_IDS.pending, status: 'cancelled', acceptsApplications: false },
      { id: BOOKING_IDS.withdrawn, status: 'cancelled', acceptsApplications: false },
      { id: BOOKING_IDS.worked, status: 'completed', acceptsApplications: false },
    ]);
  });

  test('leaves no invitation', () => {
    expect(listCollection(deletion.before.documents, 'invitations')).toHaveLength(3);
    expect(listCollection(deletion.after.documents, 'invitations')).toEqual([]);
  });

  test('leaves the chef’s scores', () => {
    expect(listCollection(deletion.after.documents, 'ratings')).toMatchObject([
      { chefId: 'chef', performance: 5 },
    ]);
  });
});

describe('deleting the client after the chef', () => {
  selectDeletion(CHEF);

  async function deleteClientLater() {
    await restoreState(server, { ...deletion.after, now: Date.parse('2028-06-01') });
    await requestDeletionAfterSupportChat(server, CLIENT);
    await completeDeletion(server, CLIENT);
    return readState(server);
  }

  test('removes them from a thread whose application is gone', async () => {
    const state = await deleteClientLater();

    expect(state.documents[`threads/${BOOKING_IDS.withdrawn}_chef`]).toMatchObject({ participantIds: [] });
    expect(searchDocuments(state, ['Medlar'])).toEqual({ Medlar: ['invoices', 'payStatements'] });
  });

  test('does not extend the retention of shared records', async () => {
    const invoices = listCollection((await deleteClientLater()).documents, 'invoices');

    expect(invoices.map(formatRetainUntil)).toEqual(['2033-01-11T23:00:00.000Z']);
  });
});

describe.each([CHEF, CLIENT])('deleting a $role', (user) => {
  selectDeletion(user);

  test.each(['payStatements', 'invoices'])('keeps %s for 6 years', (collectionId) => {
    expect(listCollection(deletion.after.documents, collectionId).map(formatRetainUntil)).toEqual([
      '2033-01-11T23:00:00.000Z',
    ]);
  });

  test('removes the sign-in and its code', () => {
    expect(deletion.after.authUsers.map(({ uid }) => uid)).not.toContain(user.id);
    expect(deletion.after.documents[getSignInCodeReference(server, user.email).path]).toBeUndefined();
  });

  test('is logged and emailed once when repeated', async () => {
    await restoreState(server, deletion.after);

    await completeDeletion(server, user);

    expect(await server.listDocuments('auditLog', { action: 'account_deleted' })).toMatchObject([
      { actorId: 'recruiter', targetId: user.id },
    ]);
    expect([...deletion.sentMails, ...server.gateways.mail.sentMails]).toMatchObject([{ to: user.email }]);
  });

  test('is not undone by late triggers', async () => {
    const { 'chefProfiles/chef': profile, [`bookings/${BOOKING_IDS.pending}`]: booking } =
      deletion.before.documents;
    await restoreState(server, deletion.after);

    await syncChefName({ before: { ...profile, fullName: 'Old Name' }, after: profile }, server);
    await refreshPublicChefProfile(server, CHEF.id);
    await alertMatchingChefs({ after: booking }, server);
    for (const threadId of [`${BOOKING_IDS.worked}_chef`, `support_${user.id}`]) {
      await deliverMessage({ params: { threadId, messageId: `${threadId}-${user.id}` } }, server);
    }

    // The alert trigger records the closure of the booking in `alertRuns`, which holds no personal data.
    expect(omitCollections(await readState(server), 'alertRuns')).toEqual(
      omitCollections(deletion.after, 'alertRuns'),
    );
  });

  /** Audit entries have random ids, so they are compared by count. */
  function summarizeState(state) {
    const documentCount = Object.keys(state.documents).length;
    return {
      otherDocuments: omitCollections(state, 'auditLog', 'rateLimits'),
      documentCount,
      authUsers: state.authUsers,
    };
  }

  test('gives the same result when it stops after any write and is repeated', async () => {
    const remainingStates = deletion.writeStates.values();
    const outcomes = [];

    await Promise.all(
      workerServers.map(async (workerServer) => {
        for (const state of remainingStates) {
          await restoreState(workerServer, state);
          await completeDeletion(workerServer, user);
          outcomes.push(summarizeState(await readState(workerServer)));
        }
      }),
    );

    expect(outcomes.length).toBeGreaterThan(20);
    for (const outcome of outcomes) expect(outcome).toEqual(summarizeState(deletion.after));
  }, 300_000);
});
