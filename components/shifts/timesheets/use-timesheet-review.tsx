import Star from 'lucide-react-native/icons/star';
import { useState, type ReactNode } from 'react';

import { getRatingRefusal } from '../../../domain/shifts/rating';
import { formatDate } from '../../../domain/core/format-dates';
import { disputeTimesheetContract } from '../../../domain/shifts/contracts';
import type { Shift } from '../../../domain/shifts/shift';
import { useApproveTimesheet } from '../../../hooks/shifts/use-timesheets';
import { Button } from '../../shared/controls/Button';
import { ApprovalButtons } from './ApprovalButtons';
import { RatingSheet } from './RatingSheet';
import { ShiftReasonSheet, type ShiftReasonAction } from './ShiftReasonSheet';

const DISPUTE_ACTION: ShiftReasonAction = {
  contract: disputeTimesheetContract,
  title: 'Dispute the hours',
  description: 'The Hotpass team will check the hours with you both. The chef can read your reason.',
  placeholder: 'For example, left at 21:00 and not 23:00',
  submitLabel: 'Send dispute',
  successMessage: 'Dispute sent to the Hotpass team',
};

/**
 * A client's approve, dispute and rate actions. The screen owns them, and not the row, because an
 * approved row leaves its list before the rating sheet opens.
 */
export function useTimesheetReview(placement: 'list' | 'footer') {
  const approveTimesheet = useApproveTimesheet();
  const [openSheet, setOpenSheet] = useState<{ name: 'dispute' | 'rating'; shift: Shift } | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function renderActions(shift: Shift): ReactNode {
    const subject = placement === 'list' ? `${shift.chefName}, ${formatDate(shift.date)}` : undefined;
    // A slow approval must not replace a sheet that was opened meanwhile for another row.
    const openRatingSheet = () => setOpenSheet((current) => current ?? { name: 'rating', shift });
    if (shift.status === 'clocked_out') {
      const isApproving = approveTimesheet.isPending && approveTimesheet.variables.shiftId === shift.id;
      return (
        <ApprovalButtons
          subject={subject}
          isApproving={isApproving}
          // The approved row can leave before the response arrives, which moves this one under a second tap.
          isDisabled={approveTimesheet.isPending && !isApproving}
          onApprove={() => approveTimesheet.mutate({ shiftId: shift.id }, { onSuccess: openRatingSheet })}
          onDispute={() => setOpenSheet({ name: 'dispute', shift })}
        />
      );
    }
    if (getRatingRefusal(shift) !== null) return null;
    return (
      <Button
        label="Rate this shift"
        accessibilityLabel={subject && `Rate this shift: ${subject}`}
        icon={Star}
        variant={placement === 'list' ? 'secondary' : 'primary'}
        isCompact={placement === 'list'}
        offlineLabel="Reconnect to rate"
        onPress={openRatingSheet}
      />
    );
  }

  function renderSheet(): ReactNode {
    if (!openSheet) return null;
    const { name, shift } = openSheet;
    return name === 'rating' ? (
      <RatingSheet key={shift.id} shift={shift} onClose={closeSheet} />
    ) : (
      <ShiftReasonSheet shiftId={shift.id} action={DISPUTE_ACTION} onClose={closeSheet} />
    );
  }

  return { renderActions, renderSheet };
}
