import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { SMTPServer } from 'smtp-server';

import { createSmtpMailGateway } from '../../../functions/src/gateways/smtp-mail-gateway';
import { MailRejectedError } from '../../../functions/src/gateways/types';

const MAIL = { to: 'sam@example.com', subject: 'Hello', text: 'Hello', html: '<p>Hello</p>' };
const CREDENTIALS = { user: 'hotpass', pass: 'p/a#s?s@w:o%rd' };
const certificateDirectory = mkdtempSync(path.join(tmpdir(), 'smtp-'));
const [keyPath, certificatePath] = ['key.pem', 'cert.pem'].map((name) =>
  path.join(certificateDirectory, name),
);
let smtpServer;
let logins;

beforeAll(() => {
  const args = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...args.split(' '), '-keyout', keyPath, '-out', certificatePath], {
    stdio: 'ignore',
  });
});

afterEach(() => new Promise((resolve) => smtpServer.close(resolve)));
afterAll(() => rmSync(certificateDirectory, { recursive: true }));

/** Starts an SMTP server on a free loopback port, and returns the settings that reach it. */
async function startServer(options = {}) {
  logins = [];
  smtpServer = new SMTPServer({
    key: readFileSync(keyPath),
    cert: readFileSync(certificatePath),
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username, password }, { secure }, callback) {
      logins.push({ username, password, secure });
      callback(null, { user: username });
    },
    ...options,
  });
  // A client that rejects the certificate resets the connection, which the server reports as an error.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    host: '127.0.0.1',
    port: listener.address().port,
    from: 'a@example.com',
    credentials: CREDENTIALS,
  };
}

const sendMail = (settings) => createSmtpMailGateway(() => settings).send(MAIL);

async function sendWithoutLogin(serverOptions) {
  const settings = await startServer({ disabledCommands: ['AUTH', 'STARTTLS'], ...serverOptions });
  return sendMail({ ...settings, credentials: null });
}

/** Node reads `NODE_EXTRA_CA_CERTS` only at startup, so this sends from a child process. */
function sendTrustingCertificate(settings) {
  const script = `require('./functions/src/gateways/smtp-mail-gateway.ts')
    .createSmtpMailGateway(() => (${JSON.stringify(settings)})).send(${JSON.stringify(MAIL)})`;
  return promisify(execFile)(process.execPath, ['--import', 'tsx', '--eval', script], {
    env: { ...process.env, NODE_EXTRA_CA_CERTS: certificatePath },
  });
}

const refuseRecipientWith = (responseCode) => ({
  onRcptTo: (_address, _session, callback) => callback(Object.assign(new Error('Refused'), { responseCode })),
});

test('logs in over TLS with a password that has URL delimiters', async () => {
  await sendTrustingCertificate(await startServer());

  expect(logins).toEqual([{ username: 'hotpass', password: 'p/a#s?s@w:o%rd', secure: true }]);
});

test.each([
  ['an untrusted certificate', {}],
  ['no TLS', { disabledCommands: ['STARTTLS'], allowInsecureAuth: true }],
])('sends no password to a server with %s', async (_description, serverOptions) => {
  await expect(sendMail(await startServer(serverOptions))).rejects.toThrow(/certificate|STARTTLS/);

  expect(logins).toEqual([]);
});

test('reports a 550 reply for the recipient as permanent', async () => {
  await expect(sendWithoutLogin(refuseRecipientWith(550))).rejects.toBeInstanceOf(MailRejectedError);
});

test('reports a 451 reply for the recipient as temporary', async () => {
  await expect(sendWithoutLogin(refuseRecipientWith(451))).rejects.toMatchObject({ responseCode: 451 });
});

test('fails with a timeout when the server stalls', async () => {
  await expect(sendWithoutLogin({ onMailFrom() {} })).rejects.toThrow(/within 9000 ms|Timeout/);
});
