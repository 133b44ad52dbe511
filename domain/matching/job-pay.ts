import type { Booking } from '../bookings/booking';
import { buildScheduledShift, buildShiftSchedule } from '../bookings/schedule';
import { listRemainingShifts } from '../hiring/shift-clash';
import { calculateScheduledHours, estimateGrossPence } from '../pay/pay';

/**
 * Returns what a chef who is hired at `now` would work and earn: the shifts that have not ended.
 * A job that is over keeps its full figures, and a permanent role has those of one typical day.
 */
export function estimateJobPay(booking: Booking, now: number) {
  const typicalShift = buildScheduledShift(booking.startDate, booking);
  const allShifts = booking.type === 'perm' ? [typicalShift] : buildShiftSchedule(booking);
  const remainingShifts = listRemainingShifts(booking, now);
  const shifts = remainingShifts.length > 0 ? remainingShifts : allShifts;
  return {
    shiftCount: shifts.length,
    hoursPerShift: calculateScheduledHours(shifts[0] ?? typicalShift, booking.breakMins),
    grossPence: estimateGrossPence(shifts, booking),
  };
}
