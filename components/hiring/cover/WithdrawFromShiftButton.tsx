import { useState } from 'react';

import { formatDate } from '../../../domain/core/text/format-dates';
import { hiringReasonField } from '../../../domain/hiring/contracts';
import { canCancelShift, getAbsenceKind, SHORT_NOTICE_HOURS } from '../../../domain/hiring/cover';
import type { Shift } from '../../../domain/shifts/shift';
import { useNow } from '../../../hooks/core/use-now';
import { useWithdrawFromShift } from '../../../hooks/hiring/use-cover';
import { Button } from '../../shared/controls/Button';
import { ReasonSheet } from '../../shared/overlays/ReasonSheet';

function WithdrawFromShiftSheet({ shift, now, onClose }: { shift: Shift; now: number; onClose: () => void }) {
  const withdrawMutation = useWithdrawFromShift();
  const noticeText = getAbsenceKind(shift, 'withdrawn_by_chef', now)
    ? ` Our team keeps a note of cancellations with under ${SHORT_NOTICE_HOURS} hours’ notice.`
    : '';
  return (
    <ReasonSheet
      title={`Can’t make ${formatDate(shift.date)}?`}
      description={`We’ll cancel this shift and keep any others. ${shift.venueName} and our team will see your reason.${noticeText}`}
      reasonField={hiringReasonField}
      placeholder="Tell the venue why you can’t make it"
      submitLabel="Cancel this shift"
      offlineLabel="Go online to cancel"
      isSubmitting={withdrawMutation.isPending}
      errorMessage={withdrawMutation.errorMessage}
      onSubmit={(reason) => withdrawMutation.mutate({ shiftId: shift.id, reason }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

/** It renders nothing unless the chef can withdraw from `shift`. */
export function WithdrawFromShiftButton({ shift }: { shift: Shift }) {
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {canCancelShift(shift, now) && (
        <Button label="I can’t make this shift" variant="text" onPress={() => setIsOpen(true)} />
      )}
      {isOpen && <WithdrawFromShiftSheet shift={shift} now={now} onClose={() => setIsOpen(false)} />}
    </>
  );
}
