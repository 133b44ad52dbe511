import { ALL_WEEKDAYS } from '../core/calendar';
import { LEVEL_LABELS } from '../core/levels';
import { formatDate, formatDateRange, formatRelativeDate } from '../core/text/format-dates';
import { formatCount } from '../core/text/format-text';
import type { Booking } from './booking';

const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/**
 * Returns `Sat 16 Jan`, `12–27 Jan` or `From 1 Feb`. With `today`, a single shift can also be
 * `Today` or `Tomorrow`; omit it in stored text.
 */
export function formatBookingDates(
  { type, startDate, endDate }: Pick<Booking, 'type' | 'startDate' | 'endDate'>,
  today?: string,
): string {
  if (type === 'perm') return `From ${formatDate(startDate, 'd MMM')}`;
  if (type === 'long_temp') return formatDateRange(startDate, endDate);
  return today ? formatRelativeDate(startDate, today) : formatDate(startDate);
}

/** Returns `17:00–23:30`. */
export function formatBookingTimes({
  shiftStart,
  shiftEnd,
}: Pick<Booking, 'shiftStart' | 'shiftEnd'>): string {
  return `${shiftStart}–${shiftEnd}`;
}

/** Returns `One shift`, `12 shifts` or `Permanent`. */
export function formatBookingLength({ type, shiftCount }: Pick<Booking, 'type' | 'shiftCount'>): string {
  if (type === 'perm') return 'Permanent';
  return shiftCount === 1 ? 'One shift' : formatCount(shiftCount, 'shift');
}

/** Returns `Chef de partie at The Copper Larder, Sat 16 Jan`, for notifications. */
export function formatBookingSummary(
  booking: Pick<Booking, 'level' | 'venueName' | 'type' | 'startDate' | 'endDate'>,
): string {
  const datesText = formatBookingDates(booking).replace(/^From/, 'from');
  return `${LEVEL_LABELS[booking.level]} at ${booking.venueName}, ${datesText}`;
}

/** Returns `Mon` for ISO weekday 1. */
export function formatWeekday(weekday: number): string {
  return WEEKDAY_LABELS[weekday - 1] ?? '';
}

/** Returns `Every day` or `Mon, Wed, Fri`. */
export function formatWorkingWeekdays(workingWeekdays: readonly number[]): string {
  return workingWeekdays.length === ALL_WEEKDAYS.length
    ? 'Every day'
    : workingWeekdays.map(formatWeekday).join(', ');
}

/** Returns `30 min unpaid break` or `No break`. */
export function formatBreak(breakMins: number): string {
  return breakMins === 0 ? 'No break' : `${breakMins} min unpaid break`;
}
