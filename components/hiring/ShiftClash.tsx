import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';

import type { Booking } from '../../domain/bookings/booking';
import { formatDate, formatTimeRange } from '../../domain/core/format-dates';
import { REFUSAL_MESSAGES } from '../../domain/core/refusals';
import { useClashingShiftFinder, type HeldShift } from '../../hooks/hiring/use-shift-clash';
import { ConfirmDialog } from '../shared/overlays/ConfirmDialog';
import { Notice } from '../shared/states/Notice';

function describeShift({ venueName, date, startsAt, endsAt }: HeldShift): string {
  return `${venueName} on ${formatDate(date)}, ${formatTimeRange(startsAt, endsAt)}`;
}

export function ShiftClashNotice({ booking }: { booking: Booking }) {
  const shift = useClashingShiftFinder()(booking);
  if (!shift) return null;
  return (
    <Notice
      tone="warning"
      icon={CalendarX}
      title="Clashes with your shift"
      description={describeShift(shift)}
    />
  );
}

/** Shows the server's refusal, which can concern a shift that the phone has not loaded. */
export function ShiftClashDialog({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const shift = useClashingShiftFinder()(booking);
  const shiftText = shift ? `your shift at ${describeShift(shift)}` : 'one of your shifts';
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
