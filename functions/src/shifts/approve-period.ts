import { formatHours } from '../../../domain/core/format-text';
import { formatPence } from '../../../domain/core/money';
import type { WorkedPeriod } from '../../../domain/pay/pay';
import { calculateShiftPay } from '../../../domain/shifts/clocking';
import type { ShiftTransaction } from './shift-transaction';

/** Approves the shift for the hours of `period`, counts it on the chef's profile and notifies the chef. */
export function approvePeriod(shiftTransaction: ShiftTransaction, period: WorkedPeriod): void {
  const { hours, grossPence } = calculateShiftPay(period, shiftTransaction.shift.ratePence);
  shiftTransaction.update({
    status: 'approved',
    hours,
    grossPence,
    approvedAt: shiftTransaction.context.now,
  });
  shiftTransaction.incrementShiftsCompleted(1);
  shiftTransaction.notifyChef({
    event: 'approved',
    type: 'timesheet',
    title: 'Your timesheet is approved',
    body: `${formatHours(hours)}, ${formatPence(grossPence)} before holiday pay.`,
  });
}
