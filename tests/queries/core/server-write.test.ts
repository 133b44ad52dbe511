import { randomUUID } from 'node:crypto';

import { clearTimeoutsAfterAll } from '../../support/pending-timeouts';

// Firebase Auth keeps the `fetch` that exists when it loads, so the spy precedes these modules.
const fetchSpy = jest.spyOn(globalThis, 'fetch');
const { deleteApp } = jest.requireActual('firebase/app');
const { inMemoryPersistence } = jest.requireActual('firebase/auth');
const { doc, terminate } = jest.requireActual('firebase/firestore');
const { connectToEmulators, signInAsUser } = jest.requireActual('../../../dev/emulator-connection');
const { writeToServer } = jest.requireActual('../../../lib/server-write');

const TWO_HOURS_MS = 7_200_000;
const { auth, db } = connectToEmulators({ persistence: inMemoryPersistence });

clearTimeoutsAfterAll();

afterAll(async () => {
  jest.restoreAllMocks();
  await terminate(db);
  await deleteApp(auth.app);
});

test('rejects, and raises no uncaught error, when an expired ID token cannot be refreshed', async () => {
  await signInAsUser(auth, randomUUID());
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + TWO_HOURS_MS);
  fetchSpy.mockRejectedValue(new TypeError('Network request failed'));

  const write = writeToServer(db, (transaction) => transaction.get(doc(db, 'users/amara')));

  await expect(write).rejects.toMatchObject({ code: 'auth/network-request-failed' });
});
