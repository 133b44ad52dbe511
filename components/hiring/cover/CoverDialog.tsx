import { router } from 'expo-router';

import { LEVEL_LABELS } from '../../../domain/core/levels';
import { formatPence } from '../../../domain/core/money';
import { formatDate, formatTimeRange } from '../../../domain/core/text/format-dates';
import type { BookingRequest, ShiftCancellationResult } from '../../../domain/hiring/contracts';
import type { Shift } from '../../../domain/shifts/shift';
import { useFindCover, useReportNoShow } from '../../../hooks/hiring/use-cover';
import { ConfirmDialog } from '../../shared/overlays/ConfirmDialog';
import { getFirstName } from '../hires/hire-status';

/**
 * Confirms cover for a cancelled `shift`. For one that is still `scheduled`, it first confirms the no-show.
 * Both steps share one `ConfirmDialog`, because iOS cannot present a modal while it dismisses another.
 */
export function CoverDialog({ shift, onClose }: { shift: Shift; onClose: () => void }) {
  const { id: shiftId, status, level, date, startsAt, endsAt, ratePence } = shift;
  const firstName = getFirstName(shift);
  const reportMutation = useReportNoShow();
  const findCoverMutation = useFindCover();

  function closeUnlessOffered({ cover }: ShiftCancellationResult) {
    if (cover !== 'offered') onClose();
  }
  function openCoverBooking({ bookingId }: BookingRequest) {
    onClose();
    router.push(`/client/booking/${bookingId}`);
  }

  if (status === 'scheduled' && reportMutation.data?.cover !== 'offered') {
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
        onConfirm={() => reportMutation.mutate({ shiftId }, { onSuccess: closeUnlessOffered })}
        onCancel={onClose}
      />
    );
  }
  return (
    <ConfirmDialog
      title="Post urgent cover?"
      message={`${LEVEL_LABELS[level]}, ${formatDate(date)}, ${formatTimeRange(startsAt, endsAt)}, at ${formatPence(ratePence)} an hour. We’ll alert chefs who are free, and you choose who to hire.`}
      confirmLabel="Post cover"
      offlineLabel="Go online to post"
      isLoading={findCoverMutation.isPending}
      errorMessage={findCoverMutation.errorMessage}
      onConfirm={() => findCoverMutation.mutate({ shiftId }, { onSuccess: openCoverBooking })}
      onCancel={onClose}
    />
  );
}
