import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { TextInput, View } from 'react-native';

import { MAX_RATE_PENCE, MIN_RATE_PENCE } from '../../domain/core/limits';
import { formatPence, parsePoundsToPence } from '../../domain/core/money';
import { TEXT_STYLES, useColors } from '../../lib/theme';
import { AppText } from '../shared/AppText';
import { IconButton } from '../shared/controls/IconButton';
import { FieldError } from '../shared/forms/Field';
import { INPUT_PRESETS } from '../shared/forms/TextField';

const RATE_STEP_PENCE = 50;

interface RateStepperProps {
  label: string;
  /** Pounds, as typed. */
  value: string;
  error?: string | null;
  /** Makes the rate optional: an empty `value` reads "Any", and the first step up gives this rate. */
  firstStepPence?: number;
  onChange: (value: string) => void;
}

/** An hourly rate that is stepped by 50p or typed. */
export function RateStepper({ label, value, error, firstStepPence, onChange }: RateStepperProps) {
  const colors = useColors();
  const typedPence = parsePoundsToPence(value);
  const ratePence = typedPence ?? MIN_RATE_PENCE;
  const { fontFamily, fontSize } = TEXT_STYLES.heading;
  const isOptional = firstStepPence !== undefined;
  const isAny = isOptional && typedPence === null;
  const changeRate = (nextPence: number) =>
    onChange(formatPence(Math.min(MAX_RATE_PENCE, Math.max(MIN_RATE_PENCE, nextPence))));
  function decreaseRate() {
    if (isOptional && ratePence <= MIN_RATE_PENCE) onChange('');
    else changeRate(ratePence - RATE_STEP_PENCE);
  }
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-y-2">
        <View className="gap-0.5">
          <AppText variant="label" color="textMuted">
            {label}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            Before holiday pay
          </AppText>
        </View>
        <View className="flex-row items-center gap-1">
          <IconButton
            icon={Minus}
            isRepeatable
            label={`Decrease ${label.toLowerCase()}`}
            isDisabled={isOptional ? isAny : ratePence <= MIN_RATE_PENCE}
            onPress={decreaseRate}
          />
          <TextInput
            {...INPUT_PRESETS.money}
            aria-label={label}
            value={value}
            placeholder={isOptional ? 'Any' : '£'}
            placeholderTextColor={isOptional ? colors.textPrimary : colors.textMuted}
            selectTextOnFocus
            returnKeyType="done"
            maxFontSizeMultiplier={1.2}
            onChangeText={onChange}
            onBlur={() => typedPence !== null && onChange(formatPence(typedPence))}
            className="min-h-11 w-[88px] rounded-tile p-0 text-center"
            style={{ fontFamily, fontSize, color: error ? colors.dangerText : colors.textPrimary }}
          />
          <IconButton
            icon={Plus}
            isRepeatable
            label={`Increase ${label.toLowerCase()}`}
            isDisabled={ratePence >= MAX_RATE_PENCE}
            onPress={() => changeRate(isAny ? firstStepPence : ratePence + RATE_STEP_PENCE)}
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}
