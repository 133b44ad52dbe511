import { floorToMinute } from '../core/durations';
import { calculateGrossPence, calculateWorkedHours, type WorkedPeriod } from '../pay/pay';
import type { Shift } from './shift';

export interface ShiftPay {
  hours: number;
  grossPence: number;
}

export function calculateShiftPay(period: WorkedPeriod, ratePence: number): ShiftPay {
  const hours = calculateWorkedHours(period);
  return { hours, grossPence: calculateGrossPence(hours, ratePence) };
}

export function getBookedPeriod({ startsAt, endsAt, breakMins }: Shift): WorkedPeriod {
  return { clockInAt: startsAt, clockOutAt: endsAt, breakMins };
}

/** Returns the period that is paid, or that approval would pay. It is null for every other status. */
export function getPayablePeriod(shift: Shift): WorkedPeriod | null {
  const { status, correction, clockInAt, clockOutAt, breakMins } = shift;
  if (status !== 'clocked_out' && status !== 'approved' && status !== 'paid') return null;
  if (correction) return correction;
  return clockInAt === null || clockOutAt === null ? null : { clockInAt, clockOutAt, breakMins };
}

/**
 * Returns true if `period` overlaps the payable period of one of `otherShifts`, or contains the clock-in
 * of one that is still open. It compares whole minutes, as hours do.
 */
export function hasPayableOverlap(period: WorkedPeriod, otherShifts: readonly Shift[]): boolean {
  const startsAt = floorToMinute(period.clockInAt);
  const endsAt = floorToMinute(period.clockOutAt);
  return otherShifts.some((otherShift) => {
    const { status, clockInAt } = otherShift;
    const isOpen = status === 'clocked_in' && clockInAt !== null;
    const other = isOpen ? { clockInAt, clockOutAt: clockInAt } : getPayablePeriod(otherShift);
    return (
      other !== null && startsAt < floorToMinute(other.clockOutAt) && floorToMinute(other.clockInAt) < endsAt
    );
  });
}

/** Returns the timesheet's pay, else the booked pay while the shift is unfinished, else null. */
export function getShiftPay(shift: Shift): (ShiftPay & { isEstimate: boolean }) | null {
  const { status, hours, grossPence, ratePence } = shift;
  if (status === 'scheduled' || status === 'clocked_in') {
    return { ...calculateShiftPay(getBookedPeriod(shift), ratePence), isEstimate: true };
  }
  // Approval recalculates the pay, and a stored timesheet can predate the rule of whole minutes.
  const pendingPeriod = status === 'clocked_out' ? getPayablePeriod(shift) : null;
  if (pendingPeriod) return { ...calculateShiftPay(pendingPeriod, ratePence), isEstimate: false };
  return hours === null || grossPence === null ? null : { hours, grossPence, isEstimate: false };
}
