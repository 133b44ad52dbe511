import Banknote from 'lucide-react-native/icons/banknote';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';

import { formatVenueAddress } from '../../domain/accounts/venue';
import type { Booking } from '../../domain/bookings/booking';
import { estimateRemainingCost, type BookingCost } from '../../domain/bookings/booking-cost';
import { isBookingActive } from '../../domain/bookings/booking-state';
import { formatPence } from '../../domain/core/money';
import { formatCount, preventLineBreaks } from '../../domain/core/text/format-text';
import { useNow } from '../../hooks/core/use-now';
import { useEstimateShifts } from '../../hooks/hiring/use-hire-shifts';
import { useBookingFee } from '../../hooks/pay/use-agency-terms';
import { SpringPressable } from '../shared/controls/SpringPressable';
import { Icon } from '../shared/Icon';
import { Card } from '../shared/layout/Card';
import { DetailRow } from '../shared/layout/DetailRow';
import { Divider } from '../shared/layout/Divider';
import { CostRows } from './CostCard';

/** Returns `Estimate for 2 chefs`, or `Estimate for the 3 shifts left` once a shift has ended. */
function describeEstimate({ chefCount, shiftsPerChef }: BookingCost, { shiftCount }: Booking): string {
  return shiftsPerChef < shiftCount
    ? `Estimate for the ${formatCount(shiftsPerChef, 'shift')} left`
    : `Estimate for ${formatCount(chefCount, 'chef')}`;
}

function CostEstimate({ booking, feeBasisPoints }: { booking: Booking; feeBasisPoints: number }) {
  const cost = estimateRemainingCost(booking, useEstimateShifts(booking), feeBasisPoints, useNow());
  const [isExpanded, setIsExpanded] = useState(false);
  if (!cost) return null;
  return (
    <>
      <Divider />
      <SpringPressable
        aria-expanded={isExpanded}
        pressedScale={0.98}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <DetailRow
          icon={Banknote}
          title={`${formatPence(cost.totalPence)} with VAT`}
          description={describeEstimate(cost, booking)}
          trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} />}
        />
      </SpringPressable>
      {isExpanded && <CostRows cost={cost} />}
    </>
  );
}

export function BookingVenueCard({ booking }: { booking: Booking }) {
  const feeBasisPoints = useBookingFee(booking.id);
  // Removal clears the offers of cover, so the estimate would include their cancelled shifts.
  const hasEstimate = isBookingActive(booking) && booking.closeReason === null && !booking.isRemoved;
  const address = formatVenueAddress({ ...booking, venuePostcode: preventLineBreaks(booking.venuePostcode) });
  return (
    <Card>
      <DetailRow icon={MapPin} title={booking.venueName} description={address} />
      {hasEstimate && feeBasisPoints !== undefined && (
        <CostEstimate booking={booking} feeBasisPoints={feeBasisPoints} />
      )}
    </Card>
  );
}
