import type { Booking } from '../../domain/bookings/booking';
import { useCancelBooking } from '../../hooks/hiring/use-applicants';
import { useHasPostedCover } from '../../hooks/hiring/use-hire-shifts';
import { ConfirmDialog } from '../shared/overlays/ConfirmDialog';
import { POSTED_COVER_TEXT } from './hires/hire-status';

function describeCancellation({ hiredCount, pendingApplicantCount }: Booking): string {
  if (hiredCount > 0)
    return 'Everyone you’ve hired will be stood down, and we’ll tell them and any applicants.';
  if (pendingApplicantCount > 0) return 'We’ll take the job down and tell everyone who applied.';
  return 'We’ll take the job down, so chefs can no longer apply.';
}

export function CancelBookingDialog({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const cancelBookingMutation = useCancelBooking();
  const coverText = useHasPostedCover(booking) ? POSTED_COVER_TEXT : '';
  return (
    <ConfirmDialog
      title="Cancel this booking?"
      message={`${describeCancellation(booking)} You can’t undo this.${coverText}`}
      confirmLabel="Cancel booking"
      cancelLabel="Keep booking"
      offlineLabel="Go online to cancel"
      isDestructive
      isLoading={cancelBookingMutation.isPending}
      errorMessage={cancelBookingMutation.errorMessage}
      onConfirm={() => cancelBookingMutation.mutate({ bookingId: booking.id }, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
