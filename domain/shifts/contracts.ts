import * as z from 'zod';

import type { CallableContract } from '../core/contract';
import { DAY_MS } from '../core/durations';
import {
  createOptionalTextField,
  createRequiredTextField,
  idField,
  positionField,
  uuidField,
} from '../core/fields';
import { CLOCK_KINDS, type ClockEvent, type ClockRefusal } from './clock-event';
import { RUNNING_LATE_MINS } from './lateness';

export const RATING_SCORES = [1, 2, 3, 4, 5];
export const MAX_RATING_SCORE = RATING_SCORES.length;
export const MAX_CORRECTED_BREAK_MINS = 960;
export const MAX_BULK_APPROVAL_COUNT = 50;

const instantField = z.int().min(0).max(Date.UTC(9999, 0));
const shiftIdSchema = z.object({ shiftId: idField });

const recordClockEventSchema = shiftIdSchema.extend({
  id: uuidField,
  kind: z.enum(CLOCK_KINDS),
  occurredAt: instantField,
  sentAt: instantField,
  position: positionField.extend({ accuracyM: z.number().min(0).optional() }).nullable(),
});

export type ClockRequest = z.output<typeof recordClockEventSchema>;

/**
 * A refusal is returned and not thrown, because the refused event is stored too. The clock queue
 * keeps an event that exceeds `maxCallsPerHour`, and sends it again.
 */
export const recordClockEventContract: CallableContract<
  typeof recordClockEventSchema,
  { refusal: ClockRefusal | null }
> = { name: 'recordClockEvent', access: ['chef'], schema: recordClockEventSchema, maxCallsPerHour: 120 };

const reportRunningLateSchema = shiftIdSchema.extend({ delayMins: z.literal(RUNNING_LATE_MINS) });

export type RunningLateRequest = z.output<typeof reportRunningLateSchema>;

export const reportRunningLateContract: CallableContract<typeof reportRunningLateSchema, void> = {
  name: 'reportRunningLate',
  access: ['chef'],
  schema: reportRunningLateSchema,
};

export type ClockLogEntry = Pick<
  ClockEvent,
  'id' | 'kind' | 'occurredAt' | 'receivedAt' | 'distanceM' | 'outcome'
>;

export const listClockEventsContract: CallableContract<typeof shiftIdSchema, ClockLogEntry[]> = {
  name: 'listClockEvents',
  access: ['recruiter'],
  schema: shiftIdSchema,
};

export const approveTimesheetContract: CallableContract<typeof shiftIdSchema, void> = {
  name: 'approveTimesheet',
  access: ['client', 'recruiter'],
  schema: shiftIdSchema,
};

const approveTimesheetsSchema = z.object({
  /** `grossPence` is the amount that the client saw. */
  timesheets: z
    .array(shiftIdSchema.extend({ grossPence: z.int().min(0) }))
    .min(1)
    .max(MAX_BULK_APPROVAL_COUNT),
});

export type BulkApprovalRequest = z.output<typeof approveTimesheetsSchema>;

export const approveTimesheetsContract: CallableContract<
  typeof approveTimesheetsSchema,
  { skippedShiftIds: string[] }
> = {
  name: 'approveTimesheets',
  access: ['client'],
  maxCallsPerHour: 60,
  schema: approveTimesheetsSchema,
  timeoutSeconds: 60,
};

export const shiftReasonField = createRequiredTextField('a reason');
const shiftReasonSchema = shiftIdSchema.extend({ reason: shiftReasonField });

export type ShiftReasonRequest = z.output<typeof shiftReasonSchema>;
export type ShiftReasonContract = CallableContract<typeof shiftReasonSchema, void>;

export const disputeTimesheetContract: ShiftReasonContract = {
  name: 'disputeTimesheet',
  access: ['client', 'recruiter'],
  maxCallsPerHour: 120,
  schema: shiftReasonSchema,
};

export const reopenShiftContract: ShiftReasonContract = {
  name: 'reopenShift',
  access: ['recruiter'],
  schema: shiftReasonSchema,
};

export const cancelDisputedShiftContract: ShiftReasonContract = {
  name: 'cancelDisputedShift',
  access: ['recruiter'],
  schema: shiftReasonSchema,
};

export const keepPaidHoursContract: ShiftReasonContract = {
  name: 'keepPaidHours',
  access: ['recruiter'],
  schema: shiftReasonSchema,
};

const correctShiftSchema = shiftIdSchema
  .extend({
    clockInAt: instantField,
    clockOutAt: instantField,
    breakMins: z.int().min(0).max(MAX_CORRECTED_BREAK_MINS),
    note: createRequiredTextField('a note'),
  })
  .refine(({ clockInAt, clockOutAt }) => clockOutAt > clockInAt, {
    path: ['clockOutAt'],
    error: 'The finish must be after the start',
  })
  .refine(({ clockInAt, clockOutAt }) => clockOutAt - clockInAt <= DAY_MS, {
    path: ['clockOutAt'],
    error: 'The finish must be within 24 hours of the start',
  });

export type CorrectionRequest = z.output<typeof correctShiftSchema>;

export const correctShiftContract: CallableContract<typeof correctShiftSchema, void> = {
  name: 'correctShift',
  access: ['recruiter'],
  schema: correctShiftSchema,
};

function createScoreField(label: string) {
  const message = `Choose 1 to ${MAX_RATING_SCORE} stars for ${label}`;
  return z.int(message).min(1, message).max(MAX_RATING_SCORE, message);
}

const rateShiftSchema = shiftIdSchema.extend({
  performance: createScoreField('performance'),
  punctuality: createScoreField('punctuality'),
  comment: createOptionalTextField('the comment'),
});

export type RatingRequest = z.output<typeof rateShiftSchema>;

export const rateShiftContract: CallableContract<typeof rateShiftSchema, void> = {
  name: 'rateShift',
  access: ['client'],
  schema: rateShiftSchema,
};
