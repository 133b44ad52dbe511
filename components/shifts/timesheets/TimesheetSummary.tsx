import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';

import { formatRelativeDate } from '../../../domain/core/text/format-dates';
import { preventLineBreaks } from '../../../domain/core/text/format-text';
import type { Shift } from '../../../domain/shifts/shift';
import { useIsNarrowScreen } from '../../../hooks/ui/use-is-narrow-screen';
import { AppText } from '../../shared/AppText';
import { Avatar } from '../../shared/Avatar';
import { Badge, type BadgeProps } from '../../shared/Badge';
import { MetaItem } from '../../shared/MetaItem';
import { AWAITING_ADJUSTMENT_BADGE, STATUS_BADGES } from '../shift-status';
import { formatShiftHours, ShiftSummaryRow } from '../ShiftSummaryRow';
import { TimesheetBadges } from './TimesheetBadges';

/** A client's word for `paid` is Invoiced: the chef's pay does not wait for the invoice. */
const TIMESHEET_BADGES: Record<Shift['status'], BadgeProps> = {
  ...STATUS_BADGES,
  clocked_out: { label: 'To approve', tone: 'warning' },
  paid: { ...STATUS_BADGES.paid, label: 'Invoiced' },
};

/** The chef, venue, date, times, pay and status of a shift, for clients and staff. */
export function TimesheetSummary({ shift, today }: { shift: Shift; today: string }) {
  const isNarrowScreen = useIsNarrowScreen();
  const hoursText = formatShiftHours(shift);
  return (
    <>
      <ShiftSummaryRow
        shift={shift}
        leading={<Avatar name={shift.chefName} />}
        title={preventLineBreaks(shift.chefName)}
        description={`${formatRelativeDate(shift.date, today)} · ${shift.venueName}`}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {isNarrowScreen ? (
          <AppText variant="caption" color="textSecondary">
            {hoursText}
          </AppText>
        ) : (
          <MetaItem icon={Clock} text={hoursText} />
        )}
        <Badge
          {...(shift.isAwaitingAdjustment ? AWAITING_ADJUSTMENT_BADGE : TIMESHEET_BADGES[shift.status])}
        />
      </View>
      {shift.status === 'clocked_out' && <TimesheetBadges shift={shift} />}
    </>
  );
}
