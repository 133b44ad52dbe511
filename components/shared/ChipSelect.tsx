import { View } from 'react-native';

import { Chip } from './Chip';

interface ChipSelectProps<Value> {
  /** The group's accessibility label. */
  label: string;
  options: readonly Value[];
  getLabel: (option: Value) => string;
}

/** Chips of which one is selected. */
export function ChipSelect<Value extends string | number>({
  label,
  options,
  getLabel,
  value,
  onChange,
}: ChipSelectProps<Value> & { value: Value | null | undefined; onChange: (value: Value) => void }) {
  return (
    <View role="radiogroup" aria-label={label} className="-my-1 flex-row flex-wrap gap-x-1.5">
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={getLabel(option)}
          isSelected={option === value}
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
