import { clsx } from 'clsx';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { addDays, listDates } from '../../../domain/core/calendar';
import { formatDate } from '../../../domain/core/format-dates';
import { useToday } from '../../../hooks/core/use-now';
import { AppText } from '../../shared/AppText';
import { SpringPressable } from '../../shared/controls/SpringPressable';
import { DateTimePrompt } from '../../shared/forms/DateTimePrompt';
import { Icon } from '../../shared/Icon';

const STRIP_DAY_COUNT = 7;
/** The days that fit beside "Any day" on a 320-point screen. */
const VISIBLE_DAY_COUNT = 4;

const GUTTER = 16;
const CELL_GAP = 4;
const MIN_CELL_WIDTH = 44;

/** Returns a width at which the screen's edge cuts a cell in half, which shows that the strip scrolls. */
function calculateCellWidth(windowWidth: number): number {
  const visibleWidth = windowWidth - GUTTER;
  const wholeCellCount = Math.floor(visibleWidth / (MIN_CELL_WIDTH + CELL_GAP) - 0.5);
  return visibleWidth / (wholeCellCount + 0.5) - CELL_GAP;
}

interface DateCellProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

function DateCell({ label, isSelected, onPress, children }: DateCellProps) {
  const minWidth = calculateCellWidth(useWindowDimensions().width);
  return (
    <SpringPressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      containerClassName="grow"
      style={{ minWidth }}
      className={clsx(
        'min-h-14 items-center justify-center rounded-input border px-1 py-1.5',
        isSelected ? 'border-brandText bg-brandTint' : 'border-transparent bg-transparent',
      )}
    >
      {children}
    </SpringPressable>
  );
}

function DateText({
  date,
  captionPattern,
  isSelected,
}: {
  date: string;
  captionPattern: string;
  isSelected: boolean;
}) {
  return (
    <>
      <AppText variant="badge" color={isSelected ? 'brandText' : 'textMuted'}>
        {formatDate(date, captionPattern)}
      </AppText>
      <AppText variant="subheading" color={isSelected ? 'brandText' : 'textPrimary'}>
        {formatDate(date, 'd')}
      </AppText>
    </>
  );
}

/** Any day, the coming week, and a picker for a later date. */
export function DateStrip({
  value,
  onChange,
}: {
  value: string | null;
  onChange: (date: string | null) => void;
}) {
  const today = useToday();
  const scrollViewRef = useRef<ScrollView>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const lastStripDate = addDays(today, STRIP_DAY_COUNT - 1);
  const laterDate = value !== null && value > lastStripDate ? value : null;
  const anyDayColor = value === null ? 'brandText' : 'textSecondary';

  const isValueNearEnd = value !== null && value >= addDays(today, VISIBLE_DAY_COUNT);
  const scrollToValue = useCallback(() => {
    if (isValueNearEnd) scrollViewRef.current?.scrollToEnd();
    else scrollViewRef.current?.scrollTo({ x: 0 });
  }, [isValueNearEnd]);
  useEffect(scrollToValue, [scrollToValue]);

  return (
    <View role="radiogroup" aria-label="Date" className="-mx-4">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ flexGrow: 1, gap: CELL_GAP, paddingHorizontal: GUTTER }}
        onContentSizeChange={scrollToValue}
      >
        <DateCell label="Any day" isSelected={value === null} onPress={() => onChange(null)}>
          <AppText variant="button" color={anyDayColor}>
            Any
          </AppText>
          <AppText variant="badge" color={anyDayColor}>
            day
          </AppText>
        </DateCell>
        {listDates(today, lastStripDate).map((date) => (
          <DateCell
            key={date}
            label={formatDate(date, 'EEEE d MMMM')}
            isSelected={date === value}
            onPress={() => onChange(date)}
          >
            <DateText date={date} captionPattern="EEE" isSelected={date === value} />
          </DateCell>
        ))}
        <DateCell
          label={laterDate ? `Later date, ${formatDate(laterDate, 'EEEE d MMMM')}` : 'Later date'}
          isSelected={laterDate !== null}
          onPress={() => setIsPickerOpen(true)}
        >
          {laterDate ? (
            <DateText date={laterDate} captionPattern="MMM" isSelected />
          ) : (
            <View className="items-center gap-0.5">
              <AppText variant="badge" color="textMuted">
                Later
              </AppText>
              <Icon icon={CalendarDays} />
            </View>
          )}
        </DateCell>
      </ScrollView>
      {isPickerOpen && (
        <DateTimePrompt
          title="Pick a date"
          mode="date"
          value={laterDate ?? addDays(lastStripDate, 1)}
          minimumDate={today}
          onDismiss={() => setIsPickerOpen(false)}
          onChange={(date) => {
            setIsPickerOpen(false);
            onChange(date);
          }}
        />
      )}
    </View>
  );
}
