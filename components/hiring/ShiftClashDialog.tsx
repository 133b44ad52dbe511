import { router } from 'expo-router';

import type { Booking } from '../../domain/bookings/booking';
import { REFUSAL_MESSAGES } from '../../domain/core/refusals';
import { formatDate, formatTimeRange } from '../../domain/core/text/format-dates';
import { evaluateAvailability } from '../../domain/matching/availability';
import { useChefProfile } from '../../hooks/chefs/use-chef-profile';
import { useNow } from '../../hooks/core/use-now';
import { ConfirmDialog } from '../shared/overlays/ConfirmDialog';

/** Shows the server's `shift_clash` refusal, which can concern a shift that the phone has not loaded. */
export function ShiftClashDialog({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const profile = useChefProfile().data;
  const [clash] = evaluateAvailability(profile ?? {}, booking, useNow()).clashes;
  const shiftText = clash
    ? `your shift on ${formatDate(clash.date)}, ${formatTimeRange(clash.startsAt, clash.endsAt)}`
    : 'one of your shifts';
  return (
    <ConfirmDialog
      title={REFUSAL_MESSAGES.shift_clash}
      message={`This job overlaps ${shiftText}, so we haven’t sent your application.`}
      confirmLabel="See my shifts"
      cancelLabel="Close"
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        router.dismissTo('/chef/shifts');
      }}
    />
  );
}
