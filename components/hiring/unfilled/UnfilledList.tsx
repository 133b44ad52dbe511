import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';

import { formatVenueArea } from '../../../domain/accounts/venue';
import type { Booking } from '../../../domain/bookings/booking';
import { formatBookingTimes } from '../../../domain/bookings/format-booking';
import { LEVEL_LABELS } from '../../../domain/core/levels';
import { formatCount } from '../../../domain/core/text/format-text';
import { formatJobDates } from '../../../domain/matching/format-job';
import { useNow } from '../../../hooks/core/use-now';
import { useUnfilledBookings } from '../../../hooks/hiring/use-unfilled';
import { useLateShifts } from '../../../hooks/shifts/use-late-shifts';
import { Button } from '../../shared/controls/Button';
import { Card } from '../../shared/layout/Card';
import { MetaItem } from '../../shared/MetaItem';
import { RateHeading } from '../../shared/RateHeading';
import { EmptyState } from '../../shared/states/EmptyState';
import { LiveList } from '../../shared/states/LiveList';
import { LateChefsCard } from './LateChefsCard';
import { StartBadges } from './StartBadges';

function openBooking(bookingId: string): void {
  router.navigate(`/staff/booking/${bookingId}`);
}

function UnfilledBookingCard({ booking, now }: { booking: Booking; now: number }) {
  const { id, venueName, level, hiredCount, chefsNeeded, pendingApplicantCount } = booking;
  const applicantsText =
    pendingApplicantCount === 0 ? 'No applicants' : formatCount(pendingApplicantCount, 'applicant');
  return (
    <Card onPress={() => openBooking(id)}>
      <RateHeading job={booking} title={venueName} description={LEVEL_LABELS[level]} />
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        <MetaItem icon={Calendar} text={formatJobDates(booking, now)} />
        <MetaItem icon={Clock} text={formatBookingTimes(booking)} />
        <MetaItem icon={MapPin} text={formatVenueArea(booking)} />
        <MetaItem icon={Users} text={`${hiredCount} of ${chefsNeeded} hired · ${applicantsText}`} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <StartBadges booking={booking} now={now} />
      </View>
    </Card>
  );
}

export function UnfilledList({ onShowApplicants }: { onShowApplicants: () => void }) {
  const now = useNow();
  const bookings = useUnfilledBookings();
  const lateShifts = useLateShifts().data ?? [];
  return (
    <LiveList
      list={bookings}
      header={
        <LateChefsCard shifts={lateShifts} now={now} onPress={({ bookingId }) => openBooking(bookingId)} />
      }
      emptyState={
        <EmptyState
          icon={CalendarCheck}
          tone="success"
          title="Every booking is filled"
          description="Bookings that still need a chef appear here, soonest first."
        >
          <Button label="See who to call" variant="secondary" onPress={onShowApplicants} />
        </EmptyState>
      }
      renderItem={(booking) => <UnfilledBookingCard booking={booking} now={now} />}
    />
  );
}
