import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';

import { useColors } from '../theme';
import type { DateTimePickerProps } from './types';

/** The picker needs a whole `Date`. No time zone changes its clocks on this day, so every time exists. */
const TIME_REFERENCE_DATE = '2001-01-15';
const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

/** Values are wall-clock text, parsed and formatted in the device's zone, so that zone has no effect. */
export function NativeDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onDismiss,
}: DateTimePickerProps) {
  const colors = useColors();
  const sharedProps = {
    mode,
    value: parseISO(mode === 'date' ? value : `${TIME_REFERENCE_DATE}T${value}`),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(format(date, VALUE_PATTERNS[mode])),
  };
  return Platform.OS === 'ios' ? (
    <DateTimePicker
      {...sharedProps}
      display={IOS_DISPLAYS[mode]}
      locale="en-GB"
      accentColor={colors.brandFill}
      style={{ alignSelf: 'center' }}
    />
  ) : (
    <DateTimePicker {...sharedProps} is24Hour firstDayOfWeek={1} onDismiss={onDismiss} />
  );
}
