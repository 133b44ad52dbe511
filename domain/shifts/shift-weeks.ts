import { getWeekStart } from '../bookings/schedule';
import { addDays } from '../core/calendar';
import { formatDateRange } from '../core/text/format-dates';
import { sumBy } from '../pay/pay';
import { getShiftPay, type ShiftPay } from './payable-period';
import type { Shift } from './shift';

/** `hours` and `grossPence` are the totals of `shifts`, which omits the cancelled ones. */
export interface ShiftWeek extends ShiftPay {
  /** The Monday's date. */
  id: string;
  shifts: Shift[];
  cancelledShifts: Shift[];
}

export function groupShiftsByWeek(allShifts: Shift[]): ShiftWeek[] {
  const weekStarts = [...new Set(allShifts.map(({ date }) => getWeekStart(date)))].sort();
  return weekStarts.map((weekStart) => {
    const weekShifts = allShifts.filter(({ date }) => getWeekStart(date) === weekStart);
    const shifts = weekShifts.filter(({ status }) => status !== 'cancelled');
    const payments = shifts.flatMap((shift) => getShiftPay(shift) ?? []);
    return {
      id: weekStart,
      shifts,
      cancelledShifts: weekShifts.filter(({ status }) => status === 'cancelled'),
      hours: sumBy(payments, ({ hours }) => hours),
      grossPence: sumBy(payments, ({ grossPence }) => grossPence),
    };
  });
}

/** Returns `This week` or `18–24 January`. */
export function formatWeekTitle(weekStart: string, today: string): string {
  return weekStart === getWeekStart(today)
    ? 'This week'
    : formatDateRange(weekStart, addDays(weekStart, 6), 'MMMM');
}
