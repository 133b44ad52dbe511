import { addDays } from '../core/calendar';
import { getLondonInstant } from '../core/london-time';
import { formatDate } from '../core/text/format-dates';
import { listHeldIntervals, type ChefCalendar } from '../matching/availability';
import type { ChefProfile } from './chef-profile';
import { hasReplacedRejectedDocument } from './verification';

export const EXPIRY_REMINDER_DAYS = 28;
const EXPIRY_REMINDER_TIME = '09:00';

/** Returns false when `date` (`YYYY-MM-DD`) is after the expiry date of the chef's right to work. */
export function hasRightToWorkOn(
  { rightToWorkExpiresOn }: Pick<ChefProfile, 'rightToWorkExpiresOn'>,
  date: string,
): boolean {
  return !rightToWorkExpiresOn || date <= rightToWorkExpiresOn;
}

export function getExpiryReminderAt(expiresOn: string): number {
  return getLondonInstant(addDays(expiresOn, -EXPIRY_REMINDER_DAYS), EXPIRY_REMINDER_TIME);
}

/** Returns `8 February 2027`. */
export function formatExpiryDate(expiresOn: string): string {
  return formatDate(expiresOn, 'd MMMM yyyy');
}

export function countShiftsAfterExpiry(calendar: ChefCalendar, expiresOn: string, now: number): number {
  return listHeldIntervals(calendar, now).filter(({ date }) => date > expiresOn).length;
}

/** From the expiry date onwards, a chef can resubmit only with a new document. */
export function canResubmitProfile(profile: ChefProfile, today: string): boolean {
  const { verification, rightToWorkExpiresOn } = profile;
  const hasExpired = Boolean(rightToWorkExpiresOn && rightToWorkExpiresOn <= today);
  return verification === 'rejected' && (!hasExpired || hasReplacedRejectedDocument(profile));
}

/** Returns `Expires 8 February 2027`, or `Expired …` from that date onwards. */
export function describeExpiryDate(expiresOn: string, today: string): string {
  return `${today < expiresOn ? 'Expires' : 'Expired'} ${formatExpiryDate(expiresOn)}`;
}
