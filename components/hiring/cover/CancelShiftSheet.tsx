import { formatDate } from '../../../domain/core/text/format-dates';
import { hiringReasonField } from '../../../domain/hiring/contracts';
import type { Shift } from '../../../domain/shifts/shift';
import { useCancelShift } from '../../../hooks/hiring/use-cover';
import { ReasonSheet } from '../../shared/overlays/ReasonSheet';

/** For staff, on a shift for which `canCancelShift` holds. */
export function CancelShiftSheet({ shift, onClose }: { shift: Shift; onClose: () => void }) {
  const { id, chefName, venueName, date } = shift;
  const cancelMutation = useCancelShift();
  return (
    <ReasonSheet
      title="Cancel this shift?"
      description={`${chefName} at ${venueName}, ${formatDate(date)}. They’ll both see your reason, and the venue will be offered cover.`}
      reasonField={hiringReasonField}
      placeholder="Why the shift can’t go ahead"
      submitLabel="Cancel shift"
      offlineLabel="Go online to cancel"
      isSubmitting={cancelMutation.isPending}
      errorMessage={cancelMutation.errorMessage}
      onSubmit={(reason) => cancelMutation.mutate({ shiftId: id, reason }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
