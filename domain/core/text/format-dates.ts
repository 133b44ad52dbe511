/** British English text for dates and times, shared by screens, notifications and emails. */
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { countDaysBetween } from '../calendar';
import { getLondonDate, getLondonTime } from '../london-time';

const RELATIVE_DAY_LABELS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Formats a `YYYY-MM-DD` date with a date-fns `pattern`. The default gives `Sat 16 Jan`. */
export function formatDate(date: string, pattern = 'EEE d MMM'): string {
  return format(parseISO(date), pattern);
}

/** Returns `Yesterday`, `Today`, `Tomorrow` or `Sat 16 Jan`. */
export function formatRelativeDate(date: string, today: string): string {
  return RELATIVE_DAY_LABELS[countDaysBetween(today, date)] ?? formatDate(date);
}

/** Returns `12–27 Jan` or `28 Dec – 3 Jan`. `monthPattern` `MMMM` spells the month out. */
export function formatDateRange(startDate: string, endDate: string, monthPattern = 'MMM'): string {
  const pattern = `d ${monthPattern}`;
  const endText = formatDate(endDate, pattern);
  if (startDate === endDate) return endText;
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  return isSameMonth
    ? `${formatDate(startDate, 'd')}–${endText}`
    : `${formatDate(startDate, pattern)} – ${endText}`;
}

/** Returns `17:00–23:30` for two instants. */
export function formatTimeRange(startsAt: number, endsAt: number): string {
  return `${getLondonTime(startsAt)}–${getLondonTime(endsAt)}`;
}

/** Returns `Today, 16:58` or `Sat 16 Jan, 16:58`. */
export function formatInstant(instant: number, now: number): string {
  return `${formatRelativeDate(getLondonDate(instant), getLondonDate(now))}, ${getLondonTime(instant)}`;
}
