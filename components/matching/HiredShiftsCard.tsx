import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { formatRelativeDate, formatTimeRange } from '../../domain/core/format-dates';
import { formatCount } from '../../domain/core/format-text';
import { getLondonDate } from '../../domain/core/london-time';
import type { ChefCalendar } from '../../domain/matching/availability';
import { MenuGroup, MenuRow } from '../shared/controls/MenuGroup';
import { SectionHeading } from '../shared/layout/SectionHeading';

const MAX_LISTED_SHIFT_COUNT = 3;

interface HiredShiftsCardProps {
  bookingId: string;
  calendar: ChefCalendar;
  now: number;
}

/** Links to the chef's next shifts on a booking, from the profile's held intervals. */
export function HiredShiftsCard({ bookingId, calendar, now }: HiredShiftsCardProps) {
  const heldShifts = Object.entries(calendar.heldIntervals ?? {})
    .map(([shiftId, interval]) => ({ shiftId, ...interval }))
    .filter((shift) => shift.bookingId === bookingId && shift.endsAt > now)
    .sort((first, second) => first.startsAt - second.startsAt);
  const unlistedCount = heldShifts.length - MAX_LISTED_SHIFT_COUNT;
  return (
    <>
      <SectionHeading title="Your shifts" />
      <MenuGroup>
        {heldShifts.slice(0, MAX_LISTED_SHIFT_COUNT).map(({ shiftId, date, startsAt, endsAt }) => (
          <MenuRow
            key={shiftId}
            icon={CalendarCheck}
            tone="success"
            title={formatRelativeDate(date, getLondonDate(now))}
            description={formatTimeRange(startsAt, endsAt)}
            onPress={() => router.navigate(`/chef/shift/${shiftId}`)}
          />
        ))}
        {unlistedCount > 0 && (
          <MenuRow
            icon={CalendarClock}
            title={formatCount(unlistedCount, 'more shift')}
            onPress={() => router.dismissTo('/chef/shifts?period=upcoming')}
          />
        )}
        {heldShifts.length === 0 && (
          <MenuRow
            icon={CalendarClock}
            title="See my shifts"
            description="You have none left on this job"
            onPress={() => router.dismissTo('/chef/shifts')}
          />
        )}
      </MenuGroup>
    </>
  );
}
