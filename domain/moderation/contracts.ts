import * as z from 'zod';

import type { CallableContract } from '../core/contract';
import { createOptionalTextField, createRequiredTextField, idField } from '../core/fields';
import { REPORT_OUTCOMES, REPORT_REASONS } from './report';

const MAX_DETAILS_LENGTH = 1000;

const reportTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('message'), threadId: idField, messageId: idField }),
  z.object({ kind: z.literal('job'), bookingId: idField }),
  z.object({ kind: z.literal('review'), shiftId: idField }),
  // A public profile omits a review's shift id, which would reveal the chef's other work.
  z.object({
    kind: z.literal('public_review'),
    chefId: idField,
    comment: createRequiredTextField('the comment'),
  }),
  z.object({ kind: z.literal('person'), userId: idField }),
]);

export type RequestedTarget = z.infer<typeof reportTargetSchema>;

export const reportFormSchema = z
  .object({
    reason: z.enum(REPORT_REASONS, 'Choose a reason'),
    details: createOptionalTextField('the details', MAX_DETAILS_LENGTH),
  })
  .refine(({ reason, details }) => reason !== 'other' || details !== '', {
    path: ['details'],
    message: 'Tell us what happened',
  });

const submitReportSchema = reportFormSchema.safeExtend({ target: reportTargetSchema });
export type SubmitReportRequest = z.output<typeof submitReportSchema>;

export const submitReportContract: CallableContract<typeof submitReportSchema, void> = {
  name: 'submitReport',
  access: ['chef', 'client'],
  schema: submitReportSchema,
  maxCallsPerHour: 20,
};

const resolveReportSchema = z.object({ reportId: idField, outcome: z.enum(REPORT_OUTCOMES) });
export type ResolveReportRequest = z.output<typeof resolveReportSchema>;

export const resolveReportContract: CallableContract<typeof resolveReportSchema, void> = {
  name: 'resolveReport',
  access: ['recruiter'],
  maxCallsPerHour: 120,
  schema: resolveReportSchema,
};

const blockUserSchema = z.object({
  userId: idField,
  /** The booking through which a chef knows the client. The block is listed under its venue's name. */
  bookingId: idField.nullish(),
});
export type BlockUserRequest = z.output<typeof blockUserSchema>;

export const blockUserContract: CallableContract<typeof blockUserSchema, void> = {
  name: 'blockUser',
  access: ['chef', 'client'],
  schema: blockUserSchema,
  maxCallsPerHour: 60,
};

const unblockUserSchema = z.object({ userId: idField });

export const unblockUserContract: CallableContract<typeof unblockUserSchema, void> = {
  name: 'unblockUser',
  access: ['chef', 'client'],
  maxCallsPerHour: 60,
  schema: unblockUserSchema,
};
