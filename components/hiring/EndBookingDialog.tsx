import type { Booking } from '../../domain/models/booking';
import { useEndBooking } from '../../hooks/use-staffing';
import { ConfirmDialog } from '../shared/ConfirmDialog';

export function EndBookingDialog({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const endBooking = useEndBooking();
  return (
    <ConfirmDialog
      title="End this booking early?"
      message="Shifts that haven’t started will be cancelled and we’ll tell your chefs. Anyone clocked in can finish their shift, and you pay for the hours worked."
      confirmLabel="End booking"
      cancelLabel="Keep booking"
      offlineLabel="Go online to end it"
      isDestructive
      isLoading={endBooking.isPending}
      errorMessage={endBooking.errorMessage}
      onConfirm={() => endBooking.mutate({ bookingId: booking.id }, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
