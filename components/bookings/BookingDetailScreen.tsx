import { useLocalSearchParams } from 'expo-router';

import { estimateBookingCost } from '../../domain/booking-cost';
import { isBookingActive } from '../../domain/booking-state';
import { formatBookingDates, formatBookingTimes } from '../../domain/format-booking';
import { preventLineBreaks } from '../../domain/format-text';
import { LEVEL_LABELS } from '../../domain/levels';
import type { Booking } from '../../domain/models/booking';
import { formatPence } from '../../domain/money';
import { buildShiftSchedule } from '../../domain/schedule';
import { useIsNarrowScreen } from '../../hooks/use-is-narrow-screen';
import { useLiveDocument } from '../../hooks/use-live-document';
import { useToday } from '../../hooks/use-now';
import { BookingStaffing } from '../hiring/BookingStaffing';
import { Button } from '../shared/Button';
import { DocumentState } from '../shared/DocumentState';
import { Screen } from '../shared/Screen';
import { ScreenHeader } from '../shared/ScreenHeader';
import { ScrollContent } from '../shared/ScrollContent';
import { SectionHeading } from '../shared/SectionHeading';
import { AlertedChefsNotice } from './AlertedChefsNotice';
import { BookingMenu, openBookAgain } from './BookingMenu';
import { BookingTermsCard } from './BookingTermsCard';
import { CostCard } from './CostCard';

function BookingDetail({ booking }: { booking: Booking }) {
  const today = useToday();
  const isActive = isBookingActive(booking);
  const hasEstimate = isActive && booking.type !== 'perm' && booking.closeReason === null;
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
        <BookingStaffing booking={booking} />
        {booking.acceptsApplications && <AlertedChefsNotice booking={booking} />}
        <SectionHeading title="Booking details" />
        <BookingTermsCard booking={booking} />
        {hasEstimate && <CostCard cost={estimateBookingCost(buildShiftSchedule(booking), booking)} />}
      </ScrollContent>
    </Screen>
  );
}

export function BookingDetailScreen() {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  const live = useLiveDocument('bookings', bookingId);
  // Only posting a draft leads here with one, and the listener then delivers the posted booking.
  if (!live.data || live.data.status === 'draft') return <DocumentState title="Booking" live={live} />;
  return <BookingDetail booking={live.data} />;
}
