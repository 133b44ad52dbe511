import type { Booking } from '../../domain/bookings/booking';
import { useCancelBooking } from '../../hooks/hiring/use-applicants';
import { ConfirmDialog } from '../shared/overlays/ConfirmDialog';

function describeCancellation({ hiredCount, pendingApplicantCount }: Booking): string {
  if (hiredCount > 0)
    return 'Everyone you’ve hired will be stood down, and we’ll tell them and any applicants.';
  if (pendingApplicantCount > 0) return 'We’ll take the job down and tell everyone who applied.';
  return 'We’ll take the job down, so chefs can no longer apply.';
}

export function CancelBookingDialog({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const cancelBooking = useCancelBooking();
  return (
    <ConfirmDialog
      title="Cancel this booking?"
      message={`${describeCancellation(booking)} You can’t undo this.`}
      confirmLabel="Cancel booking"
      cancelLabel="Keep booking"
      offlineLabel="Go online to cancel"
      isDestructive
      isLoading={cancelBooking.isPending}
      errorMessage={cancelBooking.errorMessage}
      onConfirm={() => cancelBooking.mutate({ bookingId: booking.id }, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
