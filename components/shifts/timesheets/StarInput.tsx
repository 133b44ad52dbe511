import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';

import { formatCount } from '../../../domain/core/text/format-text';
import { RATING_SCORES } from '../../../domain/shifts/contracts';
import { SpringPressable } from '../../shared/controls/SpringPressable';
import { Field } from '../../shared/forms/Field';
import { Icon } from '../../shared/Icon';

interface StarInputProps {
  label: string;
  /** Precedes each accessibility label, where a screen rates several shifts. */
  subject?: string;
  /** 0 while no star is chosen. */
  value: number;
  error?: string;
  onChange: (score: number) => void;
}

export function StarInput({ label, subject, value, error, onChange }: StarInputProps) {
  const groupLabel = subject ? `${subject}: ${label}` : label;
  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={groupLabel} className="flex-row gap-1">
        {RATING_SCORES.map((score) => (
          <SpringPressable
            key={score}
            role="radio"
            aria-label={`${groupLabel}, ${formatCount(score, 'star')}`}
            aria-checked={score === value}
            onPress={() => onChange(score)}
            containerClassName="h-11 w-11"
            className="items-center justify-center"
          >
            <Icon
              icon={Star}
              size={32}
              color={score <= value ? 'ratingStar' : 'borderControl'}
              isFilled={score <= value}
            />
          </SpringPressable>
        ))}
      </View>
    </Field>
  );
}
