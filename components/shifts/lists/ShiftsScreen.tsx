import { router, useLocalSearchParams } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { View } from 'react-native';

import { getLondonDate } from '../../../domain/core/london-time';
import { formatRelativeDate } from '../../../domain/core/text/format-dates';
import type { ShiftPeriod } from '../../../domain/shifts/shift-periods';
import { useNow } from '../../../hooks/core/use-now';
import { useFutureShifts, usePastShifts } from '../../../hooks/shifts/use-chef-shifts';
import { Button } from '../../shared/controls/Button';
import { SegmentedControl } from '../../shared/controls/SegmentedControl';
import { Screen } from '../../shared/layout/Screen';
import { SectionHeading } from '../../shared/layout/SectionHeading';
import { TabHeader } from '../../shared/layout/TabHeader';
import { EmptyState } from '../../shared/states/EmptyState';
import { LiveList } from '../../shared/states/LiveList';
import { ShiftCard } from './ShiftCard';
import { TodayShifts } from './TodayShifts';
import { UpcomingShifts } from './UpcomingShifts';

export const CLOCKING_OFFLINE_MESSAGE = 'Offline. You can still clock in and out.';

const SEGMENTS: { value: ShiftPeriod; label: string }[] = [
  { value: 'today', label: 'Today' },
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

function PastShifts() {
  const shifts = usePastShifts();
  const now = useNow();
  return (
    <LiveList
      list={shifts}
      renderItem={(shift, index) => (
        <View className="gap-3">
          {shifts.data?.[index - 1]?.date !== shift.date && (
            <SectionHeading title={formatRelativeDate(shift.date, getLondonDate(now))} />
          )}
          <ShiftCard shift={shift} now={now} />
        </View>
      )}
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
  const futureShifts = useFutureShifts();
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
      {period === 'today' && <TodayShifts shifts={futureShifts} />}
      {period === 'upcoming' && <UpcomingShifts shifts={futureShifts} />}
      {period === 'past' && <PastShifts />}
    </Screen>
  );
}
