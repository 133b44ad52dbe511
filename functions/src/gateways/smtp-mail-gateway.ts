import { setTimeout } from 'node:timers/promises';

import { SECOND_MS } from '../../../domain/core/durations';
import { MailRejectedError, type Mail, type MailGateway } from './types';

const IMPLICIT_TLS_PORT = 465;
/** `SEND_TIMEOUT_MS` is below the app's 15 s timeout, so that the app receives `code_delivery_failed`. */
const SEND_TIMEOUT_MS = 9 * SECOND_MS;

export interface SmtpSettings {
  host: string;
  port: number;
  from: string;
  /** Sent only over TLS. Null for a server that needs no login. */
  credentials: { user: string; pass: string } | null;
}

interface SmtpError extends Error {
  command?: string;
  responseCode?: number;
}

async function sendMail(mail: Mail, { host, port, from, credentials }: SmtpSettings): Promise<void> {
  // Imported on demand, because most functions send no email and every cold start loads this module.
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    host,
    port,
    secure: port === IMPLICIT_TLS_PORT,
    requireTLS: credentials !== null,
    auth: credentials ?? undefined,
    connectionTimeout: SEND_TIMEOUT_MS,
    greetingTimeout: SEND_TIMEOUT_MS,
    socketTimeout: SEND_TIMEOUT_MS,
  });
  try {
    await transport.sendMail({ ...mail, from });
  } catch (error) {
    const { command, responseCode = 0 } = error as SmtpError;
    if (command !== 'RCPT TO' || responseCode < 500) throw error;
    throw new MailRejectedError(`RCPT TO returned ${responseCode}`, { cause: error });
  }
}

/** nodemailer's timeouts apply to each step and to each of the host's addresses; this one bounds their sum. */
async function rejectAfterTimeout({ host, port }: SmtpSettings): Promise<never> {
  await setTimeout(SEND_TIMEOUT_MS, undefined, { ref: false });
  throw new Error(`${host}:${port} did not accept the message within ${SEND_TIMEOUT_MS} ms`);
}

export function createSmtpMailGateway(getSmtpSettings: () => SmtpSettings): MailGateway {
  return {
    send(mail) {
      const settings = getSmtpSettings();
      return Promise.race([sendMail(mail, settings), rejectAfterTimeout(settings)]);
    },
  };
}
