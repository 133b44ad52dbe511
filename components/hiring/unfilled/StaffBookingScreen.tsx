import { useLocalSearchParams } from 'expo-router';

import type { Booking } from '../../../domain/bookings/booking';
import { isAcceptingApplications } from '../../../domain/bookings/booking-changes';
import { LEVEL_LABELS } from '../../../domain/core/levels';
import { formatPence } from '../../../domain/core/money';
import { canFindCover } from '../../../domain/hiring/cover';
import { useLiveDocument } from '../../../hooks/core/use-live-document';
import { useNow } from '../../../hooks/core/use-now';
import { useCoverShifts } from '../../../hooks/hiring/use-unfilled';
import { useLateShifts } from '../../../hooks/shifts/use-late-shifts';
import { Screen } from '../../shared/layout/Screen';
import { ScreenHeader } from '../../shared/layout/ScreenHeader';
import { ScrollContent } from '../../shared/layout/ScrollContent';
import { DocumentState } from '../../shared/states/DocumentState';
import { AbsencesCard } from './AbsencesCard';
import { BookingOverviewCard } from './BookingOverviewCard';
import { FreeChefList } from './FreeChefList';
import { LateChefsCard } from './LateChefsCard';
import { StaffApplicantList } from './StaffApplicantList';

function StaffBooking({ booking }: { booking: Booking }) {
  const now = useNow();
  const lateShifts = useLateShifts().data?.filter(({ bookingId }) => bookingId === booking.id) ?? [];
  const coverShifts = useCoverShifts(booking.id).data ?? [];
  const subtitle = `${LEVEL_LABELS[booking.level]} · ${formatPence(booking.ratePence)}/h`;
  return (
    <Screen header={<ScreenHeader title={booking.venueName} subtitle={subtitle} />}>
      <ScrollContent>
        <LateChefsCard shifts={lateShifts} now={now} />
        <BookingOverviewCard
          booking={booking}
          needsCover={coverShifts.some((shift) => canFindCover(shift, now))}
          now={now}
        />
        <AbsencesCard shifts={coverShifts} now={now} />
        <StaffApplicantList bookingId={booking.id} />
        {isAcceptingApplications(booking, now) && <FreeChefList booking={booking} />}
      </ScrollContent>
    </Screen>
  );
}

export function StaffBookingScreen() {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  const bookingQuery = useLiveDocument('bookings', bookingId);
  if (!bookingQuery.data) return <DocumentState title="Booking" documentQuery={bookingQuery} />;
  return <StaffBooking booking={bookingQuery.data} />;
}
