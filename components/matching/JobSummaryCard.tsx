import { View } from 'react-native';

import type { Booking } from '../../domain/bookings/booking';
import { formatBookingLength } from '../../domain/bookings/format-booking';
import { LEVEL_LABELS } from '../../domain/core/levels';
import { formatPence } from '../../domain/core/money';
import { calculateHolidayPayPence } from '../../domain/pay/pay';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { Card } from '../shared/layout/Card';
import { UrgentBadge } from '../shared/UrgentBadge';
import { VenueMap } from '../shared/VenueMap';

export function JobSummaryCard({ booking, shiftCount }: { booking: Booking; shiftCount: number }) {
  const { lat, lng, type } = booking;
  return (
    <Card isFlush>
      <VenueMap position={{ lat, lng }} radiusM={booking.geofenceM} height={120} />
      <View className="gap-1.5 px-4 pb-4 pt-3.5">
        <View className="flex-row items-center gap-3">
          <AppText variant="title" className="flex-1">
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
          {booking.urgent ? <UrgentBadge /> : <Badge label={formatBookingLength({ type, shiftCount })} />}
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
