import ArrowRight from 'lucide-react-native/icons/arrow-right';

import type { Booking } from '../../domain/bookings/booking';
import { useApplyToBooking } from '../../hooks/hiring/use-applications';
import { getErrorMessage, getRefusalReason } from '../../lib/callable-client';
import { showToast } from '../../stores/toast-store';
import { Button } from '../shared/controls/Button';
import { ShiftClashDialog } from './ShiftClashDialog';

const isShiftClash = (error: unknown) => getRefusalReason(error) === 'shift_clash';

function reportApplyError(error: unknown): void {
  if (!isShiftClash(error)) showToast(getErrorMessage(error), 'danger');
}

export function ApplyButton({ booking, label }: { booking: Booking; label: string }) {
  const applyMutation = useApplyToBooking();
  return (
    <>
      <Button
        label={label}
        trailingIcon={ArrowRight}
        offlineLabel="Go online to apply"
        isLoading={applyMutation.isPending}
        onPress={() => applyMutation.mutate({ bookingId: booking.id }, { onError: reportApplyError })}
      />
      {isShiftClash(applyMutation.error) && (
        <ShiftClashDialog booking={booking} onClose={applyMutation.reset} />
      )}
    </>
  );
}
