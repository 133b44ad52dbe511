import { View } from 'react-native';

import { formatWeekday } from '../../../domain/bookings/format-booking';
import { ALL_WEEKDAYS } from '../../../domain/core/calendar';
import { useIsNarrowScreen } from '../../../hooks/ui/use-is-narrow-screen';
import { Chip } from '../../shared/controls/Chip';
import { toggleValue } from '../../shared/controls/ChipSelect';
import { Field } from '../../shared/forms/Field';

const LABEL = 'Working days';
const NARROW_COLUMN_COUNT = 4;

interface WeekdayPickerProps {
  weekdays: number[];
  error: string | null;
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ weekdays, error, onChange }: WeekdayPickerProps) {
  const columnCount = useIsNarrowScreen() ? NARROW_COLUMN_COUNT : ALL_WEEKDAYS.length;
  // Rounded down, because seven exact sevenths can exceed the row by a floating-point error and wrap.
  const cellWidthPercent = Math.floor(1000 / columnCount) / 10;
  return (
    <Field label={LABEL} error={error}>
      <View role="group" aria-label={LABEL} className="-mx-0.5 -my-1 flex-row flex-wrap">
        {ALL_WEEKDAYS.map((weekday) => (
          <View key={weekday} style={{ width: `${cellWidthPercent}%` }}>
            <Chip
              role="checkbox"
              label={formatWeekday(weekday)}
              isStretched
              isSelected={weekdays.includes(weekday)}
              onPress={() => onChange(toggleValue(weekdays, weekday))}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}
