import * as z from 'zod';

import type { Role } from '../accounts/user';
import type { CallableContract } from '../core/contract';
import { createRequiredTextField, idField } from '../core/fields';

export const hiringReasonField = createRequiredTextField('your reason');

const bookingRequestSchema = z.object({ bookingId: idField });
const applicationRequestSchema = z.object({ applicationId: idField });
const hireEndSchema = applicationRequestSchema.extend({ reason: hiringReasonField });
const shiftRequestSchema = z.object({ shiftId: idField });
const shiftReasonSchema = shiftRequestSchema.extend({ reason: hiringReasonField });

export type BookingRequest = z.output<typeof bookingRequestSchema>;
export type ApplicationRequest = z.output<typeof applicationRequestSchema>;
export type HireEndRequest = z.output<typeof hireEndSchema>;
export type CoverRequest = z.output<typeof shiftRequestSchema>;
export type CoverReasonRequest = z.output<typeof shiftReasonSchema>;

export interface ShiftCancellationResult {
  /** `reopened`: the hire ended and its vacancy is open. `offered`: the client can call `findCover`. */
  cover: 'reopened' | 'offered' | 'none';
}

/** Each hiring request can notify every applicant or every recruiter, so each has a rate limit. */
function createContract<Schema extends z.ZodType, Response = void>(
  name: string,
  role: Role,
  schema: Schema,
): CallableContract<Schema, Response> {
  return { name, access: [role], schema, maxCallsPerHour: 120 };
}

export const applyToBookingContract = createContract('applyToBooking', 'chef', bookingRequestSchema);
export const withdrawApplicationContract = createContract(
  'withdrawApplication',
  'chef',
  applicationRequestSchema,
);
export const withdrawFromHireContract = createContract('withdrawFromHire', 'chef', hireEndSchema);
export const hireApplicantContract = createContract('hireApplicant', 'client', applicationRequestSchema);
export const declineApplicantContract = createContract(
  'declineApplicant',
  'client',
  applicationRequestSchema,
);
export const releaseChefContract = createContract('releaseChef', 'client', hireEndSchema);
export const cancelBookingContract = createContract('cancelBooking', 'client', bookingRequestSchema);
export const endBookingContract = createContract('endBooking', 'client', bookingRequestSchema);

export const withdrawFromShiftContract = createContract('withdrawFromShift', 'chef', shiftReasonSchema);
export const reportNoShowContract = createContract<typeof shiftRequestSchema, ShiftCancellationResult>(
  'reportNoShow',
  'client',
  shiftRequestSchema,
);
export const contestNoShowContract = createContract('contestNoShow', 'chef', shiftReasonSchema);
export const cancelShiftContract = createContract('cancelShift', 'recruiter', shiftReasonSchema);
export const findCoverContract: CallableContract<typeof shiftRequestSchema, BookingRequest> = {
  name: 'findCover',
  access: ['client'],
  schema: shiftRequestSchema,
  maxCallsPerHour: 60,
};
