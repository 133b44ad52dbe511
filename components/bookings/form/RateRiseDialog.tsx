import type { Booking } from '../../../domain/bookings/booking';
import { estimateRemainingCost } from '../../../domain/bookings/booking-cost';
import { formatPence } from '../../../domain/core/money';
import { useNow } from '../../../hooks/core/use-now';
import { useEstimateShifts } from '../../../hooks/hiring/use-hire-shifts';
import { useBookingFee } from '../../../hooks/pay/use-agency-terms';
import { ConfirmDialog } from '../../shared/overlays/ConfirmDialog';

interface RateRiseDialogProps {
  booking: Booking;
  terms: Pick<Booking, 'ratePence' | 'chefsNeeded'>;
  onConfirm: () => void;
  onCancel: () => void;
}

export function RateRiseDialog({ booking, terms, onConfirm, onCancel }: RateRiseDialogProps) {
  const now = useNow();
  const hiredShifts = useEstimateShifts(booking);
  const feeBasisPoints = useBookingFee(booking.id);
  const [currentCost, newCost] = [booking, { ...booking, ...terms }].map((costTerms) =>
    feeBasisPoints === undefined ? null : estimateRemainingCost(costTerms, hiredShifts, feeBasisPoints, now),
  );
  const sentences = [`It’s ${formatPence(booking.ratePence)} now.`];
  if (currentCost && newCost) {
    sentences.push(
      `The estimate goes from ${formatPence(currentCost.totalPence)} to ${formatPence(newCost.totalPence)} with VAT.`,
    );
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
