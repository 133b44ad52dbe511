import { useRef, useState } from 'react';

import { getShiftPay } from '../../../domain/shifts/payable-period';
import type { Shift } from '../../../domain/shifts/shift';
import { useApproveTimesheet, useApproveTimesheets } from '../../../hooks/shifts/use-timesheets';

/**
 * Approves from the list of `waitingShifts`. `onFinished` receives the shifts approved since its last
 * call, after a bulk approval or the approval of the last timesheet.
 */
export function useTimesheetApprovals(waitingShifts: Shift[], onFinished: (approvedShifts: Shift[]) => void) {
  const singleMutation = useApproveTimesheet();
  const bulkMutation = useApproveTimesheets();
  const approvedShiftsRef = useRef<Shift[]>([]);
  const [skippedShifts, setSkippedShifts] = useState<Shift[]>([]);

  function finishApprovals() {
    const approvedShifts = approvedShiftsRef.current.splice(0);
    if (approvedShifts.length > 0) onFinished(approvedShifts);
  }

  function approveOne(shift: Shift) {
    const isLast = waitingShifts.length === 1;
    singleMutation.mutate(
      { shiftId: shift.id },
      {
        onSuccess() {
          approvedShiftsRef.current.push(shift);
          if (isLast) finishApprovals();
        },
      },
    );
  }

  function approveAll(shifts: Shift[]) {
    const timesheets = shifts.map((shift) => ({
      shiftId: shift.id,
      grossPence: getShiftPay(shift)?.grossPence ?? 0,
    }));
    bulkMutation.mutate(
      { timesheets },
      {
        onSuccess({ skippedShiftIds }) {
          const approvedShifts = shifts.filter(({ id }) => !skippedShiftIds.includes(id));
          setSkippedShifts(shifts.filter(({ id }) => skippedShiftIds.includes(id)));
          approvedShiftsRef.current.push(...approvedShifts);
          finishApprovals();
        },
      },
    );
  }

  return {
    approveOne,
    approveAll,
    approvingShiftId: singleMutation.isPending ? singleMutation.variables.shiftId : null,
    isApprovingAll: bulkMutation.isPending,
    skippedShifts,
  };
}
