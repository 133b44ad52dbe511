import { CODE_LIFETIME_MINUTES } from '../../../domain/auth/contracts';
import { renderMailHtml } from '../core/mail-layout';
import type { Mail } from '../gateways/types';

const INSTRUCTIONS = `Enter it in the Hotpass app within ${CODE_LIFETIME_MINUTES} minutes. If you didn’t ask for it, you can ignore this email.`;

export function buildCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Hotpass code`,
    text: `Your Hotpass sign-in code is ${code}.\n\n${INSTRUCTIONS}`,
    html: renderMailHtml(
      'Your sign-in code',
      `<p style="margin:16px 0;font-size:36px;line-height:44px;font-weight:800;letter-spacing:6px">${code}</p><p>${INSTRUCTIONS}</p>`,
    ),
  };
}
