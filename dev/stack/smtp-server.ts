import { once } from 'node:events';

import { getFirestore } from 'firebase-admin/firestore';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerDataStream } from 'smtp-server';

import { DEV_MAIL_COLLECTION, type ReceivedMail } from '../dev-collections';
import { getPortOffset, getPorts, LOOPBACK_HOST } from '../environment';
import { requireFreePorts } from './preflight';

async function storeMail(stream: SMTPServerDataStream, to: string): Promise<ReceivedMail> {
  const { subject = '', text = '', html } = await simpleParser(stream);
  const mail: ReceivedMail = { to, subject, text, html: html || '', receivedAt: Date.now() };
  await getFirestore().collection(DEV_MAIL_COLLECTION).add(mail);
  return mail;
}

/** Accepts every message and stores it in the `devMail` collection. It delivers nothing. */
export async function startSmtpServer(onMail?: (mail: ReceivedMail) => void): Promise<void> {
  const port = getPorts(getPortOffset()).smtp;
  await requireFreePorts(LOOPBACK_HOST, [port]);
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      storeMail(stream, envelope.rcptTo.map(({ address }) => address).join(', ')).then((mail) => {
        onMail?.(mail);
        callback();
      }, callback);
    },
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
}
