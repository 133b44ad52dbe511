import { useLocalSearchParams } from 'expo-router';

import type { Booking } from '../../domain/bookings/booking';
import { estimateBookingCost } from '../../domain/bookings/booking-cost';
import { isBookingActive } from '../../domain/bookings/booking-state';
import { formatBookingDates, formatBookingTimes } from '../../domain/bookings/format-booking';
import { buildShiftSchedule } from '../../domain/bookings/schedule';
import { preventLineBreaks } from '../../domain/core/format-text';
import { LEVEL_LABELS } from '../../domain/core/levels';
import { formatPence } from '../../domain/core/money';
import { useLiveDocument } from '../../hooks/core/use-live-document';
import { useToday } from '../../hooks/core/use-now';
import { useBookingFee } from '../../hooks/pay/use-agency-terms';
import { useIsNarrowScreen } from '../../hooks/ui/use-is-narrow-screen';
import { BookingStaffing } from '../hiring/BookingStaffing';
import { Button } from '../shared/controls/Button';
import { Screen } from '../shared/layout/Screen';
import { ScreenHeader } from '../shared/layout/ScreenHeader';
import { ScrollContent } from '../shared/layout/ScrollContent';
import { SectionHeading } from '../shared/layout/SectionHeading';
import { DocumentState } from '../shared/states/DocumentState';
import { AlertedChefsNotice } from './AlertedChefsNotice';
import { BookingMenu, openBookAgain } from './BookingMenu';
import { BookingTermsCard } from './BookingTermsCard';
import { CostCard } from './CostCard';

function BookingDetail({ booking }: { booking: Booking }) {
  const today = useToday();
  const feeBasisPoints = useBookingFee(booking.id);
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
        {hasEstimate && feeBasisPoints !== undefined && (
          <CostCard cost={estimateBookingCost(buildShiftSchedule(booking), booking, feeBasisPoints)} />
        )}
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
