import * as z from 'zod';

import type { CallableContract } from '../core/contract';
import { createParsedField, emailField, idField, uuidField } from '../core/fields';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const RESEND_INTERVAL_SECONDS = 30;
export const MAX_DEVICE_TOKEN_COUNT = 10;
const MAX_DEVICE_TOKEN_LENGTH = 128;

/** Accepts `123456`, `123 456` and `123-456`. */
function parseSignInCode(text: string): string | null {
  const digits = text.replace(/[\s-]/g, '');
  return /^\d+$/.test(digits) && digits.length === CODE_LENGTH ? digits : null;
}

/** Returns the code after an edit. The input has no visible caret, so digits that overflow it start a new code. */
export function readCodeInput(inputText: string, previousCode: string): string {
  const digits = inputText.replace(/\D/g, '');
  const startIndex = digits.length > CODE_LENGTH && digits.startsWith(previousCode) ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + CODE_LENGTH);
}

export const requestCodeSchema = z.object({
  email: emailField,
  /** From this phone's earlier sign-ins. */
  deviceTokens: z.array(z.string().max(MAX_DEVICE_TOKEN_LENGTH)).max(MAX_DEVICE_TOKEN_COUNT).optional(),
});

const verifyCodeSchema = requestCodeSchema.extend({
  code: createParsedField(parseSignInCode, 'Enter the six-digit code'),
  role: z.enum(['chef', 'client']),
  /** `requestId` is random and is reused by a retry, so that only that request can repeat a used code. */
  requestId: uuidField.optional(),
});

const userSchema = z.object({ userId: idField });

export type RequestCodeRequest = z.output<typeof requestCodeSchema>;
export type VerifyCodeRequest = z.output<typeof verifyCodeSchema>;
export type SignUpRole = VerifyCodeRequest['role'];

export const requestCodeContract: CallableContract<typeof requestCodeSchema, void> = {
  name: 'requestCode',
  access: 'public',
  schema: requestCodeSchema,
};

export const verifyCodeContract: CallableContract<
  typeof verifyCodeSchema,
  { token: string; deviceToken: string }
> = {
  name: 'verifyCode',
  access: 'public',
  schema: verifyCodeSchema,
};

export const getSignInLockContract: CallableContract<typeof userSchema, { isLocked: boolean }> = {
  name: 'getSignInLock',
  access: ['recruiter'],
  schema: userSchema,
};

export const clearSignInLockContract: CallableContract<typeof userSchema, void> = {
  name: 'clearSignInLock',
  access: ['recruiter'],
  schema: userSchema,
};
