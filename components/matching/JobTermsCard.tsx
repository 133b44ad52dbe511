import Banknote from 'lucide-react-native/icons/banknote';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Shirt from 'lucide-react-native/icons/shirt';
import StickyNote from 'lucide-react-native/icons/sticky-note';

import type { Booking } from '../../domain/bookings/booking';
import {
  formatBookingDates,
  formatBookingTimes,
  formatBreak,
  formatWorkingWeekdays,
} from '../../domain/bookings/format-booking';
import { getLondonDate } from '../../domain/core/london-time';
import { formatPence } from '../../domain/core/money';
import { formatCount, preventLineBreaks } from '../../domain/core/text/format-text';
import { formatJobDates, formatJobPay } from '../../domain/matching/format-job';
import { estimateJobPay } from '../../domain/matching/job-pay';
import { calculateHolidayPayPence } from '../../domain/pay/pay';
import { openDirections } from '../../lib/external-links';
import { Button } from '../shared/controls/Button';
import { Card } from '../shared/layout/Card';
import { DetailRow } from '../shared/layout/DetailRow';

interface JobTermsCardProps {
  booking: Booking;
  now: number;
  /** While true, the card describes only the shifts that a chef hired at `now` would get, with their pay. */
  isOnOffer: boolean;
}

export function JobTermsCard({ booking, now, isOnOffer }: JobTermsCardProps) {
  const { shiftCount: remainingCount, hoursPerShift, grossPence } = estimateJobPay(booking, now);
  const shiftCount = isOnOffer ? remainingCount : booking.shiftCount;
  const datesText = isOnOffer
    ? formatJobDates(booking, now)
    : formatBookingDates(booking, getLondonDate(now));
  const timesText =
    formatBookingTimes(booking) + (booking.endsNextDay ? ` ${preventLineBreaks('next day')}` : '');
  const shiftCountText = formatCount(shiftCount, 'shift');
  return (
    <Card>
      <DetailRow
        icon={Clock}
        title={`${datesText}, ${timesText}`}
        description={`${formatBreak(booking.breakMins)} · ${preventLineBreaks(formatCount(hoursPerShift, 'paid hour'))}`}
      />
      {booking.shiftCount > 1 && (
        <DetailRow
          icon={CalendarDays}
          title={shiftCount < booking.shiftCount ? `${shiftCountText} left` : shiftCountText}
          description={formatWorkingWeekdays(booking.workingWeekdays)}
        />
      )}
      {isOnOffer && booking.type !== 'perm' && (
        <DetailRow
          icon={Banknote}
          title={formatJobPay(booking, grossPence)}
          description={`+ ${formatPence(calculateHolidayPayPence(grossPence))} holiday pay`}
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
