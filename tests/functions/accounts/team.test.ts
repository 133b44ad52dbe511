import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { grantRecruiterContract, removeRecruiterContract } from '../../../domain/accounts/contracts';
import { requestCodeContract, verifyCodeContract } from '../../../domain/auth/contracts';
import { createChef, createRecruiter } from '../../factories/accounts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer({ usesAuth: true });

async function signIn(email) {
  await server.invokeCallable(requestCodeContract, null, { email });
  const [code] = server.gateways.mail.sentMails.at(-1).subject.match(/\d{6}/);
  return server.invokeCallable(verifyCodeContract, null, { email, code, role: 'chef' });
}

const grantRole = (caller, email) => server.invokeCallable(grantRecruiterContract, caller, { email });
const removeRole = (caller, user) =>
  server.invokeCallable(removeRecruiterContract, caller, { userId: user.id });

describe('grantRecruiter', () => {
  test('creates an account that signs in as a recruiter', async () => {
    await grantRole(await createRecruiter(server), 'Noor@Example.com');

    await signIn('noor@example.com');

    expect((await server.auth.getUserByEmail('noor@example.com')).customClaims).toEqual({
      role: 'recruiter',
    });
  });

  test('writes one audit entry when repeated', async () => {
    const recruiter = await createRecruiter(server, { id: 'grace' });

    await grantRole(recruiter, 'noor@example.com');
    await grantRole(recruiter, 'noor@example.com');

    const { uid } = await server.auth.getUserByEmail('noor@example.com');
    expect(await server.listDocuments('auditLog')).toMatchObject([
      { action: 'recruiter_granted', actorId: 'grace', targetId: uid },
    ]);
  });

  test('emails a new recruiter once', async () => {
    const recruiter = await createRecruiter(server, { id: 'grace' });

    await grantRole(recruiter, 'noor@example.com');
    await grantRole(recruiter, 'noor@example.com');

    expect(server.gateways.mail.sentMails).toMatchObject([
      {
        to: 'noor@example.com',
        text: expect.stringContaining('grace@example.com has given you staff access'),
      },
    ]);
  });

  test('reports an email that is already on the team', async () => {
    const recruiter = await createRecruiter(server, { id: 'grace' });

    expect(await grantRole(recruiter, 'grace@example.com')).toBe('already_recruiter');
  });

  test('reports a grant whose email failed', async () => {
    server.gateways.mail.send = () => Promise.reject(new Error('SMTP timeout'));

    expect(await grantRole(await createRecruiter(server), 'noor@example.com')).toBe('added_without_email');
  });

  test('refuses an email that has an account', async () => {
    await createChef(server, { id: 'amara' });

    await expect(grantRole(await createRecruiter(server), 'amara@example.com')).rejects.toMatchObject({
      reason: 'email_has_account',
    });
  });

  test('restores a removed recruiter', async () => {
    const recruiter = await createRecruiter(server);
    await removeRole(recruiter, await createRecruiter(server, { id: 'noor' }));

    await grantRole(recruiter, 'noor@example.com');

    await expect(signIn('noor@example.com')).resolves.toMatchObject({ token: expect.any(String) });
  });
});

describe('removeRecruiter', () => {
  async function createRemovedRecruiter() {
    const removedRecruiter = await createRecruiter(server, { id: 'noor' });
    await removeRole(await createRecruiter(server, { id: 'grace' }), removedRecruiter);
    return removedRecruiter;
  }

  test('ends staff access at once', async () => {
    await expect(grantRole(await createRemovedRecruiter(), 'friend@example.com')).rejects.toMatchObject({
      reason: 'forbidden',
    });
  });

  test('blocks a new sign-in', async () => {
    await createRemovedRecruiter();

    await expect(signIn('noor@example.com')).rejects.toMatchObject({ reason: 'account_disabled' });
  });

  test('writes one audit entry when repeated', async () => {
    await removeRole({ id: 'grace' }, await createRemovedRecruiter());

    expect(await server.listDocuments('auditLog')).toMatchObject([
      { action: 'recruiter_removed', actorId: 'grace', targetId: 'noor' },
    ]);
  });

  test('deletes their push tokens', async () => {
    const tokenReference = server.db.doc('users/noor/pushTokens/phone');
    await tokenReference.set({ id: 'phone', token: 'token', updatedAt: server.now });

    await createRemovedRecruiter();

    expect((await tokenReference.get()).exists).toBe(false);
  });

  test('refuses the last recruiter', async () => {
    const recruiter = await createRecruiter(server);

    await expect(removeRole(recruiter, recruiter)).rejects.toMatchObject({ reason: 'last_recruiter' });
  });

  test('leaves one recruiter when two remove each other at once', async () => {
    const [first, second] = await Promise.all([createRecruiter(server), createRecruiter(server)]);

    await Promise.allSettled([removeRole(first, second), removeRole(second, first)]);

    expect(await server.listDocuments('users', { role: 'recruiter' })).toHaveLength(1);
  });

  test('refuses a user who is not a recruiter', async () => {
    await expect(removeRole(await createRecruiter(server), await createChef(server))).rejects.toMatchObject({
      reason: 'not_found',
    });
  });
});

describe('the recruiter:grant script', () => {
  /** The child inherits the emulator host variables of the test run. */
  function runScript(...commandArguments) {
    const nodeArguments = ['--import', 'tsx', 'scripts/grant-recruiter.ts', ...commandArguments];
    return promisify(execFile)(process.execPath, nodeArguments, { env: process.env });
  }

  test('grants the role as the operator', async () => {
    await runScript('--project', server.projectId, '--email', 'first@example.com');

    expect(await server.listDocuments('users')).toMatchObject([
      { email: 'first@example.com', role: 'recruiter' },
    ]);
    expect(await server.listDocuments('auditLog')).toMatchObject([{ actorId: 'operator' }]);
  });

  test('requires a project id', async () => {
    await expect(runScript('--email', 'first@example.com')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('--project PROJECT_ID'),
    });
  });
});
