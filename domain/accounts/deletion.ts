import type { ShiftStatus } from '../shifts/shift';

/** A document in one of these statuses blocks the deletion of its chef or client. */
export const OUTSTANDING_SHIFT_STATUSES: ShiftStatus[] = [
  'scheduled',
  'clocked_in',
  'clocked_out',
  'approved',
  'disputed',
];

export const PAY_RECORD_RETENTION_YEARS = 6;
export const RIGHT_TO_WORK_RETENTION_YEARS = 2;

export const DELETED_CHEF_NAME = 'Former chef';
export const DELETED_VENUE_NAME = 'Former venue';

/** Returns the value of the `retainUntil` TTL field for an account deleted at `deletedAt`. */
export function calculateRetainUntil(deletedAt: number, yearCount: number): Date {
  const date = new Date(deletedAt);
  date.setUTCFullYear(date.getUTCFullYear() + yearCount);
  return date;
}
