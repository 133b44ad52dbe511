import * as z from 'zod';

import type { CallableContract } from '../core/contract';
import {
  createNameField,
  createParsedField,
  createRequiredTextField,
  dateField,
  idField,
  levelField,
  phoneField,
  uuidField,
} from '../core/fields';
import { MAX_NAME_LENGTH, MAX_PHOTO_BASE64_LENGTH } from '../core/limits';
import { matchPreferencesSchema } from '../matching/contracts';
import { DOCUMENT_KINDS } from './chef-document';
import { MAX_TAG_COUNT, MAX_TAG_LENGTH, removeDuplicateTags } from './chef-tags';

/** A photo of 900 KB needs longer than the default on a weak mobile signal. */
const UPLOAD_TIMEOUT_SECONDS = 60;

/** The limit on each callable that can notify every recruiter or send an email. */
const MAX_EDITS_PER_HOUR = 30;

/** Accepts digits with any spaces, dots and dashes between them, and pads them to `maxLength` with zeros. */
function createBankNumberField(minLength: number, maxLength: number, message: string) {
  return createParsedField((text) => {
    const digits = text.replace(/[\s.-]/g, '');
    const isValid = /^\d+$/.test(digits) && digits.length >= minLength && digits.length <= maxLength;
    return isValid ? digits.padStart(maxLength, '0') : null;
  }, message).refine((digits) => Number(digits) !== 0, 'This can’t be all zeros. Check your bank card.');
}

export function createTagField(noun: string) {
  return createRequiredTextField(`the ${noun}`, MAX_TAG_LENGTH);
}

function createTagListField(noun: string) {
  return z
    .array(createTagField(noun))
    .min(1, `Choose at least one ${noun}`)
    .max(MAX_TAG_COUNT, `Choose up to ${MAX_TAG_COUNT} ${noun}s`)
    .overwrite(removeDuplicateTags);
}

export const personalDetailsSchema = z.object({
  fullName: createNameField('your full name'),
  phone: phoneField,
});

export const experienceSchema = z.object({
  level: levelField,
  cuisines: createTagListField('cuisine'),
  skills: createTagListField('skill'),
});

export const bankDetailsSchema = z.object({
  accountName: createNameField('the name on the account'),
  sortCode: createBankNumberField(6, 6, 'Enter a six-digit sort code like 20-00-00'),
  accountNumber: createBankNumberField(7, 8, 'Enter an eight-digit account number'),
});

const photoField = z.object(
  { documentId: uuidField, jpegBase64: z.string().min(1).max(MAX_PHOTO_BASE64_LENGTH) },
  'Add a photo of the document',
);

export const documentPhotoSchema = z.object({ photo: photoField });

export type PersonalDetailsInput = z.input<typeof personalDetailsSchema>;
export type ExperienceInput = z.input<typeof experienceSchema>;
export type BankDetailsInput = z.input<typeof bankDetailsSchema>;
export type DocumentPhotoInput = z.input<typeof documentPhotoSchema>;

const chefSetupSchema = z.object({
  details: personalDetailsSchema,
  experience: experienceSchema,
  preferences: matchPreferencesSchema,
  rightToWork: documentPhotoSchema,
  bankDetails: bankDetailsSchema,
});

export const completeChefSetupContract: CallableContract<typeof chefSetupSchema, void> = {
  name: 'completeChefSetup',
  access: ['chef'],
  schema: chefSetupSchema,
  timeoutSeconds: UPLOAD_TIMEOUT_SECONDS,
};

export const updatePersonalDetailsContract: CallableContract<typeof personalDetailsSchema, void> = {
  name: 'updatePersonalDetails',
  access: ['chef'],
  schema: personalDetailsSchema,
  maxCallsPerHour: MAX_EDITS_PER_HOUR,
};

export const updateExperienceContract: CallableContract<typeof experienceSchema, void> = {
  name: 'updateExperience',
  access: ['chef'],
  schema: experienceSchema,
  maxCallsPerHour: MAX_EDITS_PER_HOUR,
};

export const updateBankDetailsContract: CallableContract<typeof bankDetailsSchema, void> = {
  name: 'updateBankDetails',
  access: ['chef'],
  schema: bankDetailsSchema,
  maxCallsPerHour: MAX_EDITS_PER_HOUR,
};

const uploadDocumentSchema = documentPhotoSchema.extend({ kind: z.enum(DOCUMENT_KINDS) });

export const uploadDocumentContract: CallableContract<typeof uploadDocumentSchema, void> = {
  name: 'uploadDocument',
  access: ['chef'],
  schema: uploadDocumentSchema,
  maxCallsPerHour: MAX_EDITS_PER_HOUR,
  timeoutSeconds: UPLOAD_TIMEOUT_SECONDS,
};

const removeCertificateSchema = z.object({ documentId: idField });

export const removeCertificateContract: CallableContract<typeof removeCertificateSchema, void> = {
  name: 'removeCertificate',
  access: ['chef'],
  schema: removeCertificateSchema,
};

const resubmitProfileSchema = z.object({});

export const resubmitProfileContract: CallableContract<typeof resubmitProfileSchema, void> = {
  name: 'resubmitProfile',
  access: ['chef'],
  schema: resubmitProfileSchema,
  maxCallsPerHour: MAX_EDITS_PER_HOUR,
};

const reviewSchema = z.object({
  chefId: idField,
  reviewed: z.object({
    fullName: z.string().max(MAX_NAME_LENGTH),
    level: levelField,
    rightToWorkDocumentId: idField,
    submittedAt: z.int(),
  }),
});

const approveChefSchema = reviewSchema.extend({
  /** Null for a right to work with no time limit. */
  expiresOn: dateField.nullable().default(null),
});

export const approveChefContract: CallableContract<typeof approveChefSchema, void> = {
  name: 'approveChef',
  access: ['recruiter'],
  schema: approveChefSchema,
};

export const rejectReasonField = createRequiredTextField('the reason');

const rejectChefSchema = reviewSchema.extend({
  reason: rejectReasonField,
  /** When true, the chef is also suspended with the same `reason`. */
  shouldSuspend: z.boolean().default(false),
});

export const rejectChefContract: CallableContract<typeof rejectChefSchema, void> = {
  name: 'rejectChef',
  access: ['recruiter'],
  maxCallsPerHour: 120,
  schema: rejectChefSchema,
  timeoutSeconds: 120,
};
