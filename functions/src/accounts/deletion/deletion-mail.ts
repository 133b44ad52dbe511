import {
  PAY_RECORD_RETENTION_YEARS,
  RIGHT_TO_WORK_RETENTION_YEARS,
} from '../../../../domain/accounts/deletion';
import type { User } from '../../../../domain/accounts/user';
import { renderMailHtml } from '../../core/mail-layout';
import type { Mail } from '../../gateways/types';

const SUBJECT = 'Your Hotpass account has been deleted';

export function buildDeletionMail({ email, role }: User): Mail {
  const keptRecords =
    role === 'chef'
      ? `pay records for ${PAY_RECORD_RETENTION_YEARS} years and right-to-work evidence for ${RIGHT_TO_WORK_RETENTION_YEARS} years`
      : `invoices and pay records for ${PAY_RECORD_RETENTION_YEARS} years`;
  const text = `We’ve deleted your account, as you asked. The law requires us to keep ${keptRecords}, after which they’re deleted too.`;
  return { to: email, subject: SUBJECT, text, html: renderMailHtml(SUBJECT, `<p>${text}</p>`) };
}
