import { View } from 'react-native';

import { formatBookingDates } from '../../domain/bookings/format-booking';
import { LEVEL_LABELS } from '../../domain/core/levels';
import { formatDate, formatTimeRange } from '../../domain/core/text/format-dates';
import { preventLineBreaks } from '../../domain/core/text/format-text';
import { canCancelShift } from '../../domain/hiring/cover';
import { useUpcomingShiftsOf, useVacanciesOf } from '../../hooks/accounts/use-people';
import { useNow } from '../../hooks/core/use-now';
import { Badge } from '../shared/Badge';
import { RowLabel } from '../shared/controls/RowLabel';
import { Card } from '../shared/layout/Card';
import { PagedRows } from '../shared/states/PagedRows';

/** `areCancelled` marks each shift with what a suspension does to it. */
export function HeldShiftsCard({ chefId, areCancelled }: { chefId: string; areCancelled: boolean }) {
  const now = useNow();
  const shifts = useUpcomingShiftsOf({ id: chefId, role: 'chef' });
  return (
    <Card label="Shifts they hold">
      <PagedRows
        list={shifts}
        emptyText="None."
        renderItem={(shift) => (
          <View className="flex-row items-center gap-3">
            <RowLabel
              title={shift.venueName}
              description={`${formatDate(shift.date)} · ${preventLineBreaks(formatTimeRange(shift.startsAt, shift.endsAt))}`}
            />
            {shift.status === 'clocked_in' && <Badge label="On shift, stays" tone="success" />}
            {areCancelled && canCancelShift(shift, now) && <Badge label="Will cancel" tone="danger" />}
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
              description={`${LEVEL_LABELS[booking.level]} · ${preventLineBreaks(formatBookingDates(booking))}`}
            />
            <Badge label="Will close" tone="danger" />
          </View>
        )}
      />
    </Card>
  );
}
