import { getWeekStart } from '../bookings/schedule';
import { addDays } from '../core/calendar';
import { formatDateRange } from '../core/text/format-dates';
import { sumBy } from './pay';
import type { PayStatement } from './pay-statement';

const CHART_WEEK_COUNT = 6;

export interface WeeklyEarnings {
  weekStart: string;
  totalPence: number;
}

export function addWeeks(weekStart: string, weekCount: number): string {
  return addDays(weekStart, 7 * weekCount);
}

/** Returns the Sunday. */
export function getWeekEnd(weekStart: string): string {
  return addDays(weekStart, 6);
}

export function getLastWeekStart(today: string): string {
  return addWeeks(getWeekStart(today), -1);
}

/** Returns `4–10 January` or `28 Dec – 3 Jan`. */
export function formatWeek(weekStart: string): string {
  const weekEnd = getWeekEnd(weekStart);
  const isOneMonth = weekStart.slice(0, 7) === weekEnd.slice(0, 7);
  return formatDateRange(weekStart, weekEnd, isOneMonth ? 'MMMM' : 'MMM');
}

/** Returns `20–26 Sep`, which fits a hero card on a narrow screen. */
export function formatShortWeek(weekStart: string): string {
  return formatDateRange(weekStart, getWeekEnd(weekStart));
}

/**
 * Returns the totals of six consecutive weeks, oldest first. Last week and this week count only
 * once they have a statement, so that a pay run that is still to come does not show as £0.
 */
export function listWeeklyEarnings(
  statements: readonly Pick<PayStatement, 'weekStart' | 'totalPence'>[],
  today: string,
): WeeklyEarnings[] {
  const finalWeekStart = statements.reduce(
    (latest, { weekStart }) => (weekStart > latest ? weekStart : latest),
    addWeeks(getLastWeekStart(today), -1),
  );
  return Array.from({ length: CHART_WEEK_COUNT }, (_, index) => {
    const weekStart = addWeeks(finalWeekStart, index + 1 - CHART_WEEK_COUNT);
    const weekStatements = statements.filter((statement) => statement.weekStart === weekStart);
    return { weekStart, totalPence: sumBy(weekStatements, (statement) => statement.totalPence) };
  });
}
