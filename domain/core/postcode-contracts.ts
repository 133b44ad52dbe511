import * as z from 'zod';

import type { CallableContract } from './contract';
import { postcodeField } from './fields';
import type { Position } from './geo';

export interface PostcodePosition extends Position {
  postcode: string;
  precision: 'unit' | 'district' | 'area';
}

const geocodePostcodeSchema = z.object({ postcode: postcodeField });

export const geocodePostcodeContract: CallableContract<typeof geocodePostcodeSchema, PostcodePosition> = {
  name: 'geocodePostcode',
  access: ['chef', 'client'],
  schema: geocodePostcodeSchema,
};
