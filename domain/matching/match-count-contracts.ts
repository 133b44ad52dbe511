import * as z from 'zod';

import { scheduleSchema } from '../bookings/contracts';
import type { CallableContract } from '../core/contract';
import { idField, levelField, rateField } from '../core/fields';

export const matchCountSchema = z.object({
  venueId: idField,
  level: levelField,
  schedule: scheduleSchema,
  rate: rateField,
});

export interface MatchCount {
  ratePence: number;
  /** From `maskChefCount`, and 55 for any count above 50. Show it with `formatChefCount`. */
  chefCount: number;
}

/** The response has three counts: at the rate, and at £1 and £2 more. */
export const countMatchingChefsContract: CallableContract<typeof matchCountSchema, MatchCount[]> = {
  name: 'countMatchingChefs',
  access: ['client'],
  // The form sends one request for each pause in editing.
  maxCallsPerHour: 300,
  schema: matchCountSchema,
};
