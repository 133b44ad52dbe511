import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatPence } from '../../../domain/core/money';
import { formatDate } from '../../../domain/core/text/format-dates';
import { formatHours, preventLineBreaks } from '../../../domain/core/text/format-text';
import { formatShiftTimes } from '../../../domain/shifts/format-shift';
import { getShiftPay } from '../../../domain/shifts/payable-period';
import type { Shift } from '../../../domain/shifts/shift';
import { useIsNarrowScreen } from '../../../hooks/ui/use-is-narrow-screen';
import { AppText } from '../../shared/AppText';
import { Avatar } from '../../shared/Avatar';
import { RowLabel } from '../../shared/controls/RowLabel';
import { SpringPressable } from '../../shared/controls/SpringPressable';

/** Returns `Amara O., Mon 4 Jan`, which tells one timesheet from the others in a list. */
export function formatTimesheetSubject({ chefName, date }: Shift): string {
  return `${chefName}, ${formatDate(date)}`;
}

export function openTimesheet({ id }: Shift): void {
  router.navigate(`/client/timesheet/${id}`);
}

interface TimesheetRowProps {
  shift: Shift;
  hasVenueName: boolean;
  /** Shown below the hours. */
  note?: string | null;
  /** Shown below the row, inside the part that opens the timesheet. */
  children?: ReactNode;
}

/** A waiting timesheet's chef, times, gross pay and hours. */
export function TimesheetRow({ shift, hasVenueName, note, children }: TimesheetRowProps) {
  const isNarrowScreen = useIsNarrowScreen();
  const { hours = 0, grossPence = 0 } = getShiftPay(shift) ?? {};
  const timesText = `${formatDate(shift.date)} · ${preventLineBreaks(formatShiftTimes(shift))}`;
  return (
    <SpringPressable onPress={() => openTimesheet(shift)} pressedScale={0.98} className="gap-3">
      <View className="flex-row items-center gap-3">
        {!isNarrowScreen && <Avatar name={shift.chefName} />}
        <RowLabel
          title={preventLineBreaks(shift.chefName)}
          titleVariant="subheading"
          description={hasVenueName ? `${timesText}\n${shift.venueName}` : timesText}
        />
        <View className="items-end gap-0.5">
          <AppText variant="subheading">{formatPence(grossPence)}</AppText>
          <AppText variant="caption" color="textSecondary" className="text-right">
            {note ? `${formatHours(hours)}\n${note}` : formatHours(hours)}
          </AppText>
        </View>
      </View>
      {children}
    </SpringPressable>
  );
}
