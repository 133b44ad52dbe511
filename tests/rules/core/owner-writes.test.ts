import { deleteDoc, doc, getDocFromServer, setDoc, updateDoc } from 'firebase/firestore';

import { expectDenied, setUpRules } from '../../support/test-rules';

const { saveDocuments, listAllowedActors, getDatabase } = setUpRules();

describe('users', () => {
  const PATH = 'users/chef';

  test('the owner and staff can read it', async () => {
    expect(await listAllowedActors((db) => getDocFromServer(doc(db, PATH)))).toEqual(['chef', 'recruiter']);
  });

  test('only the owner can turn notifications off', async () => {
    expect(
      await listAllowedActors((db) => updateDoc(doc(db, PATH), { notificationsEnabled: false })),
    ).toEqual(['chef']);
  });

  test.each([
    { role: 'recruiter' },
    { role: 'recruiter', notificationsEnabled: false },
    { hasCompletedSetup: true },
    { email: 'other@example.com' },
    { deletionRequestedAt: 1 },
    { notificationsEnabled: 'yes' },
  ])('nobody can write %j', async (change) => {
    expect(await listAllowedActors((db) => updateDoc(doc(db, PATH), change))).toEqual([]);
  });

  test('a removed recruiter cannot recreate their own document', async () => {
    await expectDenied(
      setDoc(doc(getDatabase('removedRecruiter'), 'users/removedRecruiter'), { role: 'recruiter' }),
    );
  });

  test('nobody can delete it', async () => {
    expect(await listAllowedActors((db) => deleteDoc(doc(db, PATH)))).toEqual([]);
  });
});

describe('pushTokens', () => {
  const PATH = 'users/chef/pushTokens/device';
  const TOKEN = { id: 'device', token: 'abc', updatedAt: 1 };

  test('only the owner can write one', async () => {
    expect(await listAllowedActors((db) => setDoc(doc(db, PATH), TOKEN))).toEqual(['chef']);
  });

  test('only the owner can read one', async () => {
    await saveDocuments({ [PATH]: TOKEN });

    expect(await listAllowedActors((db) => getDocFromServer(doc(db, PATH)))).toEqual(['chef']);
  });

  test('only the owner can delete one', async () => {
    expect(await listAllowedActors((db) => deleteDoc(doc(db, PATH)))).toEqual(['chef']);
  });

  test.each([
    ['an extra field', { role: 'recruiter' }],
    ['an oversized token', { token: 'x'.repeat(4097) }],
    ['a time that is not an integer', { updatedAt: 'now' }],
  ])('rejects %s', async (_description, change) => {
    await expectDenied(setDoc(doc(getDatabase('chef'), PATH), { ...TOKEN, ...change }));
  });
});

describe('notifications', () => {
  const PATH = 'notifications/hire';
  const NOTIFICATION = { userId: 'chef', title: 'Hired', readAt: null };

  beforeEach(() => saveDocuments({ [PATH]: NOTIFICATION }));

  test('only the recipient can read one', async () => {
    expect(await listAllowedActors((db) => getDocFromServer(doc(db, PATH)))).toEqual(['chef']);
  });

  test('only the recipient can mark one as read', async () => {
    expect(await listAllowedActors((db) => updateDoc(doc(db, PATH), { readAt: 1 }))).toEqual(['chef']);
  });

  test.each([{ readAt: 1, title: 'Changed' }, { readAt: 1, userId: 'otherChef' }, { readAt: 'now' }])(
    'nobody can write %j',
    async (change) => {
      expect(await listAllowedActors((db) => updateDoc(doc(db, PATH), change))).toEqual([]);
    },
  );

  test('nobody can create one', async () => {
    expect(await listAllowedActors((db) => setDoc(doc(db, 'notifications/forged'), NOTIFICATION))).toEqual(
      [],
    );
  });
});
