import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';

import { formatDate, formatTimeRange } from '../../domain/format-dates';
import type { Booking } from '../../domain/models/booking';
import { REFUSAL_MESSAGES } from '../../domain/refusals';
import { useApplyToBooking } from '../../hooks/use-applications';
import { useClashingShiftFinder } from '../../hooks/use-shift-clash';
import { getErrorMessage, getRefusalReason } from '../../lib/callable-client';
import { showToast } from '../../stores/toast-store';
import { Button } from '../shared/Button';
import { ConfirmDialog } from '../shared/ConfirmDialog';

function ShiftClashDialog({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const shift = useClashingShiftFinder()(booking);
  const shiftText = shift
    ? `your shift at ${shift.venueName} on ${formatDate(shift.date)}, ${formatTimeRange(shift.startsAt, shift.endsAt)}`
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

const isShiftClash = (error: unknown) => getRefusalReason(error) === 'shift_clash';

function reportApplyError(error: unknown): void {
  if (!isShiftClash(error)) showToast(getErrorMessage(error), 'danger');
}

export function ApplyButton({ booking, label }: { booking: Booking; label: string }) {
  const apply = useApplyToBooking();
  return (
    <>
      <Button
        label={label}
        trailingIcon={ArrowRight}
        offlineLabel="Go online to apply"
        isLoading={apply.isPending}
        onPress={() => apply.mutate({ bookingId: booking.id }, { onError: reportApplyError })}
      />
      {isShiftClash(apply.error) && <ShiftClashDialog booking={booking} onClose={apply.reset} />}
    </>
  );
}
