import { formatPence } from '../../../domain/core/money';
import { formatHours } from '../../../domain/core/text/format-text';
import type { WorkedPeriod } from '../../../domain/pay/pay';
import { calculateShiftPay, type ShiftPay } from '../../../domain/shifts/payable-period';
import { appendHistory } from '../../../domain/shifts/shift-history';
import type { ShiftTransaction } from './shift-transaction';

function describeApproval(
  { hours, grossPence }: ShiftPay,
  previousHours: number | null,
  isCorrection: boolean,
) {
  const payText = `${formatHours(hours)}, ${formatPence(grossPence)} before holiday pay.`;
  if (!isCorrection || hours === previousHours) return { title: 'Your timesheet is approved', body: payText };
  const reasonText = 'Open the shift to see why.';
  return previousHours === null
    ? { title: 'We’ve set your hours', body: `${payText} ${reasonText}` }
    : {
        title: 'We’ve changed your hours',
        body: `From ${formatHours(previousHours)} to ${payText} ${reasonText}`,
      };
}

/**
 * Approves the shift for the hours of `period`, counts it on the chef's profile and notifies the chef.
 * With a `correctionNote`, `period` is stored as a correction.
 */
export function approvePeriod(
  shiftTransaction: ShiftTransaction,
  period: WorkedPeriod,
  correctionNote: string | null = null,
): void {
  const { shift, context } = shiftTransaction;
  const pay = calculateShiftPay(period, shift.ratePence);
  const isCorrection = correctionNote !== null;
  const entry = { hours: pay.hours, reason: correctionNote, occurredAt: context.now };
  shiftTransaction.update({
    ...pay,
    status: 'approved',
    approvedAt: context.now,
    correction: isCorrection ? period : null,
    resolutionNote: correctionNote,
    history: appendHistory(
      shift,
      isCorrection ? { kind: 'corrected', period, ...entry } : { kind: 'approved', ...entry },
    ),
  });
  shiftTransaction.incrementShiftsCompleted(1);
  shiftTransaction.notifyChef({
    event: 'approved',
    type: 'timesheet',
    ...describeApproval(pay, shift.hours, isCorrection),
  });
}
