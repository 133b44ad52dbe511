import type { Interval } from '../bookings/schedule';
import { HOUR_MS, MINUTE_MS } from '../core/durations';
import { MAX_SHIFT_HOURS } from '../core/limits';

const HOLIDAY_PAY_BASIS_POINTS = 1207;
const VAT_BASIS_POINTS = 2000;
const QUARTER_HOUR_MS = HOUR_MS / 4;

export interface WorkedPeriod {
  clockInAt: number;
  clockOutAt: number;
  breakMins: number;
}

export interface Charges {
  grossPence: number;
  holidayPayPence: number;
  vatPence: number;
  totalPence: number;
}

/** Rounds half up, in integer arithmetic. */
function applyBasisPoints(amountPence: number, basisPoints: number): number {
  return Math.floor((amountPence * basisPoints + 5000) / 10_000);
}

/** Subtracts the break, rounds half up to a quarter hour, and limits the result to 0–16. */
export function calculateWorkedHours({ clockInAt, clockOutAt, breakMins }: WorkedPeriod): number {
  const workedMs = clockOutAt - clockInAt - breakMins * MINUTE_MS;
  const hours = Math.round(workedMs / QUARTER_HOUR_MS) / 4;
  return Math.min(MAX_SHIFT_HOURS, Math.max(0, hours));
}

export function calculateScheduledHours({ startsAt, endsAt }: Interval, breakMins: number): number {
  return calculateWorkedHours({ clockInAt: startsAt, clockOutAt: endsAt, breakMins });
}

/** `hours` is a multiple of 0.25, so the product is exact before it is rounded half up. */
export function calculateGrossPence(hours: number, ratePence: number): number {
  return Math.round(hours * ratePence);
}

export function calculateHolidayPayPence(grossPence: number): number {
  return applyBasisPoints(grossPence, HOLIDAY_PAY_BASIS_POINTS);
}

/** Returns one chef's gross pay if every shift is worked as scheduled. */
export function estimateGrossPence(
  shifts: readonly Interval[],
  { breakMins, ratePence }: { breakMins: number; ratePence: number },
): number {
  return shifts.reduce(
    (total, shift) => total + calculateGrossPence(calculateScheduledHours(shift, breakMins), ratePence),
    0,
  );
}

/** Returns what a client pays for `grossPence` of wages: holiday pay, then VAT on both. */
export function calculateCharges(grossPence: number): Charges {
  const holidayPayPence = calculateHolidayPayPence(grossPence);
  const vatPence = applyBasisPoints(grossPence + holidayPayPence, VAT_BASIS_POINTS);
  return { grossPence, holidayPayPence, vatPence, totalPence: grossPence + holidayPayPence + vatPence };
}
