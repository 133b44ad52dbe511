import BellRing from 'lucide-react-native/icons/bell-ring';

import type { Booking } from '../../domain/bookings/booking';
import { canRaiseRate } from '../../domain/bookings/booking-state';
import { SECOND_MS } from '../../domain/core/durations';
import { formatChefCount } from '../../domain/matching/match-count';
import { useNow } from '../../hooks/core/use-now';
import { Notice } from '../shared/states/Notice';

/** A trigger sends the alerts after posting. Until it finishes, a count of 0 is not yet a result. */
const ALERT_GRACE_PERIOD_MS = 15 * SECOND_MS;

export function AlertedChefsNotice({ booking }: { booking: Booking }) {
  const { alertedChefCount, postedAt } = booking;
  const now = useNow(ALERT_GRACE_PERIOD_MS);
  if (alertedChefCount === 0 && postedAt !== null && now < postedAt + ALERT_GRACE_PERIOD_MS) {
    return <Notice tone="neutral" icon={BellRing} title="Alerting matching chefs…" />;
  }
  return (
    <Notice
      tone={alertedChefCount === 0 ? 'neutral' : 'success'}
      icon={BellRing}
      title={`We’ve alerted ${formatChefCount(alertedChefCount)} chefs`}
      description={canRaiseRate(booking) ? 'A higher rate may match more.' : undefined}
    />
  );
}
