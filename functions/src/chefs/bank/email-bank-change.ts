import * as logger from 'firebase-functions/logger';

import type { BankAccount } from '../../../../domain/chefs/bank-account';
import { getLondonDate, getLondonTime } from '../../../../domain/core/london-time';
import { formatDate } from '../../../../domain/core/text/format-dates';
import type { ServerContext } from '../../core/context';
import { getCollection } from '../../core/firestore';
import { escapeHtml, renderMailHtml } from '../../core/mail-layout';
import type { DocumentChange } from '../../core/trigger';
import { MailRejectedError, type Mail } from '../../gateways/types';

const SUBJECT = 'Your Hotpass bank details have changed';

function buildBankChangeMail(email: string, lastDigits: string, changedAt: number): Mail {
  const timeText = `${formatDate(getLondonDate(changedAt), 'EEEE d MMMM')} at ${getLondonTime(changedAt)}`;
  const text = `Your bank details were changed on ${timeText}. Your pay now goes to the account ending ${lastDigits}. If this wasn’t you, change them in the app and message our team straight away.`;
  return { to: email, subject: SUBJECT, text, html: renderMailHtml(SUBJECT, `<p>${escapeHtml(text)}</p>`) };
}

async function sendBankChangeMail(chefId: string, changedAt: number, { db, gateways }: ServerContext) {
  const user = (await getCollection(db, 'users').doc(chefId).get()).data();
  const profile = (await getCollection(db, 'chefProfiles').doc(chefId).get()).data();
  if (!user || !profile) return;
  try {
    await gateways.mail.send(buildBankChangeMail(user.email, profile.bankAccountLastDigits, changedAt));
  } catch (error) {
    if (!(error instanceof MailRejectedError)) throw error;
    logger.error(`The mail server rejected the bank change email of chef ${chefId}`, error);
  }
}

/** Clears `unreportedChangeAt` after the send, so that a failed send is retried and a replay sends nothing. */
export async function emailBankChange(
  { after }: Pick<DocumentChange<BankAccount>, 'after'>,
  context: ServerContext,
): Promise<void> {
  const changedAt = after?.unreportedChangeAt;
  if (!changedAt) return;
  const reference = getCollection(context.db, 'bankAccounts').doc(after.id);
  if ((await reference.get()).data()?.unreportedChangeAt !== changedAt) return;
  await sendBankChangeMail(after.chefId, changedAt, context);
  await context.db.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).data()?.unreportedChangeAt !== changedAt) return;
    transaction.update(reference, { unreportedChangeAt: null });
  });
}
