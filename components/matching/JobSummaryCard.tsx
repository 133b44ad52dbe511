import { View } from 'react-native';

import type { Booking } from '../../domain/bookings/booking';
import { formatBookingLength } from '../../domain/bookings/format-booking';
import { LEVEL_LABELS } from '../../domain/core/levels';
import { formatPence } from '../../domain/core/money';
import { estimateJobPay } from '../../domain/matching/job-pay';
import { calculateHolidayPayPence } from '../../domain/pay/pay';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { Card } from '../shared/layout/Card';
import { UrgentBadge } from '../shared/UrgentBadge';
import { VenueMap } from '../shared/VenueMap';
import { InvitedBadge } from './InvitedBadge';

interface JobSummaryCardProps {
  booking: Booking;
  now: number;
  /** False once the chef is hired or can no longer apply. */
  isOnOffer: boolean;
  isInvited: boolean;
}

export function JobSummaryCard({ booking, now, isOnOffer, isInvited }: JobSummaryCardProps) {
  const { lat, lng, type } = booking;
  const { shiftCount } = isOnOffer ? estimateJobPay(booking, now) : booking;
  return (
    <Card isFlush>
      <VenueMap position={{ lat, lng }} radiusM={booking.geofenceM} height={120} />
      <View className="gap-1.5 px-4 pb-4 pt-3.5">
        <View className="flex-row flex-wrap items-center gap-x-3">
          <AppText variant="title" className="shrink grow">
            {LEVEL_LABELS[booking.level]}
          </AppText>
          <AppText variant="title">
            {formatPence(booking.ratePence)}
            <AppText variant="caption" color="textMuted">
              /h
            </AppText>
          </AppText>
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <View className="flex-row flex-wrap gap-1.5">
            {isOnOffer && isInvited && <InvitedBadge />}
            {isOnOffer && booking.urgent ? (
              <UrgentBadge />
            ) : (
              <Badge label={formatBookingLength({ type, shiftCount })} />
            )}
          </View>
          {/* Hotpass runs no pay for a permanent role, so it adds no holiday pay to one. */}
          <AppText variant="caption" color="textSecondary">
            {type === 'perm'
              ? 'Paid by the venue'
              : `+ ${formatPence(calculateHolidayPayPence(booking.ratePence))}/h holiday pay`}
          </AppText>
        </View>
      </View>
    </Card>
  );
}
