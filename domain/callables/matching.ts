import * as z from 'zod';

import { postcodeField, radiusField, rateField } from '../fields';
import type { MatchPreferences } from '../matching';
import { formatPence } from '../money';
import { WORK_TYPES } from '../work-types';
import type { CallableContract } from './contract';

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
  schema: matchPreferencesSchema,
};
