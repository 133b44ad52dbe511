import { calculateCharges, calculateScheduledHours, estimateGrossPence, type Charges } from '../pay/pay';
import type { Interval } from './schedule';

export interface BookingCost extends Required<Charges> {
  chefCount: number;
  hoursPerChef: number;
  feeBasisPoints: number;
}

/** Returns what the client pays if `chefsNeeded` chefs work each of `shifts` as scheduled. */
export function estimateBookingCost(
  shifts: readonly Interval[],
  terms: { breakMins: number; ratePence: number; chefsNeeded: number },
  feeBasisPoints: number,
): BookingCost {
  return {
    chefCount: terms.chefsNeeded,
    hoursPerChef: shifts.reduce((total, shift) => total + calculateScheduledHours(shift, terms.breakMins), 0),
    feeBasisPoints,
    ...calculateCharges([
      { grossPence: estimateGrossPence(shifts, terms) * terms.chefsNeeded, feeBasisPoints },
    ]),
  };
}
