import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { addDays } from '../../../domain/core/calendar';
import { getLondonDate, getLondonInstant, getLondonTime } from '../../../domain/core/london-time';
import type { CorrectionRequest } from '../../../domain/shifts/contracts';
import { DateTimeField } from '../../shared/forms/DateTimeField';
import { Field } from '../../shared/forms/Field';

interface InstantFieldProps {
  control: Control<CorrectionRequest>;
  name: 'clockInAt' | 'clockOutAt';
  label: string;
  /** The date can be at most a day from this one. */
  shiftDate: string;
}

/** A date and a time that edit one instant. An unedited instant keeps its seconds. */
export function InstantField({ control, name, label, shiftDate }: InstantFieldProps) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name, rules: { deps: 'clockOutAt' } });
  const date = getLondonDate(value);
  const time = getLondonTime(value);
  return (
    <Field label={label} error={fieldState.error?.message}>
      <View className="flex-row flex-wrap gap-2">
        <DateTimeField
          mode="date"
          label={`${label} date`}
          isLabelHidden
          className="shrink grow-[3] basis-52"
          value={date}
          minimumDate={addDays(shiftDate, -1)}
          maximumDate={addDays(shiftDate, 1)}
          onChange={(nextDate) => onChange(getLondonInstant(nextDate, time))}
        />
        <DateTimeField
          mode="time"
          label={`${label} time`}
          isLabelHidden
          className="grow basis-[104px]"
          value={time}
          onChange={(nextTime) => onChange(getLondonInstant(date, nextTime))}
        />
      </View>
    </Field>
  );
}
