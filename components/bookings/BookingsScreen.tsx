import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { isUserSuspended } from '../../domain/accounts/user';
import { useUser } from '../../hooks/auth/use-session';
import { useBookings, type BookingSegment } from '../../hooks/bookings/use-bookings';
import { useToday } from '../../hooks/core/use-now';
import { useClientCurrentShifts } from '../../hooks/hiring/use-hire-shifts';
import { SuspensionNotice } from '../accounts/SuspensionNotice';
import { ShiftProblemNotice } from '../hiring/cover/ShiftProblemNotice';
import { PushPermissionNotice } from '../notifications/PushPermissionNotice';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/controls/Button';
import { SegmentedControl } from '../shared/controls/SegmentedControl';
import { HeroCard } from '../shared/layout/HeroCard';
import { Screen } from '../shared/layout/Screen';
import { TabHeader } from '../shared/layout/TabHeader';
import { LiveList } from '../shared/states/LiveList';
import { BookingCard } from './BookingCard';
import { BookingsEmptyState } from './BookingsEmptyState';

const openNewBooking = () => router.navigate('/client/booking/new');

function NewBookingHero() {
  return (
    <HeroCard>
      <AppText variant="title" color="onFill">
        Short of a chef?
      </AppText>
      <AppText variant="caption" color="onFill" className="pb-2">
        Post a booking and we’ll alert verified chefs nearby.
      </AppText>
      <Button label="New booking" variant="onBrandHero" icon={Plus} isCompact onPress={openNewBooking} />
    </HeroCard>
  );
}

export function BookingsScreen() {
  const [segment, setSegment] = useState<BookingSegment>('open');
  const today = useToday();
  const isSuspended = isUserSuspended(useUser());
  // Every segment stays subscribed, so that each has its count and a copy for offline use.
  const lists = {
    open: useBookings('open'),
    booked: useBookings('booked'),
    past: useBookings('past'),
    drafts: useBookings('drafts'),
  };
  const shifts = useClientCurrentShifts();
  const hasNoBookings = Object.values(lists).every(({ data }) => data?.length === 0);
  return (
    <Screen
      header={
        <TabHeader>
          <SegmentedControl
            value={segment}
            onChange={setSegment}
            segments={[
              { value: 'open', label: 'Open', count: lists.open.data?.length },
              { value: 'booked', label: 'Booked' },
              { value: 'past', label: 'Past' },
              { value: 'drafts', label: 'Drafts', count: lists.drafts.data?.length },
            ]}
          />
        </TabHeader>
      }
    >
      <LiveList
        key={segment}
        list={lists[segment]}
        header={
          isSuspended ? (
            <>
              <SuspensionNotice />
              <ShiftProblemNotice shifts={shifts} />
            </>
          ) : hasNoBookings ? (
            <NewBookingHero />
          ) : (
            <>
              <ShiftProblemNotice shifts={shifts} />
              <Button label="New booking" icon={Plus} isCompact onPress={openNewBooking} />
              <PushPermissionNotice isDenialHidden />
            </>
          )
        }
        emptyState={
          <BookingsEmptyState
            segment={hasNoBookings && !isSuspended ? null : segment}
            onPost={isSuspended ? null : openNewBooking}
          />
        }
        renderItem={(booking) => (
          <BookingCard
            booking={booking}
            shifts={shifts.filter(({ bookingId }) => bookingId === booking.id)}
            today={today}
          />
        )}
      />
    </Screen>
  );
}
