import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { IconButton } from './IconButton';
import { RowLabel } from './RowLabel';

interface StepperProps {
  label: string;
  hint?: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  hint,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
}: StepperProps) {
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <View className="min-w-[80px] flex-1 flex-row">
        <RowLabel title={label} description={hint} />
      </View>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon={Minus}
          isRepeatable
          label={`Decrease ${label.toLowerCase()}`}
          isDisabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <AppText variant="heading" aria-live="polite" className="min-w-7 text-center">
          {formatValue(value)}
        </AppText>
        <IconButton
          icon={Plus}
          isRepeatable
          label={`Increase ${label.toLowerCase()}`}
          isDisabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </View>
  );
}
