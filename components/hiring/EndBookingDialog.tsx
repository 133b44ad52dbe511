import type { Booking } from '../../domain/bookings/booking';
import { useEndBooking } from '../../hooks/hiring/use-applicants';
import { useHasPostedCover } from '../../hooks/hiring/use-hire-shifts';
import { ConfirmDialog } from '../shared/overlays/ConfirmDialog';
import { POSTED_COVER_TEXT } from './hires/hire-status';

export function EndBookingDialog({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const endBookingMutation = useEndBooking();
  const coverText = useHasPostedCover(booking) ? POSTED_COVER_TEXT : '';
  return (
    <ConfirmDialog
      title="End this booking early?"
      message={`Shifts that haven’t started will be cancelled and we’ll tell your chefs. Anyone clocked in can finish their shift, and you pay for the hours worked.${coverText}`}
      confirmLabel="End booking"
      cancelLabel="Keep booking"
      offlineLabel="Go online to end it"
      isDestructive
      isLoading={endBookingMutation.isPending}
      errorMessage={endBookingMutation.errorMessage}
      onConfirm={() => endBookingMutation.mutate({ bookingId: booking.id }, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
