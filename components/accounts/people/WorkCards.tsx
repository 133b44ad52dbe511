import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { User } from '../../../domain/accounts/user';
import { formatBookingDates } from '../../../domain/bookings/format-booking';
import type { ChefProfile } from '../../../domain/chefs/chef-profile';
import { hasRightToWorkOn } from '../../../domain/chefs/right-to-work';
import { LEVEL_LABELS } from '../../../domain/core/levels';
import { formatDate, formatTimeRange } from '../../../domain/core/text/format-dates';
import { formatHours, preventLineBreaks } from '../../../domain/core/text/format-text';
import { canCancelShift } from '../../../domain/hiring/cover';
import type { Shift } from '../../../domain/shifts/shift';
import { useUpcomingShiftsOf, useVacanciesOf, useWorkedShiftsOf } from '../../../hooks/accounts/use-people';
import { useNow } from '../../../hooks/core/use-now';
import { CancelShiftSheet } from '../../hiring/cover/CancelShiftSheet';
import { Badge } from '../../shared/Badge';
import { Button } from '../../shared/controls/Button';
import { RowLabel } from '../../shared/controls/RowLabel';
import { SpringPressable } from '../../shared/controls/SpringPressable';
import { Icon } from '../../shared/Icon';
import { Card } from '../../shared/layout/Card';
import { PagedRows } from '../../shared/states/PagedRows';

function getShiftTitle({ role }: User, { venueName, chefName }: Shift): string {
  return role === 'chef' ? venueName : `${chefName} at ${venueName}`;
}

function LinkRow({ onPress, children }: { onPress: () => void; children: ReactNode }) {
  return (
    <SpringPressable onPress={onPress} pressedScale={0.98} className="min-h-11 flex-row items-center gap-3">
      {children}
      <Icon icon={ChevronRight} size={18} color="textMuted" />
    </SpringPressable>
  );
}

export function VacanciesCard({ clientId }: { clientId: string }) {
  return (
    <Card label="Open bookings">
      <PagedRows
        list={useVacanciesOf(clientId)}
        emptyText="Nothing open."
        renderItem={(booking) => (
          <LinkRow onPress={() => router.navigate(`/staff/booking/${booking.id}`)}>
            <RowLabel
              title={booking.venueName}
              description={`${LEVEL_LABELS[booking.level]} · ${preventLineBreaks(formatBookingDates(booking))}`}
            />
            <Badge label={`${booking.hiredCount} of ${booking.chefsNeeded}`} tone="info" />
          </LinkRow>
        )}
      />
    </Card>
  );
}

interface UpcomingShiftRowProps {
  title: string;
  shift: Shift;
  isAfterExpiry: boolean;
  onCancel: () => void;
}

function UpcomingShiftRow({ title, shift, isAfterExpiry, onCancel }: UpcomingShiftRowProps) {
  const now = useNow();
  const dateText = formatDate(shift.date);
  return (
    <View className="gap-1.5">
      <View className="min-h-11 flex-row items-center gap-3">
        <RowLabel
          title={title}
          description={`${dateText} · ${preventLineBreaks(formatTimeRange(shift.startsAt, shift.endsAt))}`}
        />
        {shift.status === 'clocked_in' && <Badge label="On shift" tone="success" />}
        {canCancelShift(shift, now) && (
          <Button
            label="Cancel"
            accessibilityLabel={`Cancel ${title}, ${dateText}`}
            variant="text"
            isCompact
            className="-mr-4"
            onPress={onCancel}
          />
        )}
      </View>
      {isAfterExpiry && (
        <View className="flex-row">
          <Badge label="After expiry" tone="warning" icon={CalendarX} />
        </View>
      )}
    </View>
  );
}

export function UpcomingShiftsCard({
  user,
  profile,
}: {
  user: User;
  profile: ChefProfile | null | undefined;
}) {
  const [shiftToCancel, setShiftToCancel] = useState<Shift | null>(null);
  return (
    <Card label="Upcoming shifts">
      <PagedRows
        list={useUpcomingShiftsOf(user)}
        emptyText="Nothing booked."
        renderItem={(shift) => (
          <UpcomingShiftRow
            title={getShiftTitle(user, shift)}
            shift={shift}
            isAfterExpiry={Boolean(profile && !hasRightToWorkOn(profile, shift.date))}
            onCancel={() => setShiftToCancel(shift)}
          />
        )}
      />
      {shiftToCancel && <CancelShiftSheet shift={shiftToCancel} onClose={() => setShiftToCancel(null)} />}
    </Card>
  );
}

export function WorkedShiftsCard({ user }: { user: User }) {
  return (
    <Card label="Recent work">
      <PagedRows
        list={useWorkedShiftsOf(user)}
        emptyText="No shifts worked yet."
        renderItem={(shift) => (
          <LinkRow onPress={() => router.navigate(`/staff/dispute/${shift.id}`)}>
            <RowLabel
              title={getShiftTitle(user, shift)}
              description={`${formatDate(shift.date)} · ${shift.hours === null ? 'No hours yet' : formatHours(shift.hours)}`}
            />
            {shift.status === 'disputed' && <Badge label="Disputed" tone="danger" />}
          </LinkRow>
        )}
      />
    </Card>
  );
}
