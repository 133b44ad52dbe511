import { isUserSuspended, type User } from '../accounts/user';
import type { Booking } from '../bookings/booking';
import type { ChefProfile } from '../chefs/chef-profile';
import { hasRightToWorkOn } from '../chefs/right-to-work';
import { getLondonDate } from '../core/london-time';
import { isPairBlocked } from '../moderation/block';
import { listRemainingShifts } from './shift-clash';

export type EligibilityRefusal =
  | 'account_suspended'
  | 'deletion_requested'
  | 'verification_required'
  | 'job_unavailable'
  | 'right_to_work_expires';

interface EligibilityInput {
  chef: ChefProfile;
  booking: Booking;
  /** The server passes both accounts when it commits an application or a hire. */
  chefUser?: User;
  clientUser?: User;
}

/** Returns the date of the last shift that a hire at `now` creates, or a permanent role's first day. */
function getLastWorkDate(booking: Booking, now: number): string {
  const lastDate = listRemainingShifts(booking, now).at(-1)?.date ?? booking.startDate;
  const today = getLondonDate(now);
  return lastDate > today ? lastDate : today;
}

/** Returns why `chef` can neither apply nor be hired for `booking`, or null. A shift clash is checked separately. */
export function findEligibilityRefusal(
  { chef, booking, chefUser, clientUser }: EligibilityInput,
  now: number,
): EligibilityRefusal | null {
  if (chef.isSuspended || (chefUser && isUserSuspended(chefUser))) return 'account_suspended';
  // Without a suspension, `receivesJobAlerts` is false only while a deletion request is open.
  if (!chef.receivesJobAlerts || chefUser?.deletionRequestedAt) return 'deletion_requested';
  if (chef.verification !== 'verified') return 'verification_required';
  if (isPairBlocked(chef, booking.clientId)) return 'job_unavailable';
  if (clientUser && (isUserSuspended(clientUser) || clientUser.deletionStartedAt)) return 'job_unavailable';
  if (!hasRightToWorkOn(chef, getLastWorkDate(booking, now))) return 'right_to_work_expires';
  return null;
}
