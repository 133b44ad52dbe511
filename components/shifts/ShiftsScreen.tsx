import { router, useLocalSearchParams } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { formatRelativeDate } from '../../domain/core/format-dates';
import { getLondonDate } from '../../domain/core/london-time';
import { getShiftPeriod, type ShiftPeriod } from '../../domain/shifts/shift-periods';
import { useNow } from '../../hooks/core/use-now';
import { useCurrentShifts, usePastShifts } from '../../hooks/shifts/use-chef-shifts';
import type { LocalShift } from '../../lib/clock-queue/local-shift';
import { Button } from '../shared/controls/Button';
import { MenuGroup } from '../shared/controls/MenuGroup';
import { SegmentedControl } from '../shared/controls/SegmentedControl';
import { Screen } from '../shared/layout/Screen';
import { SectionHeading } from '../shared/layout/SectionHeading';
import { TabHeader } from '../shared/layout/TabHeader';
import { EmptyState } from '../shared/states/EmptyState';
import { LiveList } from '../shared/states/LiveList';
import { ShiftCard } from './ShiftCard';
import { ApplicationsRow, TodayShifts } from './TodayShifts';

export const CLOCKING_OFFLINE_MESSAGE = 'Offline. You can still clock in and out.';

const SEGMENTS: { value: ShiftPeriod; label: string }[] = [
  { value: 'today', label: 'Today' },
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

function DatedShiftList(props: Omit<ComponentProps<typeof LiveList<LocalShift>>, 'renderItem'>) {
  const now = useNow();
  return (
    <LiveList
      {...props}
      renderItem={(shift, index) => (
        <View className="gap-3">
          {props.list.data?.[index - 1]?.date !== shift.date && (
            <SectionHeading title={formatRelativeDate(shift.date, getLondonDate(now))} />
          )}
          <ShiftCard shift={shift} now={now} />
        </View>
      )}
    />
  );
}

function UpcomingShifts() {
  const now = useNow();
  const shifts = useCurrentShifts();
  return (
    <DatedShiftList
      list={{ ...shifts, data: shifts.data?.filter((shift) => getShiftPeriod(shift, now) === 'upcoming') }}
      header={
        <MenuGroup>
          <ApplicationsRow />
        </MenuGroup>
      }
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

function PastShifts() {
  return (
    <DatedShiftList
      list={usePastShifts()}
      emptyState={
        <EmptyState
          icon={CalendarCheck}
          title="No past shifts"
          description="Shifts you’ve worked appear here with their hours and pay."
        >
          <Button label="Find a job" onPress={() => router.navigate('/chef/jobs')} />
        </EmptyState>
      }
    />
  );
}

export function ShiftsScreen() {
  // A route parameter, so that the On shift bar can open Today whichever segment was last shown.
  const params = useLocalSearchParams<{ period?: string }>();
  const period = SEGMENTS.find(({ value }) => value === params.period)?.value ?? 'today';
  return (
    <Screen
      offlineMessage={CLOCKING_OFFLINE_MESSAGE}
      header={
        <TabHeader title="My shifts">
          <SegmentedControl
            segments={SEGMENTS}
            value={period}
            onChange={(value) => router.setParams({ period: value })}
          />
        </TabHeader>
      }
    >
      {period === 'today' && <TodayShifts />}
      {period === 'upcoming' && <UpcomingShifts />}
      {period === 'past' && <PastShifts />}
    </Screen>
  );
}
