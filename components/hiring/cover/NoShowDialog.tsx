import type { ShiftCancellationResult } from '../../../domain/hiring/contracts';
import type { Shift } from '../../../domain/shifts/shift';
import { useReportNoShow } from '../../../hooks/hiring/use-cover';
import { ConfirmDialog } from '../../shared/overlays/ConfirmDialog';
import { getFirstName } from '../hires/hire-status';

interface NoShowDialogProps {
  shift: Shift;
  onReported: (result: ShiftCancellationResult) => void;
  onClose: () => void;
}

export function NoShowDialog({ shift, onReported, onClose }: NoShowDialogProps) {
  const firstName = getFirstName(shift);
  const reportMutation = useReportNoShow();
  return (
    <ConfirmDialog
      title={`${firstName} didn’t turn up?`}
      message={`Check the kitchen first. We’ll cancel this shift without charge and tell ${firstName}, who can contest it.`}
      confirmLabel="Report no-show"
      cancelLabel="Keep waiting"
      offlineLabel="Go online to report it"
      isDestructive
      isLoading={reportMutation.isPending}
      errorMessage={reportMutation.errorMessage}
      onConfirm={() => reportMutation.mutate({ shiftId: shift.id }, { onSuccess: onReported })}
      onCancel={onClose}
    />
  );
}
