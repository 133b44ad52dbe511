import { View } from 'react-native';

import { formatInstant, formatRelativeDate } from '../../../domain/core/format-dates';
import { formatHours } from '../../../domain/core/format-text';
import { getLondonDate, getLondonTime } from '../../../domain/core/london-time';
import { describeDispute } from '../../../domain/shifts/format-shift';
import type { Shift } from '../../../domain/shifts/shift';
import { selectStatusShift } from '../../../domain/shifts/shift-periods';
import { useNow } from '../../../hooks/core/use-now';
import { useHiredChefShifts } from '../../../hooks/shifts/use-timesheets';
import { useColors, type ColorName } from '../../../lib/theme';
import { AppText } from '../../shared/AppText';
import { ShiftFlags } from '../ShiftFlags';

function describeClockStatus(shift: Shift, now: number): { text: string; color: ColorName } {
  const { status, clockInAt, clockOutAt, hours, startsAt, endsAt, flags } = shift;
  if (status === 'disputed') {
    return {
      text: shift.disputeSource === 'no_clock_out' ? describeDispute(shift) : 'In dispute',
      color: 'dangerText',
    };
  }
  if (status === 'clocked_in' && clockInAt !== null) {
    const isOnSite = !flags.includes('outside_geofence') && !flags.includes('location_unavailable');
    return {
      text: `Clocked in ${getLondonTime(clockInAt)}${isOnSite ? ', on site' : ''}`,
      color: 'successText',
    };
  }
  if (status === 'clocked_out' && clockOutAt !== null && hours !== null) {
    return { text: `Clocked out ${getLondonTime(clockOutAt)} · ${formatHours(hours)}`, color: 'infoText' };
  }
  if (hours !== null) {
    const day = formatRelativeDate(shift.date, getLondonDate(now));
    return { text: `${day} · ${formatHours(hours)} approved`, color: 'successText' };
  }
  if (now < startsAt) return { text: `Next shift: ${formatInstant(startsAt, now)}`, color: 'textSecondary' };
  return { text: now > endsAt ? 'Didn’t clock in' : 'Not clocked in yet', color: 'warningText' };
}

/** A hired chef's live clock status, for the client. It renders nothing without a current shift. */
export function ChefClockStatus({ bookingId, chefId }: { bookingId: string; chefId: string }) {
  const colors = useColors();
  const now = useNow();
  const shift = selectStatusShift(useHiredChefShifts(bookingId, chefId).data ?? [], now);
  if (!shift) return null;
  const { text, color } = describeClockStatus(shift, now);
  return (
    <View aria-live="polite" className="gap-1">
      <View className="flex-row gap-1.5">
        <View className="mx-0.5 mt-1 h-2.5 w-2.5 rounded-full" style={{ backgroundColor: colors[color] }} />
        <AppText variant="captionStrong" color={color} className="flex-1">
          {text}
        </AppText>
      </View>
      <ShiftFlags shift={shift} />
    </View>
  );
}
