import * as z from 'zod';

import type { Role } from '../accounts/user';
import type { CallableContract } from '../core/contract';
import { createRequiredTextField, idField } from '../core/fields';

export const withdrawalReasonField = createRequiredTextField('your reason');

const bookingRequestSchema = z.object({ bookingId: idField });
const applicationRequestSchema = z.object({ applicationId: idField });
const hireWithdrawalSchema = applicationRequestSchema.extend({ reason: withdrawalReasonField });

export type BookingRequest = z.output<typeof bookingRequestSchema>;
export type ApplicationRequest = z.output<typeof applicationRequestSchema>;
export type HireWithdrawalRequest = z.output<typeof hireWithdrawalSchema>;

function createContract<Schema extends z.ZodType>(
  name: string,
  role: Role,
  schema: Schema,
): CallableContract<Schema, void> {
  return { name, access: [role], schema };
}

export const applyToBookingContract = createContract('applyToBooking', 'chef', bookingRequestSchema);
export const withdrawApplicationContract = createContract(
  'withdrawApplication',
  'chef',
  applicationRequestSchema,
);
export const withdrawFromHireContract = createContract('withdrawFromHire', 'chef', hireWithdrawalSchema);
export const hireApplicantContract = createContract('hireApplicant', 'client', applicationRequestSchema);
export const declineApplicantContract = createContract(
  'declineApplicant',
  'client',
  applicationRequestSchema,
);
export const releaseChefContract = createContract('releaseChef', 'client', applicationRequestSchema);
export const cancelBookingContract = createContract('cancelBooking', 'client', bookingRequestSchema);
export const endBookingContract = createContract('endBooking', 'client', bookingRequestSchema);
