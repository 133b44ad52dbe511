import { useLocalSearchParams } from 'expo-router';

import type { Booking } from '../../domain/bookings/booking';
import { isAcceptingApplications } from '../../domain/bookings/booking-changes';
import { isBookingActive } from '../../domain/bookings/booking-state';
import { formatBookingDates, formatBookingTimes } from '../../domain/bookings/format-booking';
import { LEVEL_LABELS } from '../../domain/core/levels';
import { formatPence } from '../../domain/core/money';
import { preventLineBreaks } from '../../domain/core/text/format-text';
import { useLiveDocument } from '../../hooks/core/use-live-document';
import { useNow, useToday } from '../../hooks/core/use-now';
import { useIsNarrowScreen } from '../../hooks/ui/use-is-narrow-screen';
import { BookingStaffing } from '../hiring/BookingStaffing';
import { InviteChefsCard } from '../hiring/invitations/InviteChefsCard';
import { Button } from '../shared/controls/Button';
import { Screen } from '../shared/layout/Screen';
import { ScreenHeader } from '../shared/layout/ScreenHeader';
import { ScrollContent } from '../shared/layout/ScrollContent';
import { DocumentState } from '../shared/states/DocumentState';
import { AlertedChefsNotice } from './AlertedChefsNotice';
import { BookingMenu, openBookAgain } from './BookingMenu';
import { BookingTermsCard } from './BookingTermsCard';
import { BookingVenueCard } from './BookingVenueCard';

function BookingDetail({ booking }: { booking: Booking }) {
  const now = useNow();
  const today = useToday();
  const { inviteFrom } = useLocalSearchParams<{ inviteFrom?: string }>();
  const isActive = isBookingActive(booking);
  const scheduleText = `${formatBookingDates(booking, today)} · ${preventLineBreaks(formatBookingTimes(booking))}`;
  const subtitle = useIsNarrowScreen()
    ? scheduleText
    : `${scheduleText} · ${formatPence(booking.ratePence)}/h`;
  return (
    <Screen
      header={
        <ScreenHeader
          title={LEVEL_LABELS[booking.level]}
          subtitle={subtitle}
          action={isActive && <BookingMenu booking={booking} />}
        />
      }
      footer={!isActive && <Button label="Book again" onPress={() => openBookAgain(booking)} />}
    >
      <ScrollContent>
        {booking.acceptsApplications && inviteFrom && (
          <InviteChefsCard booking={booking} earlierBookingId={inviteFrom} />
        )}
        <BookingStaffing booking={booking} />
        {isAcceptingApplications(booking, now) && <AlertedChefsNotice booking={booking} />}
        <BookingVenueCard booking={booking} />
        <BookingTermsCard booking={booking} />
      </ScrollContent>
    </Screen>
  );
}

export function BookingDetailScreen() {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  const bookingQuery = useLiveDocument('bookings', bookingId);
  // `status` is `draft` until the listener receives the posted booking.
  if (!bookingQuery.data || bookingQuery.data.status === 'draft')
    return <DocumentState title="Booking" documentQuery={bookingQuery} />;
  return <BookingDetail booking={bookingQuery.data} />;
}
