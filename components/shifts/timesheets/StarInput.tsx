import Star from 'lucide-react-native/icons/star';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { formatCount } from '../../../domain/core/format-text';
import { RATING_SCORES, type RatingRequest } from '../../../domain/shifts/contracts';
import { SpringPressable } from '../../shared/controls/SpringPressable';
import { Field } from '../../shared/forms/Field';
import { Icon } from '../../shared/Icon';

interface StarInputProps {
  control: Control<RatingRequest>;
  name: 'performance' | 'punctuality';
  label: string;
}

export function StarInput({ control, name, label }: StarInputProps) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} className="flex-row gap-1">
        {RATING_SCORES.map((score) => (
          <SpringPressable
            key={score}
            role="radio"
            aria-label={`${label}, ${formatCount(score, 'star')}`}
            aria-checked={score === value}
            onPress={() => onChange(score)}
            containerClassName="h-12 w-12"
            className="items-center justify-center"
          >
            <Icon
              icon={Star}
              size={36}
              color={score <= value ? 'ratingStar' : 'borderControl'}
              isFilled={score <= value}
            />
          </SpringPressable>
        ))}
      </View>
    </Field>
  );
}
