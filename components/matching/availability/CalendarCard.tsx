import { clsx } from 'clsx';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';

import { formatWeekday } from '../../../domain/bookings/format-booking';
import { getWeekStart } from '../../../domain/bookings/schedule';
import { addDays, ALL_WEEKDAYS, listDates } from '../../../domain/core/calendar';
import { formatDate, formatDateRange } from '../../../domain/core/text/format-dates';
import { isDayOff, toggleDate, type Availability } from '../../../domain/matching/availability';
import { AVAILABILITY_WEEK_COUNT } from '../../../domain/matching/availability-contracts';
import { MAX_COMPACT_FONT_SCALE } from '../../../lib/theme';
import { AppText } from '../../shared/AppText';
import { IconButton } from '../../shared/controls/IconButton';
import { RowLabel } from '../../shared/controls/RowLabel';
import { Card } from '../../shared/layout/Card';
import { Notice } from '../../shared/states/Notice';
import { DAY_STYLES, DayTile, STRIKE_THROUGH } from './DayTile';

const DAYS_PER_WEEK = ALL_WEEKDAYS.length;
const WEEKS_PER_PAGE = 4;
const DAYS_PER_PAGE = WEEKS_PER_PAGE * DAYS_PER_WEEK;
const LAST_PAGE_INDEX = AVAILABILITY_WEEK_COUNT / WEEKS_PER_PAGE - 1;

const STATE_LABELS = { booked: 'Booked', off: 'Day off', free: 'Free' };

function Legend() {
  return (
    <View aria-hidden className="flex-row flex-wrap gap-2">
      {(['booked', 'off', 'free'] as const).map((state) => (
        <View
          key={state}
          className={clsx(
            'rounded-full border px-2.5 py-1',
            state === 'free' ? 'border-border' : DAY_STYLES[state].className,
          )}
        >
          <AppText variant="badge" color={DAY_STYLES[state].color} style={state === 'off' && STRIKE_THROUGH}>
            {STATE_LABELS[state]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function WeekdayInitials() {
  return (
    <View aria-hidden className="flex-row pb-1">
      {ALL_WEEKDAYS.map((weekday) => (
        <AppText
          key={weekday}
          variant="badge"
          color="textMuted"
          className="flex-1 text-center"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {formatWeekday(weekday).charAt(0)}
        </AppText>
      ))}
    </View>
  );
}

interface CalendarCardProps {
  availability: Availability;
  bookedDates: string[];
  today: string;
  onChange: (availability: Availability) => void;
}

export function CalendarCard({ availability, bookedDates, today, onChange }: CalendarCardProps) {
  const [pageIndex, setPageIndex] = useState(0);
  const firstDate = addDays(getWeekStart(today), pageIndex * DAYS_PER_PAGE);
  const lastDate = addDays(firstDate, DAYS_PER_PAGE - 1);
  const weekStarts = Array.from({ length: WEEKS_PER_PAGE }, (_, index) =>
    addDays(firstDate, index * DAYS_PER_WEEK),
  );
  const hasBookedDayOff = listDates(firstDate, lastDate).some(
    (date) => date >= today && bookedDates.includes(date) && isDayOff({ availability }, date),
  );

  function renderDate(date: string) {
    const isOff = isDayOff({ availability }, date);
    const unbookedState = isOff ? 'off' : 'free';
    const state = bookedDates.includes(date) ? 'booked' : unbookedState;
    return (
      <DayTile
        key={date}
        label={formatDate(date, 'd')}
        accessibilityLabel={`${formatDate(date, 'EEEE d MMMM')}, ${STATE_LABELS[state]}`}
        variant={date < today ? 'past' : state}
        textVariant="button"
        isOff={isOff}
        onPress={() => onChange(toggleDate(availability, date))}
      />
    );
  }

  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <RowLabel
          title={formatDateRange(firstDate, lastDate)}
          titleVariant="subheading"
          description="Tap a date to change it"
        />
        <IconButton
          icon={ChevronLeft}
          isRepeatable
          label="Earlier weeks"
          isDisabled={pageIndex === 0}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
        <IconButton
          icon={ChevronRight}
          isRepeatable
          label="Later weeks"
          isDisabled={pageIndex === LAST_PAGE_INDEX}
          onPress={() => setPageIndex(pageIndex + 1)}
        />
      </View>
      <View className="-mx-0.5">
        <WeekdayInitials />
        {weekStarts.map((weekStart) => (
          <View key={weekStart} className="flex-row">
            {listDates(weekStart, addDays(weekStart, DAYS_PER_WEEK - 1)).map(renderDate)}
          </View>
        ))}
      </View>
      <Legend />
      {hasBookedDayOff && (
        <Notice
          tone="warning"
          icon={CalendarCheck}
          title="You have a shift on a day off"
          description="It stays booked. If you can’t make it, tell the venue from the shift."
        />
      )}
    </Card>
  );
}
