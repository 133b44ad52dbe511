import type { Booking } from '../../domain/bookings/booking';
import { formatBookingDates, formatBookingTimes } from '../../domain/bookings/format-booking';
import { formatPence } from '../../domain/core/money';
import { formatCount } from '../../domain/core/text/format-text';
import type { Application } from '../../domain/hiring/application';
import { listRemainingShifts } from '../../domain/hiring/shift-clash';
import { useNow } from '../../hooks/core/use-now';
import { useHireApplicant } from '../../hooks/hiring/use-applicants';
import { ConfirmDialog } from '../shared/overlays/ConfirmDialog';

interface HireDialogProps {
  booking: Booking;
  application: Application;
  onClose: () => void;
}

function describeHireTerms(booking: Booking, now: number): string {
  const rateText = `${formatPence(booking.ratePence)} an hour`;
  if (booking.type === 'perm') return `A permanent role at ${rateText}. You’ll agree the details by message.`;
  const shifts = listRemainingShifts(booking, now);
  const dates = formatBookingDates({
    ...booking,
    startDate: shifts.at(0)?.date ?? booking.startDate,
    endDate: shifts.at(-1)?.date ?? booking.endDate,
  });
  return `${dates}, ${formatBookingTimes(booking)}. ${formatCount(shifts.length, 'shift')} at ${rateText}.`;
}

export function HireDialog({ booking, application, onClose }: HireDialogProps) {
  const now = useNow();
  const hireMutation = useHireApplicant(application.chefName);
  const declinesOthers = booking.hiredCount + 1 === booking.chefsNeeded && booking.pendingApplicantCount > 1;
  const othersText = declinesOthers ? ' This fills the booking, and we’ll tell the other applicants.' : '';
  return (
    <ConfirmDialog
      title={`Hire ${application.chefName}?`}
      message={describeHireTerms(booking, now) + othersText}
      confirmLabel="Confirm hire"
      offlineLabel="Go online to hire"
      isLoading={hireMutation.isPending}
      errorMessage={hireMutation.errorMessage}
      onConfirm={() => hireMutation.mutate({ applicationId: application.id }, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
