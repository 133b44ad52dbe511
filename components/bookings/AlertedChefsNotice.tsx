import BellRing from 'lucide-react-native/icons/bell-ring';

import { canRaiseRate } from '../../domain/booking-state';
import { formatChefCount } from '../../domain/match-count';
import type { Booking } from '../../domain/models/booking';
import { Notice } from '../shared/Notice';

export function AlertedChefsNotice({ booking }: { booking: Booking }) {
  return (
    <Notice
      tone={booking.alertedChefCount === 0 ? 'neutral' : 'success'}
      icon={BellRing}
      title={`We’ve alerted ${formatChefCount(booking.alertedChefCount)} matching chefs`}
      description={
        canRaiseRate(booking)
          ? 'Raise the rate and we’ll alert any more who then match.'
          : 'Other chefs nearby can see it too.'
      }
    />
  );
}
