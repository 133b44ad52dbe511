import { getWeekStart } from '../bookings/schedule';
import { addDays } from '../core/calendar';
import type { Shift } from '../shifts/shift';
import type { PayAdjustment } from './adjustment';
import { appendAdjustmentLines } from './document-drafts';
import { calculateGrossPence, calculateScheduledHours, sumBy } from './pay';
import { buildPayLine, calculateStatementAmounts } from './pay-documents';
import type { PayLine, PayStatement } from './pay-statement';
import { addWeeks, getLastWeekStart, getWeekEnd } from './pay-weeks';

export type PayFigure = Pick<PayStatement, 'lines' | 'grossPence' | 'holidayPayPence' | 'totalPence'>;

export interface PayForecast {
  payDate: string;
  /** Paid on `payDate`. */
  next: PayFigure;
  /** Statements that are still unpaid after their pay date. */
  overdue: PayFigure;
  /** Approved, and paid after `payDate`. */
  later: PayFigure;
  /** Clocked out or disputed. */
  unapproved: PayFigure;
  /** Open adjustments that are not in `next`. */
  waitingAdjustments: PayFigure;
}

interface ForecastInput {
  /** The chef's worked shifts that are on no statement, oldest first. */
  shifts: readonly Shift[];
  /** The chef's open adjustments, oldest first. */
  adjustments: readonly PayAdjustment[];
  /** The chef's latest statements. */
  statements: readonly PayStatement[];
  payWeekday: number;
  today: string;
}

/** A week's work is paid on `payWeekday` of the following week. */
function getPayDate(weekStart: string, payWeekday: number): string {
  return addDays(addWeeks(weekStart, 1), payWeekday - 1);
}

function buildFigure(lines: PayLine[]): PayFigure {
  return { lines, ...calculateStatementAmounts(lines) };
}

/** Sums issued amounts, because holiday pay is rounded per statement. */
function sumStatements(statements: PayStatement[]): PayFigure {
  return {
    lines: statements.flatMap(({ lines }) => lines),
    grossPence: sumBy(statements, ({ grossPence }) => grossPence),
    holidayPayPence: sumBy(statements, ({ holidayPayPence }) => holidayPayPence),
    totalPence: sumBy(statements, ({ totalPence }) => totalPence),
  };
}

/** A disputed shift without a clock-out has no hours, so its booked hours are the estimate. */
function buildEstimatedLine(shift: Shift): PayLine {
  const hours = shift.hours ?? calculateScheduledHours(shift, shift.breakMins);
  return buildPayLine({ ...shift, hours, grossPence: calculateGrossPence(hours, shift.ratePence) });
}

function getLatestDate(firstDate: string, otherDates: string[]): string {
  return otherDates.reduce((latest, date) => (date > latest ? date : latest), firstDate);
}

/** Divides a chef's unpaid work by when it will be paid. */
export function forecastPay({
  shifts,
  adjustments,
  statements,
  payWeekday,
  today,
}: ForecastInput): PayForecast {
  const approvedLines = shifts.filter(({ status }) => status === 'approved').map(buildPayLine);
  const adjustmentLines = adjustments.map(buildPayLine);
  const unapproved = buildFigure(
    shifts.filter(({ status }) => status !== 'approved').map(buildEstimatedLine),
  );
  const lastWeekStart = getLastWeekStart(today);
  const dueWeekStart = getPayDate(lastWeekStart, payWeekday) >= today ? lastWeekStart : getWeekStart(today);

  const unpaidStatements = statements.filter(({ status, totalPence }) => status !== 'paid' && totalPence > 0);
  const overdue = sumStatements(unpaidStatements.filter(({ weekStart }) => weekStart < dueWeekStart));

  // Staff can run the current week early, so a statement's `weekStart` can be after `dueWeekStart`.
  const [statementWeekStart] = unpaidStatements
    .map(({ weekStart }) => weekStart)
    .filter((weekStart) => weekStart >= dueWeekStart)
    .sort();
  if (statementWeekStart !== undefined) {
    const dueStatements = unpaidStatements.filter(({ weekStart }) => weekStart === statementWeekStart);
    return {
      payDate: getPayDate(statementWeekStart, payWeekday),
      next: sumStatements(dueStatements),
      overdue,
      later: buildFigure(approvedLines),
      unapproved,
      waitingAdjustments: buildFigure(adjustmentLines),
    };
  }

  // The next payment is for the first week that has no statement yet and has something to pay.
  const firstPayableDate = adjustmentLines.some((line) => line.grossPence > 0)
    ? dueWeekStart
    : approvedLines[0]?.date;
  const weekStart = getLatestDate(dueWeekStart, [
    ...statements.map((statement) => addWeeks(statement.weekStart, 1)),
    ...(firstPayableDate ? [getWeekStart(firstPayableDate)] : []),
  ]);
  const dueLines = approvedLines.filter(({ date }) => date <= getWeekEnd(weekStart));
  const nextLines = appendAdjustmentLines(dueLines, adjustmentLines);
  return {
    payDate: getPayDate(weekStart, payWeekday),
    next: buildFigure(nextLines),
    overdue,
    later: buildFigure(approvedLines.filter((line) => !dueLines.includes(line))),
    unapproved,
    waitingAdjustments: buildFigure(adjustmentLines.filter((line) => !nextLines.includes(line))),
  };
}
