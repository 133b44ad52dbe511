import * as z from 'zod';

import { ALL_WEEKDAYS } from '../core/calendar';
import type { CallableContract } from '../core/contract';
import { dateField } from '../core/fields';
import { ALERT_PREFERENCES } from './job-alert';

/** The calendar offers this many weeks, counted from the start of the current one. */
export const AVAILABILITY_WEEK_COUNT = 52;

const datesField = z.array(dateField).max(AVAILABILITY_WEEK_COUNT * ALL_WEEKDAYS.length);

export const updateAvailabilitySchema = z.object({
  availability: z.object({
    weekdaysOff: z.array(z.literal(ALL_WEEKDAYS)).max(ALL_WEEKDAYS.length),
    datesOff: datesField,
    datesOn: datesField,
  }),
  alertPreference: z.enum(ALERT_PREFERENCES),
});

export type AvailabilityValues = z.output<typeof updateAvailabilitySchema>;

export const updateAvailabilityContract: CallableContract<typeof updateAvailabilitySchema, void> = {
  name: 'updateAvailability',
  access: ['chef'],
  schema: updateAvailabilitySchema,
};
