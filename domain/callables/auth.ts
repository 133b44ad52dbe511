import * as z from 'zod';

import { createParsedField, emailField } from '../fields';
import type { CallableContract } from './contract';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const RESEND_INTERVAL_SECONDS = 30;

/** Accepts `123456`, `123 456` and `123-456`. */
function parseSignInCode(text: string): string | null {
  const digits = text.replace(/[\s-]/g, '');
  return /^\d+$/.test(digits) && digits.length === CODE_LENGTH ? digits : null;
}

export const requestCodeSchema = z.object({ email: emailField });

const verifyCodeSchema = z.object({
  email: emailField,
  code: createParsedField(parseSignInCode, 'Enter the six-digit code'),
  role: z.enum(['chef', 'client']),
});

export type SignUpRole = z.output<typeof verifyCodeSchema>['role'];

export const requestCodeContract: CallableContract<typeof requestCodeSchema, void> = {
  name: 'requestCode',
  access: 'public',
  schema: requestCodeSchema,
};

export const verifyCodeContract: CallableContract<typeof verifyCodeSchema, { token: string }> = {
  name: 'verifyCode',
  access: 'public',
  schema: verifyCodeSchema,
};
