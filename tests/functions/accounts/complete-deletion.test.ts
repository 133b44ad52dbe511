import { WriteBatch } from 'firebase-admin/firestore';

import { saveAccount } from '../../../dev/builders/save-account';
import { saveDocuments } from '../../../dev/seed/writers';
import { clearEmulators } from '../../../dev/stack/emulator-api';
import { completeDeletionContract } from '../../../domain/callables/accounts';
import { getSignInCodeReference } from '../../../functions/src/auth/sign-in-codes';
import { refreshPublicChefProfile } from '../../../functions/src/chefs/public-profile';
import { syncChefName } from '../../../functions/src/chefs/sync-chef-name';
import { alertMatchingChefs } from '../../../functions/src/matching/alert-matching-chefs';
import { deliverMessage } from '../../../functions/src/messages/deliver-message';
import {
  CHEF,
  CLIENT,
  createFullHistory,
  RECRUITER,
  requestDeletionAfterSupportChat,
} from '../../factories/full-history';
import { listCollectionIds, readDocuments, writeDocuments } from '../../support/database-dump';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

/** The history takes seconds to build, so it is built once and copied into each test. */
let history;

async function restoreHistory() {
  if (!history) {
    await createFullHistory(server);
    const collectionIds = await listCollectionIds(server.db);
    history = { collectionIds, documents: await readDocuments(server.db, collectionIds), now: server.now };
  }
  server.now = history.now;
  await writeDocuments(server.db, history.documents);
  for (const { id } of [CHEF, CLIENT, RECRUITER]) await saveAccount(server, history.documents[`users/${id}`]);
}

const completeDeletion = (user) => server.call(completeDeletionContract, RECRUITER, { userId: user.id });
const readDatabase = () => readDocuments(server.db, history.collectionIds);

async function deleteAccount(user) {
  await requestDeletionAfterSupportChat(server, user);
  await completeDeletion(user);
}

/** Returns, for each search term, the top-level collections in which any document contains it. */
async function searchDatabase(terms) {
  const documents = Object.entries(await readDatabase());
  const findCollections = (term) =>
    documents
      .filter((document) => JSON.stringify(document).includes(term))
      .map(([path]) => path.split('/')[0]);
  return Object.fromEntries(terms.map((term) => [term, [...new Set(findCollections(term))].sort()]));
}

beforeEach(restoreHistory);
afterEach(() => jest.restoreAllMocks());

describe('a deleted chef', () => {
  test('appears only by name, and only in pay records', async () => {
    const { lat, lng } = history.documents['chefProfiles/chef'];
    const expectedCollections = {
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
    };
    await requestDeletionAfterSupportChat(server, CHEF);
    expect(Object.values(await searchDatabase(Object.keys(expectedCollections)))).not.toContainEqual([]);

    await completeDeletion(CHEF);

    expect(await searchDatabase(Object.keys(expectedCollections))).toEqual(expectedCollections);
  });

  test('is referred to only by retained and anonymised records', async () => {
    await deleteAccount(CHEF);

    expect(
      await searchDatabase(['"chefId":"chef"', '"userId":"chef"', 'users/chef', 'Profiles/chef']),
    ).toEqual({
      '"chefId":"chef"': ['applications', 'documents', 'payStatements', 'shifts'],
      '"userId":"chef"': [],
      'users/chef': [],
      'Profiles/chef': [],
    });
  });

  test('keeps only right-to-work evidence, for 2 years', async () => {
    await deleteAccount(CHEF);

    const documents = Object.entries(await readDocuments(server.db, ['documents', 'files']));
    expect(documents.map(([path, { retainUntil }]) => [path, retainUntil.toDate().toISOString()])).toEqual([
      ['documents/passport', '2029-01-11T23:00:00.000Z'],
      ['documents/passport/files/photo', '2029-01-11T23:00:00.000Z'],
    ]);
  });

  test('no longer counts as an applicant', async () => {
    await deleteAccount(CHEF);

    expect(await server.getDocument('bookings', 'pending')).toMatchObject({
      status: 'open',
      pendingApplicantCount: 0,
    });
  });

  test('leaves the client a closed thread', async () => {
    await deleteAccount(CHEF);

    expect(await server.getDocument('threads', 'worked_chef')).toMatchObject({
      participantIds: ['client'],
      participantNames: { chef: 'Former chef', client: 'The Medlar Room' },
    });
  });

  test('loses more notifications than one page holds', async () => {
    const notifications = Array.from({ length: 205 }, (_, index) => ({
      id: `alert-${index}`,
      userId: 'chef',
    }));
    await saveDocuments(server, 'notifications', notifications);

    await deleteAccount(CHEF);

    expect(await server.listDocuments('notifications', { userId: 'chef' })).toEqual([]);
  });
});

describe('a deleted client', () => {
  test('appears only in pay records and in the address of past work', async () => {
    const expectedCollections = {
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
    };
    await requestDeletionAfterSupportChat(server, CLIENT);
    expect(Object.values(await searchDatabase(Object.keys(expectedCollections)))).not.toContainEqual([]);

    await completeDeletion(CLIENT);

    expect(await searchDatabase(Object.keys(expectedCollections))).toEqual(expectedCollections);
  });

  test('is removed from a thread whose application the chef’s deletion removed', async () => {
    await deleteAccount(CHEF);

    await deleteAccount(CLIENT);

    expect(await server.getDocument('threads', 'withdrawn_chef')).toMatchObject({ participantIds: [] });
    expect(await searchDatabase(['Medlar'])).toEqual({ Medlar: ['invoices', 'payStatements'] });
  });

  test('has no draft and no active booking', async () => {
    await deleteAccount(CLIENT);

    expect(await server.listDocuments('bookings')).toMatchObject([
      { id: 'pending', status: 'cancelled', acceptsApplications: false },
      { id: 'withdrawn', status: 'cancelled', acceptsApplications: false },
      { id: 'worked', status: 'completed', acceptsApplications: false },
    ]);
  });

  test('leaves the chef’s rating', async () => {
    await deleteAccount(CLIENT);

    expect(await server.listDocuments('ratings')).toMatchObject([{ chefId: 'chef', performance: 5 }]);
  });
});

test('a second party’s deletion does not extend the retention of shared records', async () => {
  await deleteAccount(CHEF);

  server.now = Date.parse('2028-06-01');
  await deleteAccount(CLIENT);

  const [invoice] = await server.listDocuments('invoices');
  expect(invoice.retainUntil.toDate().toISOString()).toBe('2033-01-11T23:00:00.000Z');
});

describe.each([CHEF, CLIENT])('deleting a $role', (user) => {
  test('keeps the statement and the invoice for 6 years', async () => {
    await deleteAccount(user);

    const records = Object.values(await readDocuments(server.db, ['payStatements', 'invoices']));
    expect(records.map(({ retainUntil }) => retainUntil.toDate().toISOString())).toEqual([
      '2033-01-11T23:00:00.000Z',
      '2033-01-11T23:00:00.000Z',
    ]);
  });

  test('removes the sign-in and its code', async () => {
    await deleteAccount(user);

    await expect(server.auth.getUser(user.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
    expect((await getSignInCodeReference(server, user.email).get()).exists).toBe(false);
  });

  test('is logged and emailed once when repeated', async () => {
    await deleteAccount(user);

    await completeDeletion(user);

    expect(await server.listDocuments('auditLog', { action: 'account_deleted' })).toMatchObject([
      { actorId: 'recruiter', targetId: user.id },
    ]);
    expect(server.gateways.mail.sentMails).toMatchObject([{ to: user.email }]);
  });

  test('is not undone by late triggers', async () => {
    const { 'chefProfiles/chef': profile, 'bookings/pending': booking } = history.documents;
    await deleteAccount(user);
    const expectedDocuments = await readDatabase();

    await syncChefName({ before: { ...profile, fullName: 'Old Name' }, after: profile }, server);
    await refreshPublicChefProfile(server, CHEF.id);
    await alertMatchingChefs({ after: booking }, server);
    for (const threadId of ['worked_chef', `support_${user.id}`]) {
      await deliverMessage({ params: { threadId, messageId: `${threadId}-${user.id}` } }, server);
    }

    expect(await readDatabase()).toEqual(expectedDocuments);
  });

  /** Makes every Firestore and Auth write after the first `allowedWriteCount` fail, as if the process had stopped. */
  function failWritesAfter(allowedWriteCount) {
    const writeMethods = [
      [WriteBatch.prototype, 'commit'],
      [server.db, 'runTransaction'],
      [server.auth, 'updateUser'],
      [server.auth, 'deleteUser'],
    ];
    let writeCount = 0;
    for (const [target, methodName] of writeMethods) {
      const write = target[methodName];
      jest.spyOn(target, methodName).mockImplementation(function (...writeArguments) {
        writeCount += 1;
        return writeCount > allowedWriteCount
          ? Promise.reject(new Error('Interrupted'))
          : write.apply(this, writeArguments);
      });
    }
  }

  /** Audit entries have random ids, so they are compared by count. */
  async function readOutcome() {
    const documents = Object.entries(await readDatabase());
    const otherDocuments = documents.filter(([path]) => !path.startsWith('auditLog/'));
    const { users } = await server.auth.listUsers();
    return { otherDocuments, documentCount: documents.length, uids: users.map(({ uid }) => uid).sort() };
  }

  test('gives the same result when it is interrupted at any write and repeated', async () => {
    await requestDeletionAfterSupportChat(server, user);
    const requestedDocuments = await readDatabase();
    await completeDeletion(user);
    const expectedOutcome = await readOutcome();

    let wasInterrupted = true;
    let allowedWriteCount = 0;
    for (; wasInterrupted; allowedWriteCount += 1) {
      await clearEmulators(server.projectId);
      await writeDocuments(server.db, requestedDocuments);
      for (const { id } of [CHEF, CLIENT, RECRUITER])
        await saveAccount(server, requestedDocuments[`users/${id}`]);
      failWritesAfter(allowedWriteCount);
      wasInterrupted = await completeDeletion(user).then(
        () => false,
        () => true,
      );
      jest.restoreAllMocks();

      await completeDeletion(user);

      expect(await readOutcome()).toEqual(expectedOutcome);
    }
    expect(allowedWriteCount).toBeGreaterThan(20);
  }, 300_000);
});
