/** Which changes to a booking's staffing are allowed. The app shows an action only where the server accepts it. */
import { isUserSuspended, type User } from '../accounts/user';
import type { Application } from '../hiring/application';
import { canCancelShift } from '../hiring/cover';
import { listRemainingShifts } from '../hiring/shift-clash';
import type { Shift } from '../shifts/shift';
import type { Booking } from './booking';
import { isBookingActive } from './booking-state';

/** The stored `acceptsApplications` stays true after `endsAt` until the scheduled job next runs. */
export function isAcceptingApplications(booking: Booking, now: number): boolean {
  if (!booking.acceptsApplications || booking.endsAt <= now) return false;
  return !booking.filledDates?.length || listRemainingShifts(booking, now).length > 0;
}

export function hasRemainingWork(booking: Booking, now: number): boolean {
  return isBookingActive(booking) && booking.endsAt > now;
}

export function canEditBooking(booking: Booking): boolean {
  return isBookingActive(booking) && !booking.isRemoved;
}

/** Whether a cancellation reopens the vacancy or offers cover. `clientUser` is undefined for a deleted client. */
export function canReopenVacancy({ isRemoved }: Booking, clientUser: User | undefined): boolean {
  return !isRemoved && !(clientUser && isUserSuspended(clientUser));
}

export function canCancelBooking(booking: Booking): boolean {
  return isBookingActive(booking) && booking.firstClockInAt === null;
}

export function canEndBooking(booking: Booking, now: number): boolean {
  return hasRemainingWork(booking, now) && booking.firstClockInAt !== null;
}

/**
 * Whether the chef can withdraw from the hire, or the client release them. `hireShifts` must include the
 * hire's next `scheduled` shift, if it has one. A permanent hire can end until the role starts.
 */
export function canEndHire({ status, job }: Application, hireShifts: Shift[], now: number): boolean {
  if (status !== 'hired') return false;
  return job.type === 'perm' ? now < job.startsAt : hireShifts.some((shift) => canCancelShift(shift, now));
}
