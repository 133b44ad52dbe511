import { createTransport } from 'nodemailer';

import type { MailGateway } from './types';

interface SmtpSettings {
  /** For example `smtps://user:password@smtp.example.com:465`. */
  url: string;
  from: string;
}

export function createSmtpMailGateway(getSmtpSettings: () => SmtpSettings): MailGateway {
  return {
    async send(mail) {
      const { url, from } = getSmtpSettings();
      await createTransport(url).sendMail({ ...mail, from });
    },
  };
}
