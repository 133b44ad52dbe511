/**
 * Converts between epoch milliseconds and Europe/London dates and times.
 * It applies the UK summer time rule directly, because time zone libraries need Intl features
 * that Hermes lacks.
 */
import { DAY_MS, HOUR_MS } from './durations';

const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;

/** Clocks change at 01:00 UTC on the last Sunday of March and of October. */
function getClockChangeInstant(year: number, monthIndex: number): number {
  const lastDayOfMonth = new Date(Date.UTC(year, monthIndex + 1, 0, 1));
  return lastDayOfMonth.getTime() - lastDayOfMonth.getUTCDay() * DAY_MS;
}

function isSummerTime(instant: number): boolean {
  const year = new Date(instant).getUTCFullYear();
  return (
    instant >= getClockChangeInstant(year, MARCH_INDEX) &&
    instant < getClockChangeInstant(year, OCTOBER_INDEX)
  );
}

function formatLondonIsoString(instant: number): string {
  return new Date(instant + (isSummerTime(instant) ? HOUR_MS : 0)).toISOString();
}

/** Returns `YYYY-MM-DD`. */
export function getLondonDate(instant: number): string {
  return formatLondonIsoString(instant).slice(0, 10);
}

/** Returns `HH:mm`. */
export function getLondonTime(instant: number): string {
  return formatLondonIsoString(instant).slice(11, 16);
}

/** A `time` that the spring change skips moves one hour later; a repeated one takes its first occurrence. */
export function getLondonInstant(date: string, time: string): number {
  const winterInstant = Date.parse(`${date}T${time}:00Z`);
  const summerInstant = winterInstant - HOUR_MS;
  return isSummerTime(summerInstant) ? summerInstant : winterInstant;
}

/** Returns the instant of midnight at the start of `date`. */
export function getDayStart(date: string): number {
  return getLondonInstant(date, '00:00');
}
