import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { useColors } from '../theme';
import type { DateTimePickerProps } from './types';

/** The picker needs a whole `Date`. No time zone changes its clocks on this day, so every time exists. */
const TIME_REFERENCE_DATE = '2001-01-15';
const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

/** Values are wall-clock text, parsed and formatted in the device's zone, so that zone has no effect. */
function buildSharedProps({ mode, value, minimumDate, maximumDate }: DateTimePickerProps) {
  return {
    mode,
    value: parseISO(mode === 'date' ? value : `${TIME_REFERENCE_DATE}T${value}`),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
  };
}

function IosPicker(props: DateTimePickerProps) {
  const { mode, onChange } = props;
  const colors = useColors();
  return (
    <DateTimePicker
      {...buildSharedProps(props)}
      onValueChange={(_event, date) => onChange(format(date, VALUE_PATTERNS[mode]))}
      display={IOS_DISPLAYS[mode]}
      locale="en-GB"
      accentColor={colors.brandFill}
      style={{ alignSelf: 'center' }}
    />
  );
}

/** Opens the dialog once. The library's component resets the selection whenever a callback prop changes. */
function AndroidPicker(props: DateTimePickerProps) {
  const { mode, onChange, onDismiss } = props;
  const getSharedProps = useEffectEvent(() => buildSharedProps(props));
  const reportValue = useEffectEvent((date: Date) => onChange(format(date, VALUE_PATTERNS[mode])));
  const reportDismissal = useEffectEvent(() => onDismiss());
  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getSharedProps(),
      is24Hour: true,
      firstDayOfWeek: 1,
      onValueChange: (_event, date) => reportValue(date),
      onDismiss: () => reportDismissal(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

export const NativeDateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;
