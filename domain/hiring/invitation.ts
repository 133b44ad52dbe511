import type { Booking } from '../bookings/booking';
import { isAcceptingApplications } from '../bookings/booking-changes';
import type { ChefProfile } from '../chefs/chef-profile';
import { canReactivateApplication, type Application } from './application';
import { findEligibilityRefusal } from './eligibility';

/** `invitations/{bookingId}_{chefId}`. The chef still applies, and the client still hires. */
export interface Invitation {
  id: string;
  bookingId: string;
  chefId: string;
  clientId: string;
  /** The client reads the invitation only when true: one from staff implies that the chef is near and free. */
  isFromClient: boolean;
  /** The booking's `endsAt` at the time of the invitation, which bounds the chef's query. */
  endsAt: number;
  createdAt: number;
}

interface InvitationInput {
  booking: Booking;
  chef: ChefProfile;
  /** The chef's application to `booking`, if any. */
  application: Application | undefined;
  isFromClient: boolean;
}

export function getInvitationId(bookingId: string, chefId: string): string {
  return `${bookingId}_${chefId}`;
}

export function getClientShiftCount({ shiftCountsByClient }: ChefProfile, clientId: string): number {
  return shiftCountsByClient?.[clientId] ?? 0;
}

/**
 * Returns why `chef` cannot be invited, or null. It ignores days off and held shifts, and gives one reason
 * for every fault in the chef's account, so that a client learns none of them from the answer.
 */
export function findInvitationRefusal(
  { booking, chef, application, isFromClient }: InvitationInput,
  now: number,
): 'job_closed' | 'invitee_unavailable' | 'invitee_applied' | null {
  if (!isAcceptingApplications(booking, now)) return 'job_closed';
  if (isFromClient && getClientShiftCount(chef, booking.clientId) === 0) return 'invitee_unavailable';
  if (application && !canReactivateApplication(application)) return 'invitee_applied';
  return findEligibilityRefusal({ chef, booking }, now) ? 'invitee_unavailable' : null;
}
