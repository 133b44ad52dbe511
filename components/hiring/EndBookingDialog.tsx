import type { Booking } from '../../domain/bookings/booking';
import { useEndBooking } from '../../hooks/hiring/use-applicants';
import { ConfirmDialog } from '../shared/overlays/ConfirmDialog';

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
