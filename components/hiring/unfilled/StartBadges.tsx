import type { Booking } from '../../../domain/bookings/booking';
import { formatTimeToStart, isStartingSoon } from '../../../domain/hiring/unfilled';
import { Badge } from '../../shared/Badge';
import { UrgentBadge } from '../../shared/UrgentBadge';

export function StartBadges({ booking, now }: { booking: Booking; now: number }) {
  return (
    <>
      {booking.urgent && <UrgentBadge />}
      <Badge
        label={formatTimeToStart(booking, now)}
        tone={isStartingSoon(booking, now) ? 'warning' : 'neutral'}
      />
    </>
  );
}
