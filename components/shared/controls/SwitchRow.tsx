import { clsx } from 'clsx';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { SPRING_CONFIG } from '../../../lib/theme';
import { RowLabel } from './RowLabel';
import { SpringPressable } from './SpringPressable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the touch target. */
export function SwitchRow({ label, hint, value, onChange, isDisabled = false }: SwitchRowProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, SPRING_CONFIG) }],
  }));
  return (
    <SpringPressable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      pressedScale={0.99}
      className="min-h-11 flex-row items-center gap-3"
    >
      <RowLabel title={label} description={hint} titleColor={isDisabled ? 'disabledText' : 'textPrimary'} />
      <View
        className={clsx(
          'w-[50px] rounded-full p-[3px]',
          value && !isDisabled ? 'bg-brandFill' : 'bg-borderControl',
        )}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-onFill" />
        </Animated.View>
      </View>
    </SpringPressable>
  );
}
