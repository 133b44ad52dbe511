import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { formatDate } from '../../../domain/core/text/format-dates';
import type { DateTimePickerProps } from '../../../lib/gateways/types';
import { AppText } from '../AppText';
import { SpringPressable } from '../controls/SpringPressable';
import { Icon } from '../Icon';
import { DateTimePrompt } from './DateTimePrompt';
import { Field, getInputBoxClass, type FieldProps } from './Field';

type DateTimeFieldProps = FieldProps &
  Omit<DateTimePickerProps, 'onDismiss'> & {
    /** A date-fns pattern for the shown date. */
    datePattern?: string;
  };

export function DateTimeField({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  isInvalid = false,
  datePattern = 'EEEE d MMMM',
  ...fieldProps
}: DateTimeFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const text = mode === 'date' ? formatDate(value, datePattern) : value;
  return (
    <Field {...fieldProps}>
      <SpringPressable
        aria-label={`${fieldProps.label}, ${text}`}
        pressedScale={0.98}
        className={getInputBoxClass({ hasError: isInvalid || Boolean(fieldProps.error) })}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      >
        <Icon icon={mode === 'date' ? Calendar : Clock} size={18} />
        <AppText variant="input" className="flex-1">
          {text}
        </AppText>
      </SpringPressable>
      {isOpen && (
        <DateTimePrompt
          title={fieldProps.label}
          mode={mode}
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onDismiss={() => setIsOpen(false)}
          onChange={(nextValue) => {
            setIsOpen(false);
            onChange(nextValue);
          }}
        />
      )}
    </Field>
  );
}
