import Check from 'lucide-react-native/icons/check';

import type { Booking, BookingStatus } from '../../domain/bookings/booking';
import { Badge, type BadgeProps } from './Badge';

const STATUS_BADGES: Record<BookingStatus, BadgeProps> = {
  draft: { label: 'Draft' },
  open: { label: 'Open', tone: 'info' },
  filled: { label: 'Filled', tone: 'success', icon: Check },
  in_progress: { label: 'In progress', tone: 'info' },
  completed: { label: 'Completed' },
  cancelled: { label: 'Cancelled' },
};

export function BookingStatusBadge({ booking }: { booking: Pick<Booking, 'status' | 'closeReason'> }) {
  const { status, closeReason } = booking;
  if (closeReason === 'expired') return <Badge label="Expired" />;
  if (closeReason === 'ended_early') return <Badge label="Ended early" />;
  return <Badge {...STATUS_BADGES[status]} />;
}
