import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';

import { formatRelativeDate } from '../../../domain/core/text/format-dates';
import type { Shift } from '../../../domain/shifts/shift';
import { useLiveDocument } from '../../../hooks/core/use-live-document';
import { useToday } from '../../../hooks/core/use-now';
import { BookingStatusBadge } from '../../shared/BookingStatusBadge';
import { MenuRow } from '../../shared/controls/MenuGroup';

/** Opens the booking that was posted to cover `shift`, and shows its status. */
export function CoverBookingRow({ shift }: { shift: Shift }) {
  const { chefName, date, coverBookingId = null } = shift;
  const today = useToday();
  const { data: booking } = useLiveDocument('bookings', coverBookingId);
  return (
    <MenuRow
      icon={Repeat}
      tone="accent"
      title={`Cover for ${chefName}`}
      description={formatRelativeDate(date, today)}
      trailing={booking && <BookingStatusBadge booking={booking} />}
      onPress={() => router.push(`/client/booking/${coverBookingId}`)}
    />
  );
}
