import Banknote from 'lucide-react-native/icons/banknote';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import Shirt from 'lucide-react-native/icons/shirt';
import StickyNote from 'lucide-react-native/icons/sticky-note';

import type { Booking } from '../../domain/bookings/booking';
import {
  formatBookingDates,
  formatBookingLength,
  formatBookingTimes,
  formatBreak,
  formatWorkingWeekdays,
} from '../../domain/bookings/format-booking';
import { formatPence } from '../../domain/core/money';
import { Card } from '../shared/layout/Card';
import { DetailRow } from '../shared/layout/DetailRow';
import { UrgentBadge } from '../shared/UrgentBadge';

function formatPattern(booking: Booking): string {
  const length = formatBookingLength(booking);
  return booking.shiftCount > 1 ? `${length} · ${formatWorkingWeekdays(booking.workingWeekdays)}` : length;
}

export function BookingTermsCard({ booking }: { booking: Booking }) {
  const { duties, dressCode, notes } = booking;
  return (
    <Card label="Booking details">
      <DetailRow
        icon={Calendar}
        title={formatBookingDates(booking)}
        description={formatPattern(booking)}
        trailing={booking.urgent && <UrgentBadge />}
      />
      <DetailRow
        icon={Clock}
        title={`${formatBookingTimes(booking)}${booking.endsNextDay ? ' the next day' : ''}`}
        description={formatBreak(booking.breakMins)}
      />
      <DetailRow
        icon={Banknote}
        title={`${formatPence(booking.ratePence)} an hour`}
        description="Before holiday pay"
      />
      {duties !== '' && <DetailRow icon={Flame} title="Duties" description={duties} />}
      {dressCode !== '' && <DetailRow icon={Shirt} title="Dress code" description={dressCode} />}
      {notes !== '' && <DetailRow icon={StickyNote} title="Notes" description={notes} />}
    </Card>
  );
}
