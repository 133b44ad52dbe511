import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { View } from 'react-native';

import { getLondonDate } from '../../../domain/core/london-time';
import { getShiftPeriod } from '../../../domain/shifts/shift-periods';
import { groupShiftsByWeek } from '../../../domain/shifts/shift-weeks';
import type { PagedData } from '../../../hooks/core/use-live-query';
import { useNow } from '../../../hooks/core/use-now';
import { useIsNarrowScreen } from '../../../hooks/ui/use-is-narrow-screen';
import type { LocalShift } from '../../../lib/clock-queue/local-shift';
import { Button } from '../../shared/controls/Button';
import { EmptyState } from '../../shared/states/EmptyState';
import { LiveList } from '../../shared/states/LiveList';
import { WeekSection } from './WeekSection';

function PlanningButtons() {
  const hasIcons = !useIsNarrowScreen();
  const buttonProps = { variant: 'secondary', isCompact: true, className: 'grow basis-32' } as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        {...buttonProps}
        label="Applications"
        icon={hasIcons ? FileText : undefined}
        onPress={() => router.navigate('/chef/applications')}
      />
      <Button
        {...buttonProps}
        label="Days off"
        icon={hasIcons ? CalendarOff : undefined}
        onPress={() => router.navigate('/chef/availability')}
      />
    </View>
  );
}

export function UpcomingShifts({ shifts }: { shifts: PagedData<LocalShift> }) {
  const now = useNow();
  const [expandedWeekId, setExpandedWeekId] = useState<string | null>(null);
  const upcomingShifts = shifts.data?.filter((shift) => getShiftPeriod(shift, now) === 'upcoming');
  return (
    <LiveList
      list={{ ...shifts, data: upcomingShifts && groupShiftsByWeek(upcomingShifts) }}
      header={<PlanningButtons />}
      renderItem={(week) => (
        <WeekSection
          week={week}
          today={getLondonDate(now)}
          isExpanded={week.id === expandedWeekId}
          onExpand={() => setExpandedWeekId(week.id)}
        />
      )}
      emptyState={
        <EmptyState
          icon={CalendarPlus}
          title="No shifts booked"
          description="Apply for a job, and its shifts appear here once you’re hired."
        >
          <Button label="Find a job" onPress={() => router.navigate('/chef/jobs')} />
        </EmptyState>
      }
    />
  );
}
