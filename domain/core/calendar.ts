/** Arithmetic on `YYYY-MM-DD` dates. It uses UTC, so the device's time zone has no effect. */
import { DAY_MS } from './durations';

export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns `endDate` minus `startDate`, in days. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns the ISO weekday: 1 for Monday to 7 for Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

/** Lists the dates from `startDate` to `endDate`, both included. */
export function listDates(startDate: string, endDate: string): string[] {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}
