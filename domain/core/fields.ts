/**
 * Field schemas shared by forms and callables. Each accepts text as people type it and outputs the
 * stored form. Their messages are shown to users.
 */
import * as z from 'zod';

import { CHEF_LEVELS } from './levels';
import {
  MAX_NAME_LENGTH,
  MAX_RADIUS_KM,
  MAX_RATE_PENCE,
  MAX_TEXT_LENGTH,
  MIN_RADIUS_KM,
  MIN_RATE_PENCE,
} from './limits';
import { formatPence, parsePoundsToPence } from './money';
import { parsePostcode } from './postcode';
import { cleanCode, cleanText } from './text/clean-text';
import { preventLineBreaks } from './text/format-text';

const MAX_EMAIL_LENGTH = 254;
/** RFC 5322's unquoted local part, and a domain with a top-level label. */
const EMAIL_PATTERN = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d][a-z\d-]*\.)+[a-z]{2,}$/;
/** A national number has 10 digits after its prefix, or 9 when it starts with 1 or 800. */
const UK_PHONE_PATTERN = /^(?:(?:\+44|0044|44)0?|0)([1-9]\d{9}|1\d{8}|800\d{6})$/;

/** Builds a text field whose value is the result of `parseText`; null is reported with `message`. */
export function createParsedField<Value>(parseText: (text: string) => Value | null, message: string) {
  return z
    .string(message)
    .overwrite(cleanCode)
    .max(MAX_NAME_LENGTH, message)
    .transform((text, context) => {
      const value = parseText(text);
      if (value !== null) return value;
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    });
}

/** Builds cleaned text that may be empty. `label` completes "Keep …", for example `the notes`. */
export function createOptionalTextField(label: string, maxLength = MAX_TEXT_LENGTH) {
  return z
    .string()
    .overwrite(cleanText)
    .max(maxLength, `Keep ${label} to ${maxLength.toLocaleString('en-GB')} characters or fewer`);
}

/** Builds cleaned, non-empty text. `label` completes "Enter …", for example `your full name`. */
export function createRequiredTextField(label: string, maxLength = MAX_TEXT_LENGTH) {
  return createOptionalTextField(label, maxLength).min(1, `Enter ${label}`);
}

export function createNameField(label: string) {
  return createRequiredTextField(label, MAX_NAME_LENGTH).overwrite((name) => name.replace(/\s+/g, ' '));
}

/** Returns the number in E.164 form, or null. */
function parseUkPhoneNumber(text: string): string | null {
  const match = UK_PHONE_PATTERN.exec(text.replace(/[^\p{L}\d+]/gu, ''));
  return match ? `+44${match[1]}` : null;
}

/** A document id. The pattern excludes `/` and reserved `__` ids, so it cannot address another path. */
export const idField = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);

/** The id of a document that the app creates. Derived ids embed it, so its length and alphabet are fixed. */
export const uuidField = z.uuid();

export const emailField = z
  .string()
  .overwrite(cleanCode)
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, 'That email address is too long')
  .pipe(z.email({ pattern: EMAIL_PATTERN, error: 'Enter an email address like you@example.com' }));

export const phoneField = createParsedField(
  parseUkPhoneNumber,
  `Enter a UK phone number like ${preventLineBreaks('07700 900123')}`,
);

export const postcodeField = createParsedField(parsePostcode, 'Enter a full UK postcode like E8 3PH');

/** Takes pounds as text and outputs pence. */
export const rateField = createParsedField(parsePoundsToPence, 'Enter an hourly rate like £16.50').pipe(
  z
    .number()
    .min(MIN_RATE_PENCE, `The rate must be at least ${formatPence(MIN_RATE_PENCE)} an hour`)
    .max(MAX_RATE_PENCE, `The rate can be at most ${formatPence(MAX_RATE_PENCE)} an hour`),
);

export const radiusField = z.int().min(MIN_RADIUS_KM).max(MAX_RADIUS_KM);
export const levelField = z.enum(CHEF_LEVELS, 'Choose a level');
export const dateField = z.iso.date('Choose a date');
export const timeField = z.iso.time({ precision: -1, error: 'Choose a time' });
export const positionField = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
