import { clsx } from 'clsx';
import { View } from 'react-native';

import { Chip } from './Chip';

interface ChipSelectProps<Value> {
  /** The group's accessibility label. */
  label: string;
  options: readonly Value[];
  getLabel: (option: Value) => string;
}

interface SingleSelectionProps<Value> {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Fits a few short options into one full-width row. They wrap only when text is enlarged. */
  isJustified?: boolean;
}

/** Chips of which one is selected. */
export function ChipSelect<Value extends string | number>({
  label,
  options,
  getLabel,
  value,
  onChange,
  isJustified = false,
}: ChipSelectProps<Value> & SingleSelectionProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx('-my-1 flex-row flex-wrap', isJustified ? '-mx-0.5' : 'gap-x-1.5')}
    >
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={getLabel(option)}
          isSelected={option === value}
          isStretched={isJustified}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/** Chips of which any number are selected. */
export function ChipMultiSelect<Value extends string | number>({
  label,
  options,
  getLabel,
  values,
  onChange,
}: ChipSelectProps<Value> & { values: readonly Value[]; onChange: (values: Value[]) => void }) {
  return (
    <View role="group" aria-label={label} className="-my-1 flex-row flex-wrap gap-x-1.5">
      {options.map((option) => (
        <Chip
          key={option}
          role="checkbox"
          label={getLabel(option)}
          isSelected={values.includes(option)}
          onPress={() => onChange(toggleValue(values, option))}
        />
      ))}
    </View>
  );
}
