import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, doc, getFirestore, setLogLevel, writeBatch } from 'firebase/firestore';

import { clearFirestore } from '../../dev/stack/emulator-api';

setLogLevel('silent');

const PROJECT_ID = 'demo-hotpass-rules';

/** The role claim of each test user. `removedRecruiter` keeps the claim and has no `users` document. */
const ROLE_CLAIMS = {
  chef: 'chef',
  otherChef: 'chef',
  client: 'client',
  otherClient: 'client',
  recruiter: 'recruiter',
  removedRecruiter: 'recruiter',
};

/** Each name except `signedOut` is also that user's uid. */
const ACTORS = [...Object.keys(ROLE_CLAIMS), 'signedOut'];

/** The emulator applies no rules to the token `owner`. `withSecurityRulesDisabled` would connect again for each call. */
function connectAsOwner({ host, port }) {
  const db = getFirestore(initializeApp({ projectId: PROJECT_ID }, 'owner'));
  connectFirestoreEmulator(db, host, port, { mockUserToken: 'owner' });
  return db;
}

/** Uses a project of its own, which holds only the users before each test. The emulator applies firestore.rules to it. */
export function setUpRules() {
  let environment;
  let ownerDb;
  const databases = new Map();

  /** Writes documents, keyed by path, bypassing the rules. */
  function saveDocuments(documents) {
    const batch = writeBatch(ownerDb);
    for (const [path, data] of Object.entries(documents)) batch.set(doc(ownerDb, path), data);
    return batch.commit();
  }

  beforeAll(async () => {
    environment = await initializeTestEnvironment({ projectId: PROJECT_ID });
    ownerDb = connectAsOwner(environment.emulators.firestore);
    databases.set('signedOut', environment.unauthenticatedContext().firestore());
    for (const [uid, role] of Object.entries(ROLE_CLAIMS)) {
      databases.set(uid, environment.authenticatedContext(uid, { role }).firestore());
    }
  });

  beforeEach(async () => {
    await clearFirestore(PROJECT_ID);
    const users = Object.entries(ROLE_CLAIMS).filter(([uid]) => uid !== 'removedRecruiter');
    await saveDocuments(
      Object.fromEntries(
        users.map(([id, role]) => [`users/${id}`, { id, role, notificationsEnabled: true }]),
      ),
    );
  });

  afterAll(() => Promise.all([environment.cleanup(), deleteApp(ownerDb.app)]));

  /** Runs `operation(db, actor)` as each actor in turn, and returns those whom the rules allow. */
  async function listAllowedActors(operation) {
    const allowedActors = [];
    for (const actor of ACTORS) {
      try {
        await operation(databases.get(actor), actor);
        allowedActors.push(actor);
      } catch (error) {
        if (error.code !== 'permission-denied') throw error;
      }
    }
    return allowedActors;
  }

  return { saveDocuments, listAllowedActors, getDatabase: (actor) => databases.get(actor) };
}

export function expectDenied(operation) {
  return expect(operation).rejects.toMatchObject({ code: 'permission-denied' });
}
