import { readDocuments, writeDocuments } from './database-dump';

async function listAuthUsers(auth) {
  const { users } = await auth.listUsers();
  return users
    .map(({ uid, email, emailVerified, disabled, customClaims }) => ({
      uid,
      email,
      emailVerified,
      disabled,
      customClaims,
    }))
    .sort((first, second) => first.uid.localeCompare(second.uid));
}

/** Returns the server's time, its Auth users and its documents by path. */
export async function readState({ now, auth, db }) {
  const [authUsers, documents] = await Promise.all([auth ? listAuthUsers(auth) : [], readDocuments(db)]);
  return { now, authUsers, documents };
}

/** Writes a state from `readState` over the current one, and deletes nothing. */
export async function writeState(server, { now, authUsers, documents }) {
  server.now = now;
  await Promise.all([writeDocuments(server.db, documents), server.auth?.importUsers(authUsers)]);
}
