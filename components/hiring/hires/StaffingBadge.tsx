import type { Booking } from '../../../domain/bookings/booking';
import { isAcceptingApplications } from '../../../domain/bookings/booking-changes';
import type { Shift } from '../../../domain/shifts/shift';
import { useNow } from '../../../hooks/core/use-now';
import { Badge } from '../../shared/Badge';
import { BookingStatusBadge } from '../../shared/BookingStatusBadge';
import { getProblemBadge } from './hire-status';

/** The booking's status, unless one of its current `shifts` has a problem. */
export function StaffingBadge({ booking, shifts }: { booking: Booking; shifts: Shift[] }) {
  const now = useNow();
  const problemBadge = getProblemBadge(shifts, now);
  if (problemBadge) return <Badge {...problemBadge} />;
  const hasLostChef = Boolean(booking.endedHireCount);
  if (isAcceptingApplications(booking, now) && (hasLostChef || booking.status === 'in_progress'))
    return <Badge label="Chef needed" tone="accent" />;
  return <BookingStatusBadge booking={booking} />;
}
