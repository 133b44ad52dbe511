import { HOUR_MS } from '../core/durations';
import { formatDuration } from './format-shift';
import { calculateShiftPay, getBookedPeriod, getShiftPay } from './payable-period';
import type { Shift } from './shift';

const MAX_UNCHECKED_DIFFERENCE_HOURS = 0.25;

/** Returns the timesheet's hours less the booked hours. */
function calculateHoursDifference(shift: Shift): number {
  const bookedHours = calculateShiftPay(getBookedPeriod(shift), shift.ratePence).hours;
  return (getShiftPay(shift)?.hours ?? bookedHours) - bookedHours;
}

/** Returns `30 min over` or `1 h 15 min under`, or null for the booked hours. */
export function formatHoursDifference(shift: Shift): string | null {
  const differenceHours = calculateHoursDifference(shift);
  if (differenceHours === 0) return null;
  const duration = formatDuration(Math.abs(differenceHours) * HOUR_MS).replace(' h 0 min', ' h');
  return `${duration} ${differenceHours > 0 ? 'over' : 'under'}`;
}

export function hasZeroHours(shift: Shift): boolean {
  return getShiftPay(shift)?.hours === 0;
}

/** Returns true for a timesheet that the client approves on its own, and not with the others. */
export function needsIndividualReview(shift: Shift): boolean {
  return (
    shift.flags.length > 0 ||
    hasZeroHours(shift) ||
    Math.abs(calculateHoursDifference(shift)) > MAX_UNCHECKED_DIFFERENCE_HOURS
  );
}
