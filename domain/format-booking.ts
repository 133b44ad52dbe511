import { formatDate, formatDateRange, formatRelativeDate } from './format-dates';
import { formatCount } from './format-text';
import type { Booking } from './models/booking';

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
