import type { Booking } from '../../../domain/bookings/booking';
import { estimateBookingCost } from '../../../domain/bookings/booking-cost';
import { formatPence } from '../../../domain/core/money';
import { listRemainingShifts } from '../../../domain/hiring/shift-clash';
import { useNow } from '../../../hooks/core/use-now';
import { useBookingFee } from '../../../hooks/pay/use-agency-terms';
import { ConfirmDialog } from '../../shared/overlays/ConfirmDialog';

interface RateRiseDialogProps {
  booking: Booking;
  terms: Pick<Booking, 'ratePence' | 'chefsNeeded'>;
  onConfirm: () => void;
  onCancel: () => void;
}

export function RateRiseDialog({ booking, terms, onConfirm, onCancel }: RateRiseDialogProps) {
  const shifts = listRemainingShifts(booking, useNow());
  const feeBasisPoints = useBookingFee(booking.id);
  const sentences = [`It’s ${formatPence(booking.ratePence)} now.`];
  if (shifts.length > 0 && feeBasisPoints !== undefined) {
    const [currentTotal, newTotal] = [booking, { ...booking, ...terms }].map((costTerms) =>
      formatPence(estimateBookingCost(shifts, costTerms, feeBasisPoints).totalPence),
    );
    sentences.push(`The estimate goes from ${currentTotal} to ${newTotal} with VAT.`);
  }
  return (
    <ConfirmDialog
      title={`Raise the rate to ${formatPence(terms.ratePence)} an hour?`}
      message={[...sentences, 'Chefs are told straight away, and it can’t be lowered again.'].join(' ')}
      confirmLabel="Raise the rate"
      cancelLabel="Keep editing"
      offlineLabel="Can’t save offline"
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
