import type { Interval } from '../bookings/schedule';
import { floorToMinute, HOUR_MS, MINUTE_MS } from '../core/durations';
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
  /** Absent means 0. */
  feePence?: number;
  vatPence: number;
  totalPence: number;
}

/** Converts a product of pence and basis points to pence, rounded half up in integer arithmetic. */
function roundScaledPence(scaledPence: number): number {
  return Math.floor((scaledPence + 5000) / 10_000);
}

/** Uses the displayed minutes, subtracts the break, rounds half up to 0.25 h and limits the result to 0–16. */
export function calculateWorkedHours({ clockInAt, clockOutAt, breakMins }: WorkedPeriod): number {
  const workedMs = floorToMinute(clockOutAt) - floorToMinute(clockInAt) - breakMins * MINUTE_MS;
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
  return roundScaledPence(grossPence * HOLIDAY_PAY_BASIS_POINTS);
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

/** Wages, with the fee of their booking. */
export interface ChargeableWages {
  grossPence: number;
  /** Absent means 0. */
  feeBasisPoints?: number;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Returns the distinct fees of `wages`, in basis points. */
export function listFeeRates(wages: readonly ChargeableWages[]): number[] {
  return [...new Set(wages.map(({ feeBasisPoints = 0 }) => feeBasisPoints))];
}

/** Applies each fee rate to its wages plus their holiday pay, and rounds the sum once. */
function calculateFeePence(wages: readonly ChargeableWages[]): number {
  const scaledFee = sumBy(listFeeRates(wages), (rate) => {
    const grossPence = sumBy(wages, (item) => ((item.feeBasisPoints ?? 0) === rate ? item.grossPence : 0));
    return (grossPence + calculateHolidayPayPence(grossPence)) * rate;
  });
  return roundScaledPence(scaledFee);
}

/** Returns what a client pays for `wages`: holiday pay, the fee on both, then VAT on all three. */
export function calculateCharges(wages: readonly ChargeableWages[]): Required<Charges> {
  const grossPence = sumBy(wages, (item) => item.grossPence);
  const holidayPayPence = calculateHolidayPayPence(grossPence);
  const feePence = calculateFeePence(wages);
  const netPence = grossPence + holidayPayPence + feePence;
  const vatPence = roundScaledPence(netPence * VAT_BASIS_POINTS);
  return { grossPence, holidayPayPence, feePence, vatPence, totalPence: netPence + vatPence };
}
