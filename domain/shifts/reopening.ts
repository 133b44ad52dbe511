import type { User } from '../accounts/user';
import type { Shift } from './shift';

interface ReopeningFacts {
  /** The shift's chef and client. A deleted account is null or undefined. */
  users: (User | null | undefined)[];
  /** From `calculateVacancyCount`, for the shift's date. */
  vacancyCount: number;
  now: number;
}

/** `dateShifts` are the booking's shifts on one date. */
export function calculateVacancyCount({ chefsNeeded }: { chefsNeeded: number }, dateShifts: Shift[]): number {
  return chefsNeeded - dateShifts.filter(({ status }) => status !== 'cancelled').length;
}

export function hasDeletedAccount(users: ReopeningFacts['users']): boolean {
  return users.some((user) => !user || Boolean(user.deletionStartedAt));
}

/** Returns why `shift` cannot return to `disputed`, or null if it can. */
export function getReopeningRefusal(shift: Shift, { users, vacancyCount, now }: ReopeningFacts) {
  const { status, payRunId, startsAt } = shift;
  if (payRunId !== null) return 'shift_in_pay_run';
  // Staff must be able to cancel an approved shift that a pay run sets aside for a deleted account.
  if (status === 'approved') return null;
  if (status !== 'cancelled') return 'shift_not_approved';
  if (hasDeletedAccount(users)) return 'shift_account_deleted';
  if (startsAt > now) return 'shift_not_started';
  return vacancyCount > 0 ? null : 'shift_date_filled';
}
