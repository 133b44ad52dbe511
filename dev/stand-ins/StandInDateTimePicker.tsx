import { clsx } from 'clsx';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/shared/AppText';
import { IconButton } from '../../components/shared/controls/IconButton';
import { getWeekStart } from '../../domain/bookings/schedule';
import { addDays, listDates } from '../../domain/core/calendar';
import { formatDate } from '../../domain/core/text/format-dates';
import type { DateTimePickerProps } from '../../lib/gateways/types';

const formatTwoDigits = (value: number) => String(value).padStart(2, '0');
const HOURS = Array.from({ length: 24 }, (_, index) => formatTwoDigits(index));
const MINUTES = Array.from({ length: 12 }, (_, index) => formatTwoDigits(index * 5));
const getMonthStart = (date: string) => `${date.slice(0, 7)}-01`;

interface CellProps {
  text: string;
  label: string;
  columnCount: number;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

function Cell({ text, label, columnCount, isSelected, isDisabled = false, onPress }: CellProps) {
  const enabledColor = isSelected ? 'onFill' : 'textPrimary';
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className="items-center"
      style={{ width: `${Math.floor(1e4 / columnCount) / 100}%` }}
    >
      <View
        className={clsx('h-11 w-11 items-center justify-center rounded-full', isSelected && 'bg-brandFill')}
      >
        <AppText variant="button" color={isDisabled ? 'borderControl' : enabledColor}>
          {text}
        </AppText>
      </View>
    </Pressable>
  );
}

function CalendarGrid({ value, minimumDate = '0000', maximumDate = '9999', onChange }: DateTimePickerProps) {
  const [monthStart, setMonthStart] = useState(getMonthStart(value));
  const firstDate = getWeekStart(monthStart);
  const dates = listDates(firstDate, addDays(firstDate, 41));
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between">
        <IconButton
          icon={ChevronLeft}
          isRepeatable
          label="Previous month"
          onPress={() => setMonthStart(getMonthStart(addDays(monthStart, -1)))}
        />
        <AppText variant="subheading">{formatDate(monthStart, 'MMMM yyyy')}</AppText>
        <IconButton
          icon={ChevronRight}
          isRepeatable
          label="Next month"
          onPress={() => setMonthStart(getMonthStart(addDays(monthStart, 31)))}
        />
      </View>
      <View className="flex-row">
        {dates.slice(0, 7).map((date) => (
          <AppText key={date} variant="badge" color="textMuted" className="flex-1 text-center">
            {formatDate(date, 'EEE')}
          </AppText>
        ))}
      </View>
      <View className="flex-row flex-wrap">
        {dates.map((date) => (
          <Cell
            key={date}
            text={formatDate(date, 'd')}
            label={formatDate(date, 'd MMMM yyyy')}
            columnCount={7}
            isSelected={date === value}
            isDisabled={date < minimumDate || date > maximumDate}
            onPress={() => onChange(date)}
          />
        ))}
      </View>
    </View>
  );
}

function NumberGrid({
  label,
  options,
  value,
  onChange,
}: {
  label: string;
  options: string[];
  value: string;
  onChange: (value: string) => void;
}) {
  return (
    <View className="gap-1">
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      <View className="flex-row flex-wrap">
        {options.map((option) => (
          <Cell
            key={option}
            text={option}
            label={`${label} ${option}`}
            columnCount={6}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </View>
  );
}

/** Cells are radios named `16 January 2027`, `Hour 17` and `Minute 30`. */
export function StandInDateTimePicker(props: DateTimePickerProps) {
  if (props.mode === 'date') return <CalendarGrid {...props} />;
  const [hour = '', minute = ''] = props.value.split(':');
  return (
    <View className="gap-3">
      <NumberGrid
        label="Hour"
        options={HOURS}
        value={hour}
        onChange={(nextHour) => props.onChange(`${nextHour}:${minute}`)}
      />
      <NumberGrid
        label="Minute"
        options={MINUTES}
        value={minute}
        onChange={(nextMinute) => props.onChange(`${hour}:${nextMinute}`)}
      />
    </View>
  );
}
