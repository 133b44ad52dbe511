import * as z from 'zod';

import { ALL_WEEKDAYS } from '../core/calendar';
import type { CallableContract } from '../core/contract';
import {
  createOptionalTextField,
  dateField,
  idField,
  levelField,
  rateField,
  timeField,
} from '../core/fields';
import { formatPence } from '../core/money';
import { BOOKING_TYPES } from '../core/work-types';
import { MAX_BREAK_MINS, MAX_CHEF_COUNT, MIN_CHEF_COUNT, NO_RATE_PENCE } from './booking-limits';
import { findScheduleIssue, findTimingIssue, type ScheduleIssue } from './booking-schedule';

function reportIssue(context: z.RefinementCtx, issue: ScheduleIssue | null): void {
  if (issue) context.addIssue({ code: 'custom', path: [issue.field], message: issue.message });
}

export const scheduleSchema = z
  .object({
    type: z.enum(BOOKING_TYPES),
    startDate: dateField,
    endDate: dateField,
    shiftStart: timeField,
    shiftEnd: timeField,
    endsNextDay: z.boolean(),
    workingWeekdays: z.array(z.literal(ALL_WEEKDAYS)).max(ALL_WEEKDAYS.length),
    breakMins: z.int().min(0).max(MAX_BREAK_MINS),
  })
  // Unlike a refinement, a transform runs only when every field is valid.
  .transform((schedule, context) => {
    reportIssue(context, findScheduleIssue(schedule));
    return schedule;
  });

const chefsNeededField = z.int().min(MIN_CHEF_COUNT).max(MAX_CHEF_COUNT);

const bookingDetailsSchema = z.object({
  bookingId: idField,
  rate: rateField,
  duties: createOptionalTextField('the duties'),
  dressCode: createOptionalTextField('the dress code'),
  notes: createOptionalTextField('the notes'),
});

/** An omitted `chefsNeeded` or `urgent` keeps its stored value. */
const editBookingSchema = bookingDetailsSchema.extend({
  chefsNeeded: chefsNeededField.optional(),
  urgent: z.boolean().optional(),
});

const saveBookingSchema = bookingDetailsSchema.extend({
  venueId: idField,
  level: levelField,
  chefsNeeded: chefsNeededField,
  schedule: scheduleSchema,
  urgent: z.boolean(),
});

const saveDraftSchema = saveBookingSchema.extend({
  rate: z.union([z.literal('').transform(() => NO_RATE_PENCE), rateField]),
});

const deleteBookingDraftSchema = z.object({ bookingId: idField });

export type BookingFormValues = z.input<typeof saveBookingSchema>;
export type SaveBookingRequest = z.output<typeof saveBookingSchema>;
export type EditBookingValues = z.input<typeof editBookingSchema>;
export type EditBookingRequest = z.output<typeof editBookingSchema>;

/** Adds the rules that the server checks against its own clock. */
export function createBookingFormSchema(now: number) {
  return saveBookingSchema.extend({
    schedule: scheduleSchema.superRefine((schedule, context) =>
      reportIssue(context, findTimingIssue(schedule, now)),
    ),
  });
}

/** Adds the rule that the server checks against the stored booking. */
export function createEditBookingFormSchema(postedRatePence: number) {
  return editBookingSchema.extend({
    rate: rateField.pipe(
      z.number().min(postedRatePence, `The rate can only go up from ${formatPence(postedRatePence)}`),
    ),
  });
}

/** Posts a new booking, or the draft that has the same `bookingId`. */
export const postBookingContract: CallableContract<typeof saveBookingSchema, void> = {
  name: 'postBooking',
  access: ['client'],
  maxCallsPerHour: 60,
  schema: saveBookingSchema,
};

export const saveBookingDraftContract: CallableContract<typeof saveDraftSchema, void> = {
  name: 'saveBookingDraft',
  access: ['client'],
  schema: saveDraftSchema,
};

export const deleteBookingDraftContract: CallableContract<typeof deleteBookingDraftSchema, void> = {
  name: 'deleteBookingDraft',
  access: ['client'],
  schema: deleteBookingDraftSchema,
};

export const editBookingContract: CallableContract<typeof editBookingSchema, void> = {
  name: 'editBooking',
  access: ['client'],
  maxCallsPerHour: 60,
  schema: editBookingSchema,
};
