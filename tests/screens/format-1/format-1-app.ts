import { FORMAT_1_DOCUMENTS, FORMAT_1_NOW, loadMigratedFormat1 } from '../../support/format-1';
import { setUpSharedData } from '../../support/shared-data';
import { setUpTestApp } from '../../support/test-app';

/** Returns the result of `setUpTestApp`, on a backend that holds the migrated fixture for the whole file. */
export function setUpFormat1App() {
  const testApp = setUpTestApp({ isClearedBeforeEach: false, startTime: FORMAT_1_NOW });
  const authUsers = Object.entries(FORMAT_1_DOCUMENTS)
    .filter(([path]) => /^users\/[^/]+$/.test(path))
    .map(([, { id, email, role }]) => ({ uid: id, email, customClaims: { role } }));

  setUpSharedData(async () => {
    await testApp.server.auth.importUsers(authUsers);
    await loadMigratedFormat1(testApp.server);
  });

  return testApp;
}
