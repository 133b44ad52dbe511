import * as z from 'zod';

import type { CallableContract } from '../core/contract';
import {
  createNameField,
  createOptionalTextField,
  createParsedField,
  createRequiredTextField,
  emailField,
  idField,
  phoneField,
  positionField,
  postcodeField,
  uuidField,
} from '../core/fields';
import type { Position } from '../core/geo';
import { MAX_NAME_LENGTH, MAX_VENUE_COUNT } from '../core/limits';
import { VENUE_TYPES, type VenueAccess } from './venue';

const MAX_ENTRY_INSTRUCTIONS_LENGTH = 500;

/** UK bounding box: lat 49 to 61, lng -9 to 2. */
function isInUkBounds({ lat, lng }: Position): boolean {
  return lat >= 49 && lat <= 61 && lng >= -9 && lng <= 2;
}

export const businessSchema = z.object({
  businessName: createNameField('your business name'),
  contactName: createNameField('a contact name'),
  phone: phoneField,
  billingEmail: emailField,
  billingAddress: createNameField('the billing address'),
  billingTown: createNameField('the town or city'),
  billingPostcode: postcodeField,
});

const venueAccessSchema = z.object({
  contactName: createOptionalTextField('the name', MAX_NAME_LENGTH),
  contactPhone: createParsedField(
    (text) => (text === '' ? '' : (phoneField.safeParse(text).data ?? null)),
    'Enter a UK phone number, or leave this empty',
  ),
  entryInstructions: createOptionalTextField('the directions', MAX_ENTRY_INSTRUCTIONS_LENGTH),
});

export const venueSchema = z.object({
  /** `saveVenue` requires a UUID for a new venue. A stored venue can have any id. */
  id: idField,
  name: createNameField('the venue’s name'),
  type: z.enum(VENUE_TYPES, 'Choose the kind of venue'),
  address: createNameField('the street address'),
  town: createNameField('the town or area'),
  postcode: postcodeField,
  /** The position that the client chose or confirmed. Null means the postcode's own position. */
  pin: positionField.refine(isInUkBounds, 'The pin must be in the UK').nullable(),
  access: venueAccessSchema,
});

const clientSetupSchema = z.object({
  business: businessSchema,
  venues: z
    .array(venueSchema.extend({ id: uuidField }))
    .min(1)
    .max(MAX_VENUE_COUNT),
});

export const grantRecruiterSchema = z.object({ email: emailField });
const venueIdSchema = z.object({ venueId: idField });
const userIdSchema = z.object({ userId: idField });
const emptySchema = z.object({});

export type BusinessValues = z.input<typeof businessSchema>;
export type BusinessRequest = z.output<typeof businessSchema>;
export type VenueValues = z.input<typeof venueSchema>;
export type VenueRequest = z.output<typeof venueSchema>;

export const completeClientSetupContract: CallableContract<typeof clientSetupSchema, void> = {
  name: 'completeClientSetup',
  access: ['client'],
  schema: clientSetupSchema,
};

export const updateBusinessContract: CallableContract<typeof businessSchema, void> = {
  name: 'updateBusiness',
  access: ['client'],
  schema: businessSchema,
};

export const saveVenueContract: CallableContract<typeof venueSchema, void> = {
  name: 'saveVenue',
  access: ['client'],
  schema: venueSchema,
  timeoutSeconds: 120,
};

export const removeVenueContract: CallableContract<typeof venueIdSchema, void> = {
  name: 'removeVenue',
  access: ['client'],
  schema: venueIdSchema,
};

const shiftIdSchema = z.object({ shiftId: idField });

/** The response is null when the shift's venue has no access details. */
export const getVenueAccessContract: CallableContract<typeof shiftIdSchema, VenueAccess | null> = {
  name: 'getVenueAccess',
  access: ['chef'],
  schema: shiftIdSchema,
};

export type GrantOutcome = 'added' | 'added_without_email' | 'already_recruiter';

export const grantRecruiterContract: CallableContract<typeof grantRecruiterSchema, GrantOutcome> = {
  name: 'grantRecruiter',
  access: ['recruiter'],
  schema: grantRecruiterSchema,
  maxCallsPerHour: 30,
};

export const removeRecruiterContract: CallableContract<typeof userIdSchema, void> = {
  name: 'removeRecruiter',
  access: ['recruiter'],
  schema: userIdSchema,
  timeoutSeconds: 120,
};

export const discardUnfinishedAccountContract: CallableContract<typeof emptySchema, void> = {
  name: 'discardUnfinishedAccount',
  access: ['chef', 'client'],
  schema: emptySchema,
};

export const requestDeletionContract: CallableContract<typeof emptySchema, void> = {
  name: 'requestDeletion',
  access: ['chef', 'client'],
  schema: emptySchema,
  maxCallsPerHour: 10,
};

export const withdrawDeletionContract: CallableContract<typeof emptySchema, void> = {
  name: 'withdrawDeletion',
  access: ['chef', 'client'],
  schema: emptySchema,
};

export const completeDeletionContract: CallableContract<typeof userIdSchema, void> = {
  name: 'completeDeletion',
  access: ['recruiter'],
  schema: userIdSchema,
  timeoutSeconds: 540,
};

export const suspensionReasonField = createRequiredTextField('the reason');

const suspendUserSchema = userIdSchema.extend({ reason: suspensionReasonField });

export const suspendUserContract: CallableContract<typeof suspendUserSchema, void> = {
  name: 'suspendUser',
  access: ['recruiter'],
  schema: suspendUserSchema,
  timeoutSeconds: 120,
  maxCallsPerHour: 60,
};

export const restoreUserContract: CallableContract<typeof userIdSchema, void> = {
  name: 'restoreUser',
  access: ['recruiter'],
  schema: userIdSchema,
};
