import * as z from 'zod';

import type { CallableContract } from '../core/contract';
import { postcodeField, radiusField, rateField } from '../core/fields';
import { formatPence } from '../core/money';
import { WORK_TYPES } from '../core/work-types';
import type { MatchPreferences } from './matching';

/** `minRate` takes pounds as text and outputs pence. */
export const matchPreferencesSchema = z.object({
  postcode: postcodeField,
  radiusKm: radiusField,
  minRate: rateField,
  workTypes: z.array(z.enum(WORK_TYPES)).min(1, 'Choose at least one kind of work').max(WORK_TYPES.length),
});

/** The preferences as typed. */
export type MatchPreferenceValues = z.input<typeof matchPreferencesSchema>;
export type MatchPreferenceRequest = z.output<typeof matchPreferencesSchema>;

export function buildMatchPreferenceValues({
  postcode,
  radiusKm,
  minRatePence,
  workTypes,
}: MatchPreferences & { postcode: string }): MatchPreferenceValues {
  return { postcode, radiusKm, minRate: formatPence(minRatePence), workTypes: [...workTypes] };
}

export const updateMatchPreferencesContract: CallableContract<typeof matchPreferencesSchema, void> = {
  name: 'updateMatchPreferences',
  access: ['chef'],
  maxCallsPerHour: 60,
  schema: matchPreferencesSchema,
};
