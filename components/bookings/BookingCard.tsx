import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';

import type { Booking } from '../../domain/bookings/booking';
import {
  formatBookingDates,
  formatBookingLength,
  formatBookingTimes,
} from '../../domain/bookings/format-booking';
import { formatCount } from '../../domain/core/format-text';
import { LEVEL_LABELS } from '../../domain/core/levels';
import { AppText } from '../shared/AppText';
import { BookingStatusBadge } from '../shared/BookingStatusBadge';
import { Card } from '../shared/layout/Card';
import { Divider } from '../shared/layout/Divider';
import { MetaItem } from '../shared/MetaItem';
import { RateHeading } from '../shared/RateHeading';
import { UrgentBadge } from '../shared/UrgentBadge';

function formatStaffing({ status, hiredCount, chefsNeeded }: Booking): string {
  return status === 'draft' || status === 'cancelled'
    ? formatCount(chefsNeeded, 'chef')
    : `${hiredCount} of ${chefsNeeded} hired`;
}

function FooterText({ booking }: { booking: Booking }) {
  if (booking.pendingApplicantCount > 0) {
    return (
      <AppText variant="captionStrong" color="brandText">
        {formatCount(booking.pendingApplicantCount, 'applicant')}
      </AppText>
    );
  }
  return (
    <AppText variant="caption" color="textSecondary">
      {formatBookingLength(booking)}
    </AppText>
  );
}

export function BookingCard({ booking, today }: { booking: Booking; today: string }) {
  const path =
    booking.status === 'draft'
      ? `/client/booking/new?draftId=${booking.id}`
      : `/client/booking/${booking.id}`;
  return (
    <Card onPress={() => router.navigate(path)}>
      <RateHeading job={booking} title={LEVEL_LABELS[booking.level]} description={booking.venueName} />
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        <MetaItem icon={Calendar} text={formatBookingDates(booking, today)} />
        <MetaItem icon={Clock} text={formatBookingTimes(booking)} />
        <MetaItem icon={Users} text={formatStaffing(booking)} />
      </View>
      <Divider />
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="grow flex-row gap-2">
          <BookingStatusBadge booking={booking} />
          {booking.urgent && booking.acceptsApplications && <UrgentBadge />}
        </View>
        <FooterText booking={booking} />
      </View>
    </Card>
  );
}
