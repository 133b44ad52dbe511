import Store from 'lucide-react-native/icons/store';
import { View } from 'react-native';

import { formatVenueArea } from '../../../domain/accounts/venue';
import type { Booking } from '../../../domain/bookings/booking';
import { isAcceptingApplications } from '../../../domain/bookings/booking-changes';
import {
  formatBookingDates,
  formatBookingTimes,
  formatWorkingWeekdays,
} from '../../../domain/bookings/format-booking';
import { formatWaitTime } from '../../../domain/chefs/verification-queue';
import { getLondonDate } from '../../../domain/core/london-time';
import { formatPhoneNumber } from '../../../domain/core/text/format-phone';
import { preventLineBreaks } from '../../../domain/core/text/format-text';
import { useLiveDocument } from '../../../hooks/core/use-live-document';
import { AppText } from '../../shared/AppText';
import { Badge } from '../../shared/Badge';
import { BookingStatusBadge } from '../../shared/BookingStatusBadge';
import { Card } from '../../shared/layout/Card';
import { DetailRow } from '../../shared/layout/DetailRow';
import { Divider } from '../../shared/layout/Divider';
import { CallUserButton } from './CallUserButton';
import { StartBadges } from './StartBadges';

function Figure({ value, label }: { value: string | number; label: string }) {
  return (
    <View accessible className="flex-1 items-center">
      <AppText variant="heading">{value}</AppText>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

/** It renders nothing for a deleted client. */
function ClientRow({ clientId }: { clientId: string }) {
  const client = useLiveDocument('clients', clientId).data;
  const phone = useLiveDocument('users', clientId).data?.phone;
  if (!client) return null;
  return (
    <>
      <Divider />
      <DetailRow
        icon={Store}
        title={client.contactName}
        description={phone ? `${client.businessName}\n${formatPhoneNumber(phone)}` : client.businessName}
        trailing={<CallUserButton userId={clientId} name={client.contactName} />}
      />
    </>
  );
}

interface BookingOverviewCardProps {
  booking: Booking;
  /** Replaces the status badge, which can be `filled` while one shift has no chef. */
  needsCover: boolean;
  now: number;
}

export function BookingOverviewCard({ booking, needsCover, now }: BookingOverviewCardProps) {
  const { id, type, clientId, hiredCount, chefsNeeded, pendingApplicantCount, postedAt, isCover } = booking;
  const alertRun = useLiveDocument('alertRuns', id).data;
  const isOpen = isAcceptingApplications(booking, now);
  const details = [
    type === 'long_temp' && formatWorkingWeekdays(booking.workingWeekdays),
    postedAt !== null && `Posted ${formatWaitTime(postedAt, now)} ago`,
    formatVenueArea(booking),
  ];
  return (
    <Card>
      <View className="flex-row flex-wrap gap-2">
        {isOpen && <StartBadges booking={booking} now={now} />}
        {needsCover && <Badge label="Needs cover" tone="warning" />}
        {!isOpen && !needsCover && <BookingStatusBadge booking={booking} />}
        {isCover && <Badge label="Cover" tone="info" />}
      </View>
      <View>
        <AppText variant="title">
          {`${formatBookingDates(booking, getLondonDate(now))}, ${preventLineBreaks(formatBookingTimes(booking))}`}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <Divider />
      <View className="flex-row">
        <Figure value={`${hiredCount} of ${chefsNeeded}`} label="Hired" />
        <Figure value={pendingApplicantCount} label="Applied" />
        <Figure value={alertRun?.alertedCount ?? booking.alertedChefCount} label="Alerted" />
      </View>
      <ClientRow clientId={clientId} />
    </Card>
  );
}
