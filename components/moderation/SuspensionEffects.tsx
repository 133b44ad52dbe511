import { View } from 'react-native';

import { formatBookingDates } from '../../domain/bookings/format-booking';
import { formatDate, formatTimeRange } from '../../domain/core/format-dates';
import { LEVEL_LABELS } from '../../domain/core/levels';
import { useUpcomingShiftsOf, useVacanciesOf } from '../../hooks/accounts/use-people';
import { Badge } from '../shared/Badge';
import { RowLabel } from '../shared/controls/RowLabel';
import { Card } from '../shared/layout/Card';
import { PagedRows } from '../shared/states/PagedRows';

/** `areCancelled` marks each shift with what a suspension does to it. */
export function HeldShiftsCard({ chefId, areCancelled }: { chefId: string; areCancelled: boolean }) {
  const shifts = useUpcomingShiftsOf({ id: chefId, role: 'chef' });
  return (
    <Card label="Shifts they hold">
      <PagedRows
        list={shifts}
        emptyText="None."
        renderItem={({ venueName, date, startsAt, endsAt, status }) => (
          <View className="flex-row items-center gap-3">
            <RowLabel
              title={venueName}
              description={`${formatDate(date)} · ${formatTimeRange(startsAt, endsAt)}`}
            />
            {status === 'clocked_in' && <Badge label="On shift, stays" tone="success" />}
            {status === 'scheduled' && areCancelled && <Badge label="Will cancel" tone="danger" />}
          </View>
        )}
      />
    </Card>
  );
}

export function ClosingBookingsCard({ clientId }: { clientId: string }) {
  const bookings = useVacanciesOf(clientId);
  return (
    <Card label="Open bookings">
      <PagedRows
        list={bookings}
        emptyText="None."
        renderItem={(booking) => (
          <View className="flex-row items-center gap-3">
            <RowLabel
              title={booking.venueName}
              description={`${LEVEL_LABELS[booking.level]} · ${formatBookingDates(booking)}`}
            />
            <Badge label="Will close" tone="danger" />
          </View>
        )}
      />
    </Card>
  );
}
