import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { formatPence } from '../../../domain/core/money';
import { formatDate, formatTimeRange } from '../../../domain/core/text/format-dates';
import { formatCount } from '../../../domain/core/text/format-text';
import { getShiftPay } from '../../../domain/shifts/payable-period';
import type { Shift } from '../../../domain/shifts/shift';
import { formatWeekTitle, type ShiftWeek } from '../../../domain/shifts/shift-weeks';
import { useIsNarrowScreen } from '../../../hooks/ui/use-is-narrow-screen';
import { AppText } from '../../shared/AppText';
import { Badge } from '../../shared/Badge';
import { Button } from '../../shared/controls/Button';
import { MenuGroup } from '../../shared/controls/MenuGroup';
import { RowLabel } from '../../shared/controls/RowLabel';
import { SpringPressable } from '../../shared/controls/SpringPressable';
import { Icon } from '../../shared/Icon';
import { STATUS_BADGES } from '../shift-status';

/** A week with more cancelled shifts than this shows a button in their place. */
const MAX_COLLAPSED_CANCELLED_COUNT = 2;

function ShiftRow({ shift }: { shift: Shift }) {
  const isNarrowScreen = useIsNarrowScreen();
  const pay = getShiftPay(shift);
  return (
    <SpringPressable
      onPress={() => router.navigate(`/chef/shift/${shift.id}`)}
      pressedScale={0.98}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      <View className="min-w-11 items-center rounded-tile bg-surfaceSunken px-1.5 py-1">
        <AppText variant="badge" color="textSecondary">
          {formatDate(shift.date, 'EEE')}
        </AppText>
        <AppText variant="subheading">{formatDate(shift.date, 'd')}</AppText>
      </View>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="min-w-[96px] flex-1 flex-row">
          <RowLabel
            title={shift.venueName}
            titleColor={pay ? 'textPrimary' : 'textMuted'}
            description={formatTimeRange(shift.startsAt, shift.endsAt)}
          />
        </View>
        {pay ? (
          <AppText variant="button">{formatPence(pay.grossPence)}</AppText>
        ) : (
          <Badge {...STATUS_BADGES[shift.status]} />
        )}
      </View>
      {!isNarrowScreen && <Icon icon={ChevronRight} size={18} color="textMuted" />}
    </SpringPressable>
  );
}

interface WeekSectionProps {
  week: ShiftWeek;
  today: string;
  /** Shows every cancelled shift. */
  isExpanded: boolean;
  onExpand: () => void;
}

export function WeekSection({ week, today, isExpanded, onExpand }: WeekSectionProps) {
  const { shifts, cancelledShifts } = week;
  const isCollapsed = !isExpanded && cancelledShifts.length > MAX_COLLAPSED_CANCELLED_COUNT;
  const listedShifts = [...shifts, ...(isCollapsed ? [] : cancelledShifts)].sort(
    (first, second) => first.startsAt - second.startsAt,
  );
  return (
    <View className="gap-3">
      <View className="flex-row gap-3 pt-1">
        <View className="flex-1">
          <AppText variant="heading" role="heading">
            {formatWeekTitle(week.id, today)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {shifts.length === 0
              ? 'Nothing booked'
              : `${formatCount(shifts.length, 'shift')} · ${formatCount(week.hours, 'hour')}`}
          </AppText>
        </View>
        {shifts.length > 0 && (
          <View className="items-end">
            <AppText variant="heading">{formatPence(week.grossPence)}</AppText>
            <AppText variant="caption" color="textSecondary">
              gross
            </AppText>
          </View>
        )}
      </View>
      <MenuGroup>
        {listedShifts.map((shift) => (
          <ShiftRow key={shift.id} shift={shift} />
        ))}
        {isCollapsed && (
          <Button
            label={`Show ${cancelledShifts.length} cancelled shifts`}
            variant="text"
            onPress={onExpand}
          />
        )}
      </MenuGroup>
    </View>
  );
}
