import { clsx } from 'clsx';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { addDays, listDates } from '../../../domain/core/calendar';
import { getLondonDate } from '../../../domain/core/london-time';
import { formatDate } from '../../../domain/core/text/format-dates';
import { isDayOff, listHeldIntervals, type ChefCalendar } from '../../../domain/matching/availability';
import { useNow } from '../../../hooks/core/use-now';
import { AppText } from '../../shared/AppText';
import { toggleValue } from '../../shared/controls/ChipSelect';
import { SpringPressable } from '../../shared/controls/SpringPressable';
import { DateTimePrompt } from '../../shared/forms/DateTimePrompt';
import { Icon } from '../../shared/Icon';

const STRIP_DAY_COUNT = 14;

const GUTTER = 16;
const CELL_GAP = 4;
const MIN_CELL_WIDTH = 44;

/** Returns a width at which the screen's edge cuts a cell in half, which shows that the strip scrolls. */
function calculateCellWidth(windowWidth: number): number {
  const visibleWidth = windowWidth - GUTTER;
  const wholeCellCount = Math.floor(visibleWidth / (MIN_CELL_WIDTH + CELL_GAP) - 0.5);
  return visibleWidth / (wholeCellCount + 0.5) - CELL_GAP;
}

interface StripCellProps {
  label: string;
  caption: string;
  /** Omitted for a cell that is a button. */
  isSelected?: boolean;
  isBooked?: boolean;
  onPress: () => void;
  children: ReactNode;
}

function StripCell({ label, caption, isSelected, isBooked = false, onPress, children }: StripCellProps) {
  const minWidth = calculateCellWidth(useWindowDimensions().width);
  return (
    <SpringPressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={{ minWidth }}
      className={clsx(
        'min-h-14 items-center rounded-input border px-1 pb-1 pt-1.5',
        isSelected ? 'border-brandText bg-brandTint' : 'border-transparent bg-transparent',
      )}
    >
      <AppText variant="badge" color={isSelected ? 'brandText' : 'textMuted'}>
        {caption}
      </AppText>
      {children}
      <View className={clsx('h-1.5 w-1.5 rounded-full', isBooked ? 'bg-successText' : 'bg-transparent')} />
    </SpringPressable>
  );
}

interface DateCellProps {
  date: string;
  captionPattern: string;
  isSelected: boolean;
  isBooked: boolean;
  isOff: boolean;
  onPress: () => void;
}

function DateCell({ date, captionPattern, isOff, ...cellProps }: DateCellProps) {
  const label = [formatDate(date, 'EEEE d MMMM'), cellProps.isBooked && 'booked', isOff && 'day off'];
  const restingColor = isOff ? 'textMuted' : 'textPrimary';
  return (
    <StripCell
      {...cellProps}
      label={label.filter(Boolean).join(', ')}
      caption={formatDate(date, captionPattern)}
    >
      <AppText
        variant="subheading"
        color={cellProps.isSelected ? 'brandText' : restingColor}
        style={{ textDecorationLine: isOff ? 'line-through' : 'none' }}
      >
        {formatDate(date, 'd')}
      </AppText>
    </StripCell>
  );
}

interface DateStripProps {
  calendar: ChefCalendar;
  selectedDates: string[];
  onChange: (dates: string[]) => void;
}

/** "Any day", the next two weeks, each later date that is selected, and a picker that adds one. */
export function DateStrip({ calendar, selectedDates, onChange }: DateStripProps) {
  const now = useNow();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = getLondonDate(now);
  const lastStripDate = addDays(today, STRIP_DAY_COUNT - 1);
  const laterDates = selectedDates.filter((date) => date > lastStripDate);
  const bookedDates = new Set(listHeldIntervals(calendar, now).map(({ date }) => date));
  const isAnyDay = selectedDates.length === 0;

  return (
    <View role="group" aria-label="Dates" className="-mx-4 -my-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ gap: CELL_GAP, paddingHorizontal: GUTTER }}
      >
        <StripCell label="Any day" caption="Any" isSelected={isAnyDay} onPress={() => onChange([])}>
          <AppText variant="subheading" color={isAnyDay ? 'brandText' : 'textPrimary'}>
            day
          </AppText>
        </StripCell>
        {[...listDates(today, lastStripDate), ...laterDates].map((date) => (
          <DateCell
            key={date}
            date={date}
            captionPattern={date > lastStripDate ? 'MMM' : 'EEE'}
            isSelected={selectedDates.includes(date)}
            isBooked={bookedDates.has(date)}
            isOff={!bookedDates.has(date) && isDayOff(calendar, date)}
            onPress={() => onChange(toggleValue(selectedDates, date).sort())}
          />
        ))}
        <StripCell label="Later date" caption="Later" onPress={() => setIsPickerOpen(true)}>
          <View className="pt-0.5">
            <Icon icon={CalendarDays} />
          </View>
        </StripCell>
      </ScrollView>
      {isPickerOpen && (
        <DateTimePrompt
          title="Add a date"
          mode="date"
          value={addDays(laterDates.at(-1) ?? lastStripDate, 1)}
          minimumDate={today}
          onDismiss={() => setIsPickerOpen(false)}
          onChange={(date) => {
            setIsPickerOpen(false);
            onChange([...new Set([...selectedDates, date])].sort());
          }}
        />
      )}
    </View>
  );
}
