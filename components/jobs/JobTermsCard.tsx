import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Shirt from 'lucide-react-native/icons/shirt';
import StickyNote from 'lucide-react-native/icons/sticky-note';

import {
  formatBookingDates,
  formatBookingTimes,
  formatBreak,
  formatWorkingWeekdays,
} from '../../domain/format-booking';
import { formatCount, preventLineBreaks } from '../../domain/format-text';
import { estimateJobPay } from '../../domain/jobs/job-pay';
import { getLondonDate } from '../../domain/london-time';
import type { Booking } from '../../domain/models/booking';
import { openDirections } from '../../lib/external-links';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { DetailRow } from '../shared/DetailRow';

export function JobTermsCard({ booking, now }: { booking: Booking; now: number }) {
  const { shiftCount, hoursPerShift } = estimateJobPay(booking, now);
  const timesText =
    formatBookingTimes(booking) + (booking.endsNextDay ? ` ${preventLineBreaks('next day')}` : '');
  const shiftCountText = formatCount(shiftCount, 'shift');
  return (
    <Card>
      <DetailRow
        icon={Clock}
        title={`${formatBookingDates(booking, getLondonDate(now))}, ${timesText}`}
        description={`${formatBreak(booking.breakMins)} · ${preventLineBreaks(formatCount(hoursPerShift, 'paid hour'))}`}
      />
      {booking.shiftCount > 1 && (
        <DetailRow
          icon={CalendarDays}
          title={shiftCount < booking.shiftCount ? `${shiftCountText} left` : shiftCountText}
          description={formatWorkingWeekdays(booking.workingWeekdays)}
        />
      )}
      {booking.duties !== '' && <DetailRow icon={Flame} title="Duties" description={booking.duties} />}
      {booking.dressCode !== '' && (
        <DetailRow icon={Shirt} title="Dress code" description={booking.dressCode} />
      )}
      {booking.notes !== '' && <DetailRow icon={StickyNote} title="Notes" description={booking.notes} />}
    </Card>
  );
}

export function JobAddressCard({ booking }: { booking: Booking }) {
  return (
    <Card>
      <DetailRow
        icon={MapPin}
        title={booking.venueAddress}
        description={`${booking.venueTown}, ${booking.venuePostcode}`}
      />
      <Button
        label="Directions"
        icon={Navigation}
        variant="secondary"
        isCompact
        onPress={() => void openDirections(booking)}
      />
    </Card>
  );
}
