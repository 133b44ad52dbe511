import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';

import { canClockIn, canClockOut } from '../../domain/clocking';
import { formatInstant } from '../../domain/format-dates';
import { getShiftPeriod, isShiftUnfinished } from '../../domain/shift-periods';
import { useCurrentShifts } from '../../hooks/use-chef-shifts';
import { useIsOnline } from '../../hooks/use-connectivity';
import { useNow } from '../../hooks/use-now';
import type { LocalShift } from '../../lib/local-shift';
import { Button } from '../shared/Button';
import { EmptyState } from '../shared/EmptyState';
import { StaleDataNotice } from '../shared/LiveList';
import { MenuGroup, MenuRow } from '../shared/MenuGroup';
import { PendingState } from '../shared/PendingState';
import { ScrollContent } from '../shared/ScrollContent';
import { SectionHeading } from '../shared/SectionHeading';
import { ClockCard } from './ClockCard';
import { ClockQueueNotices } from './ClockQueueNotices';
import { ShiftCard } from './ShiftCard';
import { ShiftContactButtons } from './ShiftContactButtons';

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
  const nextShift = shifts.find((shift) => getShiftPeriod(shift, now) === 'upcoming');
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
      {latestClockShift && <ShiftContactButtons shift={latestClockShift} />}
      <MenuGroup>
        {latestClockShift && (
          <MenuRow
            icon={ClipboardList}
            title="Shift details"
            description={latestClockShift.venueName}
            onPress={() => router.navigate(`/chef/shift/${latestClockShift.id}`)}
          />
        )}
        <ApplicationsRow />
      </MenuGroup>
      <ShiftSection
        title="Later today"
        shifts={unfinishedShifts.filter((shift) => !clockShifts.includes(shift))}
        now={now}
      />
      <ShiftSection
        title="Earlier today"
        shifts={todayShifts.filter((shift) => !unfinishedShifts.includes(shift)).reverse()}
        now={now}
      />
    </>
  );
}

export function ApplicationsRow() {
  return (
    <MenuRow
      icon={FileText}
      tone="info"
      title="My applications"
      description="Jobs you’ve applied for"
      onPress={() => router.navigate('/chef/applications')}
    />
  );
}

export function TodayShifts() {
  const shifts = useCurrentShifts();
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
