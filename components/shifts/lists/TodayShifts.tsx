import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';

import { formatInstant } from '../../../domain/core/text/format-dates';
import { canClockIn, canClockOut } from '../../../domain/shifts/clocking';
import { getShiftPeriod, isShiftUnfinished } from '../../../domain/shifts/shift-periods';
import { useIsOnline } from '../../../hooks/core/use-connectivity';
import type { LiveData } from '../../../hooks/core/use-live-data';
import { useNow } from '../../../hooks/core/use-now';
import type { LocalShift } from '../../../lib/clock-queue/local-shift';
import { Button } from '../../shared/controls/Button';
import { MenuGroup, MenuRow } from '../../shared/controls/MenuGroup';
import { ScrollContent } from '../../shared/layout/ScrollContent';
import { SectionHeading } from '../../shared/layout/SectionHeading';
import { EmptyState } from '../../shared/states/EmptyState';
import { StaleDataNotice } from '../../shared/states/LiveList';
import { PendingState } from '../../shared/states/PendingState';
import { ClockCard } from '../clocking/ClockCard';
import { ClockQueueNotices } from '../clocking/ClockQueueNotices';
import { ShiftContactButtons } from '../ShiftContactButtons';
import { ShiftCard } from './ShiftCard';

function ShiftSection({ title, shifts, now }: { title: string; shifts: LocalShift[]; now: number }) {
  if (shifts.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      {shifts.map((shift) => (
        <ShiftCard key={shift.id} shift={shift} now={now} />
      ))}
    </>
  );
}

function TodayContent({ shifts }: { shifts: LocalShift[] }) {
  const now = useNow();
  const todayShifts = shifts.filter((shift) => getShiftPeriod(shift, now) === 'today');
  const unfinishedShifts = todayShifts.filter((shift) => isShiftUnfinished(shift, now));
  // A forgotten clock-out must not hide the next shift's Clock in button, so several can have a clock card.
  const clockShifts = unfinishedShifts.filter(
    (shift, index) => index === 0 || canClockIn(shift, now) || canClockOut(shift),
  );
  const latestClockShift = clockShifts.at(-1);
  const nextShift = shifts.find(
    (shift) => shift.status !== 'cancelled' && getShiftPeriod(shift, now) === 'upcoming',
  );
  return (
    <>
      {todayShifts.length === 0 && (
        <EmptyState
          icon={CalendarClock}
          title="No shift today"
          description={
            nextShift
              ? `Next: ${formatInstant(nextShift.startsAt, now)} at ${nextShift.venueName}.`
              : 'Once you’re hired, you’ll clock in here.'
          }
        >
          <Button label="Find a job" onPress={() => router.navigate('/chef/jobs')} />
        </EmptyState>
      )}
      {clockShifts.map((shift) => (
        <ClockCard key={shift.id} shift={shift} />
      ))}
      {latestClockShift && <ShiftContactButtons shift={latestClockShift} hasDirections />}
      <MenuGroup>
        {latestClockShift && (
          <MenuRow
            icon={ClipboardList}
            title="Shift details"
            description="How to get in, duties and dress code"
            onPress={() => router.navigate(`/chef/shift/${latestClockShift.id}`)}
          />
        )}
        <MenuRow
          icon={FileText}
          tone="info"
          title="My applications"
          description="Jobs you’ve applied for"
          onPress={() => router.navigate('/chef/applications')}
        />
      </MenuGroup>
      <ShiftSection
        title="Later today"
        shifts={unfinishedShifts.filter((shift) => !clockShifts.includes(shift))}
        now={now}
      />
      <ShiftSection
        title="Cancelled"
        shifts={todayShifts.filter(({ status }) => status === 'cancelled')}
        now={now}
      />
      <ShiftSection
        title="Earlier today"
        shifts={todayShifts
          .filter((shift) => shift.status !== 'cancelled' && !unfinishedShifts.includes(shift))
          .reverse()}
        now={now}
      />
    </>
  );
}

export function TodayShifts({ shifts }: { shifts: LiveData<LocalShift[]> }) {
  const isOnline = useIsOnline();
  return (
    <ScrollContent>
      <ClockQueueNotices />
      {shifts.data ? (
        <TodayContent shifts={shifts.data} />
      ) : (
        <PendingState {...shifts} skeleton="dashboard" />
      )}
      {shifts.data && shifts.isError && isOnline && <StaleDataNotice retry={shifts.retry} />}
    </ScrollContent>
  );
}
