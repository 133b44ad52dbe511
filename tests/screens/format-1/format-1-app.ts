import { FORMAT_1_DOCUMENTS, FORMAT_1_NOW, loadMigratedFormat1 } from '../../support/format-1';
import { setUpAppWithSharedData } from '../../support/shared-data';

async function loadUsersAndDocuments(server) {
  const authUsers = Object.entries(FORMAT_1_DOCUMENTS)
    .filter(([path]) => /^users\/[^/]+$/.test(path))
    .map(([, { id, email, role }]) => ({ uid: id, email, customClaims: { role } }));
  await server.auth.importUsers(authUsers);
  await loadMigratedFormat1(server);
}

/** Returns the result of `setUpTestApp`, on a backend that holds the migrated fixture for the whole file. */
export function setUpFormat1App() {
  return setUpAppWithSharedData(loadUsersAndDocuments, { startTime: FORMAT_1_NOW });
}
