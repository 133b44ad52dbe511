import { router, type Href } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';

import type { Booking } from '../../domain/bookings/booking';
import { isBookingActive } from '../../domain/bookings/booking-state';
import {
  formatBookingDates,
  formatBookingLength,
  formatBookingTimes,
} from '../../domain/bookings/format-booking';
import { LEVEL_LABELS } from '../../domain/core/levels';
import { formatCount } from '../../domain/core/text/format-text';
import type { Shift } from '../../domain/shifts/shift';
import { HiredChefNames } from '../hiring/hires/HiredChefNames';
import { StaffingBadge } from '../hiring/hires/StaffingBadge';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/layout/Card';
import { Divider } from '../shared/layout/Divider';
import { MetaItem } from '../shared/MetaItem';
import { RateHeading } from '../shared/RateHeading';
import { UrgentBadge } from '../shared/UrgentBadge';

interface BookingCardProps {
  booking: Booking;
  /** The booking's held shifts up to the end of today, and those that need cover. */
  shifts: Shift[];
  today: string;
}

function formatStaffing(booking: Booking): string {
  const { hiredCount, chefsNeeded } = booking;
  return isBookingActive(booking)
    ? `${hiredCount} of ${chefsNeeded} hired`
    : formatCount(chefsNeeded, 'chef');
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

export function BookingCard({ booking, shifts, today }: BookingCardProps) {
  const path: Href =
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
      {(booking.hiredCount > 0 || Boolean(booking.endedHireCount)) && (
        <HiredChefNames booking={booking} shifts={shifts} />
      )}
      <Divider />
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="grow flex-row gap-2">
          <StaffingBadge booking={booking} shifts={shifts} />
          {booking.urgent && booking.acceptsApplications && <UrgentBadge />}
        </View>
        <FooterText booking={booking} />
      </View>
    </Card>
  );
}
