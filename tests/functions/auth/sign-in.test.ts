import { randomUUID } from 'node:crypto';

import {
  clearSignInLockContract,
  getSignInLockContract,
  requestCodeContract,
  verifyCodeContract,
} from '../../../domain/auth/contracts';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../domain/core/durations';
import { createRecruiter, createUser } from '../../factories/accounts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer({ usesAuth: true });
const EMAIL = 'sam@example.com';
const FIRST_REQUEST_ID = randomUUID();

/** Returns the emailed code. */
async function requestCode(email = EMAIL, deviceTokens = []) {
  await server.invokeCallable(requestCodeContract, null, { email, deviceTokens });
  return server.gateways.mail.sentMails.at(-1).subject.slice(0, 6);
}

function verifyCode(code, overrides = {}) {
  return server.invokeCallable(verifyCodeContract, null, { email: EMAIL, code, role: 'chef', ...overrides });
}

const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');
const expectRefusal = (request, reason) => expect(request).rejects.toMatchObject({ reason });

async function enterWrongCodes(code, attemptCount) {
  for (let index = 0; index < attemptCount; index += 1)
    await expectRefusal(verifyCode(getWrongCode(code)), 'code_incorrect');
}

async function requestSpacedCodes(sendCount, afterSend = async (_code) => {}) {
  for (let index = 0; index < sendCount; index += 1) {
    await afterSend(await requestCode());
    server.now += MINUTE_MS;
  }
}

describe('requestCode', () => {
  test('emails a six-digit code to the normalised address', async () => {
    await requestCode('  Sam@Example.COM ');

    expect(server.gateways.mail.sentMails).toMatchObject([
      { to: EMAIL, subject: expect.stringMatching(/^\d{6} is your Hotpass code$/) },
    ]);
  });

  test('stores neither the code nor the address', async () => {
    const code = await requestCode();

    const [state] = await server.listDocuments('signInCodes');

    expect(Object.values(state)).not.toContain(code);
    expect(JSON.stringify(state)).not.toContain(EMAIL);
  });

  test('refuses a second send within 30 seconds', async () => {
    await requestCode();
    server.now += 29 * SECOND_MS;

    await expectRefusal(requestCode(), 'code_resend_too_soon');
  });

  test('names the used code when a second send follows a sign-in within 30 seconds', async () => {
    await verifyCode(await requestCode());

    await expectRefusal(requestCode(), 'code_used_recently');
  });

  test('refuses a sixth send in an hour', async () => {
    await requestSpacedCodes(5);

    await expectRefusal(requestCode(), 'code_send_limit_reached');
  });

  test('sends again an hour after the send limit', async () => {
    await requestSpacedCodes(5);
    server.now += HOUR_MS;

    expect(await requestCode()).toMatch(/^\d{6}$/);
  });

  test('allows an immediate retry when the email was not sent', async () => {
    jest.spyOn(server.gateways.mail, 'send').mockRejectedValueOnce(new Error('SMTP unavailable'));
    await expectRefusal(requestCode(), 'code_delivery_failed');

    expect(await requestCode()).toMatch(/^\d{6}$/);
  });
});

describe('verifyCode', () => {
  test('creates a new account with the chosen role as its claim', async () => {
    await verifyCode(await requestCode(), { role: 'client' });

    const { uid, customClaims } = await server.auth.getUserByEmail(EMAIL);
    expect(customClaims).toEqual({ role: 'client' });
    expect(await server.getDocument('users', uid)).toMatchObject({
      role: 'client',
      hasCompletedSetup: false,
    });
  });

  test('keeps a returning user’s own role', async () => {
    await createUser(server, { email: EMAIL, role: 'chef' });

    await verifyCode(await requestCode(), { role: 'client' });

    expect((await server.auth.getUserByEmail(EMAIL)).customClaims).toEqual({ role: 'chef' });
  });

  test('refuses the recruiter role', async () => {
    await expectRefusal(verifyCode(await requestCode(), { role: 'recruiter' }), 'invalid_request');
  });

  test('accepts a code typed with a space', async () => {
    const code = await requestCode();

    expect(await verifyCode(`${code.slice(0, 3)} ${code.slice(3)}`)).toMatchObject({
      token: expect.any(String),
    });
  });

  test('refuses a code after 10 minutes', async () => {
    const code = await requestCode();
    server.now += 10 * MINUTE_MS + 1;

    await expectRefusal(verifyCode(code), 'code_expired');
  });

  test('refuses a code that has been used', async () => {
    const code = await requestCode();
    await verifyCode(code);

    await expectRefusal(verifyCode(code), 'code_expired');
  });

  test('accepts a repeat of the request that used the code', async () => {
    const code = await requestCode();
    await verifyCode(code, { requestId: FIRST_REQUEST_ID });

    expect(await verifyCode(code, { requestId: FIRST_REQUEST_ID })).toMatchObject({
      token: expect.any(String),
    });
  });

  test('refuses a used code from another request', async () => {
    const code = await requestCode();
    await verifyCode(code, { requestId: FIRST_REQUEST_ID });

    await expectRefusal(verifyCode(code, { requestId: randomUUID() }), 'code_expired');
  });

  test('refuses a repeated request after 10 minutes', async () => {
    const code = await requestCode();
    await verifyCode(code, { requestId: FIRST_REQUEST_ID });
    server.now += 10 * MINUTE_MS + 1;

    await expectRefusal(verifyCode(code, { requestId: FIRST_REQUEST_ID }), 'code_expired');
  });

  test('refuses a code that a resend replaced', async () => {
    const firstCode = await requestCode();
    server.now += MINUTE_MS;
    await requestCode();

    await expectRefusal(verifyCode(firstCode), 'code_incorrect');
  });

  test('accepts the right code on the fifth try', async () => {
    const code = await requestCode();
    await enterWrongCodes(code, 4);

    expect(await verifyCode(code)).toMatchObject({ token: expect.any(String) });
  });

  test('refuses the right code after five wrong tries', async () => {
    const code = await requestCode();
    await enterWrongCodes(code, 5);

    await expectRefusal(verifyCode(code), 'code_attempts_exceeded');
  });

  test('locks the address after 20 wrong tries across resends', async () => {
    await requestSpacedCodes(4, (code) => enterWrongCodes(code, 5));

    await expectRefusal(requestCode(), 'sign_in_locked');
  });

  test('unlocks the address after 24 hours', async () => {
    await requestSpacedCodes(4, (code) => enterWrongCodes(code, 5));
    server.now += DAY_MS;

    expect(await verifyCode(await requestCode())).toMatchObject({ token: expect.any(String) });
  });

  test('refuses a disabled account', async () => {
    const user = await createUser(server, { email: EMAIL });
    await server.auth.updateUser(user.id, { disabled: true });

    await expectRefusal(verifyCode(await requestCode()), 'account_disabled');
  });
});

const lockAddress = () => requestSpacedCodes(4, (code) => enterWrongCodes(code, 5));

async function exhaustIpAddressLimit() {
  for (let index = 0; index < 60; index += 1) await requestCode(`user-${index}@example.com`);
}

test('refuses a 61st code request from one IP address in an hour', async () => {
  await exhaustIpAddressLimit();

  await expectRefusal(requestCode(), 'rate_limited');
});

describe('a phone that has signed in before', () => {
  let deviceTokens;

  beforeEach(async () => {
    deviceTokens = [(await verifyCode(await requestCode())).deviceToken];
    server.now += HOUR_MS;
  });

  const signIn = async () => verifyCode(await requestCode(EMAIL, deviceTokens), { deviceTokens });

  test('signs in while a stranger has locked the address', async () => {
    await lockAddress();

    expect(await signIn()).toEqual({ token: expect.any(String), deviceToken: deviceTokens[0] });
  });

  test('signs in while its IP address is over the limit', async () => {
    await exhaustIpAddressLimit();

    expect(await signIn()).toMatchObject({ token: expect.any(String) });
  });

  test('keeps its code when a stranger requests another', async () => {
    const code = await requestCode(EMAIL, deviceTokens);
    await requestCode();

    expect(await verifyCode(code, { deviceTokens })).toMatchObject({ token: expect.any(String) });
  });

  test('has its own limit of five tries', async () => {
    const code = await requestCode(EMAIL, deviceTokens);
    for (let index = 0; index < 5; index += 1)
      await expectRefusal(verifyCode(getWrongCode(code), { deviceTokens }), 'code_incorrect');

    await expectRefusal(verifyCode(code, { deviceTokens }), 'code_attempts_exceeded');
  });

  test('is locked out of another address like any stranger', async () => {
    const otherEmail = 'alex@example.com';
    const { deviceToken } = await verifyCode(await requestCode(otherEmail), { email: otherEmail });
    await lockAddress();

    await expectRefusal(requestCode(EMAIL, [deviceToken]), 'sign_in_locked');
  });
});

describe('staff', () => {
  let recruiter;

  beforeEach(async () => {
    recruiter = await createRecruiter(server);
    await createUser(server, { id: 'sam', email: EMAIL });
    await lockAddress();
  });

  test('see that an address is locked', async () => {
    expect(await server.invokeCallable(getSignInLockContract, recruiter, { userId: 'sam' })).toEqual({
      isLocked: true,
    });
  });

  test('clear the lock', async () => {
    await server.invokeCallable(clearSignInLockContract, recruiter, { userId: 'sam' });

    expect(await verifyCode(await requestCode())).toMatchObject({ token: expect.any(String) });
  });
});
