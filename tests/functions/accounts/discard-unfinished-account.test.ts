import { discardUnfinishedAccountContract } from '../../../domain/accounts/contracts';
import { createUser } from '../../factories/accounts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer({ usesAuth: true });

test.each(['chef', 'client'])('deletes the document and the Auth user of a %s', async (role) => {
  const user = await createUser(server, { role, hasCompletedSetup: false });

  await server.invokeCallable(discardUnfinishedAccountContract, user);

  expect(await server.listDocuments('users')).toEqual([]);
  await expect(server.auth.getUser(user.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test('refuses an account that has completed setup', async () => {
  const user = await createUser(server, { hasCompletedSetup: true });

  await expect(server.invokeCallable(discardUnfinishedAccountContract, user)).rejects.toMatchObject({
    reason: 'setup_already_completed',
  });
  await expect(server.auth.getUser(user.id)).resolves.toMatchObject({ uid: user.id });
});
