/** Which changes to a booking's staffing are allowed. The app shows an action only where the server accepts it. */
import type { Booking } from './booking';
import { isBookingActive } from './booking-state';

/** The stored `acceptsApplications` stays true after `endsAt` until the scheduled job next runs. */
export function isAcceptingApplications({ acceptsApplications, endsAt }: Booking, now: number): boolean {
  return acceptsApplications && endsAt > now;
}

/** While this holds, a hired chef can withdraw or be released. */
export function hasRemainingWork(booking: Booking, now: number): boolean {
  return isBookingActive(booking) && booking.endsAt > now;
}
