import * as z from 'zod';

import type { CallableContract } from '../core/contract';
import { idField, levelField, rateField } from '../core/fields';
import { BOOKING_TYPES } from '../core/work-types';

export const matchCountSchema = z.object({
  venueId: idField,
  level: levelField,
  type: z.enum(BOOKING_TYPES),
  rate: rateField,
});

export interface MatchCount {
  ratePence: number;
  /** 0 for any count under 5, and 51 for any above 50. Show it with `formatChefCount`. */
  chefCount: number;
}

/** The response has three counts: at the rate, and at £1 and £2 more. */
export const countMatchingChefsContract: CallableContract<typeof matchCountSchema, MatchCount[]> = {
  name: 'countMatchingChefs',
  access: ['client'],
  schema: matchCountSchema,
};
