import { calculateCharges, calculateScheduledHours, estimateGrossPence, type Charges } from '../pay/pay';
import type { Interval } from './schedule';

export interface BookingCost extends Required<Charges> {
  chefCount: number;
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
    hoursPerChef: sumHours(shifts),
    cancelledHours: sumHours(cancelledShifts),
    feeBasisPoints,
    ...calculateCharges([{ grossPence, feeBasisPoints }]),
  };
}
