import { router } from 'expo-router';

import { formatDate, formatTimeRange } from '../../../domain/core/format-dates';
import { LEVEL_LABELS } from '../../../domain/core/levels';
import { formatPence } from '../../../domain/core/money';
import type { Shift } from '../../../domain/shifts/shift';
import { useFindCover } from '../../../hooks/hiring/use-cover';
import { ConfirmDialog } from '../../shared/overlays/ConfirmDialog';

export function FindCoverDialog({ shift, onClose }: { shift: Shift; onClose: () => void }) {
  const { id, level, date, startsAt, endsAt, ratePence } = shift;
  const findCoverMutation = useFindCover();
  function openCoverBooking({ bookingId }: { bookingId: string }) {
    onClose();
    router.push(`/client/booking/${bookingId}`);
  }
  return (
    <ConfirmDialog
      title="Post urgent cover?"
      message={`${LEVEL_LABELS[level]}, ${formatDate(date)}, ${formatTimeRange(startsAt, endsAt)}, at ${formatPence(ratePence)} an hour. We’ll alert chefs who are free, and you choose who to hire.`}
      confirmLabel="Post cover"
      offlineLabel="Go online to post"
      isLoading={findCoverMutation.isPending}
      errorMessage={findCoverMutation.errorMessage}
      onConfirm={() => findCoverMutation.mutate({ shiftId: id }, { onSuccess: openCoverBooking })}
      onCancel={onClose}
    />
  );
}
