import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';

import { getLondonDate } from '../../domain/core/london-time';
import { formatRelativeDate, formatTimeRange } from '../../domain/core/text/format-dates';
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
  if (heldShifts.length === 0) return null;
  return (
    <>
      <SectionHeading title={heldShifts.length === 1 ? 'Your next shift' : 'Your next shifts'} />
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
      </MenuGroup>
    </>
  );
}
