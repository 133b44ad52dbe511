import { isWorkedShift } from '../hiring/cover';
import { calculateCharges, calculateScheduledHours, estimateGrossPence, type Charges } from '../pay/pay';
import type { Shift } from '../shifts/shift';
import type { Booking } from './booking';
import { buildShiftSchedule, type Interval } from './schedule';

export interface BookingCost extends Required<Charges> {
  chefCount: number;
  shiftsPerChef: number;
  hoursPerChef: number;
  cancelledHours: number;
  feeBasisPoints: number;
}

/** Returns what the client pays if `chefsNeeded` chefs work each of `shifts` as scheduled, except `cancelledShifts`. */
export function estimateBookingCost(
  shifts: readonly Interval[],
  terms: { breakMins: number; ratePence: number; chefsNeeded: number },
  feeBasisPoints: number,
  cancelledShifts: readonly Interval[] = [],
): BookingCost {
  const sumHours = (intervals: readonly Interval[]) =>
    intervals.reduce((total, shift) => total + calculateScheduledHours(shift, terms.breakMins), 0);
  const grossPence =
    estimateGrossPence(shifts, terms) * terms.chefsNeeded - estimateGrossPence(cancelledShifts, terms);
  return {
    chefCount: terms.chefsNeeded,
    shiftsPerChef: shifts.length,
    hoursPerChef: sumHours(shifts),
    cancelledHours: sumHours(cancelledShifts),
    feeBasisPoints,
    ...calculateCharges([{ grossPence, feeBasisPoints }]),
  };
}

/** Returns how many of `chefsNeeded` no chef works on one date, because `dateShifts` reserve them for cover. */
function countCoveredVacancies(dateShifts: Shift[], chefsNeeded: number): number {
  const isCovered = (shift: Shift) => shift.coverStatus && !isWorkedShift(shift);
  const workingCount = dateShifts.filter((shift) => shift.status !== 'cancelled' && !isCovered(shift)).length;
  // Cover can outlive its hire, and closing that vacancy lowers `chefsNeeded` to the chefs who remain.
  return Math.min(dateShifts.filter(isCovered).length, Math.max(0, chefsNeeded - workingCount));
}

/**
 * Returns the cost of the shifts of `booking` that have not ended, or null if there is none. It omits those
 * of `hiredShifts` that have a `coverStatus`, because no replacement gets their dates.
 */
export function estimateRemainingCost(
  booking: Booking,
  hiredShifts: Shift[],
  feeBasisPoints: number,
  now: number,
): BookingCost | null {
  const shifts = buildShiftSchedule(booking).filter(({ endsAt }) => endsAt > now);
  if (shifts.length === 0) return null;
  const cancelledShifts = shifts.flatMap((shift) => {
    const dateShifts = hiredShifts.filter(({ date }) => date === shift.date);
    return Array<Interval>(countCoveredVacancies(dateShifts, booking.chefsNeeded)).fill(shift);
  });
  return estimateBookingCost(shifts, booking, feeBasisPoints, cancelledShifts);
}
