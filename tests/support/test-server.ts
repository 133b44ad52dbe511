import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase-admin/app';

import { createEmulatorAdminApp } from '../../dev/admin-app';
import { FakePaymentGateway } from '../../dev/FakePaymentGateway';
import { FakePushGateway } from '../../dev/FakePushGateway';
import { standInPostcodeTable } from '../../dev/postcodes/stand-in-table';
import { DEV_SERVER_SETTINGS } from '../../dev/server-settings';
import { clearEmulators, clearFirestore } from '../../dev/stack/emulator-api';
import { createServerContext } from '../../functions/src/core/context';
import { getCollection, listData } from '../../functions/src/core/firestore';
import { callables } from '../../functions/src/features';

/** Monday 11 January 2027, 08:00 in London. */
export const DEFAULT_NOW = Date.parse('2027-01-11T08:00:00Z');

function createFakeGateways(getCurrentTime) {
  const sentMails = [];
  return {
    mail: { sentMails, send: async (mail) => void sentMails.push(mail) },
    push: new FakePushGateway(),
    payment: new FakePaymentGateway(),
    postcodes: standInPostcodeTable,
    getSettings: () => DEV_SERVER_SETTINGS,
    getCurrentTime,
  };
}

/**
 * Returns a `ServerContext` with test helpers, emptied before each test. By default it has its own
 * project, where no trigger fires, in-memory fakes, and a fixed time that a test moves by assigning `now`.
 * Without `usesAuth`, `auth` is null and the factories create no Auth users.
 */
export function setUpTestServer({
  projectId = `demo-${randomUUID().slice(0, 8)}`,
  getStartTime = () => DEFAULT_NOW,
  isClearedBeforeEach = true,
  usesAuth = false,
} = {}) {
  const app = createEmulatorAdminApp(projectId, randomUUID());

  function createContext(gateways) {
    const context = createServerContext(app, gateways);
    return usesAuth ? context : { ...context, auth: null };
  }

  const server = {
    ...createContext(createFakeGateways(getStartTime)),
    projectId,
    clearProject: () => (usesAuth ? clearEmulators(projectId) : clearFirestore(projectId)),

    /** Runs a callable in-process, through its role check and schema. `caller` is null when signed out. */
    invokeCallable(contract, caller, data = {}) {
      const { execute } = callables.find((callable) => callable.contract.name === contract.name);
      return execute(data, caller?.id ?? null, createContext(server.gateways));
    },

    async getDocument(collectionName, id) {
      return (await getCollection(server.db, collectionName).doc(id).get()).data();
    },

    /** Lists the documents whose fields equal those of `filter`. */
    async listDocuments(collectionName, filter = {}) {
      const query = Object.entries(filter).reduce(
        (partialQuery, [field, value]) => partialQuery.where(field, '==', value),
        getCollection(server.db, collectionName),
      );
      return listData(await query.get());
    },

    async saveDocument(collectionName, document) {
      await getCollection(server.db, collectionName).doc(document.id).set(document);
      return document;
    },
  };

  beforeEach(async () => {
    server.now = getStartTime();
    server.gateways = createFakeGateways(() => server.now);
    if (isClearedBeforeEach) await server.clearProject();
  });

  afterAll(async () => {
    await server.db.terminate();
    await deleteApp(app);
  });

  return server;
}
