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
  const countText = formatChefCount(alertedChefCount);
  const description = canRaiseRate(booking) ? 'A higher rate may match more.' : undefined;
  if (countText) {
    return (
      <Notice
        tone="success"
        icon={BellRing}
        title={`We’ve alerted ${countText} chefs`}
        description={description}
      />
    );
  }
  if (postedAt !== null && now < postedAt + ALERT_GRACE_PERIOD_MS) {
    return <Notice tone="neutral" icon={BellRing} title="Looking for matching chefs…" />;
  }
  // A masked count of 0 can mean that nobody was alerted.
  return (
    <Notice tone="neutral" icon={BellRing} title="Few chefs are likely to match" description={description} />
  );
}
