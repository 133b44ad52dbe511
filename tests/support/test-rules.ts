import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';

setLogLevel('silent');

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

/** Loads the real firestore.rules into a project of its own, which holds only the users before each test. */
export function setUpRules() {
  let environment;
  const databases = new Map();

  /** Writes documents, keyed by path, bypassing the rules. */
  function saveDocuments(documents) {
    return environment.withSecurityRulesDisabled(async (context) => {
      const db = context.firestore();
      await Promise.all(Object.entries(documents).map(([path, data]) => setDoc(doc(db, path), data)));
    });
  }

  beforeAll(async () => {
    environment = await initializeTestEnvironment({
      projectId: 'demo-hotpass-rules',
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
    databases.set('signedOut', environment.unauthenticatedContext().firestore());
    for (const [uid, role] of Object.entries(ROLE_CLAIMS)) {
      databases.set(uid, environment.authenticatedContext(uid, { role }).firestore());
    }
  });

  beforeEach(async () => {
    await environment.clearFirestore();
    const users = Object.entries(ROLE_CLAIMS).filter(([uid]) => uid !== 'removedRecruiter');
    await saveDocuments(
      Object.fromEntries(
        users.map(([id, role]) => [`users/${id}`, { id, role, notificationsEnabled: true }]),
      ),
    );
  });

  afterAll(() => environment.cleanup());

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
